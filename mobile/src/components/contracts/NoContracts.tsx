import type { Asset } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { t } from '@/i18n';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';

export const linkContractAction = ({ id }: Asset): ButtonProps => ({
  label: t.contracts.link.title,
  icon: 'link',
  onPress: () => router.push(`/asset/${id}/link-contract`),
});

export function NoContracts({ asset }: { asset: Asset }) {
  const { title, body } = t.contracts.empty;
  return <EmptyState icon="contract" title={title} message={body} action={linkContractAction(asset)} />;
}
