import { type Asset, rateCoverages } from '@warranty-garage/domain';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';
import { amountsLeft } from '@/lib/limit-text';

import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

const words = t.products.ask.factory;

/** The factory coverages that are still running. */
export function FactoryCoverages({ asset }: { asset: Asset }) {
  const format = useFormat();
  const running = rateCoverages(asset, useToday()).filter(({ status }) => status === 'active' || status === 'expiring');
  if (running.length === 0) return null;
  return (
    <Notice icon="coverage" title={words.title} message={words.note}>
      {running.map((coverage) => (
        <Row key={coverage.id} between wrap gap="xs">
          <Text variant="label">{coverageName(coverage)}</Text>
          <Text variant="caption" tone="text">
            {words.left(amountsLeft(coverage.limits, format))}
          </Text>
        </Row>
      ))}
    </Notice>
  );
}
