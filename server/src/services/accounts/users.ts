import { randomUUID } from 'node:crypto';

import type { Context } from '../../core/context';

export async function createUser(
  ctx: Context,
  account: { name: string; email: string; passwordHash: string },
): Promise<string> {
  const id = randomUUID();
  await ctx.db
    .insertInto('users')
    .values({
      ...account,
      id,
      authSubject: randomUUID(),
      distanceUnit: 'mi',
      pressureUnit: 'psi',
      assetCount: 0,
      createdAt: ctx.now().toISOString(),
    })
    .execute();
  return id;
}
