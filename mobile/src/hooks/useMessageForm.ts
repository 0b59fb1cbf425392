import { type Claim, MAX_CLAIM_PHOTOS, mayAskReview } from '@warranty-garage/domain';
import { claimMessageSchema } from '@warranty-garage/domain/schemas';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';
import type { Message } from '@/services/sync/records';

import { useClaimFileCount } from './useClaimReplies';
import { useFilePicker } from './useFilePicker';
import { useDrafts, useQueue } from './useQueue';

/** A message's values and rules. Each change is saved as a draft, and the files are those on disk. */
export function useMessageForm(claim: Claim, draftId?: string) {
  const queue = useQueue();
  const drafts = useDrafts().filter(({ claimId }) => claimId === claim.id);
  const [id] = useState(() => (drafts.find((draft) => draft.id === draftId) ?? drafts[0])?.id ?? queue.newId());
  const { files = [], typed } = drafts.find((draft) => draft.id === id) ?? {};
  const place = { id, assetId: claim.assetId, contractId: claim.contractId, claimId: claim.id };

  const form = useForm<Message>({ defaultValues: { text: typed?.text ?? '', documents: typed?.documents ?? [] } });
  const documents = useWatch({ control: form.control, name: 'documents' });
  const showFailure = (error: unknown) => form.setError('root', { message: errorMessage(error) });
  const saveDraft = () => queue.saveDraft({ ...place, typed: form.getValues() });

  const values = JSON.stringify(useWatch({ control: form.control }));
  const lastSaved = useRef(values);
  useEffect(() => {
    if (values === lastSaved.current) return;
    lastSaved.current = values;
    saveDraft().catch(showFailure);
  });

  const room = MAX_CLAIM_PHOTOS - useClaimFileCount(claim) - files.length - documents.length;
  const picker = useFilePicker(id, {
    limit: room,
    onChosen() {
      form.clearErrors();
      return saveDraft();
    },
    onPicked: (picked) => queue.addDraftFiles(id, picked),
  });

  /** Waits for files that are being prepared. Resolves with true once the message is on disk. */
  async function send(): Promise<boolean> {
    if (!(await picker.wait())) {
      form.setError('root', { message: t.claims.message.filesNotAdded });
      return false;
    }
    const message = form.getValues();
    const kept = queue.getSnapshot().records.find((record) => record.id === id)?.files ?? [];
    const [photoIds, documentIds] = [kept, message.documents].map((list) => list.map((file) => file.id));
    const { error } = claimMessageSchema.safeParse({ text: message.text, photoIds, documentIds });
    if (error) form.setError('text', { message: error.issues[0]?.message });
    else
      await queue.submitMessage({
        ...place,
        ...message,
        asksReview: mayAskReview(claim),
        eventsSeen: claim.events.length,
      });
    return !error;
  }

  const removeFile = (fileId: string) => queue.removeDraftFile(id, fileId).catch(showFailure);
  return { form, files, documents, room, picker, removeFile, send };
}
