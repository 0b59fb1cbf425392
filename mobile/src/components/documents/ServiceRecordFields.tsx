import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/form/DateField';
import { NumberField } from '@/components/ui/form/NumberField';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

import type { TypedService } from './document-form';

const words = t.documents.form;

export function ServiceRecordFields<Values extends TypedService>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}) {
  const field = (name: keyof TypedService) => ({
    control,
    name: name as FieldPath<Values>,
    label: words[name],
    optional: true,
  });
  return (
    <>
      <DateField {...field('serviceDate')} max={useToday()} />
      <NumberField {...field('odometer')} unit={useFormat().distanceUnit} />
    </>
  );
}
