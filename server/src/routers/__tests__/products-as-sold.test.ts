import { describe, expect, it } from 'vitest';

import { adminCommandFor } from '../../../test/admin-command';
import { fileClaim } from '../../../test/claims';
import { accepted, linkedContract, publishContract, publishProduct } from '../../../test/contracts';
import { addAsset, testServer } from '../../../test/harness';
import { csv, importFile } from '../../../test/imports';

const money = (limit: number) => [{ unit: 'money', limit, per: 'term' }];
const line = (number: string) => [{ purpose: 'claims', number, hours: null }];

const SILVER = {
  systems: [{ name: 'Engine', parts: ['Oil pump'], caps: money(3500) }],
  excluded: ['Alternator and starter', 'Brake pads'],
  benefits: [{ name: 'Total limit', limitsAll: true, caps: money(1500) }],
  duties: ['Keep the receipts for all maintenance.'],
  refundRule: { fee: 50 },
  phones: line('555-0100'),
};
const GOLD = {
  basedOn: 'silver',
  covered: ['Alternator'],
  systems: [{ name: 'Engine', parts: ['Turbocharger'] }],
  drops: ['Alternator and starter'],
  excluded: ['Starter'],
  benefits: [{ name: 'Total limit', limitsAll: true, caps: money(10_000) }],
};

async function catalog() {
  const server = await testServer();
  await publishProduct(server.admin, 'SILVER', SILVER);
  await publishProduct(server.admin, 'GOLD', GOLD);
  const contract = async (number: string) => (await server.admin.get(`/admin/contracts/${number}`)).body;
  return { ...server, server, contract };
}

describe('a tier', () => {
  it('has its base’s terms with its own, and prints as its own file', async () => {
    const { admin, server } = await catalog();
    expect((await admin.get('/admin/products/GOLD')).body).toMatchObject({
      systems: [{ name: 'Engine', parts: ['Oil pump', 'Turbocharger'], caps: money(3500) }],
      excluded: ['Brake pads', 'Starter'],
      benefits: GOLD.benefits,
      refundRule: { fee: 50 },
      phones: SILVER.phones,
    });
    const run = await adminCommandFor(server);
    const answers = await run('products', 'ask', 'GOLD', 'alternator', 'oil pump', 'do I need receipts', '--json');
    expect(answers.json()).toMatchObject([
      { verdict: 'covered' },
      { verdict: 'covered' },
      { clause: SILVER.duties[0] },
    ]);

    const file = (await run('products', 'show', 'GOLD', '--json')).json();
    expect(file).toMatchObject({ excluded: ['Starter'], phones: [] });
    expect((await admin.put('/admin/products/GOLD', file)).body).toMatchObject({ revision: 1, edition: 1 });
    await publishProduct(admin, 'SILVER', { ...SILVER, covered: ['Radiator'] });
    const rebuilt = { revision: 2, covered: ['Radiator', 'Alternator'] };
    expect((await admin.put('/admin/products/GOLD', file)).body).toMatchObject(rebuilt);
  });

  it('still inherits after its whole terms are sent back, changed or not', async () => {
    const { admin } = await catalog();
    await publishProduct(admin, 'SILVER', { ...SILVER, systems: [{ name: 'Cooling' }] });
    await publishProduct(admin, 'GOLD', GOLD);
    const path = '/admin/products/GOLD';
    const [whole, file] = [(await admin.get(path)).body, (await admin.get(`${path}/file`)).body];
    expect((await admin.put(path, whole)).body).toEqual(whole);
    await admin.put(path, { ...whole, name: 'Gold II' });
    expect((await admin.get(`${path}/file`)).body).toEqual({ ...file, name: 'Gold II' });
    await publishProduct(admin, 'SILVER', { ...SILVER, phones: line('555-0111') });
    expect((await admin.get(path)).body.phones).toEqual(line('555-0111'));
  });

  it('is refused if it contradicts its base, or has none', async () => {
    const { admin } = await catalog();
    const cases: [string, object, string][] = [
      ['GOLD', { ...GOLD, drops: [] }, 'covered.0'],
      ['GOLD', { ...GOLD, drops: ['Alternator'] }, 'drops.0'],
      ['GOLD', { drops: ['Brake pads'] }, 'drops'],
      ['GOLD', { basedOn: 'TIN' }, 'basedOn'],
      ['SILVER', { basedOn: 'GOLD' }, 'basedOn'],
    ];
    for (const [code, terms, field] of cases) {
      const { body } = await admin.put(`/admin/products/${code}`, { name: code, kind: 'service_contract', ...terms });
      expect(body.errors).toMatchObject([{ field }]);
    }
  });
});

it('corrected phones and claim steps reach every revision and tier, and change no sold term', async () => {
  const { admin, server, contract } = await catalog();
  const owner = await server.newOwner();
  const sold = await linkedContract(server, owner, await addAsset(owner), { productCode: 'SILVER' });
  await publishContract(admin, { contractNumber: 'TIER', productCode: 'GOLD' });
  await publishProduct(admin, 'OWN', { basedOn: 'GOLD', phones: line('555-0199') });
  const revised = { ...SILVER, covered: ['Radiator'] };
  await publishProduct(admin, 'SILVER', { ...revised, phones: [] });
  expect((await contract('TIER')).product.phones).toEqual(SILVER.phones);

  const details = { phones: line('1-833-FSA-PLAN'), claimSteps: ['Call for authorization before any repair.'] };
  expect((await publishProduct(admin, 'SILVER', { ...revised, ...details })).revision).toBe(2);
  const corrected = { ...details, revision: 1, table: { rules: { authorization: expect.anything() } } };
  expect((await owner.get('/products')).body).toMatchObject([{ ...corrected, covered: [] }]);
  expect((await owner.get('/contracts')).body[0].productEdition).toBeGreaterThan(sold.productEdition);
  expect((await contract('TIER')).product).toMatchObject(corrected);
  expect((await admin.get('/admin/products/OWN')).body).toMatchObject({ ...details, phones: line('555-0199') });
});

describe('an add-on', () => {
  const ROADSIDE = {
    name: 'Roadside',
    kind: 'roadside',
    benefits: [{ name: 'Calls', limitsAll: true, caps: [{ unit: 'visits', limit: 1, per: 'term' }] }],
  };

  it('keeps the terms it was sold with, reaches the owner, and has a balance', async () => {
    const { admin, server, contract } = await catalog();
    const owner = await server.newOwner();
    const roadside = await publishProduct(admin, 'ROAD', ROADSIDE);
    const fields = { contractNumber: 'A', productCode: 'GOLD', addOnCodes: ['road', 'ROAD'] };
    const { id, addOns } = await linkedContract(server, owner, await addAsset(owner), fields);
    expect(addOns).toEqual([roadside]);
    expect((await owner.get('/products')).body).toContainEqual(roadside);

    await publishProduct(admin, 'ROAD', { ...ROADSIDE, benefits: [] });
    await publishProduct(admin, 'KEY');
    expect((await admin.put('/admin/contracts/A', { addOnCodes: ['ROAD', 'KEY'] })).body.addOns[1]).toEqual(roadside);
    for (const code of ['TIN', 'GOLD']) {
      expect((await admin.put('/admin/contracts/A', { addOnCodes: [code] })).body.errors[0].field).toBe('addOnCodes');
    }

    for (const benefits of [undefined, [{ benefit: 'Roadside', amount: 80 }]]) {
      const { claimNumber } = accepted(await fileClaim(owner, id));
      accepted(
        await admin.post(`/admin/claims/${claimNumber}/events`, { status: 'approved', approvedAmount: 80, benefits }),
      );
    }
    expect((await contract('A')).balances.at(-1)).toMatchObject({ benefit: 'Roadside', used: 1, left: 0 });

    await publishProduct(admin, 'ROAD', { ...ROADSIDE, name: 'Road Rescue' });
    await admin.post('/admin/products/ROAD/move-contracts', { all: true });
    expect((await contract('A')).balances.at(-1)).toMatchObject({ benefit: 'Road Rescue', used: 1 });
  });

  it('is set by a command or an import, and exported', async () => {
    const { admin, server, contract } = await catalog();
    const run = await adminCommandFor(server);
    await publishProduct(admin, 'ROAD', ROADSIDE);
    for (const contractNumber of ['A', 'B']) await publishContract(admin, { contractNumber });
    expect((await run('contracts', 'publish', 'A', '--add-on', 'road')).stdout).toMatch(/Add-ons.*Roadside \(ROAD/);
    await importFile(admin, 'contracts', csv('Contract,Add-Ons', 'A,None', 'B,"silver, road"'), { overwrite: true });
    expect((await contract('A')).addOnCodes).toEqual([]);
    expect((await run('contracts', 'export')).stdout).toMatch(/^B,.*"ROAD; SILVER"/m);
  });
});

it('one command moves contracts to the newest revision, as a product or an add-on', async () => {
  const { admin, server, contract } = await catalog();
  const run = await adminCommandFor(server);
  const move = (...args: string[]) => run('products', 'move-contracts', 'silver', ...args, '--json');
  await publishContract(admin, { contractNumber: 'A', productCode: 'SILVER', productName: undefined });
  await publishContract(admin, { contractNumber: 'B', productCode: 'SILVER', productName: 'Own name' });
  await publishContract(admin, { contractNumber: 'C', productCode: 'GOLD', addOnCodes: ['SILVER'] });
  await publishContract(admin, { contractNumber: 'D', productCode: 'SILVER', status: 'cancelled' });
  await publishProduct(admin, 'SILVER', { ...SILVER, name: 'Silver II' });

  for (const args of [[], ['A', '--all'], ['A', 'NONE']]) expect((await move(...args)).exitCode).not.toBe(0);
  expect((await move('--all', '--dry-run')).json()).toEqual({ revision: 2, moved: 3, dryRun: true });
  for (const [args, moved] of [
    ['a', 1],
    ['--all', 2],
    ['--all', 0],
  ] as const)
    expect((await move(args)).json().moved).toBe(moved);
  expect(await Promise.all(['A', 'B', 'C', 'D'].map(contract))).toMatchObject([
    { productName: 'Silver II', product: { revision: 2 } },
    { productName: 'Own name', product: { revision: 2 } },
    { product: { code: 'GOLD' }, addOns: [{ revision: 2 }] },
    { product: { revision: 1 } },
  ]);
  expect((await run('contracts', 'history', 'A')).stdout).toContain('SILVER revision 1 → SILVER revision 2');
});

it('the purchaser gets what a refund is worked out from, and a buyer doesn’t', async () => {
  const { admin, server } = await catalog();
  const [owner, buyer] = [await server.newOwner(), await server.newOwner()];
  const sale = { contractNumber: 'A', retailPrice: 2400, lienholder: 'Elm Bank' };
  const { id } = await linkedContract(server, owner, await addAsset(owner), sale);
  async function basisAfter(...events: object[]) {
    const { claimNumber } = accepted(await fileClaim(owner, id));
    for (const event of events) accepted(await admin.post(`/admin/claims/${claimNumber}/events`, event));
    return (await owner.get('/contracts')).body[0].refundBasis;
  }
  const basis = { price: 2400, lienholder: 'Elm Bank', claimsPaid: 0, hasClaims: false };
  expect(await basisAfter({ status: 'denied', note: 'Wear.' }, { status: 'closed' })).toEqual(basis);
  const paid = await basisAfter({ status: 'approved', approvedAmount: 500 }, { status: 'paid', paidAmount: 400.1 });
  expect(paid).toEqual({ ...basis, claimsPaid: 400.1, hasClaims: true });

  await admin.post('/admin/contracts/A/transfer', { lastName: 'Buyer' });
  const link = { assetId: (await addAsset(buyer)).id, contractNumber: 'A', lastName: 'Buyer' };
  expect((await buyer.post('/contracts/link', link)).body.refundBasis).toBeNull();
});
