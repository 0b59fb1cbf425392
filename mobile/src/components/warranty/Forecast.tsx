import type { Asset, Day, OdometerPoint, RatedCoverage } from '@warranty-garage/domain';
import { type CoverageForecast, forecastCoverage, type Pace } from '@warranty-garage/domain/warranty/forecast';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageName, DAYS_PER_MONTH, spanOfDays } from '@/lib/coverage-text';
import { formatDay } from '@/lib/format';

import { type ChartLimit, OdometerChart } from './OdometerChart';

const words = t.warranty.forecast;
/** A second limit closer than this to the first would share its line and label. */
const DISTINCT_LIMIT_RATIO = 1.18;

type Outlook = ChartLimit & { forecast: CoverageForecast | null };

/** The lowest distance limit still ahead, and the next one clearly above it. */
function nextLimits(coverages: RatedCoverage[], pace: Pace | null): Outlook[] {
  const [lowest, ...higher] = coverages
    .flatMap((coverage) => {
      const { status, distanceKm, endDate } = coverage;
      if (status === 'expired' || distanceKm === null || endDate === null) return [];
      const forecast = forecastCoverage(coverage, pace);
      const reachedOn = forecast?.limit === 'distance' ? forecast.endDate : null;
      return { name: coverageName(coverage), distanceKm, endDate, reachedOn, forecast };
    })
    .sort((a, b) => a.distanceKm - b.distanceKm);
  if (!lowest) return [];
  const next = higher.find(
    ({ name, distanceKm }) => name !== lowest.name && distanceKm > lowest.distanceKm * DISTINCT_LIMIT_RATIO,
  );
  return next ? [lowest, next] : [lowest];
}

function sentence(name: string, { endDate, daysEarly }: CoverageForecast, today: Day): string {
  if (daysEarly === 0) return words.byTime(name, formatDay(endDate));
  return endDate <= today ? words.overdue(name) : words.byDistance(name, formatDay(endDate), spanOfDays(daysEarly));
}

interface Props {
  asset: Asset;
  coverages: RatedCoverage[];
  history: OdometerPoint[];
  pace: Pace | null;
}

export function Forecast({ asset: { inServiceDate }, coverages, history, pace }: Props) {
  const format = useFormat();
  const today = useToday();
  const limits = nextLimits(coverages, pace);
  const last = history.at(-1);
  if (!last || inServiceDate === null || limits.length === 0) return null;

  const [first, second] = limits.flatMap(({ name, forecast }) => (forecast ? sentence(name, forecast, today) : []));
  return (
    <Section title={first ? words.title : words.chartOnly} icon="forecast">
      <Card>
        {first && (
          <Column gap="xs">
            <Chip label={words.estimate} tone="accent" />
            <Text variant="strong">{first}</Text>
          </Column>
        )}
        <OdometerChart inServiceDate={inServiceDate} history={history} last={last} pace={pace} limits={limits} />
        {second && <Text variant="label">{second}</Text>}
        {pace && (
          <Text variant="caption">{words.basis[pace.basis](format.distance(pace.kmPerDay * DAYS_PER_MONTH))}</Text>
        )}
      </Card>
    </Section>
  );
}
