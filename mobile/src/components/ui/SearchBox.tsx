import { View } from 'react-native';

import { t } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps, useInputStyles } from './Input';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, placeholder = label, ...props }: Props) {
  const styles = useInputStyles();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={<Icon name="search" tone="muted" />}
      trailing={
        props.value !== '' && (
          <View style={styles.endButton}>
            <IconButton
              plain
              icon="clear"
              tone="muted"
              label={t.common.clearSearch}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
