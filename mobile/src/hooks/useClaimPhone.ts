import { authorizationPhone, type Contract } from '@warranty-garage/domain';

import { useDeployment } from './useMe';

/** Whom to call about a claim. A claim outlives its contract's link, and then it is the administrator. */
export function useClaimPhone(contract: Contract | null | undefined): string | null {
  return authorizationPhone(contract ?? { product: null }, useDeployment()?.administratorPhone ?? null);
}
