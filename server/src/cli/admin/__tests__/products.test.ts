import { writeFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { testServer } from '../../../../test/harness';

it('publishes a product from a file, and prints it as one that can be revised', async () => {
  const run = await adminCommandFor(await testServer());
  const file = await scratchFiles({
    'gold.json': JSON.stringify({ name: 'Gold', kind: 'key', covered: ['Lost keys'] }),
  });
  expect((await run('products', 'publish', 'gold', file('gold.json'))).stdout).toContain(
    'GOLD (Gold) is at revision 1',
  );

  await writeFile(file('gold.json'), (await run('products', 'show', 'GOLD')).stdout.replace('Lost', 'Stolen'));
  expect((await run('products', 'publish', 'GOLD', file('gold.json'))).stdout).toContain('revision 2');
  expect((await run('products', 'list')).stdout).toMatch(/GOLD +Gold +key +2/);
});

it('names the field of a bad file, and publishes nothing', async () => {
  const run = await adminCommandFor(await testServer());
  const file = await scratchFiles({
    'bad.json': JSON.stringify({ name: 'Gold', kind: 'key', waitingPeriod: { days: 'ten' } }),
  });
  expect(await run('products', 'publish', 'GOLD', file('bad.json'))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('waitingPeriod.days'),
  });
  expect((await run('products', 'list', '--json')).json()).toEqual([]);
});
