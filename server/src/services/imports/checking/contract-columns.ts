import { looseKey } from '@warranty-garage/domain';

import type { Layout } from '../../tables/headings';
import type { Table } from '../../tables/read-table';
import { TableError } from '../../tables/source';
import type { ImportOptions } from '../options';
import type { EssentialTerm } from './unread-columns';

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
  // Not "co-buyer" alone, which holds a full name.
  coBuyerLastName: [
    'co_buyer_last_name',
    'co-buyer surname',
    'co-buyer lname',
    'co-owner last name',
    'co-purchaser last name',
  ],
  vin: ['vin', 'vin number', 'vehicle vin', 'vehicle identification number', 'hin', 'hull number', 'vin/hin'],
  productName: ['product_name', 'product', 'plan', 'plan name'],
  productCode: ['product_code', 'plan code'],
  addOnCodes: ['add_ons', 'addons', 'add-on codes', 'add-on products'],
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
  termMonths: [
    'term_months',
    'term mos',
    'months',
    'coverage months',
    'plan months',
    'contract months',
    'contract term months',
  ],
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
  sellingDealer: ['selling_dealer', 'selling dealer name', 'dealer', 'dealer name', 'dealership', 'dealership name'],
  // Not "price" or "sale price", which could be the vehicle's or the dealer's.
  retailPrice: [
    'retail_price',
    'retail',
    'contract price',
    'contract retail price',
    'customer price',
    'retail price cents',
  ],
  lienholder: ['lienholder', 'lienholder name', 'lender', 'lender name'],
} as const;

export type ContractField = keyof typeof columns;

export const CONTRACT_LAYOUT: Layout<ContractField> = { columns, required: ['contractNumber'] };

const TYPICAL_LIMIT =
  /^(?:\d+ ?\D{0,7}\/ ?)?\d{2,3}(?:[,.\s]?000(?:[.,]0+)?| ?k)(?: ?(?:mi|miles|kms?))?$|^unlimited|^9{6}$/i;
const TYPICAL_DEDUCTIBLE = /^\p{Sc}? ?(?:25|50|75|[1-9][05]0|[12][,.]?[05]00)(?:[.,]00?)? ?\p{Sc}?$/u;

/** Such a list gives the odometer and the months used, and sells nothing. */
const isCancellationList = ({ cancelDate, startDate }: Table<ContractField>['columns']) => !!cancelDate && !startDate;

export const CONTRACT_ESSENTIALS: EssentialTerm<ContractField>[] = [
  {
    name: 'a mileage limit',
    fields: ['maxOdometerKm', 'addedDistance', 'termDistance'],
    unless: isCancellationList,
    // "MI" alone is a middle initial, and "Cap Cost" a lease's.
    heading:
      /^(?!mi$|.*\b(?:cost|price|loan|credit)\b).*\b(?:mi|miles?|mileage|kms?|kilomet\w*|odo\w*|distance|limit|lmt|cap|max\w*)\b/,
    isTypical: (cell) => TYPICAL_LIMIT.test(cell),
  },
  {
    name: 'a term',
    fields: ['termMonths', 'endDate'],
    unless: isCancellationList,
    heading: /^(?!loan|financ).*\b(?:term|months|mos|years|yrs)\b/,
    isTypical: (cell) => /^\d+ ?(?:mo|year|yr)/i.test(cell),
  },
  {
    name: 'a deductible',
    fields: ['deductible'],
    heading: /\b(?:ded|dedu\w*|excess|co ?pay\w*)\b/,
    isTypical: (cell) => TYPICAL_DEDUCTIBLE.test(cell),
  },
  {
    name: 'a status',
    fields: ['status', 'cancelDate'],
    heading: /\b(?:status|stat|sts|(?:in)?active|in force|cancel\w*|cxl|void\w*|terminat\w*)\b/,
    isTypical: (cell) => /^(?:(?:in)?active|in force|pending|expired|lapsed|terminated|cancel\w*|void\w*)$/i.test(cell),
  },
];

/** Lists of cancellations and transfers have an effective date too. */
export function checkContractColumns({ startDate, endDate }: Table<ContractField>['columns'], options: ImportOptions) {
  if (!startDate || endDate || !/effective/i.test(startDate.heading)) return;
  if (Object.values(options.column ?? {}).some((named) => looseKey(named) === looseKey(startDate.heading))) return;
  throw new TableError(
    `With no end date beside it, "${startDate.heading}" could be the day of a cancellation or a transfer. ` +
      'Remove it, or name it with --column start_date=HEADING or --column cancel_date=HEADING.',
  );
}
