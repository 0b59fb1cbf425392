import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type Deployment, MINUTE_MS, type User } from '@warranty-garage/domain';

import { useAccount } from '@/context/AccountProvider';
import { fetchDeployment, fetchMe, updateMe } from '@/services/api/account';

const meKey = ['me'];
const RARELY_CHANGES_MS = 10 * MINUTE_MS;

export function useMe(): User {
  const { user } = useAccount();
  return useQuery({ queryKey: meKey, queryFn: fetchMe, staleTime: RARELY_CHANGES_MS }).data ?? user;
}

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    scope: { id: 'me' },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: meKey });
      queryClient.setQueryData(meKey, user);
    },
  });
}

/** Undefined until the server has been reached once. */
export const useDeployment = (): Deployment | undefined =>
  useQuery({ queryKey: ['deployment'], queryFn: fetchDeployment, staleTime: RARELY_CHANGES_MS }).data;
