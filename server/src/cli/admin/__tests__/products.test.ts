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

const PASTED = {
  name: 'Gold',
  kind: 'service_contract',
  systems: [{ name: 'Cooling', parts: [`Radiator, thermosiphon pump${', fan clutch'.repeat(60)}`] }],
  excluded: ['Loss from theft, water or vandalism'],
};

it('checks pasted wording, and settles a phrase for contracts already sold', async () => {
  const run = await adminCommandFor(await testServer());
  const placement = { phrase: 'thermosiphon pump', parts: ['Water pump'], verdict: 'covered' };
  const file = await scratchFiles({
    'pasted.json': JSON.stringify(PASTED),
    'settled.json': JSON.stringify({ ...PASTED, placements: [placement] }),
    'bad.json': JSON.stringify({ ...PASTED, placements: [{ ...placement, parts: ['Flux capacitor'] }] }),
  });
  const ask = async () => (await run('products', 'ask', 'GOLD', 'water pump', 'starter', '--json')).json();

  expect((await run('products', 'publish', 'GOLD', file('pasted.json'))).stdout).toContain('Unplaced phrases: 1.');
  const { stdout } = await run('products', 'check', 'GOLD');
  expect(stdout).toMatch(/Fan clutch +covered +systems.0.parts.0 +fan clutch/);
  expect(stdout).toMatch(/PHRASE\nsystems.0.parts.0 +thermosiphon pump/);
  expect(await ask()).toEqual([
    { question: 'water pump', verdict: 'depends', clause: PASTED.systems[0].parts[0] },
    { question: 'starter', verdict: 'not_listed', clause: null },
  ]);

  expect((await run('products', 'publish', 'GOLD', file('bad.json'))).stderr).toContain('placements.0.parts.0');
  const settled = (await run('products', 'publish', 'GOLD', file('settled.json'), '--json')).json();
  expect(settled).toMatchObject({ revision: 1, edition: 2, table: { unplaced: [] } });
  expect((await ask())[0].verdict).toBe('covered');
});
