import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { currentAccount } from '@/services/session/session';
import { queueOf } from '@/services/sync/device/account-queue';
import { anAsset, aReading, aUser } from '@test/fixtures';
import { aManual } from '@test/manuals';
import { advance, fill, press, pullToRefresh, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';

const api = {
  'DELETE /auth/session': undefined,
  'DELETE /me': undefined,
  'POST /assets/a1/documents': problem(503, 'unavailable', 'Try again soon.'),
};

function leaveFile(...path: ConstructorParameters<typeof File>) {
  const file = new File(...path);
  file.create({ intermediates: true });
  return file;
}

/** The library's mock never removes an empty value. */
const storedKeys = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flatMap(([key, value]) => (value ? key : []));

const LINK = { assetId: 'a1', title: 'Manual', category: 'manual', url: 'https://example.com' } as const;
const queueLink = () => act(() => queueOf(currentAccount()!).add({ kind: 'document', ...LINK, files: [] }));

test('shows who is signed in, and a change of units reaches the Garage at once', async () => {
  await renderApp('/', { assets: [anAsset({ reading: aReading() })], api: { 'PATCH /me': ({ body }) => aUser(body) } });
  expect(await screen.findByText(/29,956 mi/)).toBeOnTheScreen();
  await press('Profile');
  expect(screen.getByText('dana@example.com')).toBeOnTheScreen();
  await press('Kilometers', 'radio');
  await press('Back');
  expect(screen.getByText(/48,210 km/)).toBeOnTheScreen();
});

test('the name can be changed, but not to nothing', async () => {
  await renderApp('/profile', { api: { 'PATCH /me': ({ body }) => aUser(body) } });
  await press('Change name');
  await fill('Your name', ' ');
  await press('Save');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  await fill('Your name', 'Dana Okafor');
  await press('Save');
  expect(screen.getByText('Dana Okafor')).toBeOnTheScreen();
});

test('offline, a change of units says that it wasn’t saved', async () => {
  await renderApp('/profile');
  await setOnline(false);
  await press('kPa', 'radio');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'psi' })).toBeChecked();
});

test('signing out asks about saved files, then clears the token, the saved data and every copy of a file', async () => {
  const files = [
    leaveFile(Paths.document, 'kept', 'u1', 'a1.document.s1.pdf'),
    leaveFile(Paths.document, 'kept', 'u1', 'a1.manual.s2.pdf'),
    leaveFile(Paths.document, 'kept', 'u1-pages', 'a1.manual.s2.1.900.json'),
    leaveFile(Paths.cache, 'shared', 'Registration.pdf'),
    leaveFile(Paths.cache, 'ImagePicker', 'photo.jpg'),
  ];
  const bookmarks = [1, 2].map((page) => ({ manualId: 'm1', version: 's2', page, section: null }));
  await AsyncStorage.setItem('account/u1/manual-bookmarks/a1', JSON.stringify(bookmarks));
  const manual = aManual();
  server.on('GET /assets/a1/manuals', [{ ...manual, file: { ...manual.file, storageId: 's2', textState: 'scanned' } }]);
  const app = await renderApp('/profile', { api });
  await advance(1000);
  await press('Sign out');
  expect(screen.getByText('1 manual, 1 document, 2 unsent bookmarks')).toBeOnTheScreen();
  await press('Sign out anyway');
  await advance(1000);

  expect(app.getPathname()).toBe('/welcome');
  expect(server.requests('DELETE /auth/session')).toHaveLength(1);
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
  expect(await storedKeys()).toEqual([]);
  expect(files.filter((file) => file.exists)).toEqual([]);
});

test('signing out with an unsent item asks first, and keeps the item', async () => {
  await renderApp('/profile', { api });
  await queueLink();
  await press('Sign out');
  expect(screen.getByText('1 item hasn’t been sent')).toBeOnTheScreen();
  expect(server.requests('DELETE /auth/session')).toEqual([]);
  await press('Sign out anyway');
  await screen.findByRole('button', { name: 'Create account' });
  expect(await storedKeys()).toEqual([expect.stringMatching(/^queue\/u1\//)]);
});

test('deleting the account loses nothing until the server agrees, and then leaves nothing', async () => {
  await renderApp('/profile', { api });
  await queueLink();
  await setOnline(false);
  await press('Delete account');
  expect(screen.getByText(/Example Protection keeps your contracts/)).toBeOnTheScreen();
  await press('Delete my account');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('1 unsent item will be discarded.')).toBeOnTheScreen();

  await setOnline(true);
  await press('Delete my account');
  await screen.findByRole('button', { name: 'Create account' });
  expect(await storedKeys()).toEqual([]);
});

test('an account whose deletion got no reply is reported as deleted at the next request', async () => {
  await renderApp('/', { api });
  await queueLink();
  server.on('GET /assets', problem(401, 'account_deleted', 'This account was deleted.'));
  await pullToRefresh();
  expect(await screen.findByText(/This account was deleted/)).toBeOnTheScreen();
  await advance(1000);
  expect(await storedKeys()).toEqual([]);
});
