import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, space, typeScale } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ invalid, leading, trailing, onFocus, onBlur, style, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        // It grows instead. iOS leaves an input that scrolls itself under the keyboard (react-native#16826).
        scrollEnabled={props.multiline ? false : undefined}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Shared with the date and picker fields, so that every control in a form looks alike. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent.fill, boxShadow: `0 0 0 2px ${colors.accent.fill}` },
  invalid: { borderColor: colors.bad.fill },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.gap,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  endButton: { marginRight: -space.gap },
}));
