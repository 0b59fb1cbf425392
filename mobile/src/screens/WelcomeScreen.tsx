import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ProvidedBy } from '@/components/account/ProvidedBy';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { session } from '@/services/session/session';
import { destination, type SignInPage, signInProgress, startSignIn } from '@/services/session/sign-in';

const words = t.account.welcome;

const QUESTIONS = [
  { icon: 'dashboard', ...words.readings },
  { icon: 'coverage', ...words.coverage },
  { icon: 'claim', ...words.claims },
] as const;

export function WelcomeScreen() {
  const state = useStore(session);
  const { busy, error } = useStore(signInProgress);
  const [page, setPage] = useState<SignInPage>('sign-in');
  if (state.status === 'signedIn') return <Redirect href={destination.getState()} />;
  const reason = state.status === 'signedOut' && state.reason;

  function open(chosen: SignInPage) {
    if (busy) return;
    setPage(chosen);
    void startSignIn(chosen);
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="lg" style={styles.pitch}>
          <Column align="center">
            <Image aria-hidden source={require('../../assets/logo.png')} style={styles.logo} />
            <Text variant="display" role="heading" center>
              {t.common.appName}
            </Text>
            <Text tone="muted" center>
              {words.headline}
            </Text>
          </Column>
          <Column gap="none">
            {QUESTIONS.map(({ icon, title, body }) => (
              <ListRow key={icon} icon={icon} title={title} subtitle={body} />
            ))}
          </Column>
          <ProvidedBy />
        </Column>
        <Column gap="gap">
          {error && <Notice tone="bad" message={error} action={{ label: t.common.retry, onPress: () => open(page) }} />}
          {reason === 'expired' && !error && <Notice message={words.expired} />}
          {reason === 'deleted' && !error && <Notice message={words.deleted} />}
          <Button label={words.signIn} busy={busy && page === 'sign-in'} onPress={() => open('sign-in')} />
          <Button
            variant="secondary"
            label={words.createAccount}
            busy={busy && page === 'create-account'}
            onPress={() => open('create-account')}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.lg, gap: space.lg },
  logo: { width: 88, height: 88, marginBottom: space.sm },
  pitch: { flexGrow: 1, justifyContent: 'center' },
});
