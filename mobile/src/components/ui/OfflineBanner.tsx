import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="offline" tone="warning" size={16} filled />
      <Text variant="chip" tone="warning" style={styles.words}>
        {t.common.offlineBanner}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.warning.tint,
  },
  words: { flexShrink: 1 },
}));
