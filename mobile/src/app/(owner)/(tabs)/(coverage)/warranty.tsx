import { AssetScreen } from '@/components/shell/AssetScreen';
import { t } from '@/i18n';

export default function Route() {
  return <AssetScreen title={t.common.tabs.coverage}>{() => null}</AssetScreen>;
}
