import { type DecodedVin, MODEL_YEARS_AHEAD } from '@warranty-garage/domain';
import { LRUCache } from 'lru-cache';

import { type Context, perContext } from '../../core/context';
import { Problem } from '../../core/problems';
import { workerPool } from '../../core/workers';
import type { VinTask } from '../../workers/vin';

const REMEMBERED_VINS = 1000;

const STAND_IN_CAR = { year: 2022, make: 'Toyota', model: 'Camry', type: 'vehicle', fuel: 'gasoline' } as const;

const decoder = perContext((ctx) => {
  const pool = workerPool<VinTask, DecodedVin>('vin');
  ctx.onClose(() => pool.destroy());
  return pool;
});

/** Saving an asset asks about the VIN that the form has just decoded. */
const remembered = new LRUCache<string, DecodedVin>({ max: REMEMBERED_VINS });

/** Whatever the bundled data says about a VIN, which may be nothing. */
export async function readVin(ctx: Context, vin: string): Promise<DecodedVin> {
  const decoded =
    remembered.get(vin) ??
    (await decoder(ctx).run({ vin, latestYear: ctx.now().getUTCFullYear() + MODEL_YEARS_AHEAD }));
  remembered.set(vin, decoded);
  return decoded;
}

export async function decodeVin(ctx: Context, vin: string): Promise<DecodedVin> {
  const decoded = await readVin(ctx, vin);
  const isWhole = decoded.year !== null && decoded.make !== null && decoded.model !== null;
  if (!isWhole && ctx.settings.mode === 'stand-in') return { vin, ...STAND_IN_CAR, usMarket: false };
  if (decoded.make === null && decoded.model === null) {
    throw new Problem(404, 'vin_not_decoded', 'This VIN is not in our data. Enter the year, make and model yourself.');
  }
  return decoded;
}
