import type { Asset, GloveboxCategory } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CATEGORY_CHOICES, CATEGORY_ICONS } from '@/components/documents/categories';
import { DocumentCard } from '@/components/documents/DocumentCard';
import { DocumentSheet } from '@/components/documents/DocumentSheet';
import { QueuedDocumentCard } from '@/components/documents/QueuedDocumentCard';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Button } from '@/components/ui/Button';
import { FilterPills } from '@/components/ui/FilterPills';
import { ListBody } from '@/components/ui/ListBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { space } from '@/constants/theme';
import { useDropDeletedFiles } from '@/hooks/useDocumentFiles';
import { useDocuments } from '@/hooks/useDocuments';
import { useQueued } from '@/hooks/useQueue';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const FILTERS = [{ value: null, label: t.documents.all }, ...CATEGORY_CHOICES];

function Nothing({ category }: { category: GloveboxCategory | null }) {
  if (category === null)
    return <EmptyState icon="glovebox" title={t.documents.empty.title} message={t.documents.empty.body} />;
  return (
    <EmptyState icon={CATEGORY_ICONS[category]} title={t.documents.emptyCategory(t.documents.categories[category])} />
  );
}

function Glovebox({ asset: { id } }: { asset: Asset }) {
  const documents = useDocuments(id);
  const allQueued = useQueued('document', id);
  const onRefresh = useRefresh(documents);
  const [category, setCategory] = useState<GloveboxCategory | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  useDropDeletedFiles(id, documents.isFetching ? undefined : documents.data);

  const all = documents.data ?? [];
  const isShown = (document: { category: string }) => category === null || document.category === category;
  const queued = allQueued.filter(isShown);
  const chosen = all.find((document) => document.id === chosenId);

  function add() {
    router.push({ pathname: '/asset/[id]/add-document', params: category ? { id, category } : { id } });
    // The new document shows on return, whichever category it is given.
    setCategory(null);
  }

  return (
    <>
      <ListBody
        data={all.filter(isShown)}
        keyExtractor={(document) => document.id}
        renderItem={({ item }) => <DocumentCard document={item} onMore={() => setChosenId(item.id)} />}
        onRefresh={onRefresh}
        header={
          <>
            {(all.length + allQueued.length > 0 || category !== null) && (
              <FilterPills label={t.documents.filter} options={FILTERS} value={category} onChange={setCategory} />
            )}
            {queued.map((entry) => (
              <QueuedDocumentCard key={entry.id} entry={entry} />
            ))}
          </>
        }
        ListEmptyComponent={
          <QueryState query={documents}>{() => queued.length === 0 && <Nothing category={category} />}</QueryState>
        }
      />
      <Button icon="add" label={t.documents.add} onPress={add} style={styles.add} />
      {chosen && <DocumentSheet document={chosen} onClose={() => setChosenId(null)} />}
    </>
  );
}

export const GloveboxScreen = () => (
  <AssetScreen title={t.common.tabs.glovebox}>{(asset) => <Glovebox asset={asset} />}</AssetScreen>
);

const styles = StyleSheet.create({ add: { marginHorizontal: space.md, marginVertical: space.gap } });
