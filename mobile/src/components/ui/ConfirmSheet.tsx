import { useState } from 'react';

import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'locked'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While this runs the sheet can't be dismissed. It then closes, or shows the error if this rejects. */
  onConfirm: () => unknown;
}

function OpenConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel = t.common.cancel, destructive, onConfirm, onClose } = props;
  const [{ busy, error }, setProgress] = useState<{ busy?: boolean; error?: string }>({});

  async function confirm() {
    setProgress({ busy: true });
    try {
      await onConfirm();
      setProgress({});
      onClose();
    } catch (failure) {
      setProgress({ error: errorMessage(failure) });
    }
  }

  return (
    <Sheet visible title={title} locked={busy} onClose={onClose}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {props.children}
      {error && <Notice tone="bad" message={error} />}
      <Button label={confirmLabel} variant={destructive ? 'destructive' : 'primary'} busy={busy} onPress={confirm} />
      <Button label={cancelLabel} variant="plain" disabled={busy} onPress={onClose} />
    </Sheet>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return props.visible ? <OpenConfirmSheet {...props} /> : null;
}
