import type { Contract, ContractSummary, LinkInput, Product, SampleContract } from '@warranty-garage/domain';

import { api } from './client';

/** The garage's contracts, with the terms that they share kept once. */
export interface ContractsResponse {
  contracts: ContractSummary[];
  products: Product[];
}

/** A product's revision never changes, so terms are asked for only when a contract names one that isn't `known`. */
export async function fetchContracts(known: Product[], signal: AbortSignal): Promise<ContractsResponse> {
  const contracts = await api.get<ContractSummary[]>('/contracts', { signal });
  const wanted = new Set(contracts.flatMap(({ productId }) => productId ?? []));
  const kept = known.filter(({ id }) => wanted.has(id));
  return { contracts, products: kept.length === wanted.size ? kept : await api.get('/products', { signal }) };
}

export const linkContract = (input: LinkInput) => api.post<Contract>('/contracts/link', input);

export const unlinkContract = (contractId: string) => api.delete(`/contracts/${contractId}/link`);

export const fetchSampleContracts = () => api.get<SampleContract[]>('/sandbox/contracts');
