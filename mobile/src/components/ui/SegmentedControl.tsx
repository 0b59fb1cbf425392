import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { ChoiceProps } from './choices';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'onButton' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // The card-colored border insets the chosen segment while its whole height stays tappable.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control + 1,
    borderWidth: 3,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.button },
}));
