import { type Asset, limitsUsed, type RatedCoverage } from '@warranty-garage/domain';
import { forecastCoverage, type Pace } from '@warranty-garage/domain/warranty/forecast';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { amountsLeft, coverageName } from '@/lib/coverage-text';

import { InServiceQuestion } from './InServiceQuestion';
import { STATUS_STYLES, urgencyTone } from './status-styles';

interface Props {
  asset: Asset;
  /** The coverage that speaks for the asset. */
  coverage: RatedCoverage;
  pace: Pace | null;
}

function AllEnded() {
  const { title, body, action } = t.warranty.allEnded;
  return (
    <HeroCard tone="neutral">
      <Column gap="xs">
        <Text variant="title">{title}</Text>
        <Text tone="muted">{body}</Text>
      </Column>
      <Button compact variant="secondary" label={action} onPress={() => router.dismissTo('/contracts')} />
    </HeroCard>
  );
}

function WhatIsLeft({ asset, coverage, pace }: Props) {
  const format = useFormat();
  const today = useToday();
  const forecast = forecastCoverage(coverage, pace);
  const { status, endDate, distanceKm, kmLeft } = coverage;
  const [nearer, farther] = amountsLeft(coverage, limitsUsed(coverage, asset.inServiceDate), format);
  return (
    <HeroCard tone={urgencyTone(status)}>
      <Row between wrap>
        <Text variant="label" tone="muted">
          {t.warranty.coverageNamed(coverageName(coverage))}
        </Text>
        <Chip label={t.warranty.statuses[status]} {...STATUS_STYLES[status]} />
      </Row>
      <Column gap="none">
        <Text variant="hero">{nearer}</Text>
        <Text tone="muted">
          {farther ? t.warranty.orLeft(farther) : t.warranty.leftUntil(format.day(endDate ?? today))}
        </Text>
      </Column>
      {forecast?.limit === 'distance' && forecast.endDate > today && (
        <Row>
          <Icon name="forecast" tone="accent" size={18} />
          <Column grow>
            <Text variant="label" tone="accent">
              {t.warranty.forecast.brief(format.day(forecast.endDate))}
            </Text>
          </Column>
        </Row>
      )}
      {distanceKm !== null && kmLeft === null && (
        <Button
          compact
          variant="secondary"
          icon="odometer"
          label={t.warranty.addOdometer}
          onPress={() => router.push(`/asset/${asset.id}/odometer`)}
        />
      )}
    </HeroCard>
  );
}

/** Answers "what does the factory still cover?", or asks for the one fact that the answer needs. */
export function WarrantyHero({ asset, coverage, pace }: Props) {
  if (coverage.status === 'expired') return <AllEnded />;
  return coverage.status === 'unknown' ? (
    <InServiceQuestion asset={asset} />
  ) : (
    <WhatIsLeft asset={asset} coverage={coverage} pace={pace} />
  );
}
