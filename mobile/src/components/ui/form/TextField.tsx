import { characterCount } from '@warranty-garage/domain';
import { type FieldValues, useController } from 'react-hook-form';

import { t } from '@/i18n';

import { Input, type InputProps } from '@/components/ui/Input';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Shows how many of this many characters are used. */
  countTo?: number;
}

export function TextField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, optional, countTo, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? '');
  const count = countTo === undefined ? undefined : t.common.characters(characterCount(text), countTo);
  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message} note={count}>
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        invalid={!!error}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}
