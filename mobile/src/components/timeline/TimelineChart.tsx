import { type Day, daysBetween } from '@warranty-garage/domain';
import type { CoverPeriod, CoverSpan } from '@warranty-garage/domain/warranty/timeline';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { PERIOD_TONES, shownEnd, spanName } from './words';

const MAX_YEAR_LABELS = 5;

type Percent = `${number}%`;

/** Whole calendar years that hold every span and today. */
function axisOf(spans: CoverSpan[], today: Day) {
  const years = [today, ...spans.flatMap(({ start, timeLimit }) => [start, timeLimit])].map((day) =>
    Number(day.slice(0, 4)),
  );
  const first = Math.min(...years);
  const step = Math.ceil((Math.max(...years) + 1 - first) / MAX_YEAR_LABELS);
  const labels = Array.from(
    { length: Math.ceil((Math.max(...years) + 1 - first) / step) },
    (_, at) => first + at * step,
  );
  const start = `${first}-01-01`;
  const end = `${first + labels.length * step}-01-01`;
  const share = (from: Day, to: Day): Percent =>
    `${(100 * Math.max(0, daysBetween(from, to))) / daysBetween(start, end)}%`;
  return {
    labels,
    today: share(start, today),
    place: (from: Day, to: Day | null) => ({ left: share(start, from), width: share(from, to ?? end) }),
  };
}

function Track({ today, children }: { today: Percent; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <View style={styles.track}>{children}</View>
      <View style={[styles.today, { left: today }]} />
    </View>
  );
}

function Key({ label, color, partial }: { label: string; color: string; partial?: boolean }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, partial && styles.partialKey, { backgroundColor: color }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

interface Props {
  spans: CoverSpan[];
  periods: CoverPeriod[];
  today: Day;
}

/** The bars repeat what the text beside them says, so screen readers skip them. */
export function TimelineChart({ spans, periods, today }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const axis = axisOf(spans, today);
  const colorOf = ({ kind }: Pick<CoverPeriod, 'kind'>) =>
    colors[PERIOD_TONES[kind === 'partial' ? 'covered' : kind]].fill;

  return (
    <Card>
      <Column aria-hidden>
        <Row gap="none">
          {axis.labels.map((year) => (
            <Text key={year} variant="chip" tone="muted" maxFontSizeMultiplier={1.2} style={styles.year}>
              {year}
            </Text>
          ))}
        </Row>
        <Track today={axis.today}>
          {periods.map((period) => (
            <View
              key={period.start}
              style={[
                styles.bar,
                period.kind === 'partial' && styles.partial,
                axis.place(period.start, period.end),
                { backgroundColor: colorOf(period) },
              ]}
            />
          ))}
        </Track>
        <Row wrap gap="gap">
          {[...new Set(periods.map(({ kind }) => kind))].map((kind) => (
            <Key key={kind} label={t.timeline.periods[kind]} color={colorOf({ kind })} partial={kind === 'partial'} />
          ))}
          {spans.some(({ repairs }) => repairs === 'none') && (
            <Key label={t.timeline.notRepairs} color={colors.neutral.fill} />
          )}
          <Row gap="xs">
            <View style={styles.todayKey} />
            <Text variant="caption">{t.timeline.today}</Text>
          </Row>
        </Row>
      </Column>
      <Divider />
      {spans.map((span) => {
        const { id, start, end, endsBy, timeLimit, repairs, waitsUntilKm } = span;
        const backgroundColor = repairs === 'none' ? colors.neutral.fill : colors.good.fill;
        const bar = [styles.bar, repairs === 'partial' && styles.partial, { backgroundColor }];
        const starts = waitsUntilKm === undefined ? format.month(start) : format.distance(waitsUntilKm);
        return (
          <Column key={id} gap="xs">
            <Row between wrap gap="none" style={styles.heading}>
              <Text variant="label" style={styles.words}>
                {spanName(span)}
              </Text>
              <Text variant="caption" style={styles.words}>
                {t.timeline.ends[endsBy](starts, format.month(shownEnd(span)))}
              </Text>
            </Row>
            <Track today={axis.today}>
              <View style={[bar, axis.place(start, end)]} />
              {endsBy === 'forecast' && <View style={[bar, styles.faded, axis.place(end, timeLimit)]} />}
            </Track>
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  year: { flex: 1, paddingLeft: 4, borderLeftWidth: 1, borderColor: colors.outline },
  heading: { columnGap: 8 },
  words: { flexShrink: 1 },
  track: { height: 12, borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { position: 'absolute', height: '100%' },
  partial: { top: 4, height: 4 },
  partialKey: { width: 14, height: 4 },
  faded: { opacity: 0.3 },
  today: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: colors.text },
  todayKey: { width: 2, height: 14, backgroundColor: colors.text },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
}));
