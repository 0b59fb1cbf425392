import { Button } from '@/components/ui/Button';
import type { Choice } from '@/components/ui/choices';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';

export const YES_OR_NO: Choice<boolean>[] = [
  { value: true, label: t.warranty.questions.yes },
  { value: false, label: t.warranty.questions.no },
];

interface Props<Value> {
  options: Choice<Value>[];
  isSaving: boolean;
  onAnswer: (value: Value) => void;
}

/** One tap answers and saves. */
export function Answers<Value>({ options, isSaving, onAnswer }: Props<Value>) {
  return (
    <Row wrap>
      {options.map(({ value, label }) => (
        <Button
          key={label}
          compact
          variant="secondary"
          label={label}
          disabled={isSaving}
          onPress={() => onAnswer(value)}
          style={FILLS_ITS_ROW}
        />
      ))}
    </Row>
  );
}

const FILLS_ITS_ROW = { flexGrow: 1 };
