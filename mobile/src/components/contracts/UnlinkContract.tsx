import type { Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useUnlinkContract } from '@/hooks/useContracts';
import { useDrafts, useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';

export function UnlinkContract({ contract }: { contract: Contract }) {
  const words = t.contracts.unlink;
  const [asking, ask] = useState(false);
  const { mutateAsync } = useUnlinkContract();
  const hasUnsentClaim = [...useDrafts(), ...useQueued('claim')].some(({ contractId }) => contractId === contract.id);

  async function unlink() {
    await mutateAsync(contract.id);
    router.dismissTo('/contracts');
    showToast(words.done);
  }

  return (
    <>
      <Button variant="plainDanger" icon="unlink" label={words.action} onPress={() => ask(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={words.title(contract.productName)}
        message={words.body}
        confirmLabel={words.confirm}
        onConfirm={unlink}
        onClose={() => ask(false)}
      >
        {hasUnsentClaim && <Notice tone="warning" message={words.queued} />}
      </ConfirmSheet>
    </>
  );
}
