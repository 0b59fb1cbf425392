import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Column } from './Layout';
import { type Refreshable, useScrollProps } from './ScrollBody';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'>, Refreshable {
  ref?: Ref<FlashListRef<Item>>;
  /** Scrolls with the list, above and below its rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;

/** A screen's content when it is a list of cards. */
export function ListBody<Item>({ onRefresh, header, footer, ...props }: Props<Item>) {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      // Otherwise a row that arrives at the top is added out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      {...useScrollProps(onRefresh)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  gap: { height: space.gap },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
