import { ASSET_TRAITS, ASSET_TYPES } from '@warranty-garage/domain';
import { FUELS } from '@warranty-garage/domain/schemas';
import { useWatch } from 'react-hook-form';

import { t } from '@/i18n';

import { NumberField } from '@/components/ui/form/NumberField';
import { PickerField } from '@/components/ui/form/PickerField';
import { TextField } from '@/components/ui/form/TextField';
import type { AssetFormState } from './asset-form';
import { ColorField } from './ColorField';
import { DateFields } from './DateFields';
import { DuplicateNotice } from './DuplicateNotice';
import type { VinDecode } from './useVinDecode';
import { IDENTIFIER_KEYBOARD, VinFields } from './VinFields';

const words = t.garage.form;

const TYPE_CHOICES = ASSET_TYPES.map((value) => ({ value, label: t.garage.types[value] }));
const FUEL_CHOICES = FUELS.map((value) => ({ value, label: t.garage.fuels[value] }));

interface Props {
  form: AssetFormState;
  vinDecode: VinDecode;
  editedId?: string;
}

export function AssetFields({ form, vinDecode, editedId }: Props) {
  const { control } = form;
  const [type, model] = useWatch({ control, name: ['type', 'model'] });
  return (
    <>
      <PickerField control={control} name="type" label={words.type} options={TYPE_CHOICES} />
      {ASSET_TRAITS[type].identifier === 'vin' ? (
        <VinFields form={form} vinDecode={vinDecode} />
      ) : (
        <TextField
          control={control}
          name="hullNumber"
          label={words.hullNumber}
          hint={words.hullHint}
          optional
          {...IDENTIFIER_KEYBOARD}
        />
      )}
      <DuplicateNotice form={form} editedId={editedId} />
      <NumberField control={control} name="year" label={words.year} inputMode="numeric" maxLength={4} />
      <TextField control={control} name="make" label={words.make} autoCapitalize="words" autoCorrect={false} />
      <TextField control={control} name="model" label={words.model} autoCapitalize="words" autoCorrect={false} />
      {type === 'vehicle' && (
        <PickerField control={control} name="fuel" label={words.fuel} options={FUEL_CHOICES} optional />
      )}
      <TextField control={control} name="nickname" label={words.nickname} placeholder={model ?? ''} optional />
      <ColorField form={form} />
      <DateFields form={form} />
    </>
  );
}
