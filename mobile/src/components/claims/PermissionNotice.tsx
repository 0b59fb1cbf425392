import { type Contract, isRepairClaim } from '@warranty-garage/domain';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/ui/CallButton';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useAuthorizationPhone } from '@/hooks/useContracts';
import { t } from '@/i18n';

/** Work that begins without authorization may not be paid for, so this is said before and after submitting. */
export function PermissionNotice({ contract }: { contract: Contract | null | undefined }) {
  const phone = useAuthorizationPhone(contract);
  const { title, body, noShopTitle, noShopBody } = t.claims.permission;
  const words = isRepairClaim(contract?.product?.kind ?? null)
    ? { title, message: body }
    : { title: noShopTitle, message: noShopBody };
  return (
    <Notice tone="warning" {...words}>
      <View style={phone !== null && styles.call}>
        <CallButton compact variant="plain" phone={phone} />
      </View>
    </Notice>
  );
}

// Lines the button's icon up with the text above it.
const styles = StyleSheet.create({ call: { marginLeft: -14, marginVertical: -space.sm } });
