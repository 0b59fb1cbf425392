import { Fragment } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LeaveGuard } from './LeaveGuard';
import { submitWith } from './submit';

interface Props<Values extends FieldValues, Output> extends Omit<ScreenProps, 'footer'> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** Saves and navigates away. If it rejects, the error shows on the form. */
  onSubmit: (values: Output) => unknown;
  /** For a form that keeps a draft, and so loses nothing on leaving. */
  keepsDraft?: boolean;
}

/** A page of fields, with its button kept in view above the keyboard. */
export function FormScreen<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { form, submitLabel = t.common.save, onSubmit, keepsDraft, back = '/', children, ...screen } = props;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } = useFormState({ control: form.control });
  const { root, ...fieldErrors } = errors;

  const footer = (
    <>
      {/* Mounted again after each try, so that a repeated error is announced again. */}
      {!isSubmitting && (
        <Fragment key={submitCount}>
          {root?.message ? <Notice tone="bad" message={root.message} /> : null}
          {submitCount > 0 && Object.keys(fieldErrors).length > 0 && (
            <ErrorText role={undefined} variant="caption" center>
              {t.common.errors.checkFields}
            </ErrorText>
          )}
        </Fragment>
      )}
      <Button label={submitLabel} busy={isSubmitting} onPress={submitWith(form, onSubmit)} />
    </>
  );

  return (
    <Screen {...screen} back={back} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
      <LeaveGuard active={isDirty && !keepsDraft && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
