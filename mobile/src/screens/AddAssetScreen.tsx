import type { AssetInput } from '@warranty-garage/domain';

import { useAssetForm } from '@/components/asset-form/asset-form';
import { AssetFields } from '@/components/asset-form/AssetFields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useAssetChanges } from '@/hooks/useAssetChanges';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

export function AddAssetScreen() {
  const form = useAssetForm();
  const { add } = useAssetChanges();
  const openAsset = useOpenAsset();
  const save = async (input: AssetInput) => openAsset((await add(input)).id);
  return (
    <FormScreen form={form} eyebrow={t.common.tabs.garage} title={t.garage.form.addTitle} onSubmit={save}>
      <AssetFields form={form} />
    </FormScreen>
  );
}
