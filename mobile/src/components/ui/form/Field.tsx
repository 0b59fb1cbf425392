import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { t } from '@/i18n';

import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldLabels {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

interface Props extends FieldLabels {
  error?: string;
  /** At the end of the label's line, such as a character count. */
  note?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({
  label,
  hint,
  optional,
  error,
  note = optional ? t.common.optional : undefined,
  children,
}: Props) {
  return (
    <Column gap="xs">
      <Row between wrap gap="xs">
        <Text variant="label">{label}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Row>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="error" tone="bad" size={16} filled />
          <Column grow>
            <ErrorText variant="caption">{error}</ErrorText>
          </Column>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
