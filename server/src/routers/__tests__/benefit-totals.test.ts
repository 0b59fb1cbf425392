import { expect, it } from 'vitest';

import { linkedContract, publishProduct } from '../../../test/contracts';
import { addAsset, testServer } from '../../../test/harness';

const REPORT = { odometerKm: 40_000, description: 'The alternator stopped charging.', facility: 'Main Street Auto' };

it('totals what every claim used, a seller’s too, by contract year', async () => {
  const server = await testServer();
  const { admin } = server;
  const [seller, buyer] = [await server.newOwner(), await server.newOwner()];
  await publishProduct(admin, 'GOLD', {
    benefits: [{ name: 'Rental car', caps: [{ unit: 'money', limit: 700, per: 'year' }] }],
  });
  const { id, contractNumber } = await linkedContract(server, seller, await addAsset(seller), { productCode: 'GOLD' });
  const approve = async (lossDate: string, benefit: string, amount: number) => {
    const { body } = await seller.post(`/contracts/${id}/claims`, { ...REPORT, lossDate });
    const update = { status: 'approved', benefits: [{ benefit, amount, days: 2 }] };
    return admin.post(`/admin/claims/${body.claimNumber}/events`, update);
  };
  await approve('2026-03-16', 'Rental car', 35);
  await approve('2026-03-17', 'rental CAR', 70.1);
  await approve('2026-12-01', 'Rental car', 0.2);
  expect((await approve('2026-12-02', 'Hotel', 99)).body.errors).toMatchObject([{ field: 'benefits.0.benefit' }]);
  expect((await approve('2026-12-03', 'Rental car', 0)).body.errors).toMatchObject([{ field: 'benefits.0.amount' }]);

  await admin.post(`/admin/contracts/${contractNumber}/transfer`, { lastName: 'Buyer' });
  const link = { assetId: (await addAsset(buyer)).id, contractNumber, lastName: 'Buyer' };
  expect((await buyer.post('/contracts/link', link)).body.benefitTotals).toEqual([
    { benefit: 'Rental car', year: 0, amount: 35, days: 2, visits: 1 },
    { benefit: 'Rental car', year: 1, amount: 70.3, days: 4, visits: 2 },
  ]);
});
