import type { Deployment } from '@warranty-garage/domain';

import { type Context, perContext } from '../core/context';
import { newToken } from '../core/tokens';

/** The first server to propose a value settles it for all of them. */
async function settle({ db }: Context, name: string, proposed: string): Promise<string> {
  await db
    .insertInto('deployment')
    .values({ name, value: proposed })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db.selectFrom('deployment').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return row.value;
}

const knownSecrets = perContext(() => new Map<string, string>());

/** A random key for one purpose, made on first use and shared by every server. Call it outside a transaction. */
export async function serverSecret(ctx: Context, purpose: string): Promise<string> {
  const known = knownSecrets(ctx);
  const secret = known.get(purpose) ?? (await settle(ctx, `secret:${purpose}`, newToken()));
  known.set(purpose, secret);
  return secret;
}

/** Keeps sample contracts out of real data, and real owners out of a sandbox. */
export async function refuseOtherModesData(ctx: Context): Promise<void> {
  const mode = await settle(ctx, 'mode', ctx.settings.mode);
  if (mode === ctx.settings.mode) return;
  throw new Error(
    `This is ${mode} data. Start ${mode === 'sandbox' ? 'with' : 'without'} --sandbox, or use another DATA_DIR or DATABASE_URL.`,
  );
}

export function describeDeployment({ settings }: Context): Deployment {
  const sandbox = settings.mode !== 'production';
  return {
    administratorName: settings.administratorName,
    administratorPhone: settings.administratorPhone,
    sandbox,
    canConnectVehicles: sandbox || settings.smartcar !== null,
  };
}

export async function checkReady({ db }: Context): Promise<{ status: 'ok' }> {
  await db.selectFrom('deployment').select('name').limit(1).execute();
  return { status: 'ok' };
}
