import { type Asset, recentFirst, searchAssets } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useRecentAssetIds } from '@/hooks/useActiveAsset';
import { useAssets } from '@/hooks/useAssets';
import { SEARCH_ABOVE } from '@/hooks/useGarageView';
import { t } from '@/i18n';
import { suffixesOf } from '@/lib/asset-text';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { Touchable } from '@/components/ui/Touchable';
import { AssetSummary } from './AssetSummary';
import { NoMatch } from './NoMatch';

interface Props {
  activeId: string;
  onChoose: (assetId: string) => void;
  onLeave: () => void;
}

const NONE: Asset[] = [];

export function SwitcherMenu({ activeId, onChoose, onLeave }: Props) {
  const { data: assets = NONE } = useAssets();
  const recentIds = useRecentAssetIds();
  const [query, setQuery] = useState('');
  const suffixes = suffixesOf(assets).description;
  const shown = useMemo(() => searchAssets(recentFirst(assets, recentIds), query), [assets, recentIds, query]);

  const row = (asset: Asset) => (
    <Touchable testID="switcher-row" onPress={() => onChoose(asset.id)} style={styles.row}>
      <AssetSummary asset={asset} suffix={suffixes.get(asset.id)} active={asset.id === activeId} />
    </Touchable>
  );

  function add() {
    onLeave();
    router.push('/asset/new');
  }

  return (
    <>
      {assets.length > SEARCH_ABOVE ? (
        <>
          <View style={styles.search}>
            <SearchBox {...t.garage.search} value={query} onChangeText={setQuery} />
          </View>
          <View style={styles.longList}>
            <List
              data={shown}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => row(item)}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={NoMatch}
              keyboardShouldPersistTaps="handled"
            />
          </View>
        </>
      ) : (
        <ScrollView>
          {shown.map((asset, place) => (
            <View key={asset.id}>
              {place > 0 && <Divider />}
              {row(asset)}
            </View>
          ))}
        </ScrollView>
      )}
      <Divider />
      <Button label={t.garage.add} icon="add" variant="plain" onPress={add} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.gap },
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
  longList: { height: 480, flexShrink: 1 },
});
