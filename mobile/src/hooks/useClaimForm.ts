import {
  type Asset,
  ASSET_TRAITS,
  type ClaimFacts,
  type Contract,
  lastLossDay,
  MAX_PHOTOS_AT_ONCE,
} from '@warranty-garage/domain';
import { claimReportSchema } from '@warranty-garage/domain/schemas';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { type ClaimValues, mistakesIn, toClaimValues, toTypedReport } from '@/lib/claim-values';
import { errorMessage } from '@/services/api/errors';
import type { PickedFile } from '@/services/device/pickers';
import type { RecordOf } from '@/services/sync/records';

import { useToday } from './useClock';
import { useMe } from './useMe';
import { useQueue } from './useQueue';

export interface ClaimFormSubject {
  /** The claim's place in the queue, from its first draft to its receipt. */
  id: string;
  contract: Contract;
  asset: Asset;
  /** A draft to go on with, or a refused claim to mend. */
  saved: RecordOf<'draft' | 'claim'> | undefined;
}

/** The Claim Form's values and rules. Each change is saved as a draft, and the photos are those on disk. */
export function useClaimForm({ id, contract, asset, saved }: ClaimFormSubject) {
  const queue = useQueue();
  const today = useToday();
  const unit = useMe().distanceUnit;
  const { hasOdometer } = ASSET_TRAITS[asset.type];
  const facts: ClaimFacts = { ...contract, kind: contract.product?.kind ?? null, hasOdometer, today };
  const place = { assetId: asset.id, contractId: contract.id };

  const [start] = useState(() => ({
    lossDate: lastLossDay(contract, today) as string | null,
    odometerKm: hasOdometer ? (asset.reading?.odometerKm ?? null) : null,
    description: '',
    facility: null,
    ...(saved?.kind === 'claim' ? saved.report : saved?.typed),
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

  const [photoChanges] = useState(() => new Set<Promise<void>>());
  function follow(change: Promise<void>) {
    photoChanges.add(change);
    void change.catch(showFailure).finally(() => photoChanges.delete(change));
  }

  async function keepPhotos(picked: PickedFile[]) {
    await saveDraft();
    await queue.addFiles(id, picked);
  }

  const photos = saved?.files ?? [];
  return {
    form,
    facts,
    photos,
    room: MAX_PHOTOS_AT_ONCE - photos.length,
    odometerKm: typed.odometerKm,
    addPhotos: (picked: PickedFile[]) => follow(keepPhotos(picked)),
    removePhoto: (photo: { id: string }) => follow(queue.removeFile(id, photo.id)),
    /** Resolves once the claim and its photos are on disk. It doesn't go without a photo that fails meanwhile. */
    async submit(submitted: ClaimValues) {
      await Promise.all(photoChanges);
      const report = claimReportSchema.parse(typedIn(submitted));
      const files = queue.getSnapshot().records.find((record) => record.id === id)?.files ?? [];
      await queue.add({ ...place, kind: 'claim', report, files }, id);
    },
  };
}
