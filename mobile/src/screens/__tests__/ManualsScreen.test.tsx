import { aFileLink, anAsset } from '@test/fixtures';
import { aManual, aManualFile, MANUAL_TEXT, PDF_BYTES } from '@test/manuals';
import { advance, fill, press, pullToRefresh, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const LIST = 'GET /assets/:id/manuals';
const TEXT = 'GET /manuals/m1/text';
const PRESSURE = { kind: 'tire_pressure', page: 1, section: null, lines: ['Front · 35 psi'] };
const LOCKED = { [LIST]: [aManual({ file: aManualFile({ textState: 'locked', pageCount: null }) })] };
const SEARCH = 'Search your manuals';
const READER = 'http://localhost:3000/reader#link=abc';

const cacheFolder = () => new Directory(Paths.document, 'kept', 'u1');
const download = () => jest.spyOn(File, 'downloadFileAsync');
const arrives = (bytes) => async (_url, target) => target.write(bytes);

const open = (url = '/manuals', api = {}, assets = [anAsset()]) =>
  renderApp(url, {
    assets,
    api: { [LIST]: [aManual()], 'GET /manuals/m1/text': MANUAL_TEXT, 'POST /file-links': aFileLink(READER), ...api },
  });

beforeEach(() => {
  if (cacheFolder().exists) cacheFolder().delete();
});

test('a link fills the search, and clearing it goes back to the list', async () => {
  await open('/manuals?q=tyre%20pressure');
  expect(await screen.findByText(/Inflate to 35 psi/)).toBeOnTheScreen();
  await press('Clear search');
  expect(screen.getByText('Your manuals')).toBeOnTheScreen();
});

test('a search shows a screenful of pages, and the rest when asked', async () => {
  await open('/manuals?q=fuse', { 'GET /manuals/m1/text': { pages: Array(9).fill('Check the fuse.'), outline: [] } });
  expect(await screen.findByText('9 results')).toBeOnTheScreen();
  expect(screen.getAllByTestId('manual-hit')).toHaveLength(4);
  await press('Show more pages');
  expect(screen.getAllByTestId('manual-hit')).toHaveLength(9);
  expect(screen.queryByText('Show more pages')).toBeNull();
});

test('text is kept without a visit, and offline a hit shows its page, which can be turned and bookmarked', async () => {
  await open('/');
  await advance(2000);
  await setOnline(false);
  await relaunch('/manuals');
  await fill(SEARCH, 'jmup start');
  await press(/Jump starting/);
  await press('Next page');
  expect(await screen.findByText('Use a flatbed.')).toBeOnTheScreen();
  await press('Bookmark page 3');

  await press('Page 3 of 3');
  await fill('Go to page', '9');
  await press('Go');
  expect(screen.getByText('Enter a page from 1 to 3.')).toBeOnTheScreen();
  await press(/Tire pressure/);

  await relaunch('/manuals');
  expect(await screen.findByRole('button', { name: 'Remove the bookmark on page 3' })).toBeOnTheScreen();
  expect(screen.getByText('Page 1 · Accord guide')).toBeOnTheScreen();
  expect(server.requests('GET /manuals/m1/text')).toHaveLength(1);
});

test('a bookmark from an earlier edition searches for its section', async () => {
  let storageId = 's1';
  await open('/manuals?q=flatbed', { [LIST]: () => [aManual({ file: aManualFile({ storageId }) })] });
  await press('Bookmark page 3');
  await press('Clear search');
  storageId = 's2';
  await pullToRefresh();
  await press(/Page 3 of an earlier edition/);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('Towing');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('a locked PDF is saved whole, unless the download isn’t the file, and opens offline in the phone’s viewer', async () => {
  download().mockImplementationOnce(arrives('<html>Sign in to Wi-Fi')).mockImplementationOnce(arrives(PDF_BYTES));
  await open('/manuals', LOCKED);
  await press('Save for offline: Accord guide');
  await press('Retry: Accord guide');
  expect(screen.getByText(/File saved on this phone/)).toBeOnTheScreen();

  await setOnline(false);
  await press(/^Accord guide/);
  expect(Platform.OS === 'android' ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('a download shows its progress, and can be canceled', async () => {
  download().mockImplementationOnce((_url, _target, { onProgress, signal }) => {
    onProgress({ bytesWritten: PDF_BYTES.length / 2 });
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  });
  await open('/manuals', LOCKED);
  await press('Save for offline: Accord guide');
  expect(screen.getByRole('progressbar', { name: /Saving/ })).toHaveAccessibilityValue({ now: 50 });
  await press('Cancel: Accord guide');
  expect(screen.getByRole('button', { name: 'Save for offline: Accord guide' })).toBeOnTheScreen();
});

test('a manual that is being read becomes searchable, and one that is withdrawn leaves the phone', async () => {
  await open('/manuals', { [LIST]: [aManual({ file: aManualFile({ textState: 'pending' }) })] });
  expect(await screen.findByText(/Reading its text/)).toBeOnTheScreen();
  server.on(LIST, [aManual()]);
  await advance(2500);
  expect(await screen.findByText('Search works without a signal')).toBeOnTheScreen();
  expect(cacheFolder().list()).toHaveLength(1);

  server.on(LIST, []);
  await pullToRefresh();
  await screen.findByText('No manual on file');
  await advance(50);
  expect(cacheFolder().list()).toEqual([]);
});

test('a text without an index is searched offline, and replaced once the server has read the manual again', async () => {
  await open();
  await screen.findByText('Search works without a signal');
  server.on(LIST, [aManual({ file: aManualFile({ textVersion: 2 }) })]);
  server.on(TEXT, problem(503, 'unavailable', 'Down.'));
  await pullToRefresh();
  await advance(2000);
  await setOnline(false);
  await relaunch('/manuals?q=flatbed');
  expect(await screen.findByText('Towing')).toBeOnTheScreen();

  server.on(TEXT, { ...MANUAL_TEXT, facts: [PRESSURE] });
  await setOnline(true);
  await relaunch('/manuals');
  expect(await screen.findByText('Quick facts')).toBeOnTheScreen();
  const downloads = server.requests(TEXT).length;
  await relaunch('/manuals');
  expect(await screen.findByText('Quick facts')).toBeOnTheScreen();
  expect(server.requests(TEXT)).toHaveLength(downloads);
});

test('quick facts show every variant when asked, and open their page', async () => {
  const oil = ['1.5L', '2.0L', '2.5L', '3.0L'].map((engine) => ({
    kind: 'oil_grade',
    page: 2,
    section: engine,
    lines: ['SAE 0W-20'],
  }));
  await open('/manuals', { [TEXT]: { ...MANUAL_TEXT, facts: [PRESSURE, ...oil] } });
  await press(/^Quick facts/);
  expect(await screen.findByText('35 psi')).toBeOnTheScreen();
  expect(screen.queryByText('Towing limit')).toBeNull();
  await press('Show 1 more variant');
  expect(screen.getByText('3.0L')).toBeOnTheScreen();
  await press('Page 1: Tire pressure');
  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
});

test('a manual says which pages can’t be searched, and the owner can remove a damaged copy', async () => {
  const file = aManualFile({ pageCount: 480, scannedPages: 12, damagedPages: [{ from: 116, to: 365 }] });
  await open('/manuals', {
    [LIST]: [aManual({ source: 'glovebox', file })],
    'GET /documents/m1/text': MANUAL_TEXT,
    'DELETE /documents/m1': {},
  });
  expect(await screen.findByText('Search works without a signal, except on 262 pages')).toBeOnTheScreen();
  expect(screen.getByText(/^12 of its 480 pages are scans/)).toBeOnTheScreen();
  expect(screen.getByText(/^Pages 116–365 are damaged/)).toBeOnTheScreen();
  await press('Remove this copy: Accord guide');
  await press('Remove');
  expect(await screen.findByText('No manual on file')).toBeOnTheScreen();
  expect(server.requests('DELETE /documents/m1')).toHaveLength(1);
});

test('a link opens online only, and says so', async () => {
  await open('/manuals?q=fuses', { [LIST]: [aManual({ file: null })] });
  expect(await screen.findByText(/To look up “fuses”/)).toBeOnTheScreen();
  await press(/^Accord guide/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/accord');
  await setOnline(false);
  await press(/^Accord guide/);
  expect(screen.getByText(/This manual is a link/)).toBeOnTheScreen();
});

test('with no match it offers the maker’s page, the VIN, near misses and adding one', async () => {
  const app = await open('/manuals', {
    [LIST]: [],
    'GET /assets/:id/manuals/suggestions': {
      makerPage: { make: 'Honda', url: 'https://example.com/honda' },
      nearMisses: [{ ...aManual({ yearFrom: 2022, yearTo: 2022 }), differs: 'year' }],
    },
  });
  expect(await screen.findByText('Different year')).toBeOnTheScreen();
  await press('Copy VIN');
  expect(setStringAsync).toHaveBeenCalledWith(anAsset().vin);
  await press(/Manuals from Honda/);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/honda');
  await press('Add a manual link or PDF');
  expect(app.getPathnameWithParams()).toBe('/asset/a1/add-document?category=manual');
});
