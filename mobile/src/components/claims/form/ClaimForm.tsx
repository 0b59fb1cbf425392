import {
  type ClaimReport,
  isRepairClaim,
  lastLossDay,
  LATE_CLAIM_DAYS,
  localDay,
  MAX_DESCRIPTION_LENGTH,
  MIN_DESCRIPTION_LENGTH,
  timeOf,
} from '@warranty-garage/domain';
import { conflictingOdometer, type OdometerReference } from '@warranty-garage/domain/claims/odometer-check';
import { useState } from 'react';

import { refusalReason } from '@/components/queue/status-styles';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/form/DateField';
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
import { ClaimPhotosField } from './ClaimPhotosField';
import { DraftNotice } from './DraftNotice';
import { EditGuard } from './EditGuard';

interface Props extends ClaimFormSubject {
  isActive: boolean;
  onQueued: () => void;
  onStartOver: () => Promise<void>;
}

interface OdometerQuestion {
  report: ClaimReport;
  typedKm: number;
  reference: OdometerReference;
}

const words = t.claims.form;

export function ClaimForm({ isActive, onQueued, onStartOver, ...subject }: Props) {
  const nameOf = useAssetName();
  const { asset, contract, saved } = subject;
  const { form, facts, photos, odometerKm, checkedReport, submit } = useClaimForm(subject);
  const { control } = form;
  const format = useFormat();
  const now = useNow();
  const [openedWith] = useState(saved);
  const [question, setQuestion] = useState<OdometerQuestion | null>(null);

  const edited = saved?.kind === 'claim' ? saved : undefined;
  const refusal = edited && refusalReason(edited);
  const isRepair = isRepairClaim(facts.kind);
  const lastDay = lastLossDay(contract, facts.today);
  const readKm = asset.reading?.odometerKm ?? null;
  const readAt = asset.reading && timeOf(asset.reading, 'odometer');

  function questionAbout(report: ClaimReport): OdometerQuestion | null {
    const { odometerKm: typedKm, lossDate } = report;
    if (typedKm === null) return null;
    const reading = readAt && readKm !== null ? { odometerKm: readKm, day: localDay(new Date(readAt)) } : null;
    const reference = conflictingOdometer({ odometerKm: typedKm, lossDate }, reading, contract.startOdometerKm);
    return reference && { report, typedKm, reference };
  }

  const send = (report: ClaimReport) => submit(report).then(onQueued);

  async function checkAndSend() {
    const report = await checkedReport();
    const toAsk = report && questionAbout(report);
    if (toAsk) setQuestion(toAsk);
    else if (report) await send(report);
  }

  return (
    <FormScreen
      form={form}
      eyebrow={`${nameOf(asset)} · ${contract.productName}`}
      title={edited ? words.editTitle : words.title}
      back="/claims"
      submitLabel={words.submit}
      keepsDraft
      onSubmit={checkAndSend}
    >
      {refusal && <Notice tone="bad" title={t.claims.confirmation.unsent.needs_attention.title} message={refusal} />}
      {edited && !refusal && <Notice message={words.heldWhileEditing} />}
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
          hint={readAt && readKm === odometerKm ? words.odometerFrom(format.age(readAt, now)) : undefined}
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
      <ClaimPhotosField {...photos} />
      {edited && <EditGuard claim={edited} hasUnsavedChanges={!!photos.picker.preparing} />}
      {question && (
        <ConfirmSheet
          visible
          title={words.checkOdometer.title(format.distance(question.typedKm))}
          message={words.checkOdometer[question.reference.source](format.distance(question.reference.odometerKm))}
          confirmLabel={words.checkOdometer.confirm}
          cancelLabel={words.checkOdometer.change}
          onConfirm={() => send(question.report)}
          onClose={() => setQuestion(null)}
        />
      )}
    </FormScreen>
  );
}
