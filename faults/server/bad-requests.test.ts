import { expect, it } from 'vitest';

import { simulator } from '../../server/sandbox/readings';
import { samplePdf, uploadDocument } from '../../server/test/documents';
import { emptyStores, testServer } from '../../server/test/harness';
import { addAsset } from '../../server/test/owners';
import { startPostgres } from '../../server/test/postgres';
import { CLI } from '../../server/test/process';
import { serverErrors } from './bad-requests';
import { forThisFile, runningServer, signUp } from './deployment';

const REQUESTS_PER_ROUTE = 300;
const MB = 1024 * 1024;

const postgres = forThisFile(startPostgres);

it.for(['SQLite', 'PostgreSQL'])('no generated bad request gets a 5xx on %s', async (database, { annotate }) => {
  const env = await emptyStores(database === 'PostgreSQL' ? postgres().url : undefined);
  const { routes, failures } = await serverErrors(
    await testServer({ env, extraModules: [simulator()] }),
    REQUESTS_PER_ROUTE,
  );
  expect(failures).toEqual([]);
  await annotate(`${REQUESTS_PER_ROUTE} requests to each of ${routes} routes`);
});

it('refuses oversized and deeply nested requests within a 128 MB heap, and carries on', async ({ annotate }) => {
  const command = [process.execPath, '--max-old-space-size=128', CLI];
  const server = await runningServer(await emptyStores(), { command });
  const owner = await signUp(server.url);
  const { id } = await addAsset(owner);
  const json = (body: string) => owner.patch(`/assets/${id}`, body, { 'content-type': 'application/json' });
  const tooLarge = samplePdf(100 * MB);
  const refusals = {
    too_large: [() => json(`"${'a'.repeat(2 * MB)}"`), () => uploadDocument(owner, id, { file: tooLarge })],
    too_deep: [
      () => json('['.repeat(MB / 2) + ']'.repeat(MB / 2)),
      () => json(`${'{"a":'.repeat(MB / 8)}1${'}'.repeat(MB / 8)}`),
    ],
    invalid_input: [() => owner.post('/claims/any/photos', { photoIds: Array(MB / 4).fill(0) })],
  };

  for (const [code, requests] of Object.entries(refusals)) {
    for (const send of requests) {
      const replies = await Promise.all(Array.from({ length: 6 }, send));
      expect(replies.map(({ body }) => body.code)).toEqual(Array(6).fill(code));
    }
  }
  expect((await uploadDocument(owner, id, { file: samplePdf(20 * MB) })).status).toBe(201);
  await annotate(`${server.residentMb().toFixed(0)} MB resident afterwards`);
});
