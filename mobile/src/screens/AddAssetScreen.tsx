import type { AssetInput } from '@warranty-garage/domain';

import { AssetForm } from '@/components/asset-form/AssetForm';
import { useAddAsset } from '@/hooks/useAssetChanges';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

export function AddAssetScreen() {
  const add = useAddAsset();
  const openAsset = useOpenAsset();
  const save = async (input: AssetInput) => openAsset((await add(input)).id);
  return <AssetForm eyebrow={t.common.tabs.garage} title={t.garage.form.addTitle} onSave={save} />;
}
