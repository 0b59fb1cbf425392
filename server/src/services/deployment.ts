import type { Deployment } from '@warranty-garage/domain';

import type { Context } from '../core/context';
import type { DeploymentKey } from '../models/platform';
import type { Db } from '../models/tables';

export async function getDeploymentValue(db: Db, name: DeploymentKey): Promise<string | undefined> {
  return (await db.selectFrom('deployment').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

export async function setDeploymentValue(db: Db, name: DeploymentKey, value: string): Promise<void> {
  await db
    .insertInto('deployment')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Keeps sandbox and production data apart. The first server to start records the mode. */
export async function refuseOtherModesData({ db, settings }: Context): Promise<void> {
  await db
    .insertInto('deployment')
    .values({ name: 'mode', value: settings.mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const mode = await getDeploymentValue(db, 'mode');
  if (mode === settings.mode) return;
  throw new Error(
    `This is ${mode} data. Start ${mode === 'sandbox' ? 'with' : 'without'} --sandbox, or use another DATA_DIR or DATABASE_URL.`,
  );
}

export function describeDeployment({ settings }: Context): Deployment {
  const sandbox = settings.mode !== 'production';
  return {
    administratorName: settings.administratorName,
    administratorPhone: settings.administratorPhone,
    privacyUrl: settings.privacyUrl,
    sandbox,
    canConnectVehicles: sandbox || settings.smartcar !== null,
  };
}

export async function checkReady({ db }: Context): Promise<{ status: 'ok' }> {
  await db.selectFrom('deployment').select('name').limit(1).execute();
  return { status: 'ok' };
}
