import { readdir, readFile } from 'node:fs/promises';

import { DAY_MS } from '@warranty-garage/domain';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { claimant } from '../../../../test/claimant';
import { fileClaim, REPORT, uploadPhoto } from '../../../../test/claims';
import { publishContract, publishProduct } from '../../../../test/contracts';

async function desk() {
  const world = await claimant({ contractNumber: 'VSC-1' });
  const file = async (fields = {}) => (await fileClaim(world.owner, world.contract.id, fields)).body;
  return { ...world, file, run: await adminCommandFor(world.server) };
}

describe('admin claims', () => {
  it('takes a claim from submitted to closed, as the owner and the audit trail then show', async () => {
    const { owner, file, run } = await desk();
    const { id, claimNumber } = await file();
    await run('claims', 'review', claimNumber);
    await run('claims', 'message', claimNumber, 'Please add the invoice.');
    const approval = await run(
      'claims',
      'approve',
      claimNumber,
      '--amount',
      '1,450.50',
      '--authorization',
      'A-7',
      '--benefit',
      'rental car=120/3days',
    );
    expect(approval.stdout).toBe(`${claimNumber} is now approved. Approved: 1,450.50 USD. Authorization: A-7.\n`);
    await run('claims', 'update', claimNumber, '--approved', '1500');
    await run('claims', 'pay', claimNumber, '--amount', '1400');
    await run('claims', 'move', claimNumber, 'closed');

    const { body } = await owner.get(`/claims/${id}`);
    expect(body).toMatchObject({
      status: 'closed',
      approvedAmount: 1500,
      paidAmount: 1400,
      authorizationNumber: 'A-7',
    });
    const { stdout } = await run('claims', 'show', claimNumber.toLowerCase());
    expect(stdout).toMatch(/Rental car: 120.00 USD, 3 days[^]*in_review +Please add the invoice\./);

    const trail = (await run('audit', claimNumber, '--json')).json();
    expect(trail.map(({ details }: any) => details.status ?? '-')).toEqual([
      'closed',
      'paid',
      '-',
      'approved',
      '-',
      'in_review',
    ]);
    expect(
      (await run('audit', '--by', trail[0].actor, '--limit', '1', '--before', trail[0].id, '--json')).json(),
    ).toEqual([trail[1]]);
  });

  it('lets only one of two clerks decide a claim', async () => {
    const { file, run } = await desk();
    const { claimNumber } = await file();
    const results = await Promise.all([
      run('claims', 'approve', claimNumber),
      run('claims', 'deny', claimNumber, '--reason', 'Wear.'),
    ]);
    expect(results.map(({ exitCode }) => exitCode).sort()).toEqual([0, 4]);
  });

  it('lists by status and age, oldest first, a page at a time', async () => {
    const { server, file, run } = await desk();
    const old = await file();
    server.advance(4 * DAY_MS);
    const [closed, fresh] = [await file(), await file()];
    await run('claims', 'deny', closed.claimNumber, '--reason', 'Wear.');
    await run('claims', 'close', closed.claimNumber);
    const list = async (...options: string[]) =>
      (await run('claims', 'list', '--json', ...options)).json().map(({ id }: any) => id);

    expect(await list()).toEqual([old.id, fresh.id]);
    expect(await list('--older-than', '3')).toEqual([old.id]);
    expect(await list('--newer-than', '1', '--status', 'all', '--contract', 'vsc-1')).toEqual([closed.id, fresh.id]);
    expect(await list('--status', 'closed,paid')).toEqual([closed.id]);
    expect(await list('--after', old.claimNumber)).toEqual([fresh.id]);
    expect((await run('claims', 'list', '--limit', '1')).stderr).toContain(`--after ${old.claimNumber}`);
    expect((await run('claims', 'list', '--status', 'lost')).exitCode).toBe(1);
  });

  it('downloads a claim’s photos, and no other file of the owner’s', async () => {
    const { server, owner, asset, file, run } = await desk();
    const [photo, other] = [await uploadPhoto(owner, asset.id), await uploadPhoto(owner, asset.id)];
    const { claimNumber } = await file({ photoIds: [photo] });
    const pathOf = await scratchFiles();
    await run('claims', 'photos', claimNumber, '--out', pathOf());

    expect(await readdir(pathOf())).toEqual([`${claimNumber} 01 Damage.jpg`]);
    expect(await readFile(pathOf(`${claimNumber} 01 Damage.jpg`))).toEqual(
      (await owner.get(`/documents/${photo}/file`)).bytes,
    );
    expect((await server.admin.get(`/admin/claims/${claimNumber}/files/${other}`)).status).toBe(404);
  });

  it('enters a phoned-in claim, which the holder sees, and wants the odometer’s unit', async () => {
    const { owner, run } = await desk();
    const enter = (odometer: string) =>
      run(
        'claims',
        'enter',
        'VSC-1',
        '--loss-date',
        REPORT.lossDate,
        '--facility',
        'Elm St',
        '--description',
        REPORT.description,
        '--odometer',
        odometer,
      );
    expect(await enter('30000')).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('with its unit') });
    expect((await enter('30,000 mi')).stdout).toBe('The claim number is CL-100001.\n');
    expect((await owner.get('/claims')).body).toMatchObject([{ source: 'phone', odometerKm: 48_280.32 }]);
  });

  it('asks for a repair shop only where the product is known to pay for repairs', async () => {
    const { server, run } = await desk();
    await publishProduct(server.admin, 'GAP', { kind: 'gap' });
    await publishContract(server.admin, { contractNumber: 'GAP-1', productCode: 'GAP' });
    const loss = ['--loss-date', REPORT.lossDate, '--description', 'The car was stolen and not found.'];
    for (const number of ['GAP-1', 'VSC-1']) expect((await run('claims', 'enter', number, ...loss)).exitCode).toBe(0);
    await publishProduct(server.admin, 'GOLD');
    await publishContract(server.admin, { contractNumber: 'VSC-2', productCode: 'GOLD' });
    expect((await run('claims', 'enter', 'VSC-2', ...loss)).stderr).toContain('facility');
  });

  it('pays the approved amount unless told another, and asks if there is none', async () => {
    const { owner, file, run } = await desk();
    const [priced, unpriced] = [await file(), await file()];
    await run('claims', 'approve', priced.claimNumber, '--amount', '450');
    expect((await run('claims', 'pay', priced.claimNumber)).stdout).toContain('Paid: 450.00 USD');
    expect((await owner.get(`/claims/${priced.id}`)).body.paidAmount).toBe(450);

    await run('claims', 'approve', unpriced.claimNumber);
    const refused = await run('claims', 'pay', unpriced.claimNumber);
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--amount') });
    expect((await owner.get(`/claims/${unpriced.id}`)).body.status).toBe('approved');
  });

  it('keeps an owner’s text as text, on the screen and in a spreadsheet', async () => {
    const { file, run } = await desk();
    const description = '=SUM(A1:A9) \u001b[2J\u009b1m\u202e and "more",\nover lines';
    const { claimNumber } = await file({ description, facility: '@Shop;=1+1' });
    for (const command of [['list'], ['show', claimNumber], ['show', claimNumber, '--json']]) {
      expect((await run('claims', ...command)).stdout).not.toMatch(/(?!\n)[\p{Cc}\u202e]/u);
    }
    expect((await run('claims', 'show', claimNumber, '--json')).json().description).toBe(description);

    const pathOf = await scratchFiles();
    await run('claims', 'export', '--out', pathOf('claims.csv'));
    const saved = await readFile(pathOf('claims.csv'), 'utf8');
    expect(parse(saved, { bom: true, columns: true })).toMatchObject([
      { description: `'${description}`, facility: "'@Shop;=1+1" },
    ]);
    expect(saved).toContain(`"'@Shop;=1+1"`);
    expect(saved).toContain((await run('claims', 'export')).stdout);
  });

  it('exports every claim when there are several pages', async () => {
    const { file, run } = await desk();
    for (let made = 0; made < 205; made++) await file();
    const rows = parse((await run('claims', 'export', '--status', 'submitted')).stdout, { bom: true, columns: true });
    expect(new Set(rows.map((row: any) => row.claim_number)).size).toBe(205);
    expect(rows).toHaveLength(205);
  });
});
