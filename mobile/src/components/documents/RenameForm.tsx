import { zodResolver } from '@hookform/resolvers/zod';
import type { AssetDocument } from '@warranty-garage/domain';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { PickerField } from '@/components/ui/form/PickerField';
import { submitWith } from '@/components/ui/form/submit';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useDocumentChanges } from '@/hooks/useDocuments';
import { useMe } from '@/hooks/useMe';
import { t } from '@/i18n';
import { shownOdometer, typedOdometerKm } from '@/lib/odometer-field';

import { asCategory, CATEGORY_CHOICES } from './categories';
import { documentEditSchema } from './document-form';
import { ServiceRecordFields } from './ServiceRecordFields';

export function RenameForm({ document, onDone }: { document: AssetDocument; onDone: () => void }) {
  const { update } = useDocumentChanges(document);
  const unit = useMe().distanceUnit;
  const { title, serviceDate = null, odometerKm = null } = document;
  const form = useForm({
    resolver: zodResolver(documentEditSchema),
    defaultValues: {
      title,
      category: asCategory(document.category),
      serviceDate,
      odometer: shownOdometer(odometerKm, unit),
    },
  });
  const { errors, isSubmitting } = form.formState;
  const isServiceRecord = useWatch({ control: form.control, name: 'category' }) === 'service_record';

  const save = submitWith(form, async ({ odometer, serviceDate: day, ...changes }) => {
    const service = { serviceDate: day, odometerKm: typedOdometerKm(odometer, unit, odometerKm) };
    await update(isServiceRecord ? { ...changes, ...service } : changes);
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
      {isServiceRecord && <ServiceRecordFields control={form.control} />}
      {errors.root && <Notice tone="bad" message={errors.root.message} />}
      <Button label={t.common.save} busy={isSubmitting} onPress={save} />
    </>
  );
}
