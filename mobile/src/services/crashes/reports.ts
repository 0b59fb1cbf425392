import Constants from 'expo-constants';
import { Platform } from 'react-native';

let sentry: Promise<typeof import('./sentry') | undefined> | undefined;

/** Set by `SENTRY_DSN` when the app is built. */
const configuredDsn = (): unknown =>
  Platform.OS === 'web'
    ? document.querySelector('meta[name="sentry-dsn"]')?.getAttribute('content')
    : Constants.expoConfig?.extra?.sentryDsn;

/** Without a DSN, Sentry is never loaded. If it fails to load, the app carries on. */
export function startCrashReports(): void {
  const dsn = configuredDsn();
  if (typeof dsn !== 'string' || dsn === '') return;
  sentry ??= import('./sentry')
    .then((loaded) => {
      loaded.startSentry(dsn);
      return loaded;
    })
    .catch(() => undefined);
}

/** For an error caught by an error boundary, which the global handlers never see. */
export function reportCrash(error: Error): void {
  void sentry?.then((loaded) => loaded?.captureCrash(error));
}
