import { randomUUID } from 'node:crypto';

import type { Context } from '../src/core/context';
import { startSession } from '../src/services/accounts/sessions';
import { createUser } from '../src/services/accounts/users';
import { type Client, clientFor, type Target } from './client';

export const CAMRY = {
  type: 'vehicle',
  vin: '4T1BF1FK5GU000001',
  nickname: 'Camry',
  year: 2016,
  make: 'Toyota',
  model: 'Camry',
};

/** A new session, made without the sign-in page's slow password hash. */
export const signedIn = async (ctx: Context, target: Target, id: string) => ({
  id,
  ...clientFor(target, await startSession(ctx, id)),
});

export async function newOwner(ctx: Context, target: Target) {
  const id = await createUser(ctx, { name: 'Test Owner', email: `${randomUUID()}@example.com`, passwordHash: '' });
  return signedIn(ctx, target, id);
}

export async function addAsset(owner: Client, fields: object = {}) {
  const { status, body } = await owner.post('/assets', { ...CAMRY, ...fields });
  if (status !== 201) throw new Error(`The asset was refused: ${body.detail}`);
  return body;
}
