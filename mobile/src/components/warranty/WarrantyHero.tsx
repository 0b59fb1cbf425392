import { type Asset, limitsUsed, type RatedCoverage } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { amountsLeft, coverageName } from '@/lib/coverage-words';

import { InServiceQuestion } from './InServiceQuestion';
import { STATUS_LOOKS, urgencyTone } from './looks';

interface Props {
  asset: Asset;
  /** The coverage that speaks for the asset. */
  coverage: RatedCoverage;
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

function WhatIsLeft({ asset, coverage }: Props) {
  const { status, distanceKm, kmLeft } = coverage;
  const [nearer, farther] = amountsLeft(coverage, limitsUsed(coverage, asset.inServiceDate), useFormat());
  return (
    <HeroCard tone={urgencyTone(status)}>
      <Row between wrap>
        <Text variant="label" tone="muted">
          {t.warranty.coverageNamed(coverageName(coverage))}
        </Text>
        <Chip label={t.warranty.statuses[status]} {...STATUS_LOOKS[status]} />
      </Row>
      <Column gap="none">
        <Text variant="hero">{nearer}</Text>
        <Text tone="muted">{farther ? t.warranty.orLeft(farther) : t.warranty.leftAlone}</Text>
      </Column>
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
export function WarrantyHero({ asset, coverage }: Props) {
  if (coverage.status === 'expired') return <AllEnded />;
  return coverage.status === 'unknown' ? (
    <InServiceQuestion asset={asset} />
  ) : (
    <WhatIsLeft asset={asset} coverage={coverage} />
  );
}
