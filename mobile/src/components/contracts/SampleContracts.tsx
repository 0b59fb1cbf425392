import type { SampleContract } from '@warranty-garage/domain';

import { useSampleContracts } from '@/hooks/useContracts';
import { t } from '@/i18n';

import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';

/** In the sandbox, the samples that are free to link. A tap fills in the form. */
export function SampleContracts({ onPick }: { onPick: (sample: SampleContract) => void }) {
  const samples = useSampleContracts();
  if (samples.length === 0) return null;
  return (
    <Section title={t.contracts.link.samples} icon="sandbox">
      <RowsCard>
        {samples.map((sample) => (
          <ListRow
            key={sample.contractNumber}
            title={sample.productName}
            subtitle={t.contracts.link.sampleLine(sample.contractNumber, sample.lastName, sample.vin)}
            onPress={() => onPick(sample)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
