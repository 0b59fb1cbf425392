import type {
  Contract,
  ContractNotice,
  ContractSummary,
  LinkInput,
  Product,
  SampleContract,
} from '@warranty-garage/domain';

import { api } from './client';

/** The garage's contracts, with the terms that they share kept once. */
export interface ContractsResponse {
  contracts: ContractSummary[];
  products: Product[];
  /** Missing from what 0.1.0 cached. */
  notices?: ContractNotice[];
}

/** Terms are asked for only when a contract names a product, or an edition of one, that isn't `known`. */
export async function fetchContracts(known: Product[], signal: AbortSignal): Promise<ContractsResponse> {
  const [contracts, notices] = await Promise.all([
    api.get<ContractSummary[]>('/contracts', { signal }),
    api.get<ContractNotice[]>('/contract-notices', { signal }),
  ]);
  const wanted = new Map(contracts.map(({ productId, productEdition }) => [productId, productEdition]));
  wanted.delete(null);
  for (const { id, edition } of contracts.flatMap(({ addOnEditions = [] }) => addOnEditions)) wanted.set(id, edition);
  const kept = known.filter(({ id, edition }) => wanted.has(id) && wanted.get(id) === edition);
  return { contracts, notices, products: kept.length === wanted.size ? kept : await api.get('/products', { signal }) };
}

export const linkContract = (input: LinkInput) => api.post<Contract>('/contracts/link', input);

export const unlinkContract = (contractId: string) => api.delete(`/contracts/${contractId}/link`);

export const dismissNotice = (contractId: string) => api.delete(`/contracts/${contractId}/notice`);

export const fetchSampleContracts = () => api.get<SampleContract[]>('/sandbox/contracts');
