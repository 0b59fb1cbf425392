import { type ContractListing, DISTANCE_UNITS, type DistanceUnit, fromKm, toKm } from '@warranty-garage/domain';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { type CsvColumns, pagesAsCsv } from '../admin/paging';
import { contractFilterSchema, findContracts } from './search';

export const contractExportSchema = contractFilterSchema.extend({ distanceUnit: z.enum(DISTANCE_UNITS).default('mi') });

/** Whole if that is exact. Otherwise four decimals, which keep the meter and can't be taken for thousands. */
function inUnit(km: number | null, unit: DistanceUnit): string | null {
  if (km === null) return null;
  const distance = fromKm(km, unit);
  return distance.toFixed(toKm(Math.round(distance), unit) === km ? 0 : 4);
}

/** The contracts import reads these headings, so an export can be edited and sent back. */
const columnsIn = (unit: DistanceUnit): CsvColumns<ContractListing> => ({
  contract_number: (contract) => contract.contractNumber,
  last_name: (contract) => contract.lastName,
  co_buyer_last_name: (contract) => contract.coBuyerLastName,
  vin: (contract) => contract.vin,
  product_name: (contract) => contract.productName,
  product_code: (contract) => contract.productCode,
  add_ons: (contract) => contract.addOnCodes.join('; '),
  status: (contract) => contract.status,
  cancel_date: (contract) => contract.cancelDate,
  start_date: (contract) => contract.startDate,
  end_date: (contract) => contract.endDate,
  [`start_odometer_${unit}`]: (contract) => inUnit(contract.startOdometerKm, unit),
  [`max_odometer_${unit}`]: (contract) => inUnit(contract.maxOdometerKm, unit),
  deductible: (contract) => contract.deductible?.toFixed(2),
  currency: (contract) => contract.currency,
  benefits: (contract) => contract.benefits.join('; '),
  selling_dealer: (contract) => contract.sellingDealer,
  retail_price: (contract) => contract.retailPrice?.toFixed(2),
  lienholder: (contract) => contract.lienholder,
});

export const contractsAsCsv = (ctx: Context, { distanceUnit, ...filter }: z.infer<typeof contractExportSchema>) =>
  pagesAsCsv(columnsIn(distanceUnit), (last, limit) =>
    findContracts(ctx, { ...filter, after: last?.contractNumber, limit }),
  );
