import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { publishProduct } from '../../../../test/contracts';
import { testServer } from '../../../../test/harness';
import { csv, HEADER, importFile, storedContracts } from '../../../../test/imports';

const sale = { coBuyerLastName: null, sellingDealer: null, retailPrice: null, lienholder: null };
const terms = {
  ...sale,
  vin: null,
  productCode: null,
  status: 'active',
  cancelDate: null,
  addOnCodes: [],
  maxOdometerKm: null,
  currency: 'USD',
  benefits: [],
};
const REGISTER = {
  '0077310': {
    ...terms,
    lastName: 'Ibáñez',
    vin: '1HGCM82633A004352',
    productName: 'Powertrain Plus',
    startDate: '2025-06-21',
    endDate: '2030-06-21',
    startOdometerKm: 29_772.864,
    maxOdometerKm: 120_700.8,
    deductible: 250,
  },
  'KR-204': {
    ...terms,
    lastName: "D'Arcy",
    productName: 'Key & Remote',
    startDate: '2026-02-03',
    endDate: '2029-02-03',
    startOdometerKm: 11.265,
    deductible: 0,
  },
  'GP-91': {
    ...terms,
    lastName: 'de la Cruz',
    productName: 'GAP, 125%',
    status: 'cancelled',
    startDate: '2024-10-31',
    endDate: '2030-10-31',
    startOdometerKm: 6598.31,
    deductible: 1500,
  },
};

const PLAIN = csv(
  HEADER,
  '0077310,Ibáñez,1HGCM82633A004352,Powertrain Plus,active,2025-06-21,2030-06-21,18500,75000,250.00,USD',
  "KR-204,D'Arcy,,Key & Remote,active,2026-02-03,2029-02-03,7,,0.00,USD",
  'GP-91,de la Cruz,,"GAP, 125%",cancelled,2024-10-31,2030-10-31,4100,,1500.00,USD',
);

const US_SPREADSHEET = iconv.encode(
  [
    'Monthly sales,,,,,,,,,,,',
    'Printed 02/01/2027,,,,,,,,,,,',
    ',,,,,,,,,,,',
    'Contract #,Last Name,VIN,Product Name,Status,Start Date,End Date,Start Odometer (mi),Max Odometer (mi),Deductible,Currency,Dealer Cost',
    '0077310,Ibáñez,1hgcm82633a004352,Powertrain Plus,ACTIVE,6/21/2025,6/21/2030,"18,500","75,000",$250.00,USD,$937.41',
    ',,,,,,,,,,,',
    "KR-204,D'Arcy ,,Key & Remote,Active,2/3/2026,2/3/2029,7,999999,$0.00,USD,$937.41",
    'GP-91,de la Cruz,,"GAP, 125%",Canceled,10/31/2024,10/31/2030,"4,100",Unlimited,"$1,500.00",USD,$937.41',
    'Total,,,,,,,,,"$1,750.00",,"$2,812.23"',
  ].join('\r\n'),
  'windows-1252',
);

const EUROPEAN = csv(
  `\ufeff${HEADER.toUpperCase().replaceAll(',', ';')}`,
  '0077310;Ibáñez;1HGCM82633A004352;Powertrain Plus;active;21.06.2025;21.06.2030;18.500;75.000;250,00;USD',
  "KR-204;D'Arcy;;Key & Remote;active;03.02.2026;03.02.2029;7;;0,00;USD",
  'GP-91;de la Cruz;;GAP, 125%;cancelled;31.10.2024;31.10.2030;4.100;;1.500,00;USD',
);

describe('files as offices save them', () => {
  it('reads the same contracts from a plain, a US and a European file, and from a workbook', async () => {
    const server = await testServer();
    expect((await importFile(server.admin, 'contracts', PLAIN)).body).toMatchObject({ created: 3, skipped: 0 });
    expect(await storedContracts(server)).toEqual(REGISTER);

    const workbook = await writeXlsx({
      sheets: [
        { name: 'Read me', rows: [['Prepared by accounts']] },
        {
          name: 'Sales',
          rows: [
            HEADER.split(','),
            [
              77310,
              'Ibáñez',
              '1HGCM82633A004352',
              'Powertrain Plus',
              'active',
              new Date('2025-06-21'),
              new Date('2030-06-21'),
              18_500,
              75_000,
              250,
              'USD',
            ],
            ['KR-204', "D'Arcy", null, 'Key & Remote', 'active', 46056, '03-Feb-29', 7, null, 0, 'USD'],
            ['GP-91', 'de la Cruz', null, 'GAP, 125%', 'cancelled', 20241031, '10/31/2030', 4100, 999_999, 1500, 'USD'],
          ],
          cells: new Map([['1,0', { value: 77310, style: { numFmt: '0000000' } }]]),
        },
      ],
    });
    for (const file of [US_SPREADSHEET, EUROPEAN, workbook]) {
      expect((await importFile(server.admin, 'contracts', file)).body).toMatchObject({ rows: 3, unchanged: 3 });
    }
  });

  it('reports dealer cost as ignored, and stores it nowhere', async () => {
    const server = await testServer();
    const { body } = await importFile(server.admin, 'contracts', US_SPREADSHEET);
    expect(body).toMatchObject({ created: 3, ignoredColumns: ['Dealer Cost'], ignoredRows: [9] });
    const { db } = server.ctx;
    const kept = [
      await db.selectFrom('contracts').selectAll().execute(),
      (await server.admin.get('/admin/audit')).body,
    ];
    expect(JSON.stringify([body, kept])).not.toMatch(/937\.41|\b93741\b/);
  });

  it('asks for the order of dates that could be read two ways, even when told to skip bad rows', async () => {
    const server = await testServer();
    const file = csv(
      HEADER,
      'A-7,Roy,,Key,active,04/09/2025,04/09/2030,5,,0,USD',
      'A-8,Roy,,Key,active,2025-04-09,2030-04-09,5,,0,USD',
    );
    const { status, body } = await importFile(server.admin, 'contracts', file, { skipBadRows: true });
    expect(status).toBe(400);
    expect(body.detail).toMatch(/Day and month can’t be told apart.*--date-order/);
    expect(await storedContracts(server)).toEqual({});

    await importFile(server.admin, 'contracts', file, { dateOrder: 'dmy' });
    expect((await storedContracts(server))['A-7'].startDate).toBe('2025-09-04');
  });

  it('names every cause in a damaged row', async () => {
    const server = await testServer();
    const file = csv(HEADER.replaceAll('_mi', ''), '4.56E+12,Roy,,Key,active,2025-04-09,2023-04-09,5,,0,USD');
    expect((await importFile(server.admin, 'contracts', file)).body.errors).toMatchObject([
      { row: 2, column: 'contract_number', value: '4.56E+12', message: expect.stringContaining('spreadsheet') },
      { row: 2, column: 'start_odometer', value: '5', message: expect.stringContaining('--distance-unit') },
      { row: 2, column: 'end_date', value: '2023-04-09', message: expect.stringContaining('ends before it starts') },
    ]);
    expect(await storedContracts(server)).toEqual({});
  });

  it('reads a dealer system’s export once the unit and the kind of mileage are given', async () => {
    const server = await testServer();
    const file = csv(
      'agreement|agreement_suffix|owner_last_name|plan|beginning_mileage|coverage_miles|contract_purchase_date|expiration_date|cancel_post_date|internal_cost',
      '5501|A|Na|Paint|40000|60000|01/15/2025|01/15/2030|00/00/0000|90',
      '5501|B|Null|Dent|40000|999999|01/15/2025|01/15/2030|02/20/2026|90',
    );
    expect((await importFile(server.admin, 'contracts', file)).body.detail).toMatch(/--distance-unit.*--mileage/);

    await importFile(server.admin, 'contracts', file, { distanceUnit: 'mi', mileage: 'added' });
    expect(await storedContracts(server)).toMatchObject({
      '5501-A': { lastName: 'Na', status: 'active', maxOdometerKm: 160_934.4 },
      '5501-B': { lastName: 'Null', status: 'cancelled', maxOdometerKm: null },
    });
    await importFile(server.admin, 'contracts', file, { distanceUnit: 'mi', mileage: 'absolute' });
    expect((await storedContracts(server))['5501-A'].maxOdometerKm).toBe(96_560.64);
  });

  it('does not cancel a contract for a database’s empty date, or ahead of the day', async () => {
    const server = await testServer();
    const file = (date: string) =>
      csv('contract,last name,suffix,plan,start,end,cancel date', `A-7,Roy,Jr,Key,2025-04-09,2030-04-09,${date}`);
    for (const empty of ['1/1/1900', '1900-01-01 00:00:00.000', '12/31/1969']) {
      await importFile(server.admin, 'contracts', file(empty));
      expect(await storedContracts(server)).toEqual({ 'A-7': expect.objectContaining({ status: 'active' }) });
    }
    expect((await importFile(server.admin, 'contracts', file('12/31/2099'))).body.detail).toContain('not come yet');
  });

  it('refuses contract numbers that a spreadsheet took for dates or decimals', async () => {
    const rows = [new Date('2025-03-01'), 'Mar-25', '1-Mar', 1234.1].map((number) => [number, 'Roy']);
    const file = await writeXlsx({ sheets: [{ name: 'Sales', rows: [['Contract', 'Surname'], ...rows] }] });
    const { errors } = (await importFile((await testServer()).admin, 'contracts', file)).body;
    expect(errors).toMatchObject(rows.map(() => ({ message: expect.stringContaining('again as text') })));
  });

  it('does not store the names of an old Mac or DOS file garbled', async () => {
    const server = await testServer();
    for (const encoding of ['macintosh', 'cp850']) {
      const file = iconv.encode(PLAIN, encoding);
      expect((await importFile(server.admin, 'contracts', file)).body.detail).toContain('--encoding');
      await importFile(server.admin, 'contracts', file, { encoding });
      expect(await storedContracts(server)).toEqual(REGISTER);
    }
  });

  it('refuses text that an earlier program garbled, in any column, and no text that is right', async () => {
    const garbled = ['Citroën', 'CAFÉ AUTO', 'Joe’s', 'Škoda'].map((name) => iconv.decode(Buffer.from(name), 'cp1252'));
    const dealers = [...garbled, 'Citroën', 'JOSÉ’S AUTO', 'SÃO JOÃO', 'Château™', 'ÅÄÖ Bil', 'Автомир'];
    const rows = dealers.map((dealer, n) => `A-${n},Roy,Key,2025-04-09,2030-04-09,${dealer}`);
    const file = csv('Contract,Surname,Plan,Effective,Expires,Dealer', ...rows);
    const { errors } = (await importFile((await testServer()).admin, 'contracts', file)).body;
    expect(errors).toMatchObject(garbled.map((value) => ({ value, message: expect.stringContaining('garbled') })));
  });

  it('does not take a mileage for a date’s serial number', async () => {
    const file = csv('Contract,Surname,Plan,Effective,Expires', 'A-7,Roy,Key,2025-04-09,60000');
    expect((await importFile((await testServer()).admin, 'contracts', file)).body.detail).toContain('or a distance');
  });

  it('takes a product code for a name, a distance that the heading says is added, and a currency from its sign', async () => {
    const server = await testServer();
    await publishProduct(server.admin, 'PT', { name: 'Powertrain' });
    const file = csv(
      'Contract No.;Surname;Plan Code;Effective Date;Expires;Start km;Additional km;Deductible',
      'E-1;Roy;PT;2025-01-02;2030-01-02;10 000;50 000;99,50 €',
    );
    await importFile(server.admin, 'contracts', file);
    expect((await storedContracts(server))['E-1']).toMatchObject({
      productName: 'Powertrain',
      maxOdometerKm: 60_000,
      deductible: 99.5,
      currency: 'EUR',
    });
  });
});
