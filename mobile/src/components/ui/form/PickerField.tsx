import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import type { Choice } from '@/components/ui/choices';
import { Icon } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/Input';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Choice<string>[];
}

/** The platform's own picker: a menu on Android and the web, and on iOS a wheel that unfolds under the field. */
export function PickerField<Values extends FieldValues>({ control, name, options, ...labels }: Props<Values>) {
  const input = useInputStyles();
  const colors = useColors();
  const [unfolded, setUnfolded] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const chosen = options.find(({ value }) => value === field.value);
  const items = chosen && !labels.optional ? options : [{ value: '', label: t.common.choose }, ...options];
  const box = [input.box, fieldState.invalid && input.invalid];

  const picker = (
    <Picker<string>
      accessibilityLabel={labels.label}
      testID={`${name}-picker`}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(value) => field.onChange(value || null)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && [input.text, styles.menu, { backgroundColor: colors.card }]}
    >
      {items.map(({ value, label }) => (
        <Picker.Item key={value} value={value} label={label} />
      ))}
    </Picker>
  );

  return (
    <Field {...labels} error={fieldState.error?.message}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable
            aria-label={labels.label}
            aria-valuetext={chosen?.label}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={box}
          >
            <Column grow>
              <Text tone={chosen ? 'text' : 'muted'}>{chosen?.label ?? t.common.choose}</Text>
            </Column>
            <Icon name={unfolded ? 'collapse' : 'expand'} tone="muted" />
          </Touchable>
          {unfolded && picker}
        </>
      ) : (
        <View style={box}>{picker}</View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ menu: { minHeight: 48, paddingVertical: 0, borderWidth: 0 } });
