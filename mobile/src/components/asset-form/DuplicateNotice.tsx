import { ASSET_TRAITS } from '@warranty-garage/domain';
import { normalizeIdentifier } from '@warranty-garage/domain/schemas';
import { useFormState, useWatch } from 'react-hook-form';

import { useAssets } from '@/hooks/useAssets';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

import { Notice } from '@/components/ui/Notice';
import type { AssetFormState } from './asset-form';

/** Offers to open the asset that already has the VIN or hull number being typed. */
export function DuplicateNotice({ form, editedId }: { form: AssetFormState; editedId?: string }) {
  const { control } = form;
  const field = ASSET_TRAITS[useWatch({ control, name: 'type' })].identifier;
  const typed = normalizeIdentifier(useWatch({ control, name: field }) ?? '');
  const holder = useAssets().data?.find((asset) => asset.id !== editedId && asset[field] === typed);
  const openAsset = useOpenAsset();
  // Once saved, the new asset would be its own duplicate.
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  if (!holder || isSubmitting || isSubmitSuccessful) return null;

  function openHolder(assetId: string) {
    // A new form that holds only a known VIN has nothing to lose, so leaving it asks no question.
    if (editedId === undefined) form.reset();
    openAsset(assetId);
  }

  const open = {
    label: t.garage.form.openDuplicate,
    variant: 'secondary',
    onPress: () => openHolder(holder.id),
  } as const;
  return <Notice message={t.garage.form.duplicate(holder.nickname)} action={open} />;
}
