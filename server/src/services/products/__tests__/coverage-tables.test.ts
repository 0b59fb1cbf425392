import { productInputSchema } from '@warranty-garage/domain/products/schemas';
import { expect, it } from 'vitest';

import { linkedContract, publishProduct } from '../../../../test/contracts';
import { testServer } from '../../../../test/harness';
import { addAsset } from '../../../../test/owners';
import { tableColumns } from '../coverage-tables';

it('resolves a revision from 0.1.0 without changing its wording, and tells phones to fetch it again', async () => {
  const server = await testServer();
  const owner = await server.newOwner();
  const terms = { covered: ['Alternator'] };
  await publishProduct(server.admin, 'GOLD', terms);
  await linkedContract(server, owner, await addAsset(owner), { productCode: 'GOLD' });
  const [published] = (await owner.get('/products')).body;
  const { db } = server.ctx;
  await db.updateTable('products').set({ coverageTable: null, resolverVersion: 0, edition: 0 }).execute();

  expect((await owner.get('/products')).body).toEqual([{ ...published, edition: 0 }]);
  expect((await owner.get('/contracts')).body).toMatchObject([{ productEdition: 0 }]);

  await server.background.runSweeps();
  await server.background.runSweeps();
  await publishProduct(server.admin, 'GOLD', terms);
  expect(await db.selectFrom('products').select('coverageTable').execute()).toEqual([
    { coverageTable: JSON.stringify(published.table) },
  ]);
  expect((await owner.get('/contracts')).body).toMatchObject([{ productEdition: 1 }]);
});

it('resolves long wording, in a thread, to a table no larger for its repeats', async () => {
  const { admin } = await testServer();
  const excluded = ['Batteries, glass and shock absorbers'];
  const long = await publishProduct(admin, 'LONG', { excluded: Array(900).fill(excluded[0]) });
  expect(long.table).toEqual((await publishProduct(admin, 'SHORT', { excluded })).table);
});

it('refuses wording that takes longer than the limit to resolve', async () => {
  const terms = productInputSchema.parse({ name: 'Gold', kind: 'other', covered: Array(900).fill('Water pump') });
  await expect(tableColumns(terms, 1)).rejects.toMatchObject({ status: 413, code: 'wording_too_long' });
});
