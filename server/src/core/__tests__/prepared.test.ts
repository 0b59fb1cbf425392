import { expect, test } from 'vitest';

import { addAsset, testServer } from '../../../test/harness';
import { prepared } from '../prepared';

test('parameters are bound by name, beside the query’s own values', async () => {
  const server = await testServer();
  const { id, make, model, year } = await addAsset(await server.newOwner());
  const find = prepared(['model', 'make'], (db, named) =>
    db
      .selectFrom('assets')
      .select('id')
      .where((eb) => eb.and({ make: named.make, year, model: named.model })),
  );

  expect(await find(server.ctx, { make, model })).toEqual([{ id }]);
  expect(await find(server.ctx, { make: model, model: make })).toEqual([]);
});

test('a parameter that is not used as a bound value is an error', async () => {
  const { ctx } = await testServer();
  const find = prepared(['make'], (db, { make }) =>
    db.selectFrom('assets').select('id').where('make', 'like', `${make}%`),
  );

  await expect(find(ctx, { make: 'Toyota' })).rejects.toThrow('does not bind its parameter "make"');
});
