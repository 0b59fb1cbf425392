import { useStore } from 'zustand';

import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { isDiskFull } from '@/services/storage/json-storage';

import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Says that the app is offline, or that it can't save for offline use. */
export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useOnline();
  const isFull = useStore(isDiskFull);
  if (isOnline && !isFull) return null;
  const message = [!isOnline && t.common.offlineBanner, isFull && t.common.diskFull].filter(Boolean).join(' ');
  return (
    <Row role="status" style={styles.banner}>
      <Announcement message={message} />
      <Icon name={isOnline ? 'error' : 'offline'} tone="warning" size={16} filled />
      <Text variant="chip" tone="warning" style={styles.words}>
        {message}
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
