import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { t } from '@/i18n';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** While `active`, asks before a back button or gesture throws away what was typed. */
export function LeaveGuard({ active, onDiscard }: { active: boolean; onDiscard?: () => unknown }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  function discard() {
    if (leaving) navigation.dispatch(leaving);
    return onDiscard?.();
  }

  return (
    <ConfirmSheet
      destructive
      visible={leaving !== null}
      title={t.common.leave.title}
      message={t.common.leave.body}
      confirmLabel={t.common.leave.discard}
      cancelLabel={t.common.leave.stay}
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
}
