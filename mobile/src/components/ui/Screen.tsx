import { type Href, router, useIsFocused, useSegments } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PAGE_WIDTH, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export interface ScreenProps {
  /** Text, or a control such as the asset switcher. */
  title: ReactNode;
  /** The small muted line above the title. */
  eyebrow?: string;
  /** Shows a back button. The route is where it leads when the screen was opened by a link. */
  back?: Href;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Stays in view under the body, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export const goBack = (fallback: Href = '/'): void => (router.canGoBack() ? router.back() : router.replace(fallback));

function Header({ title, eyebrow, back, actions }: ScreenProps) {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      {back && <IconButton icon="back" label={t.common.back} onPress={() => goBack(back)} />}
      <Column grow gap="none">
        {eyebrow ? (
          <Text variant="caption" numberOfLines={2} role={typeof title === 'string' ? undefined : 'heading'}>
            {eyebrow}
          </Text>
        ) : null}
        {typeof title === 'string' ? (
          <Text variant={back ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}

/** A page: safe areas, the offline banner, a header, and room for a `ScrollBody` or `ListBody`. */
export function Screen(props: ScreenProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const segments: string[] = useSegments();
  const [aboveTabBar] = useState(segments.includes('(tabs)'));
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, insets, !focused && styles.behind]}>
      <OfflineBanner />
      <View style={[styles.column, !aboveTabBar && { marginBottom: bottom }]}>
        <Header {...props} />
        <View style={styles.body}>{props.children}</View>
        {props.footer && <Column style={styles.footer}>{props.footer}</Column>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  // A browser would still let the keyboard reach the controls of a tab that is out of view.
  behind: Platform.OS === 'web' ? ({ visibility: 'hidden' } as object) : {},
  column: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  header: { minHeight: 68, paddingHorizontal: space.md, paddingVertical: space.sm },
  body: { flex: 1 },
  footer: { paddingHorizontal: space.md, paddingVertical: space.gap, borderTopWidth: 1, borderColor: colors.hairline },
}));
