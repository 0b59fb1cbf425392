import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Asset,
  ASSET_TRAITS,
  type Coverage,
  COVERAGE_KINDS,
  type CoverageInput,
  type CoverageKind,
  fromKm,
  limitAsWrittenKm,
  toKm,
} from '@warranty-garage/domain';
import { coverageErrors, coverageInputSchema } from '@warranty-garage/domain/schemas';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useAssetName } from '@/hooks/useAssetName';
import { useMe } from '@/hooks/useMe';
import { useCoverageChanges } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { coverageName } from '@/lib/coverage-text';

import { KIND_ICONS } from './status-styles';

const words = t.warranty.form;
const KIND_CHOICES = COVERAGE_KINDS.map((value) => ({
  value,
  label: t.warranty.kinds[value],
  icon: KIND_ICONS[value],
}));

interface Typed {
  kind: CoverageKind;
  label: string;
  months: number | null;
  /** In the owner's unit. It has the API's name so that the server's errors find it. */
  distanceKm: number | null;
}

/** A vehicle's next missing kind; anything else goes by the owner's own label. */
const suggestedKind = ({ type, coverages }: Asset): CoverageKind =>
  (ASSET_TRAITS[type].hasOdometer &&
    (['basic', 'powertrain'] as const).find((kind) => coverages.every((coverage) => coverage.kind !== kind))) ||
  'other';

export function CoverageForm({ asset, coverage }: { asset: Asset; coverage?: Coverage }) {
  const nameOf = useAssetName();
  const { distanceUnit } = useMe();
  const { save, remove } = useCoverageChanges(asset.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const { hasOdometer } = ASSET_TRAITS[asset.type];
  const savedKm = hasOdometer ? (coverage?.distanceKm ?? null) : null;
  const shownDistance =
    savedKm === null ? null : Math.round(fromKm(limitAsWrittenKm(savedKm, distanceUnit), distanceUnit));

  // An untouched distance is not converted back, so that it can't drift by rounding.
  const inKm = (typed: number | null) => (typed === shownDistance ? savedKm : typed && toKm(typed, distanceUnit));
  const schema = z
    .transform((typed: Typed): unknown => ({ ...typed, distanceKm: inKm(typed.distanceKm) }))
    .pipe(coverageInputSchema)
    .superRefine((input, context) => {
      for (const { field, message } of coverageErrors(input, hasOdometer))
        context.addIssue({ code: 'custom', path: [field], message });
    });

  const form = useForm<Typed, unknown, CoverageInput>({
    resolver: zodResolver(schema),
    defaultValues: {
      kind: coverage?.kind ?? suggestedKind(asset),
      label: coverage?.label ?? '',
      months: coverage?.months ?? null,
      distanceKm: shownDistance,
    },
  });
  const { control } = form;
  const isNamed = useWatch({ control, name: 'kind' }) === 'other';

  function leave(message: string) {
    showToast(message);
    goBack('/warranty');
  }

  return (
    <FormScreen
      form={form}
      eyebrow={nameOf(asset)}
      title={coverage ? words.editTitle : t.warranty.add}
      back="/warranty"
      keepsDraft={isRemoving}
      onSubmit={(input) => save(input, coverage).then(() => leave(words.saved))}
    >
      <ChoiceField control={control} name="kind" label={words.kind} options={KIND_CHOICES} />
      <TextField
        control={control}
        name="label"
        label={words.label}
        optional={!isNamed}
        hint={isNamed ? words.labelHint : undefined}
      />
      <NumberField control={control} name="months" label={words.months} unit={words.monthsUnit} inputMode="numeric" />
      {hasOdometer && (
        <NumberField
          control={control}
          name="distanceKm"
          label={words.distance}
          unit={distanceUnit}
          hint={words.distanceHint}
          optional
        />
      )}
      {coverage && (
        <>
          <Button variant="plainDanger" icon="delete" label={words.remove} onPress={() => setIsRemoving(true)} />
          <ConfirmSheet
            destructive
            visible={isRemoving}
            title={words.removeTitle(coverageName(coverage))}
            message={words.removeBody}
            confirmLabel={words.removeConfirm}
            onConfirm={() => remove(coverage).then(() => leave(words.removed))}
            onClose={() => setIsRemoving(false)}
          />
        </>
      )}
    </FormScreen>
  );
}
