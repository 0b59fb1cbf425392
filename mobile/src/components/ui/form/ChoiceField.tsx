import { type FieldValues, useController } from 'react-hook-form';

import type { Choice } from '@/components/ui/choices';
import { FilterPills } from '@/components/ui/FilterPills';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Choice<unknown>[];
}

/** A few choices, all in view. */
export function ChoiceField<Values extends FieldValues>({ control, name, options, ...labels }: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <FilterPills wrap label={labels.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
