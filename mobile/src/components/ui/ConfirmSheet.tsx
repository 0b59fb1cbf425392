import { useState } from 'react';

import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The sheet shows that it is busy, then closes, or stays open with the error if this rejects. */
  onConfirm: () => unknown;
}

function Question({ message, confirmLabel, cancelLabel, destructive, onConfirm, onClose, children }: Props) {
  const [progress, setProgress] = useState<{ busy?: boolean; error?: string }>({});

  async function confirm() {
    setProgress({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setProgress({ error: errorMessage(error) });
    }
  }

  return (
    <>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      {progress.error && <Notice tone="bad" message={progress.error} />}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={progress.busy}
        onPress={confirm}
      />
      <Button label={cancelLabel ?? t.common.cancel} variant="plain" onPress={onClose} />
    </>
  );
}

export function ConfirmSheet(props: Props) {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <Question {...props} />
    </Sheet>
  );
}
