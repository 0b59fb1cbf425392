import { buildVinData } from '../../server/src/providers/vin/data';
import { inRoot } from '../run.mjs';

await buildVinData(inRoot('dist/workers/vin.db'));
