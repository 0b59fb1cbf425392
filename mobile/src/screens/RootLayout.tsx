import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';

import { NewVersionBar } from '@/components/shell/NewVersionBar';
import { PlainStack } from '@/components/shell/PlainStack';
import { ToastHost } from '@/components/ui/Toast';
import { palettes } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useScheme } from '@/hooks/useTheme';
import { watchConnection } from '@/services/connection';
import { startCrashReports } from '@/services/crashes/reports';
import { restoreSession, session } from '@/services/session/session';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function navigationTheme(scheme: 'light' | 'dark') {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
}

export function RootLayout() {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const restoring = useStore(session).status === 'restoring';

  useEffect(watchConnection, []);
  useEffect(() => {
    void (restoring ? restoreSession() : SplashScreen.hideAsync());
  }, [restoring]);

  if (restoring) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <NewVersionBar />
      <PlainStack />
      <ToastHost />
    </ThemeProvider>
  );
}
