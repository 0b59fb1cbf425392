import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import type { SheetProps } from './Sheet';
import { Text } from './Text';

const BELOW_HEADER = 64;
const OFFLINE_BANNER = 28;

/** A menu that hangs from the header for as long as it is mounted. Its content scrolls itself. */
export function Dropdown({ title, onClose, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const banner = useOnline() ? 0 : OFFLINE_BANNER;
  const clearance = { marginTop: top + banner + BELOW_HEADER, marginBottom: bottom + space.md };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.menu, clearance]} onAccessibilityEscape={onClose}>
          <Row between style={styles.header}>
            <Text variant="label" tone="muted" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton plain icon="close" tone="muted" label={t.common.close} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: space.sm, backgroundColor: colors.scrim },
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
