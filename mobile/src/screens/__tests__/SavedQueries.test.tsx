import { aDocument } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';

import { queryStorage } from '@/services/storage/query-storage';

const registration = aDocument({ title: 'Registration' });

test('a document sent after a relaunch joins the saved glovebox, which no screen has read', async () => {
  const link = aDocument({ id: 'd2', title: 'Policy', url: 'https://example.com/p', storageId: null });
  await renderApp('/glovebox', {
    api: { 'GET /assets/a1/documents': [registration], 'POST /assets/a1/documents': link },
  });
  await setOnline(false);
  await press('Manual', 'radio');
  await press('Add document');
  await press('Link', 'radio');
  await fill('Web address', link.url!);
  await fill('Title', link.title);
  await press('Save to glovebox');

  await relaunch('/');
  await setOnline(true);
  await advance(1000);
  expect(server.requests('POST /assets/a1/documents')).not.toEqual([]);

  await setOnline(false);
  await relaunch('/glovebox');
  expect(await screen.findByRole('button', { name: 'More for Policy' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More for Registration' })).toBeOnTheScreen();
});

test('deleting an asset removes its saved lists', async () => {
  const savedGlovebox = () => queryStorage('u1').read('v2-["documents","a1"]');
  await renderApp('/glovebox', { api: { 'GET /assets/a1/documents': [registration], 'DELETE /assets/a1': undefined } });
  await relaunch('/asset/a1/edit');
  expect(await savedGlovebox()).not.toBeNull();

  await press('Delete asset');
  server.on('GET /assets', []);
  await press('Delete');
  await advance(1000);
  expect(await savedGlovebox()).toBeNull();
});
