import type { Asset } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useAssetChanges } from '@/hooks/useAssetChanges';
import { useAssetName } from '@/hooks/useAssetName';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/Toast';
import type { AssetFormState } from './asset-form';
import { DeletionEffects } from './DeletionEffects';

const words = t.garage.removal;

export function DeleteAsset({ asset, form }: { asset: Asset; form: AssetFormState }) {
  const nameOf = useAssetName();
  const [asking, setAsking] = useState(false);
  const { remove } = useAssetChanges();

  async function confirm() {
    await remove(asset.id);
    // Skips the prompt about unsaved changes, since the asset is deleted.
    form.reset();
    showToast(words.done(nameOf(asset)));
    router.dismissTo('/');
  }

  return (
    <>
      <Button label={words.action} icon="delete" variant="danger" onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={words.title(nameOf(asset))}
        message={words.goes}
        confirmLabel={t.common.delete}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      >
        <DeletionEffects asset={asset} />
      </ConfirmSheet>
    </>
  );
}
