import type { Asset, Manual } from '@warranty-garage/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Library } from '@/components/manuals/Library';
import { Remark } from '@/components/manuals/Remark';
import { SearchResults } from '@/components/manuals/SearchResults';
import { Topics } from '@/components/manuals/Topics';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchBox } from '@/components/ui/SearchBox';
import { QueryState } from '@/components/ui/States';
import { space } from '@/constants/theme';
import { useManualIndex } from '@/hooks/useManualIndex';
import { useManuals, useManualSuggestions } from '@/hooks/useManuals';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

const NO_MANUALS: Manual[] = [];
/** Too little to search for. */
const LONE_LETTER = /^[a-z]$/i;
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

function Manuals({ asset }: { asset: Asset }) {
  const list = useManuals(asset.id);
  const suggestions = useManualSuggestions(asset.id);
  const onRefresh = useRefresh(list, suggestions);
  const manuals = list.data ?? NO_MANUALS;
  const search = useManualIndex(asset.id, manuals);
  const [text, setText] = useSearchText();
  const query = useDeferredValue(text.trim().replace(LONE_LETTER, ''));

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
          <QueryState query={list}>
            {() => (
              <>
                {query ? <Notice icon="search" message={words.impossible(query)} /> : null}
                {search.canSearch && <Topics type={asset.type} onChoose={setText} />}
                {search.canSearch && <Readiness isKept={search.worksOffline} />}
                <Library asset={asset} manuals={manuals} suggestions={suggestions.data} />
              </>
            )}
          </QueryState>
        </ScrollBody>
      )}
    </>
  );
}

const Readiness = ({ isKept }: { isKept: boolean }) => (
  <Remark icon={isKept ? 'kept' : 'download'} tone={isKept ? 'good' : 'muted'}>
    {isKept ? words.worksOffline : words.notHere}
  </Remark>
);

export const ManualsScreen = () => (
  <AssetScreen title={t.common.tabs.manuals}>{(asset) => <Manuals asset={asset} />}</AssetScreen>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.xs, paddingTop: space.sm },
});
