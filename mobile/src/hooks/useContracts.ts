import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  type Asset,
  authorizationPhone,
  type Contract,
  contractStanding,
  type ContractStanding,
  phoneLineFor,
} from '@warranty-garage/domain';
import { useCallback } from 'react';

import {
  type ContractsResponse,
  dismissNotice,
  fetchContracts,
  fetchSampleContracts,
  linkContract,
  unlinkContract,
} from '@/services/api/contracts';

import { claimsQuery } from './useClaims';
import { useToday } from './useClock';
import { useDeployment } from './useMe';

const contractKeys = { all: ['contracts'], samples: ['sample-contracts'] };

function withProducts({ contracts, products }: ContractsResponse): Contract[] {
  const byId = new Map(products.map((product) => [product.id, product]));
  return contracts.map((contract) => ({
    ...contract,
    product: byId.get(contract.productId ?? '') ?? null,
    addOns: contract.addOnEditions?.flatMap(({ id }) => byId.get(id) ?? []),
  }));
}

/** One query serves every screen, so a switch of asset waits for nothing. Screens refresh it with `useRefresh`. */
function useContractsResponse<Data>(select: (response: ContractsResponse) => Data) {
  return useQuery({
    queryKey: contractKeys.all,
    queryFn: ({ client, signal }) =>
      fetchContracts(client.getQueryData<ContractsResponse>(contractKeys.all)?.products ?? [], signal),
    refetchOnMount: (query) => query.state.isInvalidated,
    select,
  });
}

export const useAllContracts = () => useContractsResponse(withProducts);

export const useContracts = (assetId: string) =>
  useContractsResponse(
    useCallback((response) => withProducts(response).filter((contract) => contract.assetId === assetId), [assetId]),
  );

/** Its data is null when the garage has no such contract. */
export const useContract = (contractId: string) =>
  useContractsResponse(
    useCallback((response) => withProducts(response).find(({ id }) => id === contractId) ?? null, [contractId]),
  );

const noticesOf = ({ contracts, notices = [] }: ContractsResponse) =>
  notices.filter(({ contractId }) => !contracts.some(({ id }) => id === contractId));

export const useContractNotices = () => useContractsResponse(noticesOf).data;

export function useContractStanding(contract: Contract, asset: Asset): ContractStanding {
  return contractStanding(contract, asset.reading?.odometerKm ?? null, useToday());
}

/** Without a contract, as for a claim that outlived its link, it is the administrator's. */
export function useAuthorizationPhone(contract: Contract | null | undefined, atRoadside = false): string | null {
  return authorizationPhone(contract ?? { product: null }, useDeployment()?.administratorPhone ?? null, atRoadside);
}

/** The number for booking, cancelling or transferring. */
export function useServicePhone(contract: Contract): string | null {
  const administratorPhone = useDeployment()?.administratorPhone ?? null;
  return phoneLineFor(contract, 'service')?.number ?? administratorPhone;
}

/** Empty outside the sandbox. */
export function useSampleContracts() {
  const enabled = useDeployment()?.sandbox === true;
  const query = { queryKey: contractKeys.samples, queryFn: fetchSampleContracts, staleTime: 0, gcTime: 0 };
  return useQuery({ ...query, enabled, meta: { persist: false } }).data ?? [];
}

/** Shows a saved change at once, then checks it, with the claims that come and go with a contract. */
async function patchCachedContracts(
  queryClient: QueryClient,
  change: (response: ContractsResponse) => ContractsResponse,
) {
  await queryClient.cancelQueries({ queryKey: contractKeys.all });
  queryClient.setQueryData<ContractsResponse>(contractKeys.all, (response) => response && change(response));
  for (const queryKey of [contractKeys.all, claimsQuery.queryKey]) void queryClient.invalidateQueries({ queryKey });
}

const without = <Item extends { id: string }>(items: Item[], id: string) => items.filter((item) => item.id !== id);

export function useLinkContract() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: linkContract,
    onSuccess: ({ product, addOns = [], ...contract }) =>
      patchCachedContracts(queryClient, ({ contracts, products, notices }) => ({
        notices,
        contracts: [...without(contracts, contract.id), contract],
        products: addOns.concat(product ?? []).reduce((all, each) => [...without(all, each.id), each], products),
      })),
  });
}

export function useUnlinkContract() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: unlinkContract,
    onSuccess: (_, contractId) =>
      patchCachedContracts(queryClient, (response) => ({
        ...response,
        contracts: without(response.contracts, contractId),
      })),
  });
}

export function useDismissNotice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: dismissNotice,
    onSuccess: (_, dismissed) =>
      patchCachedContracts(queryClient, (response) => ({
        ...response,
        notices: response.notices?.filter(({ contractId }) => contractId !== dismissed),
      })),
  });
}
