import { type Asset, limitsUsed, rateCoverages } from '@warranty-garage/domain';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { amountsLeft, coverageName } from '@/lib/coverage-words';

import { RowsCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { KIND_ICONS, STATUS_LOOKS } from '../warranty/looks';

const words = t.products.ask.factory;

/** The factory coverages that are still running. */
export function FactoryCoverages({ asset }: { asset: Asset }) {
  const format = useFormat();
  const running = rateCoverages(asset, useToday()).filter(({ status }) => status === 'active' || status === 'expiring');
  if (running.length === 0) return null;
  return (
    <Section title={words.title}>
      <Text tone="muted">{words.note}</Text>
      <RowsCard>
        {running.map((coverage) => (
          <ListRow
            key={coverage.id}
            icon={KIND_ICONS[coverage.kind]}
            title={coverageName(coverage)}
            subtitle={words.left(amountsLeft(coverage, limitsUsed(coverage, asset.inServiceDate), format))}
            trailing={<Chip label={t.warranty.statuses[coverage.status]} tone={STATUS_LOOKS[coverage.status].tone} />}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
