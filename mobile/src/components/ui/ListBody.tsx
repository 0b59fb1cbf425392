import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Column } from './Layout';
import { List, type ListProps } from './List';
import { type Refreshable, useScrollProps } from './ScrollBody';

interface Props<Item> extends Omit<ListProps<Item>, 'onRefresh'>, Refreshable {
  /** Scrolls with the list, above and below its rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;

/** A screen's content when it is a list of cards. */
export function ListBody<Item>({ ref, onRefresh, header, footer, ...props }: Props<Item>) {
  return (
    <List
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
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
      {...useScrollProps(onRefresh, ref)}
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
