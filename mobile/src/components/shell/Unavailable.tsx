import { router } from 'expo-router';

import { t } from '@/i18n';

import { EmptyState } from '@/components/ui/States';

/** The "not found" state, for a link to a missing record. */
export function Unavailable({ title, body }: { title: string; body: string }) {
  const action = { label: t.common.toGarage, onPress: () => router.dismissTo('/') };
  return <EmptyState icon="unknown" tone="neutral" title={title} message={body} action={action} />;
}
