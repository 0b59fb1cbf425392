import { queryOptions, useQuery } from '@tanstack/react-query';
import { MINUTE_MS, type User } from '@warranty-garage/domain';
import { createContext, type ReactNode, use } from 'react';

import { fetchMe } from '@/services/api/account';

import { useAccount } from './AccountProvider';

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: fetchMe, staleTime: 10 * MINUTE_MS });

const UserContext = createContext<User | undefined>(undefined);

/** One subscription to the user's profile, shared by every component that formats units. */
export function UserProvider({ children }: { children: ReactNode }) {
  return <UserContext value={useQuery(meQuery).data}>{children}</UserContext>;
}

export function useMe(): User {
  const { user } = useAccount();
  return use(UserContext) ?? user;
}
