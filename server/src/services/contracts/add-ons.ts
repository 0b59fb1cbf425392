import type { ContractRow } from '../../models/contracts';

type Sold = Pick<ContractRow, 'productId' | 'addOns'>;

/** The id of each add-on's revision, by product code. */
export const addOnsOf = ({ addOns }: Sold) => JSON.parse(addOns) as Record<string, string>;

/** The revisions of the contracts' products and add-ons. */
export const productIdsOf = (contracts: Sold[]) =>
  contracts.flatMap((contract) => [contract.productId, ...Object.values(addOnsOf(contract))]);

/** A contract's own entries in a map by product id. */
export const pickProducts = <Value>(contract: Sold, byId: Map<string, Value>) => ({
  product: byId.get(contract.productId ?? '') ?? null,
  addOns: Object.values(addOnsOf(contract)).map((id) => byId.get(id) as Value),
});
