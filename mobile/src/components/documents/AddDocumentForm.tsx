import { zodResolver } from '@hookform/resolvers/zod';
import { type Asset, type GloveboxCategory, MAX_DOCUMENT_MB, withoutExtension } from '@warranty-garage/domain';
import { MAX_DOCUMENTS_PER_ASSET } from '@warranty-garage/domain/schemas';
import { useRef, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/form/Field';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { PickerField } from '@/components/ui/form/PickerField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { useAssetName } from '@/hooks/useAssetName';
import { useDocuments } from '@/hooks/useDocuments';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';
import { shownOdometer, typedOdometerKm } from '@/lib/odometer-field';
import type { PickedFile } from '@/services/device/picked-file';
import type { EntryOf } from '@/services/sync/queue';

import { CATEGORY_CHOICES } from './categories';
import { ChosenFile } from './ChosenFile';
import { type CheckedDocument, documentFormSchema, isLink, type TypedDocument } from './document-form';
import { FileSources } from './FileSources';
import { ServiceRecordFields } from './ServiceRecordFields';

const words = t.documents.form;
const SOURCES = [
  { value: 'file', label: words.file },
  { value: 'link', label: words.url },
] as const;

interface Props {
  asset: Asset;
  category?: GloveboxCategory;
  /** An upload that the server refused. Saving takes its place in the queue. */
  refused?: EntryOf<'document'>;
}

export function AddDocumentForm({ asset, category, refused }: Props) {
  const nameOf = useAssetName();
  const queue = useQueue();
  const online = useOnline();
  const unit = useMe().distanceUnit;
  const isFull = (useDocuments(asset.id).data?.length ?? 0) >= MAX_DOCUMENTS_PER_ASSET;
  const [itemId] = useState(() => refused?.id ?? queue.newId());
  const form = useForm<TypedDocument, unknown, CheckedDocument>({
    resolver: zodResolver(documentFormSchema),
    defaultValues: {
      file: refused?.files[0] ?? null,
      source: refused?.url ? 'link' : 'file',
      url: refused?.url ?? '',
      title: refused?.title ?? '',
      category: refused?.category ?? category ?? '',
      serviceDate: refused?.serviceDate ?? null,
      odometer: shownOdometer(refused?.odometerKm ?? null, unit),
    },
  });
  const { control } = form;
  const file = useController({ control, name: 'file' });
  const source = useController({ control, name: 'source' }).field;
  const chosenCategory = useWatch({ control, name: 'category' });

  const suggestedTitle = useRef(withoutExtension(refused?.files[0]?.name ?? ''));
  const picker = useFilePicker(itemId, { onPicked: ([picked]) => picked && takeFile(picked) });

  /** The title follows the file's name until the owner types another. */
  function takeFile(picked: PickedFile) {
    file.field.onChange(picked);
    const title = form.getValues('title');
    if (title.trim() !== '' && title !== suggestedTitle.current) return;
    suggestedTitle.current = withoutExtension(picked.name);
    form.setValue('title', suggestedTitle.current, { shouldValidate: true });
  }

  function switchToLink() {
    form.setValue('category', 'manual', { shouldValidate: true });
    source.onChange('link');
  }

  async function save({ file: chosen, odometer, ...fields }: CheckedDocument) {
    const files = chosen === null ? [] : 'uri' in chosen ? await queue.keepFiles([chosen]) : [chosen];
    await queue.add(
      { kind: 'document', assetId: asset.id, ...fields, odometerKm: typedOdometerKm(odometer, unit), files },
      itemId,
    );
    if (!online) showToast(words.queued);
    goBack('/glovebox');
  }

  return (
    <FormScreen
      form={form}
      eyebrow={nameOf(asset)}
      title={t.documents.add}
      back="/glovebox"
      submitLabel={words.submit}
      onSubmit={save}
    >
      {isFull && <Notice tone="warning" message={t.documents.full(MAX_DOCUMENTS_PER_ASSET)} />}
      {chosenCategory === 'manual' && (
        <SegmentedControl label={words.source} options={SOURCES} value={source.value} onChange={source.onChange} />
      )}
      {isLink({ category: chosenCategory, source: source.value }) ? (
        <TextField
          control={control}
          name="url"
          label={words.urlLabel}
          hint={words.urlHint}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <Field
          label={words.file}
          hint={file.field.value ? undefined : words.fileHint(MAX_DOCUMENT_MB)}
          error={file.fieldState.error?.message}
        >
          {file.field.value ? (
            <ChosenFile file={file.field.value} onRemove={() => file.field.onChange(null)} />
          ) : (
            <FileSources picker={picker} onUseLink={switchToLink} />
          )}
        </Field>
      )}
      <TextField control={control} name="title" label={words.title} />
      <PickerField control={control} name="category" label={words.category} options={CATEGORY_CHOICES} />
      {chosenCategory === 'service_record' && <ServiceRecordFields control={control} />}
    </FormScreen>
  );
}
