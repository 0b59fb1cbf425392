import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Backdrop, Overlay, OverlayTitle } from './Overlay';
import type { SheetProps } from './Sheet';

const BELOW_HEADER = 64;
const OFFLINE_BANNER = 28;

/** A menu anchored under the header, shown while mounted. Its content scrolls itself. */
export function Dropdown({ title, onClose, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const banner = useOnline() ? 0 : OFFLINE_BANNER;
  const clearance = { marginTop: top + banner + BELOW_HEADER, marginBottom: bottom + space.md };
  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop onPress={onClose} style={styles.backdrop}>
        <View style={[styles.menu, clearance]}>
          <Row between style={styles.header}>
            <OverlayTitle variant="label" tone="muted">
              {title}
            </OverlayTitle>
            <IconButton plain icon="close" tone="muted" label={t.common.close} onPress={onClose} />
          </Row>
          {children}
        </View>
      </Backdrop>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { paddingHorizontal: space.sm },
  menu: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  header: { paddingLeft: space.md, paddingRight: space.xs, paddingTop: space.xs },
}));
