import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { startCrashReports } from '@/services/crashes/reports';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const VIN = '1HGCM82633A004352';

test('is off without a DSN; with one, the native side is handed an uncaught error without its message', async () => {
  jest.useFakeTimers();
  const native = {
    initNativeSdk: jest.fn(async (_options) => true),
    captureEnvelope: jest.fn(async (_base64) => true),
    fetchNativeRelease: async () => ({ id: 'com.example.warrantygarage', version: '0.1.0', build: '1' }),
  };
  NativeModules.RNSentry = new Proxy(native, { get: (methods, name) => methods[name] ?? jest.fn() });
  // On any engine but the phone's, Sentry would replace `Promise`.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler(() => undefined);

  startCrashReports();
  await jest.advanceTimersByTimeAsync(1000);
  expect(native.initNativeSdk).not.toHaveBeenCalled();

  Constants.expoConfig!.extra!.sentryDsn = 'http://key@127.0.0.1/1';
  startCrashReports();
  await waitFor(() => expect(native.initNativeSdk).toHaveBeenCalled());
  expect(native.initNativeSdk.mock.lastCall![0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
  });

  ErrorUtils.getGlobalHandler()(new TypeError(`No car has the VIN ${VIN}`), true);
  await waitFor(() => expect(native.captureEnvelope).toHaveBeenCalledTimes(1));
  const envelope = Buffer.from(native.captureEnvelope.mock.lastCall![0], 'base64').toString();
  expect(JSON.parse(envelope.split('\n')[2]!)).toMatchObject({
    level: 'fatal',
    release: 'com.example.warrantygarage@0.1.0+1',
    exception: { values: [{ type: 'TypeError' }] },
  });
  expect(envelope).not.toContain(VIN);
});
