import { DAY_MS, HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect } from 'vitest';

import { startSession } from '../../server/src/services/accounts/sessions';
import { claimant } from '../../server/test/claimant';
import { REPORT } from '../../server/test/claims';
import type { Client } from '../../server/test/client';
import { storedFileIds } from '../../server/test/documents';
import { badNetwork } from './bad-network';
import { type App, httpNetwork, testPhone } from './phone';
import { sideWork } from './side-work';

const CLAIMS_AT_ONCE = 5;
const CLAIMS_PER_SIDE_WORK = 4;
const MAX_ROUNDS = 2000;
const PHOTO_SIDE = 96;

interface Plan {
  id: string;
  description: string;
  photos: Buffer[];
}

function seededChance(seed: number) {
  const draws = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(), { noHistory: true })), { seed, numRuns: 1 })[0]!;
  const below = (limit: number): number => draws.next().value! % limit;
  const counts: Record<string, number> = {};
  const count = (name: string) => void (counts[name] = (counts[name] ?? 0) + 1);
  function strikes(name: string, odds: number) {
    const struck = below(odds) === 0;
    if (struck) count(name);
    return struck;
  }
  return { below, counts, count, strikes };
}

function uniquePhoto(below: (limit: number) => number): Promise<Buffer> {
  const raw = { width: PHOTO_SIDE, height: PHOTO_SIDE, channels: 1 as const };
  const noise = Buffer.alloc(PHOTO_SIDE ** 2, Buffer.from(Array.from({ length: 97 }, () => below(256))));
  return sharp(noise, { raw }).jpeg().toBuffer();
}

/** Mostly one to three photos, and now and then all ten. */
async function planClaim(number: number, below: (limit: number) => number): Promise<Plan> {
  const photos = Array.from({ length: below(25) === 0 ? 10 : 1 + below(3) }, () => uniquePhoto(below));
  return {
    id: `claim-${number}`,
    description: `${REPORT.description} Case ${number}.`,
    photos: await Promise.all(photos),
  };
}

/** Compares what the owner was told is queued with what the server holds. */
async function audit(owner: Client, plans: Plan[]) {
  const stored: any[] = (await owner.get('/claims')).body;
  const tally = { lost: 0, doubled: 0, photos: 0, changedPhotos: 0 };
  for (const { description, photos } of plans) {
    const copies = stored.filter((claim) => claim.description === description);
    if (copies.length === 0) tally.lost++;
    tally.doubled += Math.max(0, copies.length - 1);
    for (const [at, photo] of photos.entries()) {
      const { bytes } = await owner.get(`/documents/${copies[0]?.photoIds[at]}/file`);
      tally.photos++;
      if (!photo.equals(bytes)) tally.changedPhotos++;
    }
  }
  return { ...tally, stored: stored.length };
}

/** Sends claims through the real queue and the real server while everything goes wrong, and checks the outcome. */
export async function sendClaimsUnderFaults(claims: number, seed: number) {
  const { below, counts, count, strikes } = seededChance(seed);
  const world = await claimant({ endDate: '2099-12-31' });
  const { server, owner, asset, contract } = world;
  const { db } = server.ctx;
  const signIn = () => startSession(server.ctx, owner.id);

  let token: string | null = await signIn();
  const inFlight: Promise<unknown>[] = [];
  const http = httpNetwork(await server.listen(), () => token);
  const { network, releaseDelayed } = badNetwork(
    async (request) => {
      if (strikes('expired sign-ins', 80)) await db.deleteFrom('sessions').execute();
      const sent = http(request);
      inFlight.push(sent);
      const reply = await sent;
      if ((reply.body as any).code === 'photos_missing') count('swept photos sent again');
      if (reply.status === 401) {
        token = null;
        app.signOut();
      }
      return reply;
    },
    { strikes },
  );

  const phone = testPhone(network);
  const restartPoints = new Set<string>();
  phone.isDiskFull = () => strikes('failed disk writes', 60);
  phone.onStep = (step, running) => {
    if (!strikes('restarts', 120)) return;
    restartPoints.add(step);
    running.kill();
  };
  let app: App;

  async function sweepServer() {
    // No real request lasts the day that the clock is about to jump.
    await Promise.allSettled(inFlight.splice(0));
    server.advance(DAY_MS + HOUR_MS);
    await server.background.runSweeps();
    await server.background.runJobs();
  }

  /** As an owner would: fill in the form, submit it, and try again unless the screen said "queued". */
  async function submit({ id, description, photos }: Plan, through: App) {
    const place = { assetId: asset.id, contractId: contract.id };
    await through.saveDraft({ ...place, id, typed: { description } });
    const onTheForm = () => through.getSnapshot().records.find((record) => record.id === id)!.files;
    const picked = photos.map((photo) => phone.pick(photo));
    if (onTheForm().length === 0) await through.addDraftFiles(id, picked);
    await through.submitClaim({ ...place, id, report: { ...REPORT, description } });
  }

  const plans: Plan[] = [];
  const side = sideWork(phone, asset.id);
  const unconfirmed = new Set<Plan>();
  const waiting = () => [...phone.disk.records.values()].filter((json) => JSON.parse(json).kind !== 'receipt').length;

  app = phone.launch();
  for (let round = 0; plans.length < claims || unconfirmed.size + waiting() > 0; round++) {
    expect(round, `stuck with ${JSON.stringify(app.entries())}`).toBeLessThan(MAX_ROUNDS + 10 * claims);
    if (token === null || !app.isAlive()) {
      app.kill();
      token ??= await signIn();
      app = phone.launch();
    }
    while (plans.length < claims && unconfirmed.size + waiting() < CLAIMS_AT_ONCE) {
      plans.push(await planClaim(plans.length, below));
      unconfirmed.add(plans.at(-1)!);
    }
    if (side.count() * CLAIMS_PER_SIDE_WORK < plans.length) side.offer(app, await uniquePhoto(below)).catch(() => {});
    phone.online = !strikes('spells offline', 8);
    if (strikes('clock changes', 10)) phone.clockErrorMs = (below(800) - 400) * DAY_MS;
    void app.wake();
    for (const plan of unconfirmed)
      submit(plan, app).then(
        () => unconfirmed.delete(plan),
        () => {},
      );
    await phone.settle();
    await phone.advance(MINUTE_MS);
    if (strikes('server sweeps', 12)) await sweepServer();
  }

  await releaseDelayed();
  await sweepServer();
  await db.deleteFrom('sessions').execute();
  await startSession(server.ctx, owner.id, owner.token!);
  const outcome = await audit(owner, plans);
  const laterPhotosAndUploads = await side.audit(owner);
  expect(outcome).toMatchObject({ stored: claims, lost: 0, doubled: 0, changedPhotos: 0 });
  expect(laterPhotosAndUploads).toMatchObject({ lost: 0, doubled: 0 });
  expect(await storedFileIds(server.ctx)).toHaveLength(outcome.photos + laterPhotosAndUploads.arrived);
  return { ...outcome, laterPhotosAndUploads, faults: counts, restartPoints: [...restartPoints].sort() };
}
