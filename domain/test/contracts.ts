import type { Contract } from '../src';
import { resolveProduct } from '../src/products/resolve/resolve-product';
import { productInputSchema } from '../src/products/schemas';

export const TODAY = '2027-01-06';

/** A contract that is running on `TODAY`. `terms` are those of its product, and without them it has none. */
export function aContract(fields: Partial<Contract> = {}, terms?: object): Contract {
  const input = terms && productInputSchema.parse({ name: 'Gold', kind: 'service_contract', ...terms });
  const product = input
    ? { ...input, id: `product-${input.name}`, code: 'GOLD', revision: 1, table: resolveProduct(input) }
    : null;
  return {
    id: 'contract-1',
    assetId: 'asset-1',
    contractNumber: 'VSC-1',
    productName: product?.name ?? 'Gold',
    status: 'active',
    startDate: '2025-03-17',
    endDate: '2031-03-17',
    startOdometerKm: 20_000,
    maxOdometerKm: 160_934.4,
    deductible: 100,
    currency: 'USD',
    benefits: [],
    pdfUrl: null,
    copy: null,
    productId: product?.id ?? null,
    product,
    benefitTotals: [],
    sample: false,
    syncedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  };
}
