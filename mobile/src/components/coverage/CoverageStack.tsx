import { useAssets } from '@/hooks/useAssets';
import { useRefresh } from '@/hooks/useRefresh';

import { TabStack } from '@/components/shell/TabStack';

export function CoverageStack() {
  // Contracts and claims are fetched for the whole garage, so no 404 would show that the asset was deleted elsewhere.
  useRefresh(useAssets());
  return <TabStack lists={['warranty', 'contracts/index', 'claims/index']} />;
}
