import { expect, it } from 'vitest';

import { simulator } from '../../../server/sandbox/readings';
import { testServer } from '../../../server/test/harness';
import { serverErrors } from '../bad-requests';

it('answers a few generated bad requests to every route without a 5xx', async () => {
  const { routes, failures } = await serverErrors(await testServer({ extraModules: [simulator()] }), 12);
  expect(failures).toEqual([]);
  expect(routes).toBeGreaterThan(80);
});
