import type { Asset, Day } from '@warranty-garage/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { DateInput } from '@/components/ui/form/DateInput';
import { Field } from '@/components/ui/form/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWarrantyAnswer } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { errorMessage, isApiError } from '@/services/api/errors';

import { Answers, YES_OR_NO } from './Answers';

const words = t.warranty.inService;

function guidance({ boughtNew, purchaseDate }: Asset): string {
  if (boughtNew === null) return words.askNew;
  if (!boughtNew) return words.whereUsed;
  return purchaseDate === null ? words.whereNew : words.offerPurchase;
}

/** The purchase date is offered only to a first owner. On a used asset it would overstate the cover. */
export function InServiceQuestion({ asset }: { asset: Asset }) {
  const format = useFormat();
  const today = useToday();
  const { mutate, isPending, error } = useWarrantyAnswer(asset.id);
  const [typed, setTyped] = useState<Day | null>();
  const offered = asset.boughtNew ? asset.purchaseDate : null;
  const day = typed === undefined ? offered : typed;
  const dateError = isApiError(error) ? error.fieldErrors[0]?.message : undefined;

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="title">{words.title}</Text>
        <Text tone="muted">{guidance(asset)}</Text>
      </Column>
      {asset.boughtNew === null ? (
        <Answers options={YES_OR_NO} isSaving={isPending} onAnswer={(boughtNew) => mutate({ boughtNew })} />
      ) : (
        <Field label={words.label} error={dateError}>
          <DateInput label={words.label} value={day} max={today} invalid={!!dateError} onChange={setTyped} />
        </Field>
      )}
      {day !== null && (
        <Button label={words.use(format.day(day))} busy={isPending} onPress={() => mutate({ inServiceDate: day })} />
      )}
      {error && !dateError && <Notice tone="bad" message={errorMessage(error)} />}
    </HeroCard>
  );
}
