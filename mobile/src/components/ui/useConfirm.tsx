import { useState } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

export type Question = Omit<ConfirmSheetProps, 'visible' | 'onConfirm' | 'onClose'>;

/** Resolves to the owner's answer. */
export type Confirm = (question: Question) => Promise<boolean>;

/** For a question in the middle of an action, such as a save. Render `sheet` for it to show. */
export function useConfirm() {
  const [pending, setPending] = useState<{ question: Question; answer: (yes: boolean) => void } | null>(null);

  const confirm: Confirm = async (question) => {
    const yes = await new Promise<boolean>((answer) => setPending({ question, answer }));
    setPending(null);
    return yes;
  };

  const sheet = pending && (
    <ConfirmSheet
      visible
      {...pending.question}
      onConfirm={() => pending.answer(true)}
      onClose={() => pending.answer(false)}
    />
  );
  return { confirm, sheet };
}
