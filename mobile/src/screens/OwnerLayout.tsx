import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { PlainStack } from '@/components/shell/PlainStack';
import { OverlayHost } from '@/components/ui/Overlay';
import { AccountProvider } from '@/context/AccountProvider';
import { UserProvider } from '@/context/UserProvider';
import { session } from '@/services/session/session';
import { destination } from '@/services/session/sign-in';

import { BackgroundWork } from './BackgroundWork';

/** Sends a visitor to Welcome. A link that they followed is remembered for after sign-in. */
function ToWelcome({ remember }: { remember: boolean }) {
  const [href] = useState(useUnstableGlobalHref());
  useEffect(() => destination.setState(remember ? href : '/'), [href, remember]);
  return <Redirect href="/welcome" />;
}

/** Every screen that needs an account sits under this. */
export function OwnerLayout() {
  const state = useStore(session);
  if (state.status === 'restoring') return null;
  if (state.status === 'signedOut') return <ToWelcome remember={state.reason !== 'left'} />;
  return (
    <AccountProvider key={state.account.id} account={state.account}>
      <UserProvider>
        <OverlayHost>
          <PlainStack />
        </OverlayHost>
      </UserProvider>
      <BackgroundWork />
    </AccountProvider>
  );
}
