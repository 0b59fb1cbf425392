import { useState } from 'react';

import { useLeaveAccount } from '@/hooks/useLeaveAccount';
import { useDeployment } from '@/hooks/useMe';
import { useQueueSnapshot } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { SignOutButton } from './SignOutButton';

const { deletion } = t.account;

export function LeaveButtons() {
  const { deleteAccount } = useLeaveAccount();
  // A claim's draft counts too: it stays on the phone after sign-out, and goes with a deleted account.
  const waiting = useQueueSnapshot().records.filter(({ kind }) => kind !== 'receipt').length;
  const administrator = useDeployment()?.administratorName;
  const [asking, setAsking] = useState(false);

  return (
    <Section icon="person" title={t.account.profile.account}>
      <SignOutButton unsent={waiting} />
      <Button variant="plainDanger" label={deletion.action} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={deletion.title}
        message={deletion.body}
        confirmLabel={deletion.confirm}
        onConfirm={() => deleteAccount().then(() => showToast(deletion.done))}
        onClose={() => setAsking(false)}
      >
        <Notice tone="neutral" message={deletion.kept(administrator)} />
        {waiting > 0 && <Notice tone="warning" message={deletion.unsent(waiting)} />}
      </ConfirmSheet>
    </Section>
  );
}
