import { View } from 'react-native';

import { TOUCH_TARGET, typeScale } from '@/constants/theme';
import { useScheme } from '@/context/SchemeProvider';
import { useColors } from '@/hooks/useTheme';

import { useInputStyles } from '@/components/ui/Input';
import type { DateInputProps } from './DateInput';

const BARE = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  border: 0,
  background: 'none',
  fontFamily: 'system-ui, sans-serif',
  fontSize: typeScale.body.fontSize,
};

export function DateInput({ label, value, min, max = '9999-12-31', invalid, onChange }: DateInputProps) {
  const input = useInputStyles();
  const colors = useColors();
  return (
    <View style={[input.box, invalid && input.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        style={{ ...BARE, color: value ? colors.text : colors.muted, colorScheme: useScheme() }}
      />
    </View>
  );
}
