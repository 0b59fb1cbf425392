import type { Asset, Day } from '@warranty-garage/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateInput } from '@/components/ui/form/DateInput';
import { Field } from '@/components/ui/form/Field';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWarrantyAnswer } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { inServiceWarningText } from '@/lib/asset-warnings';
import { errorMessage, isApiError } from '@/services/api/errors';

const words = t.warranty.inService;

interface Props {
  asset: Asset;
  /** Shown until the owner picks another. */
  suggested: Day | null;
  onSaved?: () => void;
}

export function InServiceDateForm({ asset, suggested, onSaved }: Props) {
  const format = useFormat();
  const today = useToday();
  const { mutate, isPending, error } = useWarrantyAnswer(asset.id);
  const [typed, setTyped] = useState<Day | null>();
  const inServiceDate = typed === undefined ? suggested : typed;
  const dateError = isApiError(error) ? error.fieldErrors[0]?.message : undefined;
  const warning = inServiceWarningText({ ...asset, inServiceDate });

  return (
    <>
      <Field label={words.label} error={dateError}>
        <DateInput label={words.label} value={inServiceDate} max={today} invalid={!!dateError} onChange={setTyped} />
      </Field>
      {warning && <Notice tone="warning" message={warning} />}
      {inServiceDate !== null && (
        <Button
          label={(warning ? words.useAnyway : words.use)(format.day(inServiceDate))}
          variant={warning ? 'secondary' : 'primary'}
          busy={isPending}
          onPress={() => mutate({ inServiceDate }, { onSuccess: onSaved })}
        />
      )}
      {error && !dateError && <Notice tone="bad" message={errorMessage(error)} />}
    </>
  );
}
