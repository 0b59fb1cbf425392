import {
  isRepairClaim,
  lastLossDay,
  LATE_CLAIM_DAYS,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTOS_AT_ONCE,
  MIN_DESCRIPTION_LENGTH,
  timeOf,
} from '@warranty-garage/domain';
import { useState } from 'react';

import { FileSourceSheet } from '@/components/documents/FileSourceSheet';
import { refusalReason } from '@/components/queue/status-styles';
import { DateField } from '@/components/ui/form/DateField';
import { Field } from '@/components/ui/form/Field';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useAssetName } from '@/hooks/useAssetName';
import { type ClaimFormSubject, useClaimForm } from '@/hooks/useClaimForm';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

import { PermissionNotice } from '@/components/claims/PermissionNotice';
import { PhotoGrid } from '@/components/claims/photos/PhotoGrid';
import { DraftNotice } from './DraftNotice';

interface Props extends ClaimFormSubject {
  isActive: boolean;
  onQueued: () => void;
  onStartOver: () => Promise<void>;
}

const words = t.claims.form;

export function ClaimForm({ isActive, onQueued, onStartOver, ...subject }: Props) {
  const nameOf = useAssetName();
  const { asset, contract } = subject;
  const { form, facts, photos, room, odometerKm, addPhotos, removePhoto, submit } = useClaimForm(subject);
  const { control } = form;
  const format = useFormat();
  const now = useNow();
  const [openedWith] = useState(subject.saved);
  const [picking, setPicking] = useState(false);

  const refusal = openedWith?.kind === 'claim' ? refusalReason(openedWith) : null;
  const isRepair = isRepairClaim(facts.kind);
  const lastDay = lastLossDay(contract, facts.today);
  const readAt = asset.reading?.odometerKm === odometerKm ? timeOf(asset.reading, 'odometer') : null;

  return (
    <FormScreen
      form={form}
      eyebrow={`${nameOf(asset)} · ${contract.productName}`}
      title={refusal ? words.editTitle : words.title}
      back="/claims"
      submitLabel={words.submit}
      keepsDraft={!refusal}
      onSubmit={(values) => submit(values).then(onQueued)}
    >
      {refusal && <Notice tone="bad" title={t.claims.confirmation.unsent.needs_attention.title} message={refusal} />}
      {openedWith?.kind === 'draft' && <DraftNotice onStartOver={onStartOver} />}
      {!isActive && !refusal && <Notice message={words.noLongerActive(LATE_CLAIM_DAYS)} />}
      <PermissionNotice contract={contract} />
      <DateField
        control={control}
        name="lossDate"
        label={words.lossDate}
        hint={words.lossDates(format.day(contract.startDate), format.day(lastDay))}
        min={contract.startDate}
        max={lastDay}
      />
      {facts.hasOdometer && (
        <NumberField
          control={control}
          name="odometer"
          label={words.odometer}
          unit={format.distanceUnit}
          optional={!isRepair}
          hint={readAt ? words.odometerFrom(format.age(readAt, now)) : undefined}
        />
      )}
      <TextField
        multiline
        control={control}
        name="description"
        label={words.description}
        placeholder={words.descriptionExample}
        hint={words.descriptionHint(MIN_DESCRIPTION_LENGTH)}
        countTo={MAX_DESCRIPTION_LENGTH}
      />
      {isRepair && <TextField control={control} name="facility" label={words.facility} autoCapitalize="words" />}
      <Field label={words.photos} note={words.photoCount(photos.length, MAX_PHOTOS_AT_ONCE)}>
        <PhotoGrid photos={photos} onAdd={room > 0 ? () => setPicking(true) : undefined} onRemove={removePhoto} />
      </Field>
      <FileSourceSheet
        photosOnly
        visible={picking && room > 0}
        limit={room}
        onPicked={addPhotos}
        onClose={() => setPicking(false)}
      />
    </FormScreen>
  );
}
