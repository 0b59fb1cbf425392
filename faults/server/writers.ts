import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { expect } from 'vitest';

import { REPORT } from '../../server/test/claims';
import type { Client } from '../../server/test/client';
import { accepted, linkedContract } from '../../server/test/contracts';
import { samplePdf, samplePhoto, uploadDocument } from '../../server/test/documents';
import { addAsset } from '../../server/test/owners';

/** Well inside the limit on an asset's documents. */
const ROUNDS_PER_ASSET = 150;
const RETRY_MS = 20;

type Reply = Awaited<ReturnType<Client['get']>>;

/** As the phone's queue does: the same key again and again, until the server acknowledges it. */
async function untilAcknowledged(send: (headers: Record<string, string>) => Promise<Reply>) {
  const headers = { 'idempotency-key': randomUUID() };
  for (let tries = 1; ; tries++) {
    const reply = await send(headers).catch(() => null);
    if (reply && reply.status < 500) return { record: accepted(reply), interrupted: tries > 1 };
    await delay(RETRY_MS);
  }
}

/** Has an owner upload documents and file claims with photos, without pause, and remembers what was acknowledged. */
export async function startWriter(admin: Client, owner: Client, { assets = 10, deleting = false } = {}) {
  const targets: { assetId: string; contractId: string; lossDate: string }[] = [];
  for (let made = 0; made < assets; made++) {
    const asset = await addAsset(owner);
    const contract = await linkedContract({ admin }, owner, asset, { endDate: '2199-01-01' });
    targets.push({ assetId: asset.id, contractId: contract.id, lossDate: contract.startDate });
  }
  const photo = await samplePhoto();
  const written = { documents: new Map<string, Buffer>(), claims: new Map<string, string>(), interrupted: 0 };
  let stopping = false;

  async function write(send: Parameters<typeof untilAcknowledged>[0]): Promise<string> {
    const { record, interrupted } = await untilAcknowledged(send);
    if (interrupted) written.interrupted++;
    return record.id;
  }

  async function round({ assetId, contractId, lossDate }: (typeof targets)[number]) {
    const upload = (parts: object) => write((headers) => uploadDocument(owner, assetId, parts, headers));
    const file = Buffer.concat([samplePdf(), randomBytes(64 * 1024)]);
    const passing = deleting && (await upload({ file }));
    written.documents.set(await upload({ file }), file);
    const photoId = await upload({ category: 'claim_photo', file: photo });
    const report = { ...REPORT, lossDate, photoIds: [photoId] };
    written.claims.set(
      await write((headers) => owner.post(`/contracts/${contractId}/claims`, report, headers)),
      photoId,
    );
    if (passing) accepted(await owner.delete(`/documents/${passing}`));
  }

  const running = (async () => {
    for (let at = 0; !stopping && at < assets * ROUNDS_PER_ASSET; at++) await round(targets[at % assets]!);
  })();

  return {
    owner,
    written,
    assetIds: targets.map(({ assetId }) => assetId),
    async stop() {
      stopping = true;
      await running;
    },
  };
}

export type Writer = Awaited<ReturnType<typeof startWriter>>;

/** Every acknowledged write is there, with its bytes. */
export async function expectKept(owner: Client, { documents, claims }: Writer['written']) {
  for (const [id, file] of documents) expect((await owner.get(`/documents/${id}/file`)).bytes.equals(file)).toBe(true);
  for (const [id, photoId] of claims) {
    expect((await owner.get(`/claims/${id}`)).body.photoIds).toEqual([photoId]);
    expect((await owner.get(`/documents/${photoId}/file`)).status).toBe(200);
  }
}

/** And nothing is there twice. */
export async function expectExactly({ owner, written, assetIds }: Writer) {
  await expectKept(owner, written);
  const idsAt = async (list: string) => {
    const replies = await Promise.all(assetIds.map((id) => owner.get(`/assets/${id}/${list}`)));
    return new Set(replies.flatMap(({ body }) => body.map(({ id }: { id: string }) => id)));
  };
  expect(await idsAt('documents')).toEqual(new Set(written.documents.keys()));
  expect(await idsAt('claims')).toEqual(new Set(written.claims.keys()));
}
