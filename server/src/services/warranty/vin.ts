import type { DecodedVin } from '@warranty-garage/domain';
import { MODEL_YEARS_AHEAD } from '@warranty-garage/domain/schemas';
import Sqlite from 'better-sqlite3';

import { type Context, perContext } from '../../core/context';
import { Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { vinDataFile } from '../../providers/vin/data';
import { vinDecoder } from '../../providers/vin/decoder';
import { termsOfMake } from './terms-table';

const STAND_IN_CAR = { year: 2022, make: 'Toyota', model: 'Camry', type: 'vehicle', fuel: 'gasoline' } as const;

const decoder = perContext(async (ctx) => {
  const data = new Sqlite(await vinDataFile(), { readonly: true });
  ctx.onClose(() => void data.close());
  return vinDecoder(data);
});

/** Whatever the bundled data says about a VIN, which may be nothing. */
export async function readVin(ctx: Context, db: Db, vin: string): Promise<DecodedVin> {
  const decoded = (await decoder(ctx))(vin, ctx.now().getUTCFullYear() + MODEL_YEARS_AHEAD);
  if (decoded.fuel !== 'hybrid' || decoded.make === null) return decoded;
  // It may be a plug-in hybrid. Where the make's terms depend on that, the fuel is left for the owner to give.
  const { terms } = await termsOfMake(db, decoded.make);
  const matters = terms.some(({ fuels }) => fuels?.includes('phev') !== fuels?.includes('hybrid'));
  return matters ? { ...decoded, fuel: null } : decoded;
}

/** The stand-in leaves no blanks, but never overrules what the data does say. */
const standInFor = (decoded: DecodedVin): DecodedVin =>
  decoded.make === null
    ? { ...decoded, ...STAND_IN_CAR, usMarket: false }
    : { ...decoded, year: decoded.year ?? STAND_IN_CAR.year, model: decoded.model ?? 'Stand-in' };

export async function decodeVin(ctx: Context, vin: string): Promise<DecodedVin> {
  const decoded = await readVin(ctx, ctx.db, vin);
  if (ctx.settings.mode === 'stand-in') return standInFor(decoded);
  if (decoded.year === null && decoded.make === null && decoded.model === null) {
    throw new Problem(404, 'vin_not_decoded', 'This VIN is not in our data. Enter the year, make and model yourself.');
  }
  return decoded;
}
