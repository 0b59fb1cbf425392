import { useMutation } from '@tanstack/react-query';
import type { DecodedVin } from '@warranty-garage/domain';
import { type DecodedField, followVin } from '@warranty-garage/domain/assets/decoded-fields';
import { vinSchema } from '@warranty-garage/domain/schemas';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { decodeVin } from '@/services/api/warranty';

import type { AssetFormState } from './asset-form';

export type VinDecode = ReturnType<typeof useVinDecode>;

export function copyDecoded(form: AssetFormState, decoded: DecodedVin, fields: DecodedField[]): void {
  for (const field of fields) {
    form.setValue(field, decoded[field], { shouldDirty: true });
    form.clearErrors(field);
  }
}

function applyVin(form: AssetFormState, previous: DecodedVin | null, next: DecodedVin) {
  const isTypeChosen = form.getValues('type') !== (previous?.type ?? 'vehicle');
  if (next.type && !isTypeChosen) form.setValue('type', next.type, { shouldDirty: true });
  copyDecoded(form, next, Object.keys(followVin(form.getValues(), previous, next)) as DecodedField[]);
}

/** Fills the form in from its VIN. Once a VIN has been decoded or saved, a correction to it is decoded unasked. */
export function useVinDecode(form: AssetFormState, savedVin: string | null) {
  const vin = vinSchema.safeParse(useWatch({ control: form.control, name: 'vin' })).data;
  /** What the form's untyped values came from. */
  const applied = useRef<DecodedVin | null>(null);

  const { mutate, mutateAsync, data, error, variables, isPending } = useMutation({
    async mutationFn(wanted: string) {
      const saved = savedVin && !applied.current ? await decodeVin(savedVin) : null;
      const next = wanted === saved?.vin ? saved : await decodeVin(wanted);
      if (vinSchema.safeParse(form.getValues('vin')).data === wanted) {
        applyVin(form, applied.current ?? saved, next);
        applied.current = next;
      }
      return next;
    },
  });

  useEffect(() => {
    const source = applied.current?.vin ?? savedVin;
    if (vin && source && vin !== source) mutate(vin);
  }, [vin, savedVin, mutate]);

  return {
    /** Undefined until what is typed is a valid VIN. */
    vin,
    isPending,
    result: variables === vin ? { decoded: data, error } : undefined,
    decode: mutateAsync,
    /** Before a save: finishes following a corrected VIN, and gives what the form's values should agree with. */
    async settle(final: string): Promise<DecodedVin | null> {
      const source = applied.current?.vin ?? savedVin;
      if (source && source !== final) return mutateAsync(final);
      if (applied.current) return applied.current;
      // This decode is automatic, so only a certain mismatch prompts the owner, and a failure doesn't stop the save.
      const decoded = await decodeVin(final).catch(() => null);
      return decoded?.usMarket ? decoded : null;
    },
  };
}
