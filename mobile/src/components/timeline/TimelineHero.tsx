import { type Day, daysBetween } from '@warranty-garage/domain';
import type { CoverPeriod, CoverSpan } from '@warranty-garage/domain/warranty/timeline';

import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { spanOfDays } from '@/lib/coverage-text';

import { awaitedKm, isEstimate, shownEnd, spanName } from './words';

/** `ahead` starts with today's period, and always ends in a gap. */
export function TimelineHero({ spans, ahead }: { spans: CoverSpan[]; ahead: CoverPeriod[] }) {
  const format = useFormat();
  const gapAt = ahead.findIndex(({ kind }) => kind === 'gap');
  const gap = ahead[gapAt];
  const lastToEnd = ahead[gapAt - 1]?.spans.find(({ end }) => end === gap?.start);

  const partial = ahead.slice(0, gapAt).find(({ kind }) => kind === 'partial');

  if (!gap || !lastToEnd) {
    const km = awaitedKm(spans, gap?.end ?? null);
    const resumes = (day: Day) =>
      km === undefined ? t.timeline.resumes(format.day(day)) : t.timeline.resumesAt(format.distance(km));
    return (
      <HeroCard tone="warning">
        <Column gap="xs">
          <Text variant="title">{t.timeline.uncovered}</Text>
          <Text tone="muted">{gap?.end ? resumes(gap.end) : t.timeline.nothingAhead}</Text>
        </Column>
      </HeroCard>
    );
  }

  return (
    <HeroCard>
      <Column gap="none">
        <Text variant="label" tone="muted">
          {isEstimate(spans, gap.start) ? t.timeline.coveredUntilAbout : t.timeline.coveredUntil}
        </Text>
        <Text variant="hero">{format.month(shownEnd(lastToEnd))}</Text>
        <Text tone="muted">
          {t.timeline.lastToEnd(spanName(lastToEnd))}{' '}
          {gap.end ? t.timeline.thenGap(spanOfDays(daysBetween(gap.start, gap.end))) : t.timeline.thenNothing}
        </Text>
      </Column>
      {partial && (
        <Text variant="label" tone="warning">
          {partial === ahead[0] ? t.timeline.partialNow : t.timeline.partialFrom(format.month(partial.start))}
        </Text>
      )}
    </HeroCard>
  );
}
