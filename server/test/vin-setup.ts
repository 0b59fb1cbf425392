import { vinDataFile } from '../src/providers/vin/data';

/** Unpacks the VIN data once, rather than inside whichever tests first decode. */
export default async function setup() {
  await vinDataFile();
}
