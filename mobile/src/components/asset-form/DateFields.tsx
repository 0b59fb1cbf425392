import { useWatch } from 'react-hook-form';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { inServiceWarningText } from '@/lib/asset-warnings';

import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DateField } from '@/components/ui/form/DateField';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { AssetFormState } from './asset-form';

const words = t.garage.form;

const CONDITIONS = [
  { value: true, label: words.conditions.new },
  { value: false, label: words.conditions.used },
];

export function DateFields({ form }: { form: AssetFormState }) {
  const { control } = form;
  const today = useToday();
  const [year, boughtNew, purchaseDate, inServiceDate] = useWatch({
    control,
    name: ['year', 'boughtNew', 'purchaseDate', 'inServiceDate'],
  });
  const warning = inServiceWarningText({ year, purchaseDate, inServiceDate });
  // A used asset's warranty started with its first owner, so its purchase date would overstate what is left.
  const offerPurchaseDate = boughtNew === true && purchaseDate !== null && inServiceDate === null;
  const copyPurchaseDate = () => form.setValue('inServiceDate', purchaseDate, { shouldDirty: true });

  return (
    <Section title={words.dates}>
      <Column gap="md">
        <ChoiceField control={control} name="boughtNew" label={words.boughtNew} options={CONDITIONS} optional />
        <DateField control={control} name="purchaseDate" label={words.purchaseDate} max={today} optional />
        <DateField
          control={control}
          name="inServiceDate"
          label={words.inServiceDate}
          hint={words.inServiceHint}
          max={today}
          optional
        />
        {warning && <Notice tone="warning" message={warning} />}
        {offerPurchaseDate && (
          <Button compact variant="secondary" label={words.usePurchaseDate} onPress={copyPurchaseDate} />
        )}
      </Column>
    </Section>
  );
}
