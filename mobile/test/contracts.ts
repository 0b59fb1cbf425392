import type { Contract } from '@warranty-garage/domain';

import { aContract as aDomainContract } from '../../domain/test/contracts';

/** Running, on the asset `a1`. `terms` are those of its product, and without them it has none. */
export const aContract = (changes: Partial<Contract> = {}, terms?: object) =>
  aDomainContract({ id: 'c1', assetId: 'a1', ...changes }, terms);

/** The server's answers for these contracts, as `renderApp` takes them. */
export const contractRoutes = (...contracts: Contract[]) => ({
  'GET /contracts': contracts.map(({ product: _, addOns, ...summary }) => ({
    ...summary,
    addOnEditions: addOns?.map(({ id, edition = 1 }) => ({ id, edition })),
  })),
  'GET /products': contracts.flatMap(({ product, addOns = [] }) => addOns.concat(product ?? [])),
});
