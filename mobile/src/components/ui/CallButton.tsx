import { Linking } from 'react-native';

import { t } from '@/i18n';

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
  // A tablet can't dial, so it is shown the number.
  const dial = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+,;#*a-z]/gi, '')}`).catch(() =>
      showToast(t.common.cannotCall(phone), 'bad'),
    );
  return (
    <Button icon="call" label={label ?? t.common.call(phone)} variant={variant} compact={compact} onPress={dial} />
  );
}
