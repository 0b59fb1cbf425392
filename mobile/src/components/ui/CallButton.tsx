import { Linking } from 'react-native';

import { t } from '@/i18n';
import { telUrl } from '@/lib/tel-url';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { showToast } from './Toast';

type Props = { phone: string | null | undefined; label?: string } & Pick<ButtonProps, 'variant' | 'compact'>;

/** With no number on file, it says where to find one. */
export function CallButton({ phone, label, variant = 'secondary', compact }: Props) {
  if (!phone)
    return (
      <Text variant="caption" tone="text">
        {t.account.noPhone}
      </Text>
    );
  // iOS reports a device that can't dial and a cancelled call with the same error.
  const dial = () => Linking.openURL(telUrl(phone)).catch(() => showToast(t.common.cannotCall(phone), 'accent'));
  return (
    <Button icon="call" label={label ?? t.common.call(phone)} variant={variant} compact={compact} onPress={dial} />
  );
}
