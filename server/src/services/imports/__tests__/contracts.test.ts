import { readdir } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { scratchFiles } from '../../../../test/admin-command';
import { claimant } from '../../../../test/claimant';
import { fileClaim } from '../../../../test/claims';
import { testServer } from '../../../../test/harness';
import { contractRow, csv, HEADER, importFile, storedContracts } from '../../../../test/imports';
import { incomingFolder } from '../../../core/upload';
import { importOptionsSchema } from '../options';
import { newProgressCounter, readProgress } from '../progress';
import { runImport } from '../run-import';

async function importer() {
  const server = await testServer();
  const send = async (rows: string[], options?: object) =>
    (await importFile(server.admin, 'contracts', csv(HEADER, ...rows), options)).body;
  return { server, send, numbers: async () => Object.keys(await storedContracts(server)).sort() };
}

describe('importing contracts', () => {
  it('counts created, changed and unchanged, and a dry run writes nothing', async () => {
    const { server, send, numbers } = await importer();
    await send([contractRow('A'), contractRow('B')]);
    const rows = [contractRow('A'), contractRow('b', { end: '2031-01-01' }), contractRow('C'), contractRow('C')];
    const counts = { rows: 4, created: 1, changed: 1, unchanged: 1, repeated: 1 };

    expect(await send(rows, { dryRun: true })).toMatchObject({ outcome: 'dry_run', ...counts });
    expect(await send(rows, { dry_run: true })).toMatchObject({ code: 'invalid_input' });
    expect(await numbers()).toEqual(['A', 'B']);
    expect(await send(rows)).toMatchObject({ outcome: 'imported', ...counts });
    expect(await send(rows)).toMatchObject({ created: 0, changed: 0, unchanged: 3 });
    expect(await readdir(incomingFolder(server.ctx.settings))).toEqual([]);
  });

  it('writes nothing if the last row is bad, unless asked to skip it', async () => {
    const { send, numbers } = await importer();
    const rows = [...Array.from({ length: 120 }, (_, n) => contractRow(`N${n}`)), contractRow('Z', { name: '' })];
    expect((await send(rows)).errors).toMatchObject([{ row: 122, column: 'last_name' }]);
    expect(await numbers()).toEqual([]);
    expect(await send(rows, { skipBadRows: true })).toMatchObject({ created: 120, skipped: 1 });
  });

  it('writes neither of two rows that disagree about one contract', async () => {
    const { send, numbers } = await importer();
    const rows = [
      contractRow('A'),
      contractRow('B'),
      contractRow('a', { name: 'Roy' }),
      contractRow('C', { end: 'soon' }),
      contractRow('C'),
    ];
    const report = await send(rows, { skipBadRows: true });
    expect(report).toMatchObject({ created: 1, skipped: 4 });
    expect(report.errors[0]).toMatchObject({ row: 4, message: expect.stringContaining('Row 2') });
    expect(await numbers()).toEqual(['B']);
  });

  it('leaves what an absent column would set, and clears a limit whose cell is empty', async () => {
    const { server, send } = await importer();
    await send([contractRow('A')]);
    const before = (await storedContracts(server)).A;
    await importFile(server.admin, 'contracts', csv('Contract,Last Name,End Date,Max Miles', 'A,,2032-01-01,'));
    expect((await storedContracts(server)).A).toEqual({ ...before, endDate: '2032-01-01', maxOdometerKm: null });
  });

  it('revives a cancelled contract only when told to', async () => {
    const { server, send } = await importer();
    await send([contractRow('A')]);
    await server.admin.post('/admin/contracts/A/cancel');
    expect((await send([contractRow('A')])).detail).toMatch(/cancelled.*--revive/);
    expect((await storedContracts(server)).A.status).toBe('cancelled');
    expect(await send([contractRow('A')], { revive: true })).toMatchObject({ changed: 1 });
  });

  it('does not let an old file undo a transfer, a correction or a newer file, unless staff insist', async () => {
    const { server, send } = await importer();
    const lastMonth = ['A', 'B', 'C', 'D'].map((number) => contractRow(number));
    await send(lastMonth);
    await server.admin.post('/admin/contracts/A/transfer', { lastName: 'Lindqvist' });
    await server.admin.put('/admin/contracts/B', { deductible: 50, vin: '1HGCM82633A004352' });
    expect(await send([contractRow('C', { end: '2032-01-01' })])).toMatchObject({ changed: 1 });
    const corrected = await storedContracts(server);

    const { errors } = await send(lastMonth);
    expect(errors.map(({ row, column }: any) => `${row} ${column}`)).toEqual([
      '2 last_name',
      '3 vin',
      '3 deductible',
      '4 end_date',
    ]);
    expect(errors[0].message).toMatch(/undo a change that clerk-\w+ made on 2027-01-06.*--overwrite/);
    expect((await send([contractRow('A', { name: 'Ibanez Jr' })])).detail).toContain('--overwrite');
    expect(await storedContracts(server)).toEqual(corrected);

    expect(await send([contractRow('A', { name: 'Lindqvist', end: '2033-01-01' })])).toMatchObject({ changed: 1 });
    expect(await send(lastMonth, { overwrite: true })).toMatchObject({ changed: 3, unchanged: 1 });
  });

  it('refuses a number that has lost its leading zeros', async () => {
    const { send, numbers } = await importer();
    await send([contractRow('0077310')]);
    const report = await send([contractRow('77310'), contractRow('77311')], { skipBadRows: true });
    expect(report.errors).toMatchObject([{ row: 2, value: '77310', message: expect.stringContaining('0077310') }]);
    expect(await numbers()).toEqual(['0077310', '77311']);
  });

  it('refuses a holder’s number that is spelled another way', async () => {
    const { send, numbers } = await importer();
    await send([contractRow('GAP-5530'), contractRow('777'), contractRow('12-345')]);
    const rows = [contractRow('GAP5530'), contractRow('000777'), contractRow('123-45', { name: 'Roy' })];
    const { errors } = await send(rows, { skipBadRows: true });
    expect(errors).toMatchObject([{ message: expect.stringContaining('GAP-5530') }, { value: '000777' }]);
    expect(await numbers()).toEqual(['12-345', '123-45', '777', 'GAP-5530']);
  });

  it('refuses rows that two stray quotation marks have joined, but takes a cell of several lines', async () => {
    const { server, numbers } = await importer();
    const send = async (...benefits: string[]) => {
      const rows = benefits.map((cell, n) => `${contractRow(`N${n}`)},${cell}`);
      return (await importFile(server.admin, 'contracts', csv(`${HEADER},benefits`, ...rows))).body;
    };
    expect((await send('"Towing', 'Keys', 'Wheels to 20"')).detail).toContain('quotation mark');
    expect(await numbers()).toEqual([]);
    expect(await send('"Towing\nKeys, fobs"')).toMatchObject({ created: 1 });
  });

  it('does not take a cancellation’s effective date for the start', async () => {
    const { server, send } = await importer();
    await send([contractRow('A')]);
    const file = csv('Contract Number,Effective Date,Reason', 'A,2026-03-04,Sold');
    expect((await importFile(server.admin, 'contracts', file)).body.detail).toContain('--column cancel_date');
    await importFile(server.admin, 'contracts', file, { column: 'cancel_date=Effective Date' });
    expect((await storedContracts(server)).A).toMatchObject({
      status: 'cancelled',
      cancelDate: '2026-03-04',
      startDate: '2025-06-21',
    });
    expect((await server.admin.get('/admin/audit?target=A')).body[0].details.was).toEqual({
      status: 'active',
      cancelDate: null,
    });
  });

  it('refuses a VIN that no asset can have', async () => {
    const { send } = await importer();
    const vins = ['UNKNOWN', '1HGCM82633A00435', '1HGCM82633AOO4352', 'SERV1234A919'];
    const { errors } = await send(vins.map((vin, n) => contractRow(`N${n}`).replace(',,', `,${vin},`)));
    expect(errors).toMatchObject(vins.slice(0, 3).map((value) => ({ column: 'vin', value })));
  });

  it('keeps links and claims, and suspends a link whose holder changes', async () => {
    const { server, owner, contract } = await claimant({ contractNumber: 'A' });
    await fileClaim(owner, contract.id);
    await importFile(server.admin, 'contracts', csv('contract_number,last_name,deductible', 'A,MUNOZ,50'));
    expect((await owner.get(`/contracts/${contract.id}`)).body.deductible).toBe(50);
    expect((await owner.get('/claims')).body).toHaveLength(1);

    const { body } = await importFile(server.admin, 'contracts', csv('contract_number,last_name', 'A,Buyer'));
    expect(body.linksSuspended).toBe(1);
    expect((await owner.get(`/contracts/${contract.id}`)).status).toBe(404);
    expect((await server.admin.get('/admin/suspended-links')).body).toMatchObject([
      { contractNumber: 'A', lastName: 'Buyer' },
    ]);
  });

  it('finishes an interrupted import when it is run again', async () => {
    const { server, send, numbers } = await importer();
    const rows = Array.from({ length: 400 }, (_, n) => contractRow(`N${n}`));
    const file = {
      path: (await scratchFiles({ register: csv(HEADER, ...rows) }))('register'),
      name: 'register',
      sizeBytes: 0,
    };
    const [counter, hangUp] = [newProgressCounter(), new AbortController()];
    const watch = () => {
      const { step, done } = readProgress(counter);
      if (step === 'writing' && done > 0) hangUp.abort();
      else setImmediate(watch);
    };
    watch();
    const options = importOptionsSchema.parse({});
    await expect(
      runImport(server.ctx, {
        kind: 'contracts',
        actor: 'dana',
        file,
        options,
        counter,
        signal: hangUp.signal,
        isServerBusy: () => true,
      }),
    ).rejects.toThrow('abort');

    const written = (await numbers()).length;
    expect(written).toBeGreaterThan(0);
    expect(written).toBeLessThan(400);
    expect(await send(rows)).toMatchObject({ unchanged: written, created: 400 - written });
  });

  it('refuses what is too large, empty or not a table', async () => {
    const { admin } = await testServer();
    const status = async (content: string | Uint8Array) => (await importFile(admin, 'contracts', content)).status;
    expect(await status(`contract_number\n${'1\n'.repeat(1_000_001)}`)).toBe(413);
    for (const content of ['', HEADER, '%PDF-1.7\n', Uint8Array.from({ length: 900 }, (_, n) => (n * 37) % 256)]) {
      expect(await status(content)).toBe(400);
    }
    expect((await admin.post('/admin/imports/contracts', {})).body.errors).toMatchObject([{ field: 'file' }]);
    const announced = { 'content-type': 'multipart/form-data; boundary=x', 'content-length': '600000000' };
    expect((await admin.post('/admin/imports/contracts', '--x--', announced)).status).toBe(413);
  });
});
