import { ScrollView, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { ChoiceProps } from './choices';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among pills, which scroll from edge to edge of the page unless told to `wrap`. */
export function FilterPills<Value>({ label, options, value, onChange, wrap }: ChoiceProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap ? styles.wrapped : styles.inset]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onButton' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} tone={ink} size={16} filled={chosen} />}
              <Text variant="label" tone={ink} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  bleed: { marginHorizontal: -space.md, flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: space.sm },
  inset: { paddingHorizontal: space.md },
  wrapped: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', paddingVertical: 3, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.button, borderColor: colors.button },
  label: { flexShrink: 1 },
}));
