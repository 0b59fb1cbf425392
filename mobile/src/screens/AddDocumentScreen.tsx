import { useLocalSearchParams } from 'expo-router';

import { AddDocumentForm } from '@/components/documents/AddDocumentForm';
import { asCategory } from '@/components/documents/categories';
import { RouteAsset } from '@/components/shell/RouteAsset';
import { LoadingState } from '@/components/ui/States';
import { useIsQueueLoaded, useQueued } from '@/hooks/useQueue';

export function AddDocumentScreen() {
  const { id, category, item } = useLocalSearchParams<{ id: string; category?: string; item?: string }>();
  const loaded = useIsQueueLoaded();
  const refused = useQueued('document', id).find((entry) => entry.id === item && entry.refusal !== null);
  if (item !== undefined && !loaded) return <LoadingState />;
  return (
    <RouteAsset>
      {(asset) => <AddDocumentForm asset={asset} category={asCategory(category)} refused={refused} />}
    </RouteAsset>
  );
}
