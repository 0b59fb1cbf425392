import { ASSET_TRAITS } from '@warranty-garage/domain';
import { normalizeIdentifier } from '@warranty-garage/domain/schemas';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAssetName } from '@/hooks/useAssetName';
import { useAssets } from '@/hooks/useAssets';
import { useOpenAsset } from '@/hooks/useOpenAsset';
import { t } from '@/i18n';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import type { AssetFormState } from './asset-form';

/** Offers to open the asset that already has the VIN or hull number being typed. */
export function DuplicateNotice({ form, editedId }: { form: AssetFormState; editedId?: string }) {
  const { control } = form;
  const field = ASSET_TRAITS[useWatch({ control, name: 'type' })].identifier;
  const typed = normalizeIdentifier(useWatch({ control, name: field }) ?? '');
  const duplicate = useAssets().data?.find((asset) => asset.id !== editedId && asset[field] === typed);
  const nameOf = useAssetName();
  const openAsset = useOpenAsset();
  const [asking, setAsking] = useState(false);
  // Once saved, the new asset would be its own duplicate.
  const { isSubmitting, isSubmitSuccessful, dirtyFields } = useFormState({ control });
  if (!duplicate || isSubmitting || isSubmitSuccessful) return null;

  // The number itself is already in the garage, so only the other fields can be lost.
  const hasInput = Object.entries(dirtyFields).some(([name, dirty]) => dirty && name !== field && name !== 'type');

  const discardAndOpen = () => {
    form.reset();
    openAsset(duplicate.id);
  };
  const onPress = hasInput ? () => setAsking(true) : discardAndOpen;

  return (
    <>
      <Notice
        message={t.garage.form.duplicate(nameOf(duplicate))}
        action={{ label: t.garage.form.openDuplicate, variant: 'secondary', onPress }}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t.common.leave.title}
        message={t.common.leave.body}
        confirmLabel={t.common.leave.discard}
        cancelLabel={t.common.leave.stay}
        onConfirm={discardAndOpen}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
