import { looseKey } from '@warranty-garage/domain';

import type { Layout } from '../../tables/headings';
import type { Table } from '../../tables/read-table';
import { TableError } from '../../tables/source';
import type { ImportOptions } from '../options';

const columns = {
  contractNumber: [
    'contract_number',
    'contract',
    'contract id',
    'agreement',
    'agreement number',
    'policy',
    'policy number',
    'certificate number',
  ],
  // Not "suffix" alone, which is as often a name's: Jr.
  suffix: ['contract_suffix', 'agreement suffix'],
  lastName: [
    'last_name',
    'surname',
    'family name',
    'lname',
    'owner last name',
    'customer last name',
    'purchaser last name',
    'holder last name',
    'buyer last name',
  ],
  vin: ['vin', 'vin number', 'vehicle vin', 'vehicle identification number', 'hin', 'hull number', 'vin/hin'],
  productName: ['product_name', 'product', 'plan', 'plan name'],
  productCode: ['product_code', 'plan code'],
  status: ['status', 'contract status'],
  startDate: [
    'start_date',
    'start',
    'effective',
    'effective date',
    'contract date',
    'contract start date',
    'contract purchase date',
    'purchase date',
    'sale date',
  ],
  endDate: ['end_date', 'end', 'contract end date', 'term end date'],
  cancelDate: ['cancel_date', 'cancellation date', 'cancelled date', 'canceled date', 'cancel post date'],
  startOdometerKm: [
    'start_odometer',
    'odometer start',
    'odometer at sale',
    'sale odometer',
    'purchase odometer',
    'effective odometer',
    'contract odometer',
  ],
  maxOdometerKm: [
    'max_odometer',
    'odometer max',
    'end odometer',
    'odometer end',
    'odometer limit',
    'max odometer limit',
  ],
  addedDistance: ['added_distance', 'distance added', 'additional distance', 'add-on distance', 'additive distance'],
  /** Offices use these for either of the two above. */
  termDistance: ['term_distance', 'distance term', 'coverage distance', 'covered distance', 'plan distance'],
  deductible: [
    'deductible',
    'deductible amount',
    'ded',
    'deductible cents',
    'deductible usd',
    'deductible cad',
    'deductible eur',
    'deductible gbp',
  ],
  currency: ['currency', 'currency code', 'ccy'],
  benefits: ['benefits'],
} as const;

export type ContractField = keyof typeof columns;

export const CONTRACT_LAYOUT: Layout<ContractField> = { columns, required: ['contractNumber'] };

/** Lists of cancellations and transfers have an effective date too. */
export function checkContractColumns({ startDate, endDate }: Table<ContractField>['columns'], options: ImportOptions) {
  if (!startDate || endDate || !/effective/i.test(startDate.heading)) return;
  if (Object.values(options.column ?? {}).some((named) => looseKey(named) === looseKey(startDate.heading))) return;
  throw new TableError(
    `With no end date beside it, "${startDate.heading}" could be the day of a cancellation or a transfer. ` +
      'Remove it, or name it with --column start_date=HEADING or --column cancel_date=HEADING.',
  );
}
