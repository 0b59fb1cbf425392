import { t } from '@/i18n';

import { EmptyState } from '@/components/ui/States';

export function NoMatch() {
  return <EmptyState icon="search" tone="neutral" title={t.garage.noMatch.title} message={t.garage.noMatch.body} />;
}
