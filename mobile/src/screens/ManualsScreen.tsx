import { useQuery } from '@tanstack/react-query';
import type { Asset, Manual } from '@warranty-garage/domain';
import { unsearchablePageCount } from '@warranty-garage/domain/manuals/page-ranges';
import { hasSubject } from '@warranty-garage/domain/manuals/search/query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Library } from '@/components/manuals/Library';
import { factGroups, QuickFactsLink } from '@/components/manuals/QuickFacts';
import { Remark } from '@/components/manuals/Remark';
import { SearchResults } from '@/components/manuals/SearchResults';
import { Topics } from '@/components/manuals/Topics';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchBox } from '@/components/ui/SearchBox';
import { QueryState } from '@/components/ui/States';
import { space } from '@/constants/theme';
import { useSearchedEditions } from '@/hooks/useManualEditions';
import { type ManualSearch, useManualIndex } from '@/hooks/useManualIndex';
import { placesQuery } from '@/hooks/useManualPlaces';
import { useManuals, useManualSuggestions } from '@/hooks/useManuals';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const NOT_LOADED: Manual[] = [];
const words = t.manuals.search;

/** A link's `?q=` fills the box until the owner types. It is dropped then, so that the same link works again. */
function useSearchText(): [string, (text: string) => void] {
  const { q } = useLocalSearchParams();
  const [typed, setTyped] = useState('');
  function change(text: string) {
    setTyped(text);
    if (q !== undefined) router.setParams({ q: undefined });
  }
  return [typeof q === 'string' ? q : typed, change];
}

interface SearchableProps {
  asset: Asset;
  manuals: Manual[];
  search: ManualSearch;
  onRefresh: () => Promise<unknown>;
  /** What shows while nothing is searched for. */
  children: ReactNode;
}

/** Holds the typed text apart from the queries, so that a keystroke draws only the box and the results. */
function Searchable({ asset, manuals, search, onRefresh, children }: SearchableProps) {
  const [text, setText] = useSearchText();
  const query = hasSubject(text) ? text.trim() : '';

  return (
    <>
      {search.canSearch && (
        <View style={styles.search}>
          <SearchBox label={words.label} value={text} onChangeText={setText} />
        </View>
      )}
      {search.canSearch && query ? (
        <ScrollBody key="results" keyboardDismissMode="on-drag">
          <SearchResults asset={asset} manuals={manuals} query={query} search={search} onSearch={setText} />
        </ScrollBody>
      ) : (
        <ScrollBody onRefresh={onRefresh}>
          {query && manuals !== NOT_LOADED ? <Notice icon="search" message={words.impossible(query)} /> : null}
          {search.canSearch && <Topics type={asset.type} onChoose={setText} />}
          <QuickFactsLink groups={factGroups(manuals, search)} />
          {search.canSearch && (
            <Readiness isCached={search.worksOffline} skippedPages={unsearchablePageCount(manuals)} />
          )}
          {children}
        </ScrollBody>
      )}
    </>
  );
}

function Manuals({ asset }: { asset: Asset }) {
  const list = useManuals(asset.id);
  const suggestions = useManualSuggestions(asset.id);
  const manuals = list.data ?? NOT_LOADED;
  const places = useQuery({ ...placesQuery, refetchOnMount: false });
  const searched = useSearchedEditions(asset.id, manuals);
  const search = useManualIndex(asset.id, searched);
  return (
    <Searchable asset={asset} manuals={searched} search={search} onRefresh={useRefresh(list, suggestions, places)}>
      <QueryState query={list}>
        {() => <Library asset={asset} manuals={manuals} suggestions={suggestions.data} />}
      </QueryState>
    </Searchable>
  );
}

const Readiness = ({ isCached, skippedPages }: { isCached: boolean; skippedPages: number }) => (
  <Remark icon={isCached ? 'kept' : 'download'} tone={isCached ? 'good' : 'muted'}>
    {isCached ? words.worksOffline(skippedPages) : words.notHere}
  </Remark>
);

export const ManualsScreen = () => (
  <AssetScreen title={t.common.tabs.manuals}>{(asset) => <Manuals asset={asset} />}</AssetScreen>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs, paddingTop: space.sm },
});
