import { toKm } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { adminCommandFor, scratchFiles } from '../../../../test/admin-command';
import { publishContract } from '../../../../test/contracts';
import { everyRow } from '../../../../test/furnished';
import { testServer } from '../../../../test/harness';
import { csv, importFile, storedContracts } from '../../../../test/imports';

const REPORT = csv(
  'Dealer Name,Contract #,Last Name,Co-Buyer Last Name,Plan,Sale Date,Term Months,Additional Miles,Odometer at Sale (mi),Deductible,Retail Price,Dealer Cost,Lienholder',
  'Elm Motors,E-1,Roy,Okafor,Platinum,02/20/2024,36,60000,31000,100,"$2,895.00",937.41,Elm Credit Union',
  'Elm Motors,E-2,Ng,None,Gold,08/31/2025,18 mos,24000,58200,0,1495,937.41,N/A',
);

const withColumn = (heading: string, cell: string) =>
  csv(`Contract #,Last Name,Plan,Start Date,End Date,${heading}`, `M-1,Roy,Gold,2025-03-17,2031-03-17,${cell}`);

describe('a dealer’s own report', () => {
  it('imports as it is, without the dealer’s cost', async () => {
    const server = await testServer();
    const send = async (file: string) => (await importFile(server.admin, 'contracts', file)).body;
    expect(await send(REPORT)).toMatchObject({ created: 2, ignoredColumns: ['Dealer Cost'] });
    const sale = { coBuyerLastName: 'Okafor', sellingDealer: 'Elm Motors', lienholder: 'Elm Credit Union' };
    expect(await storedContracts(server)).toMatchObject({
      'E-1': { endDate: '2027-02-20', maxOdometerKm: toKm(91_000, 'mi'), retailPrice: 2895, ...sale },
      'E-2': { endDate: '2027-02-28', maxOdometerKm: toKm(82_200, 'mi'), coBuyerLastName: null, lienholder: null },
    });
    expect(JSON.stringify(await everyRow(server.ctx))).not.toMatch(/937\.41|\b93741\b/);

    expect((await send(REPORT.replace('18 mos', '3 years'))).errors).toMatchObject([{ column: 'Term Months' }]);
    await send(csv('Contract,Cancel Date,Odometer,Retail Price', 'E-1,2026-01-05,52000,(800.00)'));
    expect((await storedContracts(server))['E-1']).toMatchObject({ status: 'cancelled', retailPrice: 2895 });
  });
});

describe('an unread column', () => {
  it('stops the import if it could be a missing limit, deductible or status, and not otherwise', async () => {
    const server = await testServer();
    const send = async (heading: string, cell: string, options: object) =>
      (await importFile(server.admin, 'contracts', withColumn(heading, cell), options)).body;
    const doubtful = [
      ['Miles Cap', '61234', 'mileage limit'],
      ['Good To', '"100,000"', 'mileage limit'],
      ['Coverage', '60/100K', 'mileage limit'],
      ['Max Miles,KM Cap', ',160000', 'mileage limit'],
      ['Deductable', '0', 'deductible'],
      ['Customer Pays', '$100.00', 'deductible'],
      ['Cancelled?', 'Y', 'status'],
      ['State', 'Lapsed', 'status'],
    ] as const;
    for (const [heading, cell, term] of doubtful) {
      expect.soft((await send(heading, cell, { skipBadRows: true })).detail, heading).toContain(`could be a ${term}`);
    }
    expect(await storedContracts(server)).toEqual({});

    const harmless = [
      ['First Name,MI,State,ZIP,Year,Dealer Cost,Loan Term,Miles Cap', 'Ana,J,TX,75000,2000,500,72,'],
      ['Max Miles,Current Odometer,Deductible,Deductible Type', ',41233,100,Per visit'],
    ] as const;
    for (const [heading, cell] of harmless) {
      expect.soft(await send(heading, cell, { dryRun: true }), heading).toMatchObject({ created: 1 });
    }
  });

  it('is settled by mapping it or by dismissing it', async () => {
    const server = await testServer();
    const run = await adminCommandFor(server);
    const file = (await scratchFiles({ 'sales.csv': withColumn('Miles Cap', '60000') }))('sales.csv');
    const limitAfter = async (...options: string[]) => {
      await run('contracts', 'import', file, ...options);
      return (await storedContracts(server))['M-1']?.maxOdometerKm;
    };
    expect(await limitAfter()).toBeUndefined();
    expect(await limitAfter('--ignore', 'miles cap')).toBeNull();
    expect(await limitAfter('--column', 'max_odometer=Miles Cap')).toBe(toKm(60_000, 'mi'));
  });
});

describe('the contracts export', () => {
  it('reads back as unchanged, in either unit', async () => {
    const { admin } = await testServer();
    await importFile(admin, 'contracts', REPORT);
    const benefits = ['Towing; up to $100', 'Keys'];
    await publishContract(admin, { contractNumber: '007', startOdometerKm: 11.265, benefits, sellingDealer: '=Cars' });
    await publishContract(admin, { startOdometerKm: 20_000.001, deductible: null, status: 'cancelled' });
    for (const unit of ['mi', 'km']) {
      const { body: file } = await admin.get(`/admin/contracts.csv?distanceUnit=${unit}`);
      expect(file).toContain(",'=Cars,");
      expect((await importFile(admin, 'contracts', file)).body).toMatchObject({ unchanged: 4, ignoredColumns: [] });
    }
  });
});
