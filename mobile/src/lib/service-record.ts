import type { AssetDocument } from '@warranty-garage/domain';

import type { Format } from './format';

/** A service record's date and odometer, where it has them. */
export const serviceFacts = (
  { serviceDate, odometerKm = null }: Pick<AssetDocument, 'serviceDate' | 'odometerKm'>,
  format: Format,
): string[] =>
  [serviceDate ? format.day(serviceDate) : [], odometerKm === null ? [] : format.distance(odometerKm)].flat();
