import { MINUTE_MS } from '@warranty-garage/domain';
import { expect, it } from 'vitest';

import { clientFor } from '../../../test/client';
import { storedFileIds } from '../../../test/documents';
import { everyRow, furnish, ownersView } from '../../../test/furnished';
import { serverWithCars } from '../../../test/readings';
import { ADA, enterThrough, newAuthorization, submitForm } from '../../../test/sign-in';
import { referencedFiles } from '../../core/schema';

/** The contract, the claim with its photo, and the staff's own trail. */
const KEPT_BY_THE_ADMINISTRATOR = ['auditEvents', 'claimEvents', 'claimFiles', 'claims', 'contracts', 'documents'];
/** Hashed counters, hashed tokens and random file ids, which expire, and the simulated provider's own table. */
const IMPERSONAL = [
  'throttles',
  'deletedAccountTokens',
  'newFiles',
  'webhookEvents',
  'providerRation',
  'deployment',
  'simulatedCars',
];

async function adaWithEverything() {
  const server = await serverWithCars();
  const empty = await everyRow(server.ctx, IMPERSONAL);
  const { token, user } = await enterThrough(server.app, 'create-account');
  const ada = clientFor(server.app, token);
  const garage = await furnish(server.admin, ada);
  await server.connect(ada, garage.asset.id);
  await server.background.runJobs();
  await submitForm(server.app, newAuthorization().page('sign-in'), ADA);
  await server.admin.post('/admin/password-resets', { email: ADA.email });
  return { ...server, empty, ada, user, garage };
}

const unlinks = (calls: { call: string; status: number }[]) =>
  calls.filter(({ call }) => call.startsWith('DELETE')).map(({ status }) => status);

it('leaves nothing in any table or in the file store but what the administrator keeps', async () => {
  const { ctx, background, calls, empty, ada, user, garage } = await adaWithEverything();
  expect((await ada.delete('/me')).status).toBe(204);
  await background.runJobs();

  const left = await everyRow(ctx, IMPERSONAL);
  const grown = Object.keys(left).filter((table) => left[table]!.length > empty[table]!.length);
  expect(grown.sort()).toEqual(KEPT_BY_THE_ADMINISTRATOR);
  expect(left.documents).toEqual([expect.stringContaining(garage.claimPhotoId)]);

  const traces = [user.id, user.authSubject, ADA.email, ADA.name, garage.asset.id, garage.asset.nickname];
  const rows = Object.entries(await everyRow(ctx, ['auditEvents'])).flatMap(([table, all]) =>
    all.map((row) => table + row),
  );
  expect(rows.filter((row) => traces.some((trace) => row.includes(trace)))).toEqual([]);
  expect(left.auditEvents!.join()).not.toMatch(new RegExp(`${ADA.email}|${ADA.name}`));

  const files = await storedFileIds(ctx);
  expect([files.length, new Set(files)]).toEqual([2, await referencedFiles(ctx.db)]);
  expect(unlinks(calls)).toEqual([204]);
  expect(await ada.get('/me')).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
});

it('goes through while the provider is down, and unlinks the car once it is back', async () => {
  const { background, answers, calls, advance, ada } = await adaWithEverything();
  answers.set('/connections/', (_request, reply) => reply.status(502).send({}));
  expect((await ada.delete('/me')).status).toBe(204);
  await background.runJobs();
  answers.clear();
  advance(10 * MINUTE_MS);
  await background.runJobs();
  expect(unlinks(calls)).toEqual([502, 204]);
});

it('frees the email for a new, empty account, and leaves other owners as they were', async () => {
  const { app, admin, newOwner, background, ada } = await adaWithEverything();
  const other = await newOwner();
  const garage = await furnish(admin, other);
  await background.runJobs();
  const before = await ownersView(other, garage);
  await ada.delete('/me');
  await background.runJobs();

  expect(await ownersView(other, garage)).toEqual(before);
  const again = clientFor(app, (await enterThrough(app, 'create-account')).token);
  expect([(await again.get('/assets')).body, (await again.get('/claims')).body]).toEqual([[], []]);
});
