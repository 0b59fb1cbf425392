import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { hash } from 'node:crypto';

import { aDeployment, aUser } from '@test/fixtures';
import { press, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';

const api = { 'POST /auth/session': { token: 'fresh', user: aUser() } };
let codes = 0;

/** The hosted page signs the owner in, and hands back the state that it was given unless told otherwise. */
function signInPageAnswers(state?: string) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url, returnTo) => ({
    type: 'success',
    url: `${returnTo}?code=code-${++codes}&state=${state ?? new URL(url).searchParams.get('state')}`,
  }));
}

const pageOpened = () => new URL(jest.mocked(openAuthSessionAsync).mock.lastCall[0]);

test('names the administrator, and links to its privacy policy', async () => {
  const privacyUrl = 'https://example.com/privacy';
  await renderApp('/', { user: null, deployment: aDeployment({ privacyUrl }) });
  expect(await screen.findByText('Provided by Example Protection')).toBeOnTheScreen();
  await press('Privacy policy', 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(privacyUrl);
});

test('signs in with PKCE, keeps the token in the keychain, and is still signed in after a relaunch', async () => {
  const app = await renderApp('/', { user: null, api });
  expect(app.getPathname()).toBe('/welcome');
  signInPageAnswers();
  await press('Sign in');

  await screen.findByRole('tab', { name: 'Garage', selected: true });
  const [{ body }] = server.requests('POST /auth/session');
  expect(pageOpened().pathname).toBe('/auth/sign-in');
  expect(pageOpened().searchParams.get('code_challenge')).toBe(hash('sha256', body.codeVerifier, 'base64url'));
  expect(await SecureStore.getItemAsync('session-token')).toBe('fresh');
  expect(server.requests('GET /assets')[0].headers.authorization).toBe('Bearer fresh');
  expect((await relaunch()).getPathname()).toBe('/');
});

test.each([
  ['US', 'mi', 'psi'],
  ['CA', 'km', 'psi'],
  ['DE', 'km', 'kPa'],
])('starts a new account in %s with %s and %s', async (regionCode, distanceUnit, pressureUnit) => {
  await renderApp('/', { user: null });
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);
  await press('Create account');
  expect(pageOpened().pathname).toBe('/auth/create-account');
  expect(Object.fromEntries(pageOpened().searchParams)).toMatchObject({ distanceUnit, pressureUnit });
});

test('opens the link that was followed once signed in', async () => {
  const app = await renderApp('/glovebox', { user: null, api });
  signInPageAnswers();
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Glovebox', selected: true });
  expect(app.getPathname()).toBe('/glovebox');
});

test.each(['success', 'dismiss'])('signs in once when Android reports a link and a %s', async (type) => {
  await renderApp('/', { user: null, api });
  let closeBrowser;
  jest.mocked(openAuthSessionAsync).mockReturnValueOnce(new Promise((resolve) => (closeBrowser = resolve)));
  await press('Sign in');
  const callback = `/auth-callback?code=code-${++codes}&state=${pageOpened().searchParams.get('state')}`;
  await act(async () => {
    router.navigate(callback);
    closeBrowser({ type, url: `warrantygarage:/${callback}` });
  });

  await screen.findByRole('tab', { name: 'Garage', selected: true });
  expect(server.requests('POST /auth/session')).toHaveLength(1);
  expect(router.canGoBack()).toBe(false);
});

test('refuses a callback for a sign-in that it did not start', async () => {
  await renderApp('/', { user: null, api });
  signInPageAnswers('another');
  await press('Sign in');
  expect(await screen.findByText(/Sign-in didn’t finish/)).toBeOnTheScreen();
  expect(server.requests('POST /auth/session')).toEqual([]);
});

test('says when the server is unreachable, and Retry carries on', async () => {
  await renderApp('/', { user: null, api });
  await setOnline(false);
  await press('Sign in');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();

  await setOnline(true);
  signInPageAnswers();
  await press('Retry');
  expect(await screen.findByRole('tab', { name: 'Garage' })).toBeOnTheScreen();
});

test('a 401 clears the token and returns to Welcome', async () => {
  await renderApp('/', { api: { 'GET /assets': problem(401, 'unauthorized', 'Sign in.') } });
  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});

test('drops a token that the keychain kept from an earlier install', async () => {
  await SecureStore.setItemAsync('session-token', 'left-over');
  const app = await renderApp('/', { user: null });
  expect(app.getPathname()).toBe('/welcome');
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});
