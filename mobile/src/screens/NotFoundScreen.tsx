import { DeadEnd } from '@/components/shell/DeadEnd';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export function NotFoundScreen() {
  return (
    <Screen title={t.common.appName}>
      <DeadEnd {...t.common.notFound} />
    </Screen>
  );
}
