import { ClaimList } from '@/components/claims/ClaimList';
import { AssetScreen } from '@/components/shell/AssetScreen';
import { t } from '@/i18n';

export function ClaimsScreen() {
  return <AssetScreen title={t.common.tabs.coverage}>{(asset) => <ClaimList asset={asset} />}</AssetScreen>;
}
