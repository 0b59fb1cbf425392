import { router } from 'expo-router';

import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Looks like a search box, and opens "Is it covered?". */
export function CoveredEntry() {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push('/covered')} style={styles.entry}>
      <Icon name="search" tone="accent" />
      <Row grow wrap between gap="none">
        <Text variant="strong" tone="accent" style={styles.title}>
          {t.products.ask.title}
        </Text>
        <Text variant="caption">{t.products.ask.entryHint}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: {
    minHeight: space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accent.tint,
  },
  title: { marginRight: space.sm },
}));
