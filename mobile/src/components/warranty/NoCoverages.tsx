import type { Asset, TypicalTerms } from '@warranty-garage/domain';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useApplyTypicalTerms } from '@/hooks/useWarranty';
import { t } from '@/i18n';
import { describeAsset } from '@/lib/asset-text';
import { coverageName, limitsInWords } from '@/lib/coverage-text';
import { errorMessage } from '@/services/api/errors';

import { openCoverageForm } from './coverage-route';
import { KIND_ICONS } from './status-styles';

/** Offers the typical terms where there are some, and otherwise the form. */
export function NoCoverages({ asset, typical }: { asset: Asset; typical?: TypicalTerms }) {
  const format = useFormat();
  const { mutate, isPending, error } = useApplyTypicalTerms(asset.id);
  const offer = [...(typical?.restorable ?? []), ...(typical?.terms ?? [])];
  const add = () => openCoverageForm(asset.id);

  if (offer.length === 0) {
    const { title, body } = t.warranty.empty;
    return (
      <EmptyState
        icon="warranty"
        title={title}
        message={body}
        action={{ label: t.warranty.add, icon: 'add', onPress: add }}
      />
    );
  }

  const words = t.warranty.offer;
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="heading">{words.title(describeAsset(asset))}</Text>
        <Text tone="muted">{words.body}</Text>
      </Column>
      <Column gap="none">
        {offer.map((term) => (
          <ListRow
            key={term.kind}
            icon={KIND_ICONS[term.kind]}
            title={coverageName(term)}
            subtitle={limitsInWords(term, format, true)}
          />
        ))}
      </Column>
      {error && <Notice tone="bad" message={errorMessage(error)} />}
      <Button label={words.accept} busy={isPending} onPress={() => mutate({ restore: true })} />
      <Button label={words.decline} variant="plain" onPress={add} />
    </HeroCard>
  );
}
