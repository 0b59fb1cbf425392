import {
  type Claim,
  isPhoto,
  MAX_CLAIM_PHOTOS,
  MAX_DOCUMENT_MB,
  MAX_MESSAGE_LENGTH,
  mayAskReview,
  openRequestOf,
  refusalOf,
} from '@warranty-garage/domain';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { PhotoGrid } from '@/components/claims/photos/PhotoGrid';
import { FileSources } from '@/components/documents/FileSources';
import { PickProblemNotice } from '@/components/documents/PickProblemNotice';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/form/Field';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { useMessageForm } from '@/hooks/useMessageForm';
import { t } from '@/i18n';
import type { Message } from '@/services/sync/records';

import { GloveboxPicker } from './GloveboxPicker';

const words = t.claims.message;

function Attachment({ name, onRemove }: { name: string; onRemove: () => unknown }) {
  return (
    <Row gap="xs">
      <Column grow>
        <ListRow icon="attach" title={name} />
      </Column>
      <IconButton plain icon="close" tone="muted" label={words.remove(name)} onPress={onRemove} />
    </Row>
  );
}

export function MessageForm({ claim, draftId }: { claim: Claim; draftId?: string }) {
  const navigation = useNavigation();
  const { form, files, documents, room, picker, removeFile, send } = useMessageForm(claim, draftId);
  const [isChoosing, setChoosing] = useState(false);
  const request = openRequestOf(claim);
  const reviewed = mayAskReview(claim) ? refusalOf(claim) : undefined;
  const photos = files.filter(({ mimeType }) => isPhoto(mimeType));
  const back = `/claims/${claim.id}` as const;

  function setDocuments(chosen: Message['documents']) {
    form.clearErrors();
    form.setValue('documents', chosen);
  }

  async function sendAndLeave() {
    if ((await send()) && navigation.isFocused()) goBack(back);
  }

  const attachments = [
    ...files
      .filter((file) => !photos.includes(file))
      .map(({ id, name }) => <Attachment key={id} name={name} onRemove={() => removeFile(id)} />),
    ...documents.map(({ id, title }) => (
      <Attachment key={id} name={title} onRemove={() => setDocuments(documents.filter((each) => each.id !== id))} />
    )),
  ];

  return (
    <FormScreen
      form={form}
      eyebrow={`${claim.claimNumber} · ${claim.productName}`}
      title={reviewed ? words.review : request ? words.reply : words.title}
      back={back}
      submitLabel={words.send}
      keepsDraft
      onSubmit={sendAndLeave}
    >
      {request?.note ? <Notice icon="message" title={words.asked} message={request.note} /> : null}
      {reviewed && <Notice tone="neutral" title={words.reasonGiven} message={reviewed.note} />}
      <TextField
        multiline
        control={form.control}
        name="text"
        label={words.text}
        placeholder={reviewed && words.reviewExample}
        countTo={MAX_MESSAGE_LENGTH}
      />
      <Field
        optional
        label={words.files}
        hint={room > 0 ? t.documents.form.fileHint(MAX_DOCUMENT_MB) : t.claims.detail.full(MAX_CLAIM_PHOTOS)}
      >
        <Column>
          {photos.length > 0 && <PhotoGrid photos={photos} onRemove={({ id }) => void removeFile(id)} />}
          {attachments.length > 0 && <RowsCard>{attachments}</RowsCard>}
          {room > 0 ? <FileSources picker={picker} /> : <PickProblemNotice problem={picker.problem} />}
          {room > 0 && (
            <Button variant="secondary" icon="glovebox" label={words.fromGlovebox} onPress={() => setChoosing(true)} />
          )}
        </Column>
      </Field>
      {isChoosing && (
        <GloveboxPicker
          assetId={claim.assetId}
          chosen={documents}
          limit={room + documents.length}
          onAttach={setDocuments}
          onClose={() => setChoosing(false)}
        />
      )}
    </FormScreen>
  );
}
