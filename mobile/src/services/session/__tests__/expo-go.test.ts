import { openAuthSessionAsync } from 'expo-web-browser';

import { aUser } from '@test/fixtures';
import { server } from '@test/server';

import { currentToken, endSession } from '@/services/session/session';
import { startSignIn } from '@/services/session/sign-in';

// The real app.config.ts under the settings of `npm run phone`, with what Expo's dev server adds for Expo Go.
jest.mock('expo-constants', () => {
  const { expo } = jest
    .requireActual('../../../../../scripts/phone-settings')
    .phoneSettings('192.168.1.20', 3000, 8081);
  Object.assign(process.env, expo);
  const hostUri = `${expo.REACT_NATIVE_PACKAGER_HOSTNAME}:8081`;
  return {
    __esModule: true,
    ExecutionEnvironment: jest.requireActual('expo-constants').ExecutionEnvironment,
    default: {
      executionEnvironment: 'storeClient',
      expoConfig: { ...jest.requireActual('../../../../app.config').default, hostUri },
      expoGoConfig: { developer: { tool: 'expo-cli' } },
    },
  };
});
jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (config) => config }));

test('under the settings of `npm run phone`, Expo Go signs in at this machine’s server', async () => {
  server.on('POST /auth/session', { token: 'fresh', user: aUser() });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnTo) => ({
    type: 'success',
    url: `${returnTo}?code=1&state=${new URL(url).searchParams.get('state')}`,
  }));
  await startSignIn('sign-in');

  const page = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]);
  expect(page.origin).toBe('http://192.168.1.20:3000');
  expect(page.searchParams.get('redirect_uri')).toBe('exp://192.168.1.20:8081/--/auth-callback');
  expect(currentToken()).toBe('fresh');
  await endSession('left');
});
