import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { claimant } from '../../../../test/claimant';
import { publishContract } from '../../../../test/contracts';
import { testServer } from '../../../../test/harness';
import { contractRow, csv, HEADER, storedContracts } from '../../../../test/imports';

const pdf = (text: string) => `%PDF-1.4\n% ${text}\n%%EOF\n`;

describe('admin contracts', () => {
  it('publishes a contract, changes one term and cancels it', async () => {
    const run = await adminCommandFor(await testServer());
    const publish = (...terms: string[]) => run('contracts', 'publish', '26/0042 #1', ...terms);
    expect(await publish('--last-name', 'Roy')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('startDate'),
    });
    const { stdout } = await publish(
      '--last-name',
      'Roy',
      '--product',
      'Key',
      '--start',
      '2026-01-02',
      '--end',
      '2030-01-02',
      '--max-odometer',
      '100000mi',
      '--deductible',
      '50',
    );
    expect(stdout).toMatch(/Ends at +100,000 mi \(160,934 km\)/);
    expect((await publish('--max-odometer', 'none', '--json')).json()).toMatchObject({
      maxOdometerKm: null,
      deductible: 50,
    });
    await run('contracts', 'cancel', '26/0042 #1');
    expect((await run('contracts', 'show', '26/0042 #1')).stdout).toMatch(/Status +cancelled/);
  });

  it('confirms, releases and transfers a link', async () => {
    const { server, owner, asset } = await claimant({ contractNumber: 'A' });
    const run = await adminCommandFor(server);
    const held = async () => (await owner.get(`/assets/${asset.id}/contracts`)).body.length;
    const link = async (lastName: string) =>
      (await owner.post('/contracts/link', { assetId: asset.id, contractNumber: 'A', lastName })).status;

    expect((await run('contracts', 'publish', 'A', '--last-name', 'Munos')).stdout).toContain('SUSPENDED');
    expect((await run('contracts', 'suspended')).stdout).toMatch(/^A +Munos/m);
    await run('contracts', 'confirm', 'A');
    expect(await held()).toBe(1);
    await run('contracts', 'release', 'A');
    expect(await held()).toBe(0);
    expect(await link('Munos')).toBeLessThan(300);
    await run('contracts', 'transfer', 'A', '--last-name', 'Lindqvist');
    expect([await held(), await link('Munos')]).toEqual([0, 404]);
  });

  it('attaches copies singly and from a folder, and says which files it left out', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    for (const contractNumber of ['A', 'B', 'C', 'D']) await publishContract(server.admin, { contractNumber });
    const pathOf = await scratchFiles({
      'may/a.PDF': pdf('a'),
      'B.pdf': 'not a PDF',
      'C.pdf': pdf('1'),
      'may/C.pdf': pdf('2'),
      'X.pdf': pdf('x'),
      '._D.pdf': '',
      'notes.txt': '',
    });

    const result = await run('contracts', 'attach-folder', pathOf(), '--json');
    expect(result.exitCode).toBe(7);
    expect(result.json().attached).toEqual(['may/a.PDF']);
    expect(result.json().skipped.map(({ file }: any) => file)).toEqual(['B.pdf', 'C.pdf', 'X.pdf', 'may/C.pdf']);

    await run('contracts', 'attach', 'D', pathOf('X.pdf'));
    await run('contracts', 'copy', 'D', '--out', pathOf('back'));
    expect(await readFile(pathOf('back'), 'utf8')).toBe(pdf('x'));
  });

  it('imports a file, with an exit code for refused, partly done and done', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const header = HEADER.replace('contract_number', 'Ref').replace('last_name', 'Client');
    const pathOf = await scratchFiles({
      'sales.csv': csv(header, contractRow('A'), contractRow('B', { end: '2030-02-30' })),
      'good.csv': csv(HEADER, contractRow('B')),
    });
    const send = (...options: string[]) => run('contracts', 'import', pathOf('sales.csv'), ...options);
    const named = ['--column', 'contract_number=Ref', '--column', 'last_name=Client'];

    expect(await send()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--column contract_number=') });
    const refused = await send(...named);
    expect(refused.exitCode).toBe(1);
    expect(refused.stdout).toContain('Row 3, end_date, "2030-02-30": This is not a real date.\n\nNothing was written');
    expect((await send(...named, '--skip-bad-rows', '--dry-run')).stdout).toContain('It would give: 1 created');
    expect(await storedContracts(server)).toEqual({});
    expect((await send(...named, '--skip-bad-rows')).exitCode).toBe(7);
    expect(await run('contracts', 'import', pathOf('good.csv'))).toMatchObject({ exitCode: 0, stderr: '' });
    expect((await run('audit', 'good.csv')).stdout).toMatch(/contracts.imported +good.csv +created=1/);
  });
});
