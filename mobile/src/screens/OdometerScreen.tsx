import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, ASSET_TRAITS, type DistanceUnit, timeOf, toKm } from '@warranty-garage/domain';
import { odometerKmSchema } from '@warranty-garage/domain/schemas';
import { couldFollow, type Timed } from '@warranty-garage/domain/readings/odometer';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { DeadEnd } from '@/components/shell/DeadEnd';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { submitWith } from '@/components/ui/form/submit';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { typeScale } from '@/constants/theme';
import { useAssetName } from '@/hooks/useAssetName';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.readings.odometer;

/** Typed in the owner's unit, and checked in km by the server's own rule. */
const formSchema = (unit: DistanceUnit) =>
  z.object({
    odometer: z.preprocess((typed: number | null) => (typed === null ? typed : toKm(typed, unit)), odometerKmSchema),
  });

function lastOdometer({ reading }: Asset): Timed<number> | undefined {
  const at = reading && timeOf(reading, 'odometer');
  return at && reading.odometerKm !== null ? { value: reading.odometerKm, at } : undefined;
}

/** Only a warning, since a typed figure always counts. It waits for enough digits, so it doesn't nag mid-number. */
function SecondLook({ km, last }: { km: number; last: Timed<number> }) {
  const { distance, distanceFigure } = useFormat();
  const at = useNow().toISOString();
  const [typed, shown] = [distanceFigure(km), distanceFigure(last.value)];
  if (Number.isNaN(km) || typed === shown || typed.length < shown.length) return null;
  if (couldFollow(last, { value: km, at })) return null;
  const message = km < last.value ? words.lower(distance(last.value)) : words.leap(distance(km - last.value));
  return <Notice tone="warning" message={message} />;
}

function OdometerForm({ asset }: { asset: Asset }) {
  const nameOf = useAssetName();
  const format = useFormat();
  const now = useNow();
  const queue = useQueue();
  const unit = format.distanceUnit;
  const form = useForm({ resolver: zodResolver(formSchema(unit)), defaultValues: { odometer: null } });
  const typed = useWatch({ control: form.control, name: 'odometer' });
  const last = lastOdometer(asset);

  async function save({ odometer }: { odometer: number }) {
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
      {last && typed !== null && <SecondLook km={toKm(typed, unit)} last={last} />}
      <Text variant="caption">{asset.reading?.status === 'active' ? words.carWins : words.correctable}</Text>
    </FormScreen>
  );
}

const NoOdometer = ({ asset }: { asset: Asset }) => (
  <Screen title={words.label} eyebrow={asset.nickname} back="/dashboard">
    <DeadEnd {...words.notForThis} />
  </Screen>
);

export const OdometerScreen = () => (
  <RouteAsset>
    {(asset) => (ASSET_TRAITS[asset.type].hasOdometer ? <OdometerForm asset={asset} /> : <NoOdometer asset={asset} />)}
  </RouteAsset>
);
