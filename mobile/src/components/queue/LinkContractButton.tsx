import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useAssets } from '@/hooks/useAssets';
import { t } from '@/i18n';

/** For an unsent claim whose contract was unlinked. It draws nothing if the asset is gone too. */
export function LinkContractButton({ assetId }: { assetId: string }) {
  if (!useAssets().data?.some(({ id }) => id === assetId)) return null;
  return <Button compact label={t.queue.linkContract} onPress={() => router.push(`/asset/${assetId}/link-contract`)} />;
}
