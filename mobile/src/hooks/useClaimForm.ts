import {
  type Asset,
  ASSET_TRAITS,
  type ClaimFacts,
  type ClaimReport,
  type Contract,
  lastLossDay,
} from '@warranty-garage/domain';
import { claimReportSchema } from '@warranty-garage/domain/schemas';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { type ClaimValues, mistakesIn, toClaimValues, toTypedReport } from '@/lib/claim-values';
import { errorMessage } from '@/services/api/errors';
import { draftOf, type RecordOf } from '@/services/sync/records';

import { useClaimPhotos } from './useClaimPhotos';
import { useToday } from './useClock';
import { useMe } from './useMe';
import { useQueue } from './useQueue';

export interface ClaimFormSubject {
  /** The claim's place in the queue, from its first draft to its receipt. */
  id: string;
  contract: Contract;
  asset: Asset;
  /** A draft to go on with, or an unsent claim that is being edited. */
  saved: RecordOf<'draft' | 'claim'> | undefined;
  /** The part that the owner asked about, which starts a new claim's description. */
  part?: string;
}

/** The Claim Form's values and rules. Each change is saved as a draft, and the photos are those on disk. */
export function useClaimForm({ id, contract, asset, saved, part }: ClaimFormSubject) {
  const queue = useQueue();
  const today = useToday();
  const unit = useMe().distanceUnit;
  const { hasOdometer } = ASSET_TRAITS[asset.type];
  const facts: ClaimFacts = { ...contract, kind: contract.product?.kind ?? null, hasOdometer, today };
  const place = { assetId: asset.id, contractId: contract.id };

  const [start] = useState(() => ({
    lossDate: lastLossDay(contract, today) as string | null,
    odometerKm: asset.reading?.odometerKm ?? null,
    description: part ? t.claims.form.descriptionStart(part) : '',
    facility: null,
    ...(saved?.kind === 'claim' && saved.report),
    ...draftOf(saved)?.typed,
    ...(!hasOdometer && { odometerKm: null }),
  }));
  const typedIn = (values: ClaimValues) => toTypedReport(values, unit, start.odometerKm);

  const form = useForm<ClaimValues>({
    defaultValues: toClaimValues(start, unit),
    resolver(values) {
      const errors = Object.entries(mistakesIn(typedIn(values), facts));
      if (errors.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(errors.map(([name, message]) => [name, { type: 'rule', message }])),
      };
    },
  });
  const showFailure = (error: unknown) => form.setError('root', { message: errorMessage(error) });

  useWatch({ control: form.control });
  const typed = typedIn(form.getValues());
  const saveDraft = () => queue.saveDraft({ ...place, id, typed: typedIn(form.getValues()) });
  const draft = JSON.stringify(typed);
  const lastSaved = useRef(draft);
  useEffect(() => {
    if (draft === lastSaved.current) return;
    lastSaved.current = draft;
    saveDraft().catch(showFailure);
  });

  const photos = useClaimPhotos(id, draftOf(saved)?.files ?? [], saveDraft);

  return {
    form,
    facts,
    photos,
    odometerKm: typed.odometerKm,
    /** Waits for photos that are being prepared, then gives the report, or null after showing what is wrong. */
    async checkedReport(): Promise<ClaimReport | null> {
      if (!(await photos.picker.wait())) {
        form.setError('root', { message: t.claims.form.photosNotAdded });
        return null;
      }
      // The fields may have changed during the wait.
      return (await form.trigger()) ? claimReportSchema.parse(typedIn(form.getValues())) : null;
    },
    /** Resolves once the claim and its photos are on disk. */
    submit: (report: ClaimReport) => queue.submitClaim({ ...place, id, report }),
  };
}
