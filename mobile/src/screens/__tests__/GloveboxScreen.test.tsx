import { aDocument as anyDocument } from '@test/fixtures';
import { fill, press, renderApp, setOnline } from '@test/render';
import { problem, reply, server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })) }));
// No photo can be decoded, so each is sent as it is.
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = '%PDF-1.4 registration';

const aDocument = (changes = {}) => anyDocument({ sizeBytes: PDF.length, ...changes });

const link = aDocument({
  id: 'd2',
  title: 'Shop manual',
  category: 'manual',
  url: 'https://example.com/m',
  storageId: null,
});

const openGlovebox = (documents: object[], api = {}) =>
  renderApp('/glovebox', { api: { 'GET /assets/a1/documents': () => documents, ...api } });

async function pickFile(name: string, size?: number, content = PDF) {
  const file = new File(Paths.cache, name);
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: file.uri, name, size }] } as any);
  await press('Files');
}

test('filters by category, and opens a link in the in-app browser', async () => {
  await openGlovebox([aDocument(), link]);
  await press('Manual', 'radio');
  expect(screen.queryByText('TÜV Prüfung')).toBeNull();
  await press(/^Shop manual/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/m');
  await press('Receipt', 'radio');
  expect(screen.getByText('Nothing under Receipt')).toBeOnTheScreen();
});

test.each(['TÜV Prüfung', 'Invoice [2] #7 ^ 100%'])('shares a copy named %s', async (title) => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, target: any) => target.write(PDF));
  await openGlovebox([aDocument({ title })]);
  await press(`More for ${title}`);
  await press('Share');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURIComponent(uri.split('/shared/')[1]!)).toBe(`${title}.pdf`);
  // All that java.net.URI takes in a path.
  expect(uri).toMatch(/^[\w\-!.~'()*,;:$&+=/@%]+$/);
  expect([options!.mimeType, await new File(uri).text()]).toEqual(['application/pdf', PDF]);
});

test('shares a link as its address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openGlovebox([link]);
  await press('More for Shop manual');
  await press('Share');
  expect(share).toHaveBeenCalledWith({ title: 'Shop manual', message: 'https://example.com/m' });
});

test('offline, sharing a file that isn’t on the phone says why it can’t', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Unable to download a file'));
  await openGlovebox([aDocument({ storageId: 'never-opened' })]);
  await setOnline(false);
  await press('More for TÜV Prüfung');
  await press('Share');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('a rename that can’t be sent keeps what was typed', async () => {
  await openGlovebox([aDocument()], { 'PATCH /documents/d1': ({ body }) => aDocument(body) });
  await press('More for TÜV Prüfung');
  await press('Rename');
  await fill('Title', 'Inspection');
  await setOnline(false);
  await press('Save');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  await setOnline(true);
  await press('Save');
  expect(await screen.findByRole('button', { name: 'More for Inspection' })).toBeOnTheScreen();
});

test('deletes only after asking', async () => {
  await openGlovebox([aDocument()], { 'DELETE /documents/d1': undefined });
  await press('More for TÜV Prüfung');
  await press('Delete');
  expect(server.requests('DELETE /documents/d1')).toEqual([]);
  await press('Delete document');
  expect(await screen.findByText('Your glovebox is empty')).toBeOnTheScreen();
});

describe('adding a document', () => {
  test('asks for the camera only when chosen; after a denial, settings and files still work', async () => {
    await renderApp('/asset/a1/add-document');
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    await press('Camera');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await pickFile('Policy.pdf');
    expect(await screen.findByDisplayValue('Policy')).toBeOnTheScreen();
  });

  test('names each missing field', async () => {
    await renderApp('/asset/a1/add-document');
    await press('Save to glovebox');
    for (const message of ['Choose a file.', 'Enter a title.', 'Choose a category.']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test('a 200 MB manual is refused unread, and can be saved as a link', async () => {
    await renderApp('/asset/a1/add-document');
    await pickFile('Service.pdf', 200 * 1024 * 1024);
    expect(await screen.findByText('Service.pdf is 200.0 MB. The limit is 20 MB.')).toBeOnTheScreen();
    await press('Save a link instead');
    await fill('Web address', 'ftp://example.com/m');
    await press('Save to glovebox');
    expect(await screen.findByText(/starts with http/)).toBeOnTheScreen();
    expect(server.requests('POST /assets/a1/documents')).toEqual([]);
  });

  test('an oversized photo gets no advice about manuals', async () => {
    await renderApp('/asset/a1/add-document');
    await pickFile('Dent.jpg', 25 * 1024 * 1024);
    expect(await screen.findByText('Dent.jpg is 25.0 MB. The limit is 20 MB.')).toBeOnTheScreen();
    expect(screen.queryByText(/a link/)).toBeNull();
  });

  test('the title follows the file until the owner types one', async () => {
    await renderApp('/asset/a1/add-document');
    await pickFile('Policy.pdf');
    await press('Choose a different file');
    await pickFile('Receipt.pdf');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Receipt');
    await fill('Title', 'Tires');
    await press('Choose a different file');
    await pickFile('Scan.pdf');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tires');
  });

  async function openedText() {
    // Without a viewer, Android falls back to the share sheet that iOS uses.
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('No viewer'));
    jest.mocked(shareAsync).mockClear();
    await press(/^Policy/);
    return new File(jest.mocked(shareAsync).mock.lastCall![0]).text();
  }

  test('a photo sent as it was opens offline before its download, and then gives way to the server’s copy', async () => {
    const photo = '\0\0\0\x18ftypheic\0\0\0\0mif1heic with a location';
    const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('Unable to download a file'));
    const documents: object[] = [link];
    const added = aDocument({ title: 'Policy', storageId: 'sent-as-it-was', mimeType: 'image/heic' });
    await openGlovebox(documents, { 'POST /assets/a1/documents': () => (documents[0] = added) });
    await press('Insurance', 'radio');
    await press('Add document');
    await pickFile('Policy.heic', undefined, photo);
    await press('Save to glovebox');
    await screen.findByText(/On this phone/);
    await setOnline(false);
    expect(await openedText()).toBe(photo);

    download.mockImplementation(async (_url, target: any) => target.write(PDF));
    await press('More for Policy');
    await press('Share');
    expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe(PDF);
    expect(await openedText()).toBe(PDF);
  });

  test('a file added here obeys the filter and opens while queued, and opens offline once sent', async () => {
    const documents: object[] = [link];
    const added = aDocument({ title: 'Policy', category: 'insurance', storageId: 'added-here' });
    await openGlovebox(documents, { 'POST /assets/a1/documents': () => (documents[0] = added) });
    await setOnline(false);
    await press('Insurance', 'radio');
    await press('Add document');
    await pickFile('Policy.pdf');
    await press('Save to glovebox');
    expect(await openedText()).toBe(PDF);
    await press('Receipt', 'radio');
    expect(screen.queryByText('Policy')).toBeNull();

    await press('All', 'radio');
    await setOnline(true);
    await screen.findByRole('button', { name: 'More for Policy' });
    await setOnline(false);
    expect(await openedText()).toBe(PDF);
  });

  test('a refused upload stays with its reason, and is sent again once edited', async () => {
    const documents: object[] = [link];
    await openGlovebox(documents, {
      'POST /assets/a1/documents': problem(409, 'document_limit', 'The glovebox is full.'),
    });
    await press('Insurance', 'radio');
    await press('Add document');
    await pickFile('Policy.pdf');
    await press('Save to glovebox');
    expect(await screen.findByText('The glovebox is full.')).toBeOnTheScreen();

    server.on('POST /assets/a1/documents', () =>
      reply(201, (documents[0] = aDocument({ title: 'Policy', category: 'insurance' }))),
    );
    await press('Edit');
    expect(await screen.findByText('Policy.pdf')).toBeOnTheScreen();
    await press('Save to glovebox');
    expect(await screen.findByRole('button', { name: 'More for Policy' })).toBeOnTheScreen();
    expect(screen.queryByText('The glovebox is full.')).toBeNull();
  });
});
