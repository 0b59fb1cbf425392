import { useMutation } from '@tanstack/react-query';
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

const { signOut: signOutWords, deletion } = t.account;

export function LeaveButtons() {
  const { signOut, deleteAccount } = useLeaveAccount();
  const signingOut = useMutation({ mutationFn: signOut });
  // A claim's draft counts too: it stays on the phone after sign-out, and goes with a deleted account.
  const waiting = useQueueSnapshot().records.filter(({ kind }) => kind !== 'receipt').length;
  const administrator = useDeployment()?.administratorName;
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setAsking(null);

  return (
    <Section icon="person" title={t.account.profile.account}>
      <Button
        variant="danger"
        icon="signOut"
        label={signOutWords.action}
        busy={signingOut.isPending}
        onPress={() => (waiting > 0 ? setAsking('signOut') : signingOut.mutate())}
      />
      <Button variant="plainDanger" label={deletion.action} onPress={() => setAsking('delete')} />
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={signOutWords.title(waiting)}
        message={signOutWords.body}
        confirmLabel={signOutWords.confirm}
        cancelLabel={signOutWords.stay}
        onConfirm={signOut}
        onClose={close}
      />
      <ConfirmSheet
        destructive
        visible={asking === 'delete'}
        title={deletion.title}
        message={deletion.body}
        confirmLabel={deletion.confirm}
        onConfirm={() => deleteAccount().then(() => showToast(deletion.done))}
        onClose={close}
      >
        <Notice tone="neutral" message={deletion.kept(administrator)} />
        {waiting > 0 && <Notice tone="warning" message={deletion.unsent(waiting)} />}
      </ConfirmSheet>
    </Section>
  );
}
