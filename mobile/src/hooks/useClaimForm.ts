import {
  type Asset,
  ASSET_TRAITS,
  type ClaimFacts,
  claimReportSchema,
  type Contract,
  lastLossDay,
  MAX_PHOTOS_AT_ONCE,
} from '@warranty-garage/domain';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { type ClaimValues, mistakesIn, toClaimValues, toTypedReport } from '@/lib/claim-values';
import { errorMessage } from '@/services/api/errors';
import type { PickedFile } from '@/services/device/pickers';
import type { QueuedFile, RecordOf } from '@/services/sync/records';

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

/** The Claim Form's values and rules. Each change is saved as the contract's draft, photos included. */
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

  const form = useForm<ClaimValues & { files: QueuedFile[] }>({
    defaultValues: { ...toClaimValues(start, unit), files: saved?.files ?? [] },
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
  const { files, ...values } = form.getValues();
  const typed = typedIn(values);
  const draft = JSON.stringify({ ...place, id, files, typed });
  const lastSaved = useRef(draft);
  useEffect(() => {
    if (draft === lastSaved.current) return;
    lastSaved.current = draft;
    queue.saveDraft(JSON.parse(draft)).catch(showFailure);
  });

  const setFiles = (next: QueuedFile[]) => form.setValue('files', next, { shouldDirty: true });
  const keeping = useRef<Promise<unknown>>(Promise.resolve());

  return {
    form,
    facts,
    /** A photo shows once the draft on disk has it. A refused claim's changes are saved only by submitting. */
    photos: saved?.kind === 'claim' ? files : files.filter((file) => saved?.files.some((kept) => kept.id === file.id)),
    room: MAX_PHOTOS_AT_ONCE - files.length,
    odometerKm: typed.odometerKm,
    addPhotos(picked: PickedFile[]) {
      const keep = async () => {
        const kept = await queue.keepFiles(picked);
        setFiles([...form.getValues('files'), ...kept]);
      };
      keeping.current = keeping.current.then(keep).catch(showFailure);
    },
    removePhoto: (photo: { id: string }) => setFiles(files.filter((file) => file.id !== photo.id)),
    /** Resolves once the claim and its photos are on disk. */
    async submit(submitted: ClaimValues) {
      await keeping.current;
      const report = claimReportSchema.parse(typedIn(submitted));
      await queue.add({ ...place, kind: 'claim', report, files: form.getValues('files') }, id);
    },
  };
}
