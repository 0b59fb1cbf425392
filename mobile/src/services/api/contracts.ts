import type { Contract, ContractSummary, LinkInput, Product, SampleContract } from '@warranty-garage/domain';

import { api } from './client';

/** The garage's contracts, with the terms that they share kept once. */
export interface ContractsResponse {
  contracts: ContractSummary[];
  products: Product[];
}

/** Terms are asked for only when a contract names a product, or an edition of one, that isn't `known`. */
export async function fetchContracts(known: Product[], signal: AbortSignal): Promise<ContractsResponse> {
  const contracts = await api.get<ContractSummary[]>('/contracts', { signal });
  const wanted = new Map(contracts.map(({ productId, productEdition }) => [productId, productEdition]));
  wanted.delete(null);
  const kept = known.filter(({ id, edition }) => wanted.has(id) && wanted.get(id) === edition);
  return { contracts, products: kept.length === wanted.size ? kept : await api.get('/products', { signal }) };
}

export const linkContract = (input: LinkInput) => api.post<Contract>('/contracts/link', input);

export const unlinkContract = (contractId: string) => api.delete(`/contracts/${contractId}/link`);

export const fetchSampleContracts = () => api.get<SampleContract[]>('/sandbox/contracts');
