import type { Contract } from '@warranty-garage/domain';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { deductibleLine } from '@/lib/contract-text';

import { ListRow } from '../ui/ListCard';

export function DeductibleRow({ contract }: { contract: Contract }) {
  const words = t.contracts.deductible;
  const waived = contract.deductible && contract.product?.deductibleRule?.waivedAtSeller;
  return (
    <ListRow
      icon="payment"
      title={deductibleLine(contract, useFormat())}
      subtitle={waived ? words.waived : undefined}
    />
  );
}
