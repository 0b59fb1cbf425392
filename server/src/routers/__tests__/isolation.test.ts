import { expect, it } from 'vitest';

import { fileClaim } from '../../../test/claims';
import { everyRow, furnish, ownersView } from '../../../test/furnished';
import { testServer } from '../../../test/harness';
import { ACCOUNT_CALLS, methodOf, RECORD_CALLS } from '../../../test/owner-calls';
import type { Audience, RouteEntry } from '../../app';

/** Every route without a guard. Each one serves nothing private, or checks a credential of its own. */
const UNGUARDED = [
  'GET /health',
  'GET /health/live',
  'GET /deployment',
  'POST /auth/session',
  'GET /connect/callback',
  'POST /webhooks/smartcar',
  'GET /linked-file',
  'GET /linked-file/content',
  'GET /linked-file/text',
  'PATCH /linked-file/places',
];
const PAGES = /^\w+ \/(health|auth\/|reader|\*$)/;

const routesFor = (routes: RouteEntry[], ...audiences: Audience[]) =>
  routes
    .filter(({ method, audience }) => audiences.includes(audience) && method !== 'HEAD')
    .map(({ method, url }) => `${method} ${url.replace(/^\/api/, '')}`);

const anyPathOf = (route: string) => route.split(' ')[1]!.replaceAll(/:\w+/g, 'any');

async function twoOwners() {
  const server = await testServer();
  const [owner, stranger] = [await server.newOwner(), await server.newOwner()];
  const [theirs, mine] = [await furnish(server.admin, owner), await furnish(server.admin, stranger)];
  await server.background.runJobs();
  return { ...server, owner, stranger, theirs, mine };
}

it('knows every route: add a new one to test/owner-calls.ts, or to the list above', async () => {
  const { routes } = await testServer();
  expect(routesFor(routes, 'owner').sort()).toEqual(Object.keys({ ...RECORD_CALLS, ...ACCOUNT_CALLS }).sort());
  expect(routesFor(routes, 'open').sort()).toEqual(UNGUARDED.toSorted());
  expect(routesFor(routes, 'pages').filter((route) => !PAGES.test(route))).toEqual([]);
});

it('answers 404 to every call that names another owner’s record, and changes nothing', async () => {
  const { ctx, stranger, theirs, mine } = await twoOwners();
  const before = await everyRow(ctx, ['throttles', 'newFiles']);
  for (const [route, calls] of Object.entries(RECORD_CALLS)) {
    for (const call of calls(theirs, mine)) {
      expect.soft((await stranger.send(methodOf(route), ...call)).status, route).toBe(404);
    }
  }
  expect(await everyRow(ctx, ['throttles', 'newFiles'])).toEqual(before);
});

it('finds those same records for their owner, so the 404s above are the guard’s', async () => {
  const { admin, newOwner, background } = await testServer();
  let owner = await newOwner();
  let garage = await furnish(admin, owner);
  for (const [route, calls] of Object.entries(RECORD_CALLS)) {
    await background.runJobs();
    const { status, body } = await owner.send(methodOf(route), ...calls(garage, garage)[0]!);
    expect.soft(status < 300 || status === 409, `${route}: ${status} ${body.detail}`).toBe(true);
    if (methodOf(route) !== ('DELETE' as string) && !route.startsWith('PATCH /documents')) continue;
    owner = await newOwner();
    garage = await furnish(admin, owner);
  }
});

it('puts no other owner’s photo on a claim', async () => {
  const { stranger, theirs, mine } = await twoOwners();
  const photoIds = [theirs.waitingPhotoId];
  const filed = await fileClaim(stranger, mine.contract.id, { photoIds });
  const added = await stranger.post(`/claims/${mine.claim.id}/photos`, { photoIds });
  expect([filed.status, added.status].filter((status) => status < 400)).toEqual([]);
});

it('shows and changes only the caller’s own account on the other routes', async () => {
  const { owner, stranger, theirs } = await twoOwners();
  const before = await ownersView(owner, theirs);
  const theirIds = [owner.id, theirs.asset.id, theirs.contract.id, theirs.claim.id, theirs.document.id];
  for (const [route, call] of Object.entries(ACCOUNT_CALLS)) {
    const reply = String((await stranger.send(methodOf(route), ...call)).bytes);
    expect
      .soft(
        theirIds.filter((id) => reply.includes(id)),
        route,
      )
      .toEqual([]);
  }
  expect(await ownersView(owner, theirs)).toEqual(before);
});

it('opens no route without its own kind of token', async () => {
  const { routes, anonymous, admin, newOwner } = await testServer();
  const refused = { owner: [anonymous, admin], admin: [anonymous, await newOwner()] };
  for (const audience of ['owner', 'admin'] as const) {
    for (const route of routesFor(routes, audience)) {
      for (const caller of refused[audience]) {
        expect.soft((await caller.send(methodOf(route), anyPathOf(route))).status, route).toBe(401);
      }
    }
  }
});
