import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountProvider';

/**
 * A small value that the account keeps on this phone, such as a form's draft, shared by all who name its key.
 * It is undefined while being read, and null if there is none. Saving null removes it.
 */
export function useStored<Value>(key: string): [Value | null | undefined, (value: Value | null) => void] {
  const { storage, queryClient } = useAccount();
  const { data } = useQuery({
    queryKey: ['stored', key],
    queryFn: () => storage.read<Value>(key).catch(() => null),
    networkMode: 'always',
    staleTime: 'static',
    meta: { persist: false },
  });

  const save = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData(['stored', key], value);
      // On a full disk the value lasts for as long as the app is open.
      (value === null ? storage.remove(key) : storage.write(key, value)).catch(() => undefined);
    },
    [key, queryClient, storage],
  );

  return [data, save];
}
