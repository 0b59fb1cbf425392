import { isChassisVin, vinMismatches } from '@warranty-garage/domain/assets/decoded-fields';
import { hasValidCheckDigit, vinSchema } from '@warranty-garage/domain/schemas';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';
import { vinMismatchText } from '@/lib/asset-warnings';
import { isApiError } from '@/services/api/errors';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import type { AssetFormState } from './asset-form';
import { copyDecoded, type VinDecode } from './useVinDecode';

const words = t.garage.form;

const REQUIRED_FIELDS = ['year', 'make', 'model'] as const;

export const IDENTIFIER_KEYBOARD = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 40,
} as const;

interface Props {
  form: AssetFormState;
  vinDecode: VinDecode;
}

function DecodeResult({ form, vinDecode }: Props) {
  const [type, year, make, model, fuel] = useWatch({
    control: form.control,
    name: ['type', 'year', 'make', 'model', 'fuel'],
  });
  const { decoded, error } = vinDecode.result ?? {};
  if (isApiError(error) && error.isOffline) return <Notice tone="warning" message={words.decodeOffline} />;
  if (error || (decoded && REQUIRED_FIELDS.every((field) => decoded[field] === null))) {
    return <Notice tone="warning" message={words.notDecoded} />;
  }
  if (!decoded) return null;

  const typed = { type, year, make, model, fuel };
  const mismatch = vinMismatchText(typed, decoded);
  if (mismatch) {
    const onPress = () => copyDecoded(form, decoded, vinMismatches(typed, decoded));
    return <Notice tone="warning" message={mismatch} action={{ label: words.useDecoded, onPress }} />;
  }
  if (decoded.year === null || decoded.make === null || decoded.model === null) {
    return <Notice tone="warning" message={words.partlyDecoded} />;
  }
  const found = describeAsset({ year: decoded.year, make: decoded.make, model: decoded.model });
  return <Notice tone="good" message={isChassisVin(type, decoded) ? words.chassis(found) : words.decoded(found)} />;
}

export function VinFields({ form, vinDecode }: Props) {
  const { control } = form;
  const { vin, isPending } = vinDecode;
  const type = useWatch({ control, name: 'type' });

  async function decode() {
    const { data: valid, error } = vinSchema.safeParse(form.getValues('vin'));
    if (error) return form.setError('vin', { message: error.issues[0]?.message });
    form.clearErrors('vin');
    await vinDecode.decode(valid).catch(() => null);
    if (vinSchema.safeParse(form.getValues('vin')).data !== valid) return;
    const blank = REQUIRED_FIELDS.find((field) => !form.getValues(field));
    if (blank) form.setFocus(blank);
  }

  return (
    <>
      <TextField
        control={control}
        name="vin"
        label={words.vin}
        hint={words.vinHint}
        optional={type !== 'vehicle'}
        {...IDENTIFIER_KEYBOARD}
      />
      {vin !== undefined && !hasValidCheckDigit(vin) && <Notice tone="neutral" message={words.checkDigit} />}
      <Button label={words.decode} icon="vin" variant="secondary" busy={isPending} onPress={decode} />
      <DecodeResult form={form} vinDecode={vinDecode} />
    </>
  );
}
