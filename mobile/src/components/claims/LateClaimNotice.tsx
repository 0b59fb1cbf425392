import { type Asset, claimTiming, type Contract, lateClaimDeadline, overLimitSince } from '@warranty-garage/domain';

import { CallButton } from '@/components/ui/CallButton';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { useOdometerHistory } from '@/hooks/useWarranty';
import { t } from '@/i18n';

const words = t.claims.lateClaim;

/** For 30 days after a contract runs out, says how to phone in a loss from within its term. */
export function LateClaimNotice({ contract, asset }: { contract: Contract; asset: Asset }) {
  const format = useFormat();
  const today = useToday();
  const phone = useAuthorizationPhone(contract);
  const { points } = useOdometerHistory(asset);
  const passedLimitOn = overLimitSince(points, contract.maxOdometerKm ?? Infinity);
  const deadline = lateClaimDeadline(contract, passedLimitOn, today);
  if (!deadline || claimTiming(contract, passedLimitOn, today) !== 'late') return null;
  return (
    <Notice icon="time" title={words.title} message={words.body(format.day(deadline), contract.contractNumber)}>
      <CallButton compact variant="primary" phone={phone} />
    </Notice>
  );
}
