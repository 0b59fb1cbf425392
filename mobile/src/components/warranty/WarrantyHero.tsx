import { type Asset, firstOutdated, rateCoverages, type RatedCoverage } from '@warranty-garage/domain';
import { forecastCoverage, type Pace } from '@warranty-garage/domain/warranty/forecast';
import { router } from 'expo-router';

import { MissingReadings } from '@/components/limits/MissingReadings';
import { CheckOdometerChip, OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageTitle } from '@/lib/coverage-text';
import { amountsLeft } from '@/lib/limit-text';

import { InServiceQuestion } from './InServiceQuestion';
import { STATUS_STYLES } from './status-styles';

interface Props {
  asset: Asset;
  /** The asset's leading coverage. */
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

function WhatIsLeft({ coverage, pace }: Omit<Props, 'asset'>) {
  const format = useFormat();
  const today = useToday();
  const forecast = forecastCoverage(coverage, pace);
  const [nearest, ...others] = amountsLeft(coverage.limits, format);
  return (
    <>
      <Column gap="none">
        <Text variant="hero">{nearest}</Text>
        <Text tone="muted">
          {others.length > 0 ? t.warranty.orLeft(others) : t.warranty.leftUntil(format.day(coverage.endDate ?? today))}
        </Text>
      </Column>
      {forecast && forecast.daysEarly > 0 && forecast.endDate > today && (
        <Row>
          <Icon name="forecast" tone="accent" size={18} />
          <Column grow>
            <Text variant="label" tone="accent">
              {t.warranty.forecast.brief(format.day(forecast.endDate))}
            </Text>
          </Column>
        </Row>
      )}
    </>
  );
}

function Running({ asset, coverage, pace }: Props) {
  const { status, limits } = coverage;
  const today = useToday();
  const outdated = firstOutdated(asset, [coverage, ...rateCoverages(asset, today)], today);
  const isOwn = outdated?.cover === coverage;
  const probablyEnded = isOwn && outdated.probablyPassed;
  return (
    <HeroCard tone={status === 'expiring' || probablyEnded ? 'warning' : 'accent'}>
      <Row between wrap>
        <Text variant="label" tone="muted">
          {coverageTitle(coverage)}
        </Text>
        {probablyEnded ? (
          <CheckOdometerChip />
        ) : (
          <Chip label={t.warranty.statuses[status]} {...STATUS_STYLES[status]} />
        )}
      </Row>
      {probablyEnded ? (
        <Text variant="display">{t.limits.outdated.headline}</Text>
      ) : (
        <WhatIsLeft coverage={coverage} pace={pace} />
      )}
      {outdated && (
        <OutdatedOdometerNotice
          outdated={outdated}
          name={isOwn ? undefined : coverageTitle(outdated.cover)}
          assetId={asset.id}
        />
      )}
      <MissingReadings assetId={asset.id} limits={limits} />
    </HeroCard>
  );
}

/** Answers "what does the factory still cover?", or asks for the one fact that the answer needs. */
export function WarrantyHero({ asset, coverage, pace }: Props) {
  if (coverage.status === 'expired') return <AllEnded />;
  return coverage.status === 'unknown' ? (
    <InServiceQuestion asset={asset} />
  ) : (
    <Running asset={asset} coverage={coverage} pace={pace} />
  );
}
