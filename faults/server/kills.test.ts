import { setTimeout as delay } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { emptyStores } from '../../server/test/harness';
import { startPostgres } from '../../server/test/postgres';
import { until } from '../../server/test/process';
import { forThisFile, missingFiles, runningServer, signUp } from './deployment';
import { expectExactly, startWriter } from './writers';

const KILLS = 50;
const WRITERS = 4;

const postgres = forThisFile(() => startPostgres({ durable: true }));

it.for(['SQLite', 'PostgreSQL'])(
  `${KILLS} kills during claims and uploads lose and double nothing on %s`,
  async (database, { annotate }) => {
    let server = await runningServer(await emptyStores(database === 'PostgreSQL' ? postgres().url : undefined));
    const { admin, url, env } = server;
    const writers = await Promise.all(
      Array.from({ length: WRITERS }, async () => startWriter(admin, await signUp(url))),
    );
    const total = (count: (written: (typeof writers)[number]['written']) => number) =>
      writers.reduce((sum, { written }) => sum + count(written), 0);
    const claims = () => total((written) => written.claims.size);

    for (const pauseMs of fc.sample(fc.integer({ min: 0, max: 150 }), KILLS)) {
      const before = claims();
      await until('the writers to get going', () => claims() > before);
      await delay(pauseMs);
      await server.stop('SIGKILL');
      server = await runningServer(env);
    }
    await Promise.all(writers.map((writer) => writer.stop()));

    for (const writer of writers) await expectExactly(writer);
    expect(await missingFiles(env)).toEqual([]);
    const interrupted = total((written) => written.interrupted);
    expect(interrupted).toBeGreaterThanOrEqual(KILLS);
    await annotate(
      `${claims()} claims, each with a photo and a document; ${interrupted} writes were cut off and resent`,
    );
  },
);
