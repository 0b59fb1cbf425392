import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Backdrop, Overlay, OverlayTitle } from './Overlay';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** It can't be dismissed, such as while its action runs. */
  locked?: boolean;
  /** Stays in view under content that scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, locked, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const lastPart = { paddingBottom: insets.bottom + space.md };
  const dismiss = locked ? () => undefined : onClose;
  return (
    <Overlay label={title} onClose={dismiss}>
      <FadeIn>
        <Backdrop onPress={dismiss} style={[styles.backdrop, { paddingTop: insets.top + space.lg }]}>
          <View style={styles.sheet}>
            <Row style={styles.header}>
              <OverlayTitle key={title} numberOfLines={3} style={styles.title}>
                {title}
              </OverlayTitle>
              <IconButton plain icon="close" tone="muted" label={t.common.close} disabled={locked} onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !footer && lastPart]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.content, styles.footer, lastPart]}>{footer}</View> : null}
          </View>
        </Backdrop>
      </FadeIn>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { justifyContent: 'flex-end' },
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
  footer: { paddingTop: space.gap },
  content: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.gap },
}));
