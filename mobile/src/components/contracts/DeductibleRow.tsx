import type { Contract } from '@warranty-garage/domain';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { deductibleLine, isWaivedAtSeller } from '@/lib/contract-text';

import { ListRow } from '@/components/ui/ListCard';

export function DeductibleRow({ contract }: { contract: Contract }) {
  const words = t.contracts.deductible;
  return (
    <ListRow
      icon="payment"
      title={deductibleLine(contract, useFormat())}
      subtitle={isWaivedAtSeller(contract) ? words.waived : undefined}
    />
  );
}
