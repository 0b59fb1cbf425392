import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useLeaveAccount } from '@/hooks/useLeaveAccount';
import { useCountSavedOnPhone } from '@/hooks/useSavedOnPhone';
import { t } from '@/i18n';

const words = t.account.signOut;
const removed = t.documents.removedAtSignOut;

/** Asks first if anything is unsent, or if files or bookmarks would be removed. */
export function SignOutButton({ unsent }: { unsent: number }) {
  const { signOut } = useLeaveAccount();
  const countSaved = useCountSavedOnPhone();
  const [question, setQuestion] = useState<{ saved: string } | null>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const saved = removed.list(await countSaved());
      if (unsent > 0 || saved !== '') setQuestion({ saved });
      else await signOut();
    },
  });

  return (
    <>
      <Button variant="danger" icon="signOut" label={words.action} busy={isPending} onPress={() => mutate()} />
      <ConfirmSheet
        visible={question !== null}
        title={unsent > 0 ? words.title(unsent) : removed.title}
        message={unsent > 0 ? words.body : undefined}
        confirmLabel={words.confirm}
        cancelLabel={words.stay}
        onConfirm={signOut}
        onClose={() => setQuestion(null)}
      >
        {!!question?.saved && <Notice tone="warning" title={question.saved} message={removed.body} />}
      </ConfirmSheet>
    </>
  );
}
