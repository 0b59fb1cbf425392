import { DarkTheme, DefaultTheme, Slot, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { NewVersionBar } from '@/components/shell/NewVersionBar';
import { ToastHost } from '@/components/ui/Toast';
import { palettes } from '@/constants/theme';
import { SchemeProvider, useScheme } from '@/context/SchemeProvider';
import { watchConnection } from '@/services/connection';
import { startCrashReports } from '@/services/crashes/reports';
import { restoreSession, session } from '@/services/session/session';
import { wipeExpiredAccounts } from '@/services/session/wipe';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function navigationTheme(scheme: 'light' | 'dark') {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
}

function App() {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const restoring = useStore(session).status === 'restoring';

  useEffect(watchConnection, []);
  useEffect(wipeExpiredAccounts, []);
  useEffect(() => {
    void (restoring ? restoreSession() : SplashScreen.hideAsync());
  }, [restoring]);

  if (restoring) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <NewVersionBar />
      <Slot />
      <ToastHost />
    </ThemeProvider>
  );
}

export const RootLayout = () => (
  <SchemeProvider>
    <App />
  </SchemeProvider>
);
