import { Unavailable } from '@/components/shell/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export function NotFoundScreen() {
  return (
    <Screen title={t.common.appName}>
      <Unavailable {...t.common.notFound} />
    </Screen>
  );
}
