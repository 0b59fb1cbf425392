import type { Day } from '@warranty-garage/domain';
import type { CoverPeriod, CoverSpan } from '@warranty-garage/domain/warranty/timeline';

import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

import { awaitedKm, isEstimate, PERIOD_TONES, spanName } from './words';

/** The timeline in words, from today's period on. */
export function PeriodList({ spans, ahead }: { spans: CoverSpan[]; ahead: CoverPeriod[] }) {
  const format = useFormat();
  function startText(day: Day): string {
    const km = awaitedKm(spans, day);
    if (km !== undefined) return t.timeline.afterWaitingUntil(format.distance(km));
    return t.timeline.from(isEstimate(spans, day) ? t.timeline.about(format.month(day)) : format.day(day));
  }

  return (
    <Section title={t.timeline.ahead}>
      <RowsCard>
        {ahead.map(({ start, kind, spans: running }, at) => (
          <ListRow
            key={start}
            title={at === 0 ? t.timeline.now : startText(start)}
            subtitle={running.map(spanName).join(', ') || t.timeline.none}
            trailing={<Chip label={t.timeline.periods[kind]} tone={PERIOD_TONES[kind]} />}
          />
        ))}
      </RowsCard>
      {spans.some(({ repairs }) => repairs === 'none') && <Text variant="caption">{t.timeline.footnote}</Text>}
      {spans.some(({ contract, start }) => contract && start !== contract.startDate) && (
        <Text variant="caption">{t.timeline.afterWaiting}</Text>
      )}
    </Section>
  );
}
