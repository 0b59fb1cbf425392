import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type Day, localDate, localDay } from '@warranty-garage/domain';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatDay } from '@/lib/format';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export interface DateInputProps {
  label: string;
  value: Day | null;
  min?: Day;
  max?: Day;
  clearable?: boolean;
  invalid?: boolean;
  onChange: (day: Day | null) => void;
}

/** Android has a date dialog of its own; on iOS the calendar opens in a sheet. */
export function DateInput({ label, value, min, max, clearable, invalid, onChange }: DateInputProps) {
  const input = useInputStyles();
  const { accent } = useColors();
  const [picking, setPicking] = useState<Date | null>(null);
  const range = { minimumDate: min ? localDate(min) : undefined, maximumDate: max ? localDate(max) : undefined };
  const shown = value ? formatDay(value) : t.common.chooseDate;

  function choose(date: Date) {
    setPicking(null);
    onChange(localDay(date));
  }

  function open() {
    Keyboard.dismiss();
    const today = localDay(new Date());
    const start = localDate(value ?? (max && max < today ? max : today));
    if (Platform.OS !== 'android') return setPicking(start);
    DateTimePickerAndroid.open({ ...range, mode: 'date', value: start, onValueChange: (_, date) => choose(date) });
  }

  return (
    <View style={[input.box, invalid && input.invalid]}>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={styles.opener}>
        <Icon name="date" tone="muted" />
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {clearable && value && (
        <View style={input.endButton}>
          <IconButton plain icon="clear" tone="muted" label={t.common.clear(label)} onPress={() => onChange(null)} />
        </View>
      )}
      {picking && (
        <Sheet visible title={label} onClose={() => setPicking(null)}>
          <DateTimePicker
            {...range}
            testID="date-picker"
            mode="date"
            display="inline"
            value={picking}
            accentColor={accent.fill}
            onValueChange={(_, date) => setPicking(date)}
            style={styles.calendar}
          />
          <Button label={t.common.done} onPress={() => choose(picking)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  calendar: { alignSelf: 'center' },
});
