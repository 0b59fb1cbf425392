import { type Asset, firstOutdated, outdatedOdometer } from '@warranty-garage/domain';
import { runningCoverages } from '@warranty-garage/domain/products/covered/answers';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';

import { OutdatedOdometerLine } from '@/components/limits/OutdatedOdometer';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { factoryLeftText } from './verdicts';

const words = t.products.ask.factory;

export const useRunningCoverages = (asset: Asset) => runningCoverages(asset, useToday());

/** The factory coverages that are still running. */
export function FactoryCoverages({ asset }: { asset: Asset }) {
  const format = useFormat();
  const running = useRunningCoverages(asset);
  const today = useToday();
  if (running.length === 0) return null;
  const outdated = firstOutdated(asset, running, today);
  return (
    <Notice icon="coverage" title={words.title} message={words.note}>
      {running.map((coverage) => (
        <Row key={coverage.id} between wrap gap="xs">
          <Text variant="label">{coverageName(coverage)}</Text>
          <Text variant="caption" tone="text">
            {factoryLeftText(coverage, outdatedOdometer(asset, coverage.limits, today), format)}
          </Text>
        </Row>
      ))}
      {outdated && <OutdatedOdometerLine outdated={outdated} />}
    </Notice>
  );
}
