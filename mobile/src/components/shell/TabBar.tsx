import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Each tab's route, and the name of its icon and label. */
export const TABS = {
  index: 'garage',
  dashboard: 'dashboard',
  '(coverage)': 'coverage',
  manuals: 'manuals',
  glovebox: 'glovebox',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = TABS[route.name as keyof typeof TABS];
          const active = index === state.index;
          const tone = active ? 'accent' : 'muted';

          function open() {
            // A stack listens for this event, and pops to its first screen when its tab is pressed again.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!active) navigation.navigate(route.name);
          }

          return (
            <Touchable key={route.key} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={tab} tone={tone} size={22} filled={active} />
              </View>
              <Text variant="chip" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
                {t.common.tabs[tab]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.hairline, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_PAGE_WIDTH },
  tab: { flexGrow: 1, flexBasis: 56, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { width: 52, height: 30, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  activePill: { backgroundColor: colors.accent.tint },
  label: { fontWeight: '600', letterSpacing: -0.2 },
}));
