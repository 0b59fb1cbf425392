import { type Contract, isRepairClaim } from '@warranty-garage/domain';

import { CallButton } from '@/components/ui/CallButton';
import { Notice } from '@/components/ui/Notice';
import { useClaimPhone } from '@/hooks/useClaimPhone';
import { t } from '@/i18n';

/** Work that begins without authorization may not be paid for, so this is said before and after submitting. */
export function PermissionNotice({ contract }: { contract: Contract | null | undefined }) {
  const phone = useClaimPhone(contract);
  const { title, body, noShopTitle, noShopBody } = t.claims.permission;
  const words = isRepairClaim(contract?.product?.kind ?? null)
    ? { title, message: body }
    : { title: noShopTitle, message: noShopBody };
  return (
    <Notice tone="warning" {...words}>
      {phone && <CallButton compact phone={phone} />}
    </Notice>
  );
}
