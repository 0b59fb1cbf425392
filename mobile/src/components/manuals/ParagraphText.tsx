import type { Paragraph } from '@warranty-garage/domain/manuals/paragraphs';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MarkedText } from './MarkedText';

const LINE_HEIGHT = 25;

export function ParagraphText({ paragraph }: { paragraph: Paragraph }) {
  const styles = useStyles();
  const { pieces } = paragraph;
  switch (paragraph.kind) {
    case 'heading':
      return (
        <MarkedText selectable pieces={pieces} variant="heading" role="heading" aria-level={2} style={styles.heading} />
      );
    case 'body':
      return <MarkedText selectable pieces={pieces} style={styles.text} />;
    case 'item':
      return (
        <Row align="flex-start" gap="gap">
          <View style={paragraph.step !== null && styles.step}>
            <Text variant="label" tone="accent" center style={styles.text}>
              {paragraph.step ?? '•'}
            </Text>
          </View>
          <MarkedText selectable pieces={pieces} style={[styles.text, styles.grow]} />
        </Row>
      );
    case 'row':
      return (
        <Row align="flex-start" gap="gap" style={styles.row}>
          {paragraph.cells.map((cell, at) => (
            <MarkedText key={at} selectable pieces={cell} style={styles.grow} />
          ))}
        </Row>
      );
  }
}

const useStyles = themedStyles(({ accent, hairline }) => ({
  heading: { marginTop: space.sm },
  text: { lineHeight: LINE_HEIGHT },
  grow: { flex: 1 },
  step: { minWidth: LINE_HEIGHT, paddingHorizontal: space.sm, borderRadius: radius.pill, backgroundColor: accent.tint },
  row: { paddingBottom: space.sm, marginBottom: -space.sm, borderBottomWidth: 1, borderColor: hairline },
}));
