import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, ASSET_TRAITS, type AssetInput, typedNickname } from '@warranty-garage/domain';
import { assetErrors, assetInputSchema } from '@warranty-garage/domain/schemas';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { useToday } from '@/hooks/useClock';

export type AssetValues = Omit<AssetInput, 'year'> & { year: number | null };
export type AssetFormState = UseFormReturn<AssetValues, unknown, AssetInput>;

const BLANK: AssetValues = {
  type: 'vehicle',
  vin: '',
  hullNumber: '',
  nickname: '',
  year: null,
  make: '',
  model: '',
  purchaseDate: null,
  inServiceDate: null,
  boughtNew: null,
  fuel: null,
  color: null,
};

/** What was typed into a field that the chosen type doesn't have is neither checked nor saved. */
const withoutHiddenFields = (values: AssetValues): unknown => ({
  ...values,
  [ASSET_TRAITS[values.type].identifier === 'vin' ? 'hullNumber' : 'vin']: null,
});

/** For values that have passed the form's checks. */
export const toAssetInput = (values: AssetValues): AssetInput => assetInputSchema.parse(withoutHiddenFields(values));

export function useAssetForm(asset?: Asset): AssetFormState {
  const today = useToday();
  const checked = assetInputSchema.superRefine(
    (input, context) => {
      for (const { field, message } of assetErrors(input, today))
        context.addIssue({ code: 'custom', path: [field], message });
    },
    // Shows these errors with the others, rather than once the others are fixed.
    { when: () => true },
  );
  const defaultValues: AssetValues = asset ? { ...asset, nickname: typedNickname(asset) ?? '' } : BLANK;
  return useForm({ defaultValues, resolver: zodResolver(z.transform(withoutHiddenFields).pipe(checked)) });
}
