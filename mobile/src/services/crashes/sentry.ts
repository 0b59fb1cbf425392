import * as Sentry from '@sentry/react-native';

/** Those that catch unhandled errors, and on a phone make their stacks readable. The rest gather context. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'RewriteFrames', 'Release', 'Dedupe'];

/**
 * Builds the report afresh from the error's type and its place in the code.
 * Its message is left out, since a message can quote a VIN, a token or what the owner wrote.
 */
function bareReport(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type: /^\w{1,40}$/.test(type ?? '') ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        // A stack begins with the message, whose later lines can be mistaken for frames.
        ?.filter(({ filename = '' }) => /^(app|https?):\/\/[^\s?#]*\.(js|jsbundle|bundle)$/.test(filename))
        .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno })),
    },
  }));
  if (!values) return null;
  const { event_id, timestamp, level, platform, release, dist, environment, debug_meta } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    debug_meta,
    exception: { values },
  };
}

export function startSentry(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native handlers' reports would not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    // A lost connection is no crash.
    beforeSend: (event, { originalException }) =>
      (originalException as Error | undefined)?.name === 'ApiError' ? null : bareReport(event),
  });
}

export const captureCrash = (error: Error): void =>
  void Sentry.captureException(error, { mechanism: { type: 'error-boundary', handled: false } });
