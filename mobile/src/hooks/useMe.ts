import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type Deployment, MINUTE_MS } from '@warranty-garage/domain';

import { meQuery } from '@/context/UserProvider';
import { fetchDeployment, updateMe } from '@/services/api/account';

export { useMe } from '@/context/UserProvider';

const RARELY_CHANGES_MS = 10 * MINUTE_MS;

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    scope: { id: 'me' },
    async onSuccess(user) {
      await queryClient.cancelQueries(meQuery);
      queryClient.setQueryData(meQuery.queryKey, user);
    },
  });
}

/** Undefined until the server has been reached once. */
export const useDeployment = (): Deployment | undefined =>
  useQuery({ queryKey: ['deployment'], queryFn: fetchDeployment, staleTime: RARELY_CHANGES_MS }).data;
