import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { LoadingState } from '@/components/ui/States';
import { t } from '@/i18n';
import { finishSignIn } from '@/services/session/sign-in';

/** The sign-in redirect URI. Welcome then shows any error, or redirects. */
export function AuthCallbackScreen() {
  const { code, state } = useLocalSearchParams();
  useEffect(() => {
    void finishSignIn({ code, state }).then(() => router.dismissTo('/welcome'));
  }, [code, state]);
  return <LoadingState label={t.account.welcome.signingIn} />;
}
