import type { Asset } from '@warranty-garage/domain';

import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWarrantyAnswer } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { Answers, YES_OR_NO } from './Answers';
import { InServiceDateForm } from './InServiceDateForm';

const words = t.warranty.inService;

function guidance({ boughtNew, purchaseDate }: Asset): string {
  if (boughtNew === null) return words.askNew;
  if (!boughtNew) return words.whereUsed;
  return purchaseDate === null ? words.whereNew : words.offerPurchase;
}

/** The purchase date is offered only to a first owner. On a used asset it would overstate the cover. */
export function InServiceQuestion({ asset }: { asset: Asset }) {
  const { mutate, isPending, error } = useWarrantyAnswer(asset.id);

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="title">{words.title}</Text>
        <Text tone="muted">{guidance(asset)}</Text>
      </Column>
      {asset.boughtNew === null ? (
        <Answers options={YES_OR_NO} isSaving={isPending} onAnswer={(boughtNew) => mutate({ boughtNew })} />
      ) : (
        <InServiceDateForm asset={asset} suggested={asset.boughtNew ? asset.purchaseDate : null} />
      )}
      {error && <Notice tone="bad" message={errorMessage(error)} />}
    </HeroCard>
  );
}
