import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, ASSET_TRAITS, type AssetInput } from '@warranty-garage/domain';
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
const fittingType = (values: AssetValues): unknown => ({
  ...values,
  [ASSET_TRAITS[values.type].identifier === 'vin' ? 'hullNumber' : 'vin']: null,
});

export function useAssetForm(asset?: Asset): AssetFormState {
  const today = useToday();
  const checked = assetInputSchema.superRefine(
    (input, context) => {
      for (const { field, message } of assetErrors(input, today))
        context.addIssue({ code: 'custom', path: [field], message });
    },
    // Shows these errors with the others, rather than once the others are mended.
    { when: () => true },
  );
  return useForm({ defaultValues: asset ?? BLANK, resolver: zodResolver(z.transform(fittingType).pipe(checked)) });
}
