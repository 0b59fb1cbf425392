import { router } from 'expo-router';

import { t } from '@/i18n';

import { IconButton } from '@/components/ui/IconButton';

export function ProfileButton() {
  return <IconButton icon="person" label={t.account.profile.title} onPress={() => router.push('/profile')} />;
}
