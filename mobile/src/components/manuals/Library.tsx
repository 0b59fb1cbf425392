import type { Asset, Manual, ManualSuggestions } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { useEarlierEditions } from '@/hooks/useManualEditions';
import { useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { QueuedDocumentCard } from '@/components/documents/QueuedDocumentCard';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { EmptyState } from '@/components/ui/States';
import { ManualCard } from './ManualCard';
import { SavedPlaces } from './SavedPlaces';
import { MakerCard, NearMisses } from './Suggestions';

interface Props {
  asset: Asset;
  manuals: Manual[];
  suggestions: ManualSuggestions | undefined;
}

const { list, none } = t.manuals;

/** An asset's manuals and saved pages or, when the catalog has none for it, where else to look. */
export function Library({ asset, manuals, suggestions }: Props) {
  const { id, year, make, model, vin } = asset;
  const queued = useQueued('document', id).filter(({ category }) => category === 'manual');
  const earlier = useEarlierEditions(id, manuals) ?? [];
  const add = () => router.push({ pathname: '/asset/[id]/add-document', params: { id, category: 'manual' } });
  const elsewhere = manuals.some(({ kind, differs }) => kind === 'owners_manual' && !differs) ? undefined : suggestions;

  return (
    <>
      {manuals.length + queued.length === 0 ? (
        <EmptyState
          icon="manual"
          title={none.title}
          message={none.body(`${year} ${make} ${model}`)}
          action={{ label: none.add, icon: 'add', onPress: add }}
        />
      ) : (
        <Section
          title={list.title}
          action={{ label: list.add, 'aria-label': list.addLabel, icon: 'add', onPress: add }}
        >
          <Column gap="gap">
            {manuals.map((manual) => (
              <ManualCard
                key={manual.id}
                assetId={id}
                manual={manual}
                earlier={earlier.find((edition) => edition.id === manual.id)}
              />
            ))}
            {queued.map((entry) => (
              <QueuedDocumentCard key={entry.id} entry={entry} />
            ))}
          </Column>
        </Section>
      )}
      <SavedPlaces assetId={id} manuals={manuals} earlier={earlier} />
      {elsewhere?.makerPage && <MakerCard vin={vin} page={elsewhere.makerPage} />}
      {!!elsewhere?.nearMisses.length && <NearMisses assetId={id} manuals={elsewhere.nearMisses} />}
    </>
  );
}
