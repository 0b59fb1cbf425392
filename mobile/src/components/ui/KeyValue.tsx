import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';

/** A label with its value at the far end, or under it when they don't fit on one line. For a `RowsCard`. */
export function KeyValue({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Row between wrap gap="none" style={styles.row}>
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text selectable style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.gap },
  label: { marginRight: space.md, flexShrink: 1 },
  value: { fontWeight: '600', flexShrink: 1, maxWidth: '100%' },
});
