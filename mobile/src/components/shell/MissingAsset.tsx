import { useAssets } from '@/hooks/useAssets';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/i18n';

import { LoadingState, QueryState } from '@/components/ui/States';
import { Unavailable } from './Unavailable';

/** For a link to an asset that the cached garage lacks. It fetches the garage before it says so. */
export function MissingAsset() {
  const assets = useAssets();
  useRefresh(assets);
  return (
    <QueryState query={assets}>
      {() => (assets.isFetching ? <LoadingState /> : <Unavailable {...t.common.assetGone} />)}
    </QueryState>
  );
}
