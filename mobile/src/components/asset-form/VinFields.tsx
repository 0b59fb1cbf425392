import type { DecodedVin } from '@warranty-garage/domain';
import { hasValidCheckDigit, vinSchema } from '@warranty-garage/domain/schemas';
import { useWatch } from 'react-hook-form';

import { useVinDecode } from '@/hooks/useVinDecode';
import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';
import { isApiError } from '@/services/api/errors';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import type { AssetFormState } from './asset-form';

const words = t.garage.form;

const DECODED_FIELDS = ['year', 'make', 'model'] as const;

export const IDENTIFIER_KEYBOARD = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
  maxLength: 40,
} as const;

function DecodeResult({ decoded, error }: { decoded?: DecodedVin; error: unknown }) {
  if (!decoded) {
    const offline = isApiError(error) && error.isOffline;
    return error ? <Notice tone="warning" message={offline ? words.decodeOffline : words.notDecoded} /> : null;
  }
  const { year, make, model } = decoded;
  if (year === null || make === null || model === null) return <Notice tone="warning" message={words.partlyDecoded} />;
  return <Notice tone="good" message={words.decoded(describeAsset({ year, make, model }))} />;
}

export function VinFields({ form }: { form: AssetFormState }) {
  const { control } = form;
  const [type, typed] = useWatch({ control, name: ['type', 'vin'] });
  const decoding = useVinDecode();
  const vin = vinSchema.safeParse(typed).data;

  function fillIn(decoded: DecodedVin) {
    // What an earlier VIN filled in would be wrong for this one.
    const earlier = decoding.data;
    for (const field of [...DECODED_FIELDS, 'fuel'] as const) {
      const outdated = earlier !== undefined && earlier[field] === form.getValues(field);
      if (decoded[field] !== null || outdated) form.setValue(field, decoded[field], { shouldDirty: true });
    }
    if (decoded.type) form.setValue('type', decoded.type, { shouldDirty: true });
    form.clearErrors(DECODED_FIELDS);
  }

  async function decode() {
    if (vin === undefined)
      return form.setError('vin', { message: vinSchema.safeParse(typed).error?.issues[0]?.message });
    form.clearErrors('vin');
    const decoded = await decoding.mutateAsync(vin).catch(() => null);
    if (vinSchema.safeParse(form.getValues('vin')).data !== vin) return;
    if (decoded) fillIn(decoded);
    const blank = DECODED_FIELDS.find((field) => !form.getValues(field));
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
      <Button label={words.decode} icon="vin" variant="secondary" busy={decoding.isPending} onPress={decode} />
      {decoding.variables === vin && <DecodeResult decoded={decoding.data} error={decoding.error} />}
    </>
  );
}
