import type { Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { contractIcon } from '@/components/contracts/status-styles';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/i18n';

/** Opens the Claim Form on one of these active contracts, asking which if there are several. */
export function StartClaim({ contracts }: { contracts: Contract[] }) {
  const [choosing, setChoosing] = useState(false);
  const only = contracts.length === 1 ? contracts[0] : undefined;

  function start({ id }: Contract) {
    setChoosing(false);
    router.push(`/claim-form/${id}`);
  }

  return (
    <>
      <Button icon="add" label={t.claims.start} onPress={() => (only ? start(only) : setChoosing(true))} />
      <Sheet visible={choosing} title={t.claims.chooseContract} onClose={() => setChoosing(false)}>
        <RowsCard>
          {contracts.map((contract) => (
            <ListRow
              key={contract.id}
              icon={contractIcon(contract)}
              title={contract.productName}
              subtitle={contract.contractNumber}
              onPress={() => start(contract)}
            />
          ))}
        </RowsCard>
      </Sheet>
    </>
  );
}
