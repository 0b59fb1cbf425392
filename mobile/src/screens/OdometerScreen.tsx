import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, ASSET_TRAITS, type DistanceUnit, toKm } from '@warranty-garage/domain';
import { odometerKmSchema } from '@warranty-garage/domain/schemas';
import { isDoubtfulOdometer } from '@warranty-garage/domain/readings/history';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { PastReadings } from '@/components/readings/PastReadings';
import { Unavailable } from '@/components/shell/Unavailable';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { submitWith } from '@/components/ui/form/submit';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useConfirm } from '@/components/ui/useConfirm';
import { typeScale } from '@/constants/theme';
import { useAssetName } from '@/hooks/useAssetName';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useOdometerEntries } from '@/hooks/useOdometerEntries';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.readings.odometer;

/** Typed in the owner's unit, and checked in km by the server's own rule. */
const formSchema = (unit: DistanceUnit) =>
  z.object({
    odometer: z.preprocess((typed: number | null) => (typed === null ? typed : toKm(typed, unit)), odometerKmSchema),
  });

function OdometerForm({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const format = useFormat();
  const now = useNow();
  const queue = useQueue();
  const unit = format.distanceUnit;
  const form = useForm({ resolver: zodResolver(formSchema(unit)), defaultValues: { odometer: null } });
  const typed = useWatch({ control: form.control, name: 'odometer' });
  const entries = useOdometerEntries(asset.id);
  const last = entries.known.at(-1);
  const { confirm, sheet } = useConfirm();

  /** A figure with fewer digits than the last may be half typed, so it is questioned only on Save. */
  function doubtAbout(km: number) {
    const figure = { value: km, at: now.toISOString() };
    if (!last || Number.isNaN(km) || !isDoubtfulOdometer(entries.known, figure, asset.reading?.kmPerDay)) return null;
    return {
      message:
        km < last.value ? words.lower(format.distance(last.value)) : words.leap(format.distanceBetween(last.value, km)),
      askOnSave: format.distanceFigure(km).length < format.distanceFigure(last.value).length,
    };
  }
  const typedDoubt = typed === null ? null : doubtAbout(toKm(typed, unit));

  async function save({ odometer }: { odometer: number }) {
    const doubt = doubtAbout(odometer);
    if (doubt?.askOnSave) {
      const confirmed = await confirm({
        title: words.confirmTitle(format.distance(odometer)),
        message: doubt.message,
        confirmLabel: words.confirm,
        cancelLabel: words.change,
      });
      if (!confirmed) return form.setError('odometer', { message: words.check }, { shouldFocus: true });
    }
    await queue.add({ kind: 'odometer', assetId: asset.id, odometerKm: odometer, files: [] });
    showToast(words.saved);
    goBack('/dashboard');
  }

  return (
    <FormScreen form={form} title={words.updateLabel} eyebrow={nameOf(asset)} back="/dashboard" onSubmit={save}>
      <NumberField
        autoFocus
        control={form.control}
        name="odometer"
        label={words.field}
        unit={unit}
        style={typeScale.display}
        maxFontSizeMultiplier={1.3}
        hint={last && words.last(format.distance(last.value), format.age(last.at, now))}
        onSubmitEditing={submitWith(form, save)}
      />
      {typedDoubt && !typedDoubt.askOnSave && <Notice tone="warning" message={typedDoubt.message} />}
      <Text variant="caption">{asset.reading?.status === 'active' ? words.carWins : words.correctable}</Text>
      {last && <PastReadings entries={entries} />}
      {sheet}
    </FormScreen>
  );
}

function NoOdometer({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  return (
    <Screen title={words.label} eyebrow={nameOf(asset)} back="/dashboard">
      <Unavailable {...words.notForThis} />
    </Screen>
  );
}

export const OdometerScreen = () => (
  <RouteAsset>
    {(asset) => (ASSET_TRAITS[asset.type].hasOdometer ? <OdometerForm asset={asset} /> : <NoOdometer asset={asset} />)}
  </RouteAsset>
);
