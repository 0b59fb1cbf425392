import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { type TextTone, Text } from '@/components/ui/Text';

/** A small line of status after its icon. */
export function Remark({ icon, tone = 'muted', children }: { icon: IconName; tone?: TextTone; children: string }) {
  return (
    <Row style={styles.shrink}>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="caption" tone={tone} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
