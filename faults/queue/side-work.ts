import type { Client } from '../../server/test/client';
import type { App, Phone } from './phone';

/** What shares the queue with claims: messages and photos for an earlier claim, and glovebox uploads. Each is offered once. */
export function sideWork(phone: Phone, assetId: string) {
  const offered: { photo: Buffer; claimId: string | undefined; saidQueued: boolean }[] = [];

  async function offer(app: App, photo: Buffer) {
    const latest = phone.acknowledged.findLast((reply) => reply.kind === 'claim');
    const claimId = offered.length % 2 === 0 ? undefined : latest?.claim.id;
    const text = offered.length % 4 === 1 ? `Message ${offered.length}` : '';
    const work = { photo, claimId, saidQueued: false };
    offered.push(work);
    const files = await app.keepFiles([phone.pick(photo)]);
    const place = { assetId, files };
    if (!claimId) await app.add({ ...place, kind: 'document', title: 'Receipt', category: 'receipt', url: null });
    else if (text) await app.add({ ...place, kind: 'claim_message', claimId, contractId: '', text, documents: [] });
    else await app.add({ ...place, kind: 'claim_photos', claimId, documentIds: [] });
    work.saidQueued = true;
  }

  /** One that the app died before confirming may or may not have been saved. */
  async function audit(owner: Client) {
    const read = (ids: string[]) => Promise.all(ids.map((id) => owner.get(`/documents/${id}/file`)));
    const glovebox = await read((await owner.get(`/assets/${assetId}/documents`)).body.map(({ id }: any) => id));
    const tally = { arrived: 0, lost: 0, doubled: 0 };
    for (const { photo, claimId, saidQueued } of offered) {
      const held = claimId ? await read((await owner.get(`/claims/${claimId}`)).body.photoIds) : glovebox;
      const copies = held.filter(({ bytes }) => photo.equals(bytes)).length;
      if (copies > 0) tally.arrived++;
      else if (saidQueued) tally.lost++;
      tally.doubled += Math.max(0, copies - 1);
    }
    const notes = (await owner.get('/claims')).body.flatMap(({ events }) => events.flatMap(({ note }) => note || []));
    return { ...tally, doubled: tally.doubled + notes.length - new Set(notes).size };
  }

  return { offer, audit, count: () => offered.length };
}
