import { zodResolver } from '@hookform/resolvers/zod';
import type { AssetDocument } from '@warranty-garage/domain';
import { documentChangesSchema } from '@warranty-garage/domain/schemas';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/form/PickerField';
import { submitWith } from '@/components/ui/form/submit';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useDocumentChanges } from '@/hooks/useDocuments';
import { t } from '@/i18n';

import { asCategory, CATEGORY_CHOICES } from './categories';

export function RenameForm({ document, onDone }: { document: AssetDocument; onDone: () => void }) {
  const { update } = useDocumentChanges(document);
  const form = useForm({
    resolver: zodResolver(documentChangesSchema),
    defaultValues: { title: document.title, category: asCategory(document.category) },
  });
  const { errors, isSubmitting } = form.formState;

  const save = submitWith(form, async (changes) => {
    await update(changes);
    showToast(t.documents.renamed);
    onDone();
  });

  return (
    <>
      <TextField
        control={form.control}
        name="title"
        label={t.documents.form.title}
        autoFocus
        onSubmitEditing={() => void save()}
      />
      {document.url === null && (
        <PickerField
          control={form.control}
          name="category"
          label={t.documents.form.category}
          options={CATEGORY_CHOICES}
        />
      )}
      {errors.root && <Notice tone="bad" message={errors.root.message} />}
      <Button label={t.common.save} busy={isSubmitting} onPress={save} />
    </>
  );
}
