import { describe, expect, it } from 'vitest';

import { linkedContract, PLAIN_CONTRACT, publishContract, publishProduct } from '../../../test/contracts';
import { addAsset, testServer } from '../../../test/harness';
import { publishContracts } from '../../services/contracts/publish';

const fieldsOf = ({ body }: any) => body.errors.map(({ field }: any) => field);

function form(content: string) {
  const body = new FormData();
  body.set('file', new Blob([content]), 'signed.pdf');
  return body;
}

describe('publishing a contract', () => {
  it('creates it, keeps omitted fields and clears null ones', async () => {
    const { admin } = await testServer();
    expect(await admin.put('/admin/contracts/vsc%2F1', PLAIN_CONTRACT)).toMatchObject({
      status: 201,
      body: PLAIN_CONTRACT,
    });
    expect((await admin.put('/admin/contracts/VSC%2F1', { deductible: 50, maxOdometerKm: null })).status).toBe(200);
    expect((await admin.get('/admin/contracts/vsc%2F1')).body).toMatchObject({
      ...PLAIN_CONTRACT,
      contractNumber: 'vsc/1',
      deductible: 50,
      maxOdometerKm: null,
      link: null,
    });
  });

  it('doesn’t take a missing deductible for zero', async () => {
    const { admin } = await testServer();
    expect((await publishContract(admin, { deductible: undefined })).deductible).toBeNull();
  });

  it('refuses bad data with the field named, and stores nothing', async () => {
    const { admin } = await testServer();
    const bad = {
      endDate: '2025-03-16',
      startDate: '2025-02-30',
      lastName: '--',
      maxOdometerKm: 10,
      deductible: 1.234,
      currency: 'dollars',
      status: 'live',
      productCode: 'UNKNOWN',
      vin: '12',
    };
    for (const [field, value] of Object.entries(bad)) {
      expect(fieldsOf(await admin.put('/admin/contracts/A1', { ...PLAIN_CONTRACT, [field]: value }))).toEqual([field]);
    }
    expect(fieldsOf(await admin.put('/admin/contracts/A1', {}))).toEqual([
      'lastName',
      'productName',
      'startDate',
      'endDate',
    ]);
    expect((await admin.get('/admin/contracts/A1')).status).toBe(404);
    expect((await admin.post('/admin/contracts/A1/cancel')).status).toBe(404);
  });

  it('loses neither of two changes made at once', async () => {
    const { admin } = await testServer();
    await publishContract(admin, { contractNumber: 'A1' });
    const changes = [{ deductible: 1 }, { endDate: '2032-01-01' }, { benefits: ['Key'] }];
    await Promise.all(changes.map((change) => admin.put('/admin/contracts/A1', change)));
    expect((await admin.get('/admin/contracts/A1')).body).toMatchObject(Object.assign({}, ...changes));
  });

  it('reports each row of a batch, and writes nothing in a dry run', async () => {
    const server = await testServer();
    const { admin, ctx } = server;
    const owner = await server.newOwner();
    await linkedContract(server, owner, await addAsset(owner), { contractNumber: 'SOLD' });
    await publishContract(admin, { contractNumber: 'SAME' });
    await publishContract(admin, { contractNumber: 'GONE' });
    await admin.post('/admin/contracts/GONE/cancel');
    const batch: any[] = [
      { ...PLAIN_CONTRACT, contractNumber: 'NEW' },
      { contractNumber: 'SOLD', lastName: 'Buyer' },
      { ...PLAIN_CONTRACT, contractNumber: 'same' },
      { contractNumber: 'GONE', status: 'active' },
    ];
    const outcomes = [
      { result: 'created' },
      { result: 'changed', linkSuspended: true },
      { result: 'unchanged' },
      { result: 'refused', errors: [{ field: 'status' }] },
    ];
    const audited = () =>
      ctx.db.selectFrom('auditEvents').select('target').where('actor', '=', 'pat').orderBy('target').execute();

    expect(await publishContracts(ctx, batch, { actor: 'pat', dryRun: true })).toMatchObject(outcomes);
    expect(await audited()).toEqual([]);
    expect((await owner.get('/contracts')).body).toHaveLength(1);

    expect(await publishContracts(ctx, batch, { actor: 'pat' })).toMatchObject(outcomes);
    expect(await audited()).toEqual([{ target: 'NEW' }, { target: 'SOLD' }]);
    expect((await admin.get('/admin/contracts/GONE')).body.status).toBe('cancelled');
  });
});

describe('the product catalog', () => {
  it('leaves a contract the terms it was sold under', async () => {
    const { admin } = await testServer();
    const minimal = { name: 'Gold', kind: 'service_contract', covered: ['Alternator'], excluded: ['Belts'] };
    expect(await admin.put('/admin/products/GOLD', minimal)).toMatchObject({ status: 201, body: { revision: 1 } });
    const sold = { contractNumber: 'OLD', productCode: 'GOLD', productName: undefined };
    expect(await publishContract(admin, sold)).toMatchObject({ productName: 'Gold', product: minimal });

    expect((await admin.put('/admin/products/GOLD', minimal)).body.revision).toBe(1);
    expect((await publishProduct(admin, 'GOLD', { name: 'Gold II', excluded: ['Alternator'] })).revision).toBe(2);

    expect(await publishContract(admin, { ...sold, deductible: 5 })).toMatchObject({
      productName: 'Gold',
      product: minimal,
    });
    expect((await publishContract(admin, { ...sold, contractNumber: 'NEW' })).product.revision).toBe(2);
    expect((await admin.get('/admin/products')).body).toMatchObject([{ code: 'GOLD', name: 'Gold II', revision: 2 }]);
  });

  it('changes a contract’s terms with its product code', async () => {
    const { admin } = await testServer();
    await publishProduct(admin, 'GOLD');
    await publishProduct(admin, 'SILVER');
    await publishContract(admin, { contractNumber: 'A1', productCode: 'GOLD' });
    expect((await admin.put('/admin/contracts/A1', { productCode: 'SILVER' })).body.product.code).toBe('SILVER');
    expect((await admin.put('/admin/contracts/A1', { productCode: null })).body.product).toBeNull();
  });

  it('refuses bad terms with the field named, and changes nothing', async () => {
    const { admin } = await testServer();
    const before = await publishProduct(admin, 'GOLD');
    const put = (fields: object) => admin.put('/admin/products/GOLD', { name: 'Gold', kind: 'gap', ...fields });
    const cases: [object, string][] = [
      [{ kind: 'warranty' }, 'kind'],
      [{ covered: ['Engine', ' '] }, 'covered.1'],
      [{ excluded: 'Belts' }, 'excluded'],
      [{ benefits: [{ name: 'Oil', caps: [{ unit: 'visits', limit: 1.5, per: 'term' }] }] }, 'benefits.0.caps.0.limit'],
      [
        { benefits: [{ name: 'Oil', caps: [2, 3].map((limit) => ({ unit: 'visits', limit, per: 'term' })) }] },
        'benefits.0.caps',
      ],
      [{ benefits: [{ name: 'Towing' }, { name: 'towing' }] }, 'benefits.1.name'],
      [{ waitingPeriod: { days: -1 } }, 'waitingPeriod.days'],
      [{ phones: [{ purpose: 'claims', number: 'call us' }] }, 'phones.0.number'],
      [{ covered: Array(3000).fill('a'), excluded: Array(3000).fill('b') }, 'covered'],
    ];
    for (const [fields, field] of cases) expect(fieldsOf(await put(fields))).toEqual([field]);
    expect((await put({ exclusions: ['Belts'] })).body.detail).toContain('exclusions');
    expect((await admin.get('/admin/products/gold')).body).toEqual(before);
  });
});

describe('a contract’s copy', () => {
  it('outlasts a corrected name, and is kept from a buyer', async () => {
    const server = await testServer();
    const { admin } = server;
    const [seller, buyer] = [await server.newOwner(), await server.newOwner()];
    const { id } = await linkedContract(server, seller, await addAsset(seller), { contractNumber: 'A1' });
    await admin.put('/admin/contracts/A1/copy', form('%PDF-1.4 seller'));
    const correctName = async (lastName: string) => {
      await admin.put('/admin/contracts/A1', { lastName });
      await admin.post('/admin/contracts/A1/confirm');
    };
    await correctName('Munos');
    expect((await seller.get(`/contracts/${id}/copy`)).body).toBe('%PDF-1.4 seller');

    expect((await admin.post('/admin/contracts/A1/transfer', { lastName: 'Byer' })).body.copyWithheld).toBe(true);
    await buyer.post('/contracts/link', {
      assetId: (await addAsset(buyer)).id,
      contractNumber: 'A1',
      lastName: 'Byer',
    });
    await correctName('Buyer');
    expect((await buyer.get('/contracts')).body).toMatchObject([{ copy: null, pdfUrl: null }]);
    expect((await buyer.get(`/contracts/${id}/copy`)).status).toBe(404);
    expect((await buyer.post('/file-links', { kind: 'contract', id })).status).toBe(404);
    expect((await admin.get('/admin/contracts/A1/copy')).body).toBe('%PDF-1.4 seller');

    await admin.put('/admin/contracts/A1/copy', form('%PDF-1.4 buyer'));
    expect((await buyer.get(`/contracts/${id}/copy`)).body).toBe('%PDF-1.4 buyer');
  });

  it('reaches only its holder, and replaces the one before', async () => {
    const server = await testServer();
    const { admin, anonymous, ctx } = server;
    const owner = await server.newOwner();
    const { id } = await linkedContract(server, owner, await addAsset(owner), { contractNumber: 'A1' });
    const path = `/contracts/${id}/copy`;
    expect((await owner.get(path)).status).toBe(404);

    const first = (await admin.put('/admin/contracts/A1/copy', form('%PDF-1.4 first'))).body.copy;
    await admin.put('/admin/contracts/A1/copy', form('%PDF-1.4 second'));
    await admin.put('/admin/contracts/A1', { deductible: 5 });

    expect((await owner.get(`/contracts/${id}`)).body.pdfUrl).toBe(`${ctx.settings.publicUrl}/api${path}`);
    expect(await owner.get(path)).toMatchObject({
      body: '%PDF-1.4 second',
      headers: { 'content-type': 'application/pdf' },
    });
    expect((await admin.get('/admin/contracts/A1/copy')).body).toBe('%PDF-1.4 second');
    expect((await anonymous.get(path)).status).toBe(401);
    expect((await (await server.newOwner()).get(path)).status).toBe(404);
    await expect
      .poll(() =>
        ctx.files.read(first.id).then(
          (file) => !!file.destroy(),
          () => false,
        ),
      )
      .toBe(false);
  });

  it('must be a PDF by content', async () => {
    const { admin } = await testServer();
    await publishContract(admin, { contractNumber: 'A1' });
    expect((await admin.put('/admin/contracts/A1/copy', form('<html>'))).status).toBe(415);
    expect((await admin.get('/admin/contracts/A1')).body.pdfUrl).toBeNull();
  });
});
