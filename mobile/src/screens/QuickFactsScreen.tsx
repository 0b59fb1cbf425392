import type { Asset, Manual } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { factGroups, FactSection } from '@/components/manuals/QuickFacts';
import { NoTextYet } from '@/components/manuals/SearchResults';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EmptyState, QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useManualIndex } from '@/hooks/useManualIndex';
import { useManuals } from '@/hooks/useManuals';
import { t } from '@/i18n';

const words = t.manuals.facts;

function QuickFacts({ asset, manuals }: { asset: Asset; manuals: Manual[] }) {
  const search = useManualIndex(asset.id, manuals);
  if (search.canSearch && search.loaded.length === 0) return <NoTextYet {...search} />;
  const groups = factGroups(manuals, search);
  return (
    <ScrollBody>
      {groups.length > 0 ? (
        <Text tone="muted">{words.intro}</Text>
      ) : (
        <EmptyState
          icon="manual"
          tone="neutral"
          title={words.none}
          message={words.noneBody}
          action={{ label: words.toManuals, onPress: () => router.navigate('/manuals') }}
        />
      )}
      {groups.map((group) => (
        <FactSection key={group.kind} assetId={asset.id} {...group} />
      ))}
    </ScrollBody>
  );
}

const AssetFacts = ({ asset }: { asset: Asset }) => (
  <QueryState query={useManuals(asset.id)}>{(manuals) => <QuickFacts asset={asset} manuals={manuals} />}</QueryState>
);

export const QuickFactsScreen = () => (
  <AssetScreen title={words.title} back="/manuals">
    {(asset) => <AssetFacts asset={asset} />}
  </AssetScreen>
);
