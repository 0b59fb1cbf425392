import type { Deployment } from '@warranty-garage/domain';

import type { Context } from '../core/context';

/** Keeps sample contracts out of real data, and real owners out of a sandbox. The first server to start settles it. */
export async function refuseOtherModesData({ db, settings }: Context): Promise<void> {
  await db
    .insertInto('deployment')
    .values({ name: 'mode', value: settings.mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value: mode } = await db
    .selectFrom('deployment')
    .select('value')
    .where('name', '=', 'mode')
    .executeTakeFirstOrThrow();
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
