import { expect, test } from 'vitest';

import { SAMPLE_PRODUCTS } from '../../../sandbox/contracts/catalog';
import { adminCommandFor } from '../../../test/admin-command';
import { claimant } from '../../../test/claimant';
import { fileClaim } from '../../../test/claims';
import { publishProduct } from '../../../test/contracts';
import { csv, importFile } from '../../../test/imports';

const money = (limit: number) => [{ unit: 'money', limit, per: 'term' }];

/** Claims are named by their place, from 1. */
async function desk(product: object, claims = 1) {
  const { server, owner, contract } = await claimant({ contractNumber: 'C-1', benefits: [] });
  const { admin } = server;
  async function sell(terms: object) {
    await publishProduct(admin, 'P', terms);
    for (const productCode of [null, 'P']) await admin.put('/admin/contracts/C-1', { productCode });
  }
  await sell(product);
  for (let made = 0; made < claims; made++) await fileClaim(owner, contract.id, { lossDate: '2026-12-01' });
  return {
    server,
    owner,
    sell,
    update: (claim: number, body: object) => admin.post(`/admin/claims/CL-10000${claim}/events`, body),
    send: async (file: string, options?: object) => (await importFile(admin, 'claims', file, options)).body,
    left: async () => (await admin.get('/admin/contracts/C-1')).body.balances.map(({ left }: any) => left),
  };
}

test('a cap on the whole product counts a claim with nothing more typed, in the year of its loss', async () => {
  const { owner, update, left } = await desk(SAMPLE_PRODUCTS.KEY, 2);
  await update(1, { status: 'approved', approvedAmount: 450 });
  await update(1, { status: 'paid' });
  await update(2, { status: 'denied', note: 'A house key.' });
  expect(await left()).toEqual([350, 100]);
  expect((await owner.get('/contracts')).body[0].claimTotals).toMatchObject([{ year: 1, amount: 450, visits: 1 }]);
  await update(1, { lossDate: '2026-01-01' });
  expect(await left()).toEqual([800, 100]);
});

test('passing a cap is refused and changes nothing, unless staff allow it', async () => {
  const { owner, update, left } = await desk({ benefits: [{ name: 'Limit', limitsAll: true, caps: money(10_000) }] });
  const approval = { status: 'approved', approvedAmount: 12_000 };
  expect(await update(1, approval)).toMatchObject({ status: 409, body: { code: 'over_limit' } });
  expect((await update(1, { ...approval, paidAmount: 100 })).status).toBe(409);
  expect((await owner.get('/claims')).body).toMatchObject([{ status: 'submitted', approvedAmount: null }]);

  await update(1, { status: 'approved' });
  expect((await update(1, { status: 'paid', paidAmount: 12_000 })).status).toBe(409);
  expect((await update(1, { approvedAmount: 12_000, overLimit: true })).status).toBe(200);
  expect((await update(1, { status: 'paid' })).status).toBe(200);
  expect(await left()).toEqual([0]);
});

test('a benefit counts what was paid, and keeps it under a new name', async () => {
  const { sell, update, left } = await desk({ benefits: [{ name: 'Rental', caps: money(350) }] }, 2);
  await update(1, { status: 'approved', approvedAmount: 350, benefits: [{ benefit: 'rental', amount: 350 }] });
  expect(await left()).toEqual([0]);
  await update(1, { status: 'paid', paidAmount: 200 });
  expect(await left()).toEqual([150]);

  await sell({ benefits: [{ name: 'Loaner', caps: money(400) }] });
  expect(await left()).toEqual([200]);
  expect((await update(2, { status: 'approved', benefits: [{ benefit: 'Loaner', amount: 201 }] })).status).toBe(409);
});

test('clerks who approve at once never pass a cap together', async () => {
  const { update, left } = await desk(SAMPLE_PRODUCTS.KEY, 8);
  const approvals = Array.from({ length: 8 }, (_, at) => update(at + 1, { status: 'approved', approvedAmount: 300 }));
  expect((await Promise.all(approvals)).map(({ status }) => status).sort()).toEqual([200, 200, ...Array(6).fill(409)]);
  expect(await left()).toEqual([200, 100]);
});

test('a claim approved for no money is a visit until it is withdrawn', async () => {
  const { update, left } = await desk(SAMPLE_PRODUCTS.ROADSIDE);
  await update(1, { status: 'approved', approvedAmount: 0 });
  expect(await left()).toEqual([100, 3]);
  await update(1, { approvedAmount: 0, benefits: [], note: 'It was meant for another claim.' });
  expect(await left()).toEqual([100, 4]);
  await update(1, { approvedAmount: 80 });
  expect(await left()).toEqual([100, 3]);
});

test('imported claims use up visits, and a file that passes a cap writes nothing', async () => {
  const { update, send, left } = await desk(SAMPLE_PRODUCTS.ROADSIDE, 5);
  for (const claim of [1, 2]) await update(claim, { status: 'approved', approvedAmount: 80 });
  const file = (...claims: number[]) =>
    csv('claim,status,approved', ...claims.map((at) => `CL-10000${at},approved,80`));
  expect((await send(file(3, 4, 5))).errors).toMatchObject([{ row: 4, message: expect.stringContaining('4 visits') }]);
  expect(await left()).toEqual([100, 2]);
  await send(file(3, 4));
  expect(await left()).toEqual([100, 0]);
  expect(await send(file(3, 4, 5), { overLimit: true })).toMatchObject({ changed: 1, unchanged: 2 });
});

test('an import records benefits and the bill once, and reads its own export as unchanged', async () => {
  const { server, send, left } = await desk(SAMPLE_PRODUCTS.TIRE, 2);
  const header = 'Claim;Status;Approved;Benefits Used;Repair Total;Deductible Applied;Payee Type';
  const file = csv(
    header,
    'CL-100001;Approved;465,50;"TIRE REPLACEMENT = 380,50 / 2 Tires; towing=$85;";400,00;0;Shop',
  );
  expect(await send(file)).toMatchObject({ changed: 1 });
  expect(await left()).toEqual([400, 6, 100]);
  expect(await send(file)).toMatchObject({ unchanged: 1 });
  expect(await send((await server.admin.get('/admin/claims.csv')).body)).toMatchObject({ unchanged: 2 });

  for (const benefits of ['Tire replacement=4000', 'Yacht=1', 'Towing=1=2', 'Towing=abc']) {
    const { errors } = await send(csv(header, `CL-100002;Approved;40;${benefits};;;`));
    expect(errors).toMatchObject([{ row: 2, column: 'Benefits Used' }]);
  }
});

test('the commands refuse benefits beyond the amount, take them with a payment, and show the balances', async () => {
  const run = await adminCommandFor((await desk(SAMPLE_PRODUCTS.TIRE)).server);
  const approve = (...flags: string[]) => run('claims', 'approve', 'CL-100001', ...flags);
  expect((await approve('--amount', '40', '--benefit', 'Tire replacement=4000')).exitCode).toBe(1);
  expect((await approve('--amount', '600', '--benefit', 'Tire replacement=600')).exitCode).toBe(4);
  expect((await approve('--amount', '380', '--repair-total', '410')).stdout).toContain('the owner 30.00 USD');
  await run('claims', 'pay', 'CL-100001', '--benefit', 'Tire replacement=380/2tires');
  for (const shown of [await run('claims', 'show', 'CL-100001'), await run('contracts', 'show', 'C-1')]) {
    expect(shown.stdout).toMatch(/Tire replacement +8 tires per term +6 tires/);
  }
});

test('uses as 0.1.0 stored them, naming the whole product or more than was paid, count once', async () => {
  const { server, update, left } = await desk({
    benefits: [
      { name: 'Allowance', limitsAll: true, caps: money(800) },
      { name: 'Lockout', caps: money(500) },
    ],
  });
  await update(1, { status: 'approved', approvedAmount: 450 });
  const { id: claimId } = (await update(1, { status: 'paid' })).body;
  const stored = { Allowance: 45_000, Lockout: 10_000 };
  const rows = Object.entries(stored).map(([benefit, amountMinor]) => ({
    claimId,
    benefit,
    amountMinor,
    days: 0,
    visits: 1,
  }));
  await server.ctx.db.insertInto('benefitUses').values(rows).execute();
  expect(await left()).toEqual([350, 400]);
});
