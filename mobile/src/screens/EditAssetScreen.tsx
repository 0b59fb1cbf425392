import type { Asset, AssetInput } from '@warranty-garage/domain';
import { useState } from 'react';

import { useAssetForm } from '@/components/asset-form/asset-form';
import { AssetFields } from '@/components/asset-form/AssetFields';
import { DeleteAsset } from '@/components/asset-form/DeleteAsset';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useAssetChanges } from '@/hooks/useAssetChanges';
import { useAssetName } from '@/hooks/useAssetName';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';
import { isApiError } from '@/services/api/errors';

const words = t.garage.form;

function EditAsset({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const [opened] = useState(asset);
  const form = useAssetForm(opened);
  const { change } = useAssetChanges();
  const openAsset = useOpenAsset();
  const [question, setQuestion] = useState<{ message: string; answer: (drop: boolean) => void } | null>(null);

  const askToDropLinks = (message: string) =>
    new Promise<boolean>((answer) => setQuestion({ message, answer })).finally(() => setQuestion(null));

  async function save(input: AssetInput) {
    // Only what was changed here is sent, so a change made meanwhile on another phone stays.
    const changes = Object.fromEntries(
      Object.entries(input).filter(([field, value]) => value !== opened[field as keyof AssetInput]),
    );
    try {
      await change(asset.id, changes);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'links_would_drop') throw error;
      if (!(await askToDropLinks(error.message))) return form.setError('root', { message: words.dropLinks.declined });
      await change(asset.id, { ...changes, dropLinks: true });
    }
    openAsset(asset.id);
  }

  return (
    <FormScreen form={form} eyebrow={nameOf(asset)} title={words.editTitle} back="/dashboard" onSubmit={save}>
      <AssetFields form={form} editedId={asset.id} />
      <DeleteAsset asset={asset} form={form} />
      <ConfirmSheet
        destructive
        visible={question !== null}
        title={words.dropLinks.title}
        message={question?.message}
        confirmLabel={words.dropLinks.confirm}
        onConfirm={() => question?.answer(true)}
        onClose={() => question?.answer(false)}
      />
    </FormScreen>
  );
}

export function EditAssetScreen() {
  return <RouteAsset>{(asset) => <EditAsset asset={asset} />}</RouteAsset>;
}
