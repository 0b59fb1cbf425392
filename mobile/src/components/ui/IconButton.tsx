import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import type { TextTone } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  /** Without the rounded square behind it. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, plain, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.centered}>
      <View style={[styles.centered, !plain && styles.square]}>
        <Icon name={icon} tone={tone} size={22} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  square: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
