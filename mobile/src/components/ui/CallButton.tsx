import { Linking } from 'react-native';

import { t } from '@/i18n';

import { Button, type ButtonProps } from './Button';
import { showToast } from './Toast';

type Props = { phone: string; label?: string } & Pick<ButtonProps, 'variant' | 'compact'>;

export function CallButton({ phone, label = t.common.call(phone), variant = 'secondary', compact }: Props) {
  // A tablet can't dial, so it is shown the number.
  const dial = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+,;#*a-z]/gi, '')}`).catch(() =>
      showToast(t.common.cannotCall(phone), 'bad'),
    );
  return <Button icon="call" label={label} variant={variant} compact={compact} onPress={dial} />;
}
