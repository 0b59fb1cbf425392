import { userSchema } from '@warranty-garage/domain/schemas';
import { expect, test } from 'vitest';

import { testServer } from '../../../test/harness';
import type { Router } from '../../core/module';

const leaky: Router = (api, { db }) => {
  api.get('/leaky', { schema: { response: { 200: userSchema.array() } } }, () =>
    db.selectFrom('users').selectAll().execute(),
  );
};

test('a column that a reply’s schema does not declare is sent as in production, and is reported', async () => {
  const server = await testServer({ extraModules: [{ owner: [leaky] }] });
  const owner = await server.newOwner();

  expect((await owner.get('/leaky')).body[0]).toHaveProperty('passwordHash');
  // Emptied here, since any fault left at the end fails the test.
  expect(server.replyFaults.splice(0)).toContain('GET /api/leaky 0.passwordHash: not in the schema');
});
