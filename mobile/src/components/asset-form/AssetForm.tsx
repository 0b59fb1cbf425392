import type { Asset, AssetInput } from '@warranty-garage/domain';
import { DECODED_FIELDS } from '@warranty-garage/domain/assets/decoded-fields';
import { inServiceWarning } from '@warranty-garage/domain/assets/in-service';
import { useState } from 'react';

import { t } from '@/i18n';
import { inServiceWarningText, vinMismatchText } from '@/lib/asset-warnings';

import { FormScreen } from '@/components/ui/form/FormScreen';
import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/components/ui/Screen';
import { type Confirm, useConfirm } from '@/components/ui/useConfirm';
import { toAssetInput, useAssetForm } from './asset-form';
import { AssetFields } from './AssetFields';
import { DeleteAsset } from './DeleteAsset';
import { useVinDecode } from './useVinDecode';

const words = t.garage.form;

interface Props extends Pick<ScreenProps, 'title' | 'eyebrow' | 'back'> {
  /** Undefined for a new one. */
  asset?: Asset;
  onSave: (input: AssetInput, confirm: Confirm) => Promise<void>;
}

/** Adds or edits an asset. Before saving, it questions new values that contradict the VIN or each other. */
export function AssetForm({ asset, onSave, ...screen }: Props) {
  const [opened] = useState(asset);
  const form = useAssetForm(opened);
  const vinDecode = useVinDecode(form, opened?.vin ?? null);
  const { confirm, sheet } = useConfirm();

  const confirmSave: Confirm = async (question) => {
    const yes = await confirm(question);
    if (!yes) form.setError('root', { message: words.notSaved });
    return yes;
  };

  async function submit(typed: AssetInput) {
    const isChanged = (input: AssetInput, ...fields: (keyof AssetInput)[]) =>
      fields.some((field) => input[field] !== opened?.[field]);

    const decoded = typed.vin && isChanged(typed, 'vin', ...DECODED_FIELDS) ? await vinDecode.settle(typed.vin) : null;
    // Following the VIN may have changed or emptied a field.
    if (!(await form.trigger())) return;
    const input = toAssetInput(form.getValues());

    // A late date is unusual rather than contradictory, so the warning beside it is enough.
    const questionsDate =
      isChanged(input, 'year', 'inServiceDate', 'purchaseDate') && inServiceWarning(input) !== 'long_after_model_year';
    const warnings = [decoded && vinMismatchText(input, decoded), questionsDate ? inServiceWarningText(input) : null]
      .filter((warning) => warning !== null)
      .map((warning) => <Notice key={warning} tone="warning" message={warning} />);

    if (warnings.length > 0 && !(await confirmSave({ ...words.check, children: warnings }))) return;
    await onSave(input, confirmSave);
  }

  return (
    <FormScreen {...screen} form={form} onSubmit={submit}>
      <AssetFields form={form} vinDecode={vinDecode} editedId={asset?.id} />
      {asset && <DeleteAsset asset={asset} form={form} />}
      {sheet}
    </FormScreen>
  );
}
