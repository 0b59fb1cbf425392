import type { Asset } from '@warranty-garage/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MANUAL_TOPICS, TOPIC_ICONS } from '@/constants/manual-topics';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** Two to a row, or one when the text is large. */
const TILE_WIDTH = 132;

/** What people look up most, one tap from its search. */
export function Topics({ type, onChoose }: { type: Asset['type']; onChoose: (query: string) => void }) {
  const minWidth = TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row wrap align="stretch" role="group" aria-label={t.manuals.topics.label}>
      {MANUAL_TOPICS[type].map((topic) => (
        <Card key={topic} onPress={() => onChoose(t.manuals.topics[topic])} style={[styles.tile, { minWidth }]}>
          <Icon name={TOPIC_ICONS[topic]} tone="accent" />
          <Text variant="label" style={styles.label}>
            {t.manuals.topics[topic]}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    padding: space.gap,
  },
  label: { flexShrink: 1 },
});
