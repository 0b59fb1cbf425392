import { type Contract, looseKey, type Product } from '@warranty-garage/domain';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { showsMileage } from '@/lib/contract-text';
import type { Format } from '@/lib/format';

import { RowsCard } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const words = t.contracts.terms;

function waitingText(period: Product['waitingPeriod'] | undefined, format: Format): string {
  const { days = 0, distanceKm = 0 } = period ?? {};
  return words.both([days > 0 ? t.contracts.days(days) : [], distanceKm > 0 ? format.distance(distanceKm) : []].flat());
}

export function ContractTerms({ contract, hasOdometer }: { contract: Contract; hasOdometer: boolean }) {
  const format = useFormat();
  const { product, startOdometerKm, maxOdometerKm } = contract;
  const mileage = hasOdometer && showsMileage(contract);
  const kind = product ? t.products.kinds[product.kind] : '';
  const facts = {
    [words.product]: contract.productName,
    [words.kind]: !looseKey(contract.productName).includes(looseKey(kind)) && kind,
    [words.starts]: format.day(contract.startDate),
    [words.ends]: contract.status !== 'cancelled' && format.day(contract.endDate),
    [words.startOdometer]: mileage && startOdometerKm !== null && format.distance(startOdometerKm),
    [words.limit]: mileage && (maxOdometerKm === null ? words.noLimit : format.distance(maxOdometerKm)),
    [words.waiting]: waitingText(product?.waitingPeriod, format),
  };
  return (
    <Section title={words.title} icon="contents">
      <RowsCard>
        {Object.entries(facts).map(([label, value]) =>
          value ? <KeyValue key={label} label={label} value={value} /> : null,
        )}
      </RowsCard>
      <Text variant="caption">{words.updated(format.instant(contract.syncedAt))}</Text>
    </Section>
  );
}
