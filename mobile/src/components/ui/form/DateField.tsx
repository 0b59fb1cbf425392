import type { Day } from '@warranty-garage/domain';
import { type FieldValues, useController } from 'react-hook-form';

import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';

/** Holds a calendar day, or null. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values> & { min?: Day; max?: Day }) {
  const { control, name, min, max, ...labels } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <DateInput
        label={labels.label}
        value={field.value || null}
        min={min}
        max={max}
        clearable={labels.optional}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </Field>
  );
}
