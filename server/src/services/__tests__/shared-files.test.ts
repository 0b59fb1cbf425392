import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, inject, it } from 'vitest';

import { furnish } from '../../../test/furnished';
import { testFolder, testServer } from '../../../test/harness';

describe.runIf(inject('postgresUrl'))('a second server on one PostgreSQL', () => {
  it('starts on the same disk, and refuses another until the operator gives the files up', async () => {
    const { env } = await testServer();
    await testServer({ env });
    const elsewhere = { ...env, DATA_DIR: testFolder() };
    const { message } = await testServer({ env: elsewhere }).catch((error) => error);
    expect(message).toMatch(/files are not in .*\n.*same S3_BUCKET/);

    const marker = /empty file (.+)\.$/.exec(message)![1]!;
    mkdirSync(path.dirname(marker));
    writeFileSync(marker, '');
    await testServer({ env: elsewhere });
  });

  it('refuses a disk without the files, even if it is the first to start after an upgrade', async () => {
    const { env, ctx, admin, newOwner } = await testServer();
    await furnish(admin, await newOwner());
    await ctx.db.deleteFrom('deployment').where('name', '=', 'fileStoreMarker').execute();
    await expect(testServer({ env: { ...env, DATA_DIR: testFolder() } })).rejects.toThrow('files are not in');
    await testServer({ env });
  });
});
