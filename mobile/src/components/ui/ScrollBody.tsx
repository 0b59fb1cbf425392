import { useScrollToTop } from 'expo-router';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { PullToRefresh } from './PullToRefresh';

export interface Refreshable {
  /** Turns on pull to refresh. The spinner shows until this settles. */
  onRefresh?: () => Promise<unknown>;
}

type Scrollable = NonNullable<Parameters<typeof useScrollToTop>[0]['current']>;

/** What every scrolling body shares: the keyboard's behavior, pull to refresh, and scrolling up on a tap of its tab. */
export function useScrollProps<Scroller extends Scrollable>(
  onRefresh: Refreshable['onRefresh'],
  outerRef?: Ref<Scroller>,
) {
  const ref = useRef<Scroller>(null);
  useImperativeHandle(outerRef, () => ref.current as Scroller);
  useScrollToTop(ref);
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    const settle = () => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(settle, settle);
  }

  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that has no controls.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    refreshControl: onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={refresh} />,
  } as const;
}

/** A screen's scrolling content, padded, with an even gap between its children. */
export function ScrollBody({ ref, onRefresh, ...props }: ScrollViewProps & Refreshable & { ref?: Ref<ScrollView> }) {
  return <ScrollView contentContainerStyle={styles.content} {...useScrollProps(onRefresh, ref)} {...props} />;
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
});
