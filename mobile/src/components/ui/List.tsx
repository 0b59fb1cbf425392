import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

export interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList throws if a row reports its size under an index that the list no longer has (Shopify/flash-list#2291). */
function Cell({ onLayout, ...props }: ViewProps) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

// Otherwise a row that arrives at the top is added out of sight.
const FOLLOW_NO_ROW = { disabled: true };

export function List<Item>(props: ListProps<Item>) {
  return <FlashList CellRendererComponent={Cell} maintainVisibleContentPosition={FOLLOW_NO_ROW} {...props} />;
}
