import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.lg }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton plain icon="close" tone="muted" label={t.common.close} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  header: { paddingLeft: space.md, paddingRight: space.sm, paddingTop: space.gap },
  title: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.gap },
}));
