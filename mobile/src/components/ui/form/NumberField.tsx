import { parseTypedNumber } from '@warranty-garage/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  unit?: string;
}

const parse = (text: string) => (text.trim() === '' ? null : (parseTypedNumber(text) ?? NaN));

/** Three decimals would read back as a group of thousands. */
const spell = (value: number | null) => (value === null || Number.isNaN(value) ? '' : String(Number(value.toFixed(2))));

/** Holds a number, null when blank, or NaN for text that is no number, which every schema refuses. */
export function NumberField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, optional, unit, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const number = (value ?? null) as number | null;

  function change(text: string) {
    setTyped(text);
    onChange(parse(text));
  }

  return (
    <Field label={label} hint={hint} optional={optional} error={error?.message}>
      <Input
        ref={ref}
        aria-label={unit ? `${label} (${unit})` : label}
        inputMode="decimal"
        maxLength={20}
        value={Object.is(parse(typed), number) ? typed : spell(number)}
        invalid={!!error}
        trailing={unit ? <Text tone="muted">{unit}</Text> : null}
        onChangeText={change}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}
