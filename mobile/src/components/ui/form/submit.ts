import type { FieldError } from '@warranty-garage/domain';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { errorMessage, isApiError } from '@/services/api/errors';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;

/** Puts each error beside its field. One that names no field of this form becomes the form's own error. */
function showFieldErrors<Values extends FieldValues>(form: Form<Values>, errors: FieldError[]): void {
  for (const { field, message } of errors) {
    const known = get(form.getValues(), field) !== undefined;
    form.setError(known ? (field as FieldPath<Values>) : 'root', { message });
  }
}

/** A submit handler whose failure shows on the form, with all that was typed kept. */
export function submitWith<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => unknown,
): () => Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      if (isApiError(error) && error.fieldErrors.length > 0) showFieldErrors(form, error.fieldErrors);
      else form.setError('root', { message: errorMessage(error) });
    }
  });
}
