import type { Reading } from '@warranty-garage/domain';

import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';

/** Says what the owner must do for readings to resume. Only a revoked link offers Reconnect. */
export function LinkNotice({ reading, onReconnect }: { reading: Reading | null; onReconnect?: () => void }) {
  if (reading?.status === 'revoked') {
    const action = onReconnect && { label: t.readings.connect.reconnect, onPress: onReconnect };
    return <Notice tone="warning" icon="unlink" {...t.readings.revoked} action={action} />;
  }
  const trouble = reading?.trouble;
  if (!trouble || trouble === 'asleep' || trouble === 'provider') return null;
  return <Notice tone="warning" {...t.readings.troubles[trouble]} />;
}
