import { looseKey } from '@warranty-garage/domain';
import { type Telemetry, emptyTelemetry } from '@warranty-garage/domain/readings/link';

import type { Context } from '../../core/context';
import { type Grant, type ProviderCalls, ProviderError } from '../../providers/connected-car/provider';
import { conditionOfFailure } from './direct-reads';

/** Each costs one call of the rate limit. */
const MAX_CARS_ASKED = 4;

interface Wanted {
  vin: string;
  make: string;
  year: number;
}

interface FoundCar {
  grant: Grant;
  telemetry: Telemetry;
}

const likeness = (grant: Grant, { make, year }: Wanted) =>
  Number(looseKey(grant.make ?? '') === looseKey(make)) * 2 + Number(grant.year === year);

/** Leaves out the cars that are already linked under another VIN, and puts the likeliest first. */
async function candidates({ db }: Context, grants: Grant[], wanted: Wanted): Promise<Grant[]> {
  const linked = await db
    .selectFrom('connections')
    .select(['providerVehicleId', 'vin', 'trouble'])
    .where(
      'providerVehicleId',
      'in',
      grants.map((grant) => grant.providerVehicleId),
    )
    .execute();
  const vins = new Map(
    linked.flatMap((row) => (row.trouble === 'different_car' ? [] : [[row.providerVehicleId, row.vin]])),
  );
  const rank = (grant: Grant) => (vins.has(grant.providerVehicleId) ? 4 : likeness(grant, wanted));
  return grants
    .filter((grant) => (vins.get(grant.providerVehicleId) ?? wanted.vin) === wanted.vin)
    .sort((one, other) => rank(other) - rank(one));
}

/** A sleeping or silent car can still be linked. A provider that is down says nothing of the car, so that throws. */
async function firstTelemetry(ctx: Context, calls: ProviderCalls, grant: Grant): Promise<Telemetry> {
  const askedAt = ctx.now().toISOString();
  try {
    return await calls.read(grant);
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.failure === 'refused') return emptyTelemetry(undefined, askedAt);
    const condition = conditionOfFailure(error.failure);
    if (condition === 'provider') throw error;
    return emptyTelemetry(condition, askedAt);
  }
}

/**
 * The provider doesn't say which of an owner's cars was just shared, so look for the one with the asset's VIN.
 * Some cars give no VIN at first. One is taken if it alone fits the asset, and is dropped if its VIN later differs.
 */
export async function findCar(
  ctx: Context,
  calls: ProviderCalls,
  grants: Grant[],
  wanted: Wanted,
): Promise<FoundCar | undefined> {
  const withoutVin: FoundCar[] = [];
  for (const grant of (await candidates(ctx, grants, wanted)).slice(0, MAX_CARS_ASKED)) {
    const telemetry = await firstTelemetry(ctx, calls, grant);
    if (telemetry.vin === wanted.vin) return { grant, telemetry };
    if (telemetry.vin === undefined && likeness(grant, wanted) > 0) withoutVin.push({ grant, telemetry });
  }
  return withoutVin.length === 1 ? withoutVin[0] : undefined;
}
