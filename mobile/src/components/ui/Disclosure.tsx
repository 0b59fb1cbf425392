import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An expandable row of a `RowsCard`. */
export function Disclosure({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <Text style={styles.title}>{title}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
        <Icon name={open ? 'collapse' : 'expand'} tone="muted" size={18} />
      </Touchable>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.gap },
  title: { flex: 1, fontWeight: '600' },
  body: { paddingBottom: space.gap },
});
