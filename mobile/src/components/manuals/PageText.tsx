import { type Paragraph, toParagraphs } from '@warranty-garage/domain/manuals/paragraphs';
import type { Piece } from '@warranty-garage/domain/manuals/search/marks';
import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions, View } from 'react-native';

import { space } from '@/constants/theme';
import { t } from '@/i18n';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { ParagraphText } from './ParagraphText';

const distinctMarks = ({ pieces }: Paragraph) =>
  new Set(pieces.flatMap(({ text, marked }) => (marked ? text.toLowerCase().split(' ') : []))).size;

/** A page's text, scrolled to the paragraph that has most of what was searched for if that is out of sight. */
export function PageText({ pieces }: { pieces: Piece[] }) {
  const scroller = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const paragraphs = toParagraphs(pieces);
  const counts = paragraphs.map(distinctMarks);
  const best = counts.indexOf(Math.max(1, ...counts));

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.y > height / 2) scroller.current?.scrollTo({ y: layout.y - space.xxl, animated: false });
  }

  return (
    <ScrollBody ref={scroller}>
      {paragraphs.length === 0 && <Text tone="muted">{t.manuals.page.blank}</Text>}
      {paragraphs.map((paragraph, at) => (
        // A browser reports no layout for a paragraph that only gains `onLayout`.
        <View key={`${at} ${at === best}`} onLayout={at === best ? reveal : undefined}>
          <ParagraphText paragraph={paragraph} />
        </View>
      ))}
    </ScrollBody>
  );
}
