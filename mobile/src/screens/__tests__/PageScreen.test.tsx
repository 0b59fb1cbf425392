import AsyncStorage from '@react-native-async-storage/async-storage';
import { aContract, contractRoutes } from '@test/contracts';
import { aManual, aManualFile, aPage, MANUAL_TEXT } from '@test/manuals';
import { advance, press, pullToRefresh, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { fireEvent, screen } from '@testing-library/react-native';
import { mergePlaces } from '@warranty-garage/domain/manuals/places';
import { Directory, File, Paths } from 'expo-file-system';
import { openBrowserAsync } from 'expo-web-browser';

const LIST = 'GET /assets/:id/manuals';
const PAGE = 'GET /manuals/m1/pages/:page';
const READER = 'http://localhost:3000/reader#link=abc';
const NEW_EDITION = [aManual({ file: aManualFile({ storageId: 's2' }) })];
const DOWN = problem(503, 'unavailable', 'Down.');

const hangs = () => new Promise(() => {});
const kept = (...path) => new Directory(Paths.document, 'kept', ...path);
const savedImages = () =>
  (kept('u1-pages').exists ? kept('u1-pages').list() : []).flatMap(
    ({ name }) => /(s\d\.\d+)\.webp/.exec(name)?.[1] ?? [],
  );
const pageOf = (page, section = null) => ({ manualId: 'm1', version: 's1', page, section });

let places;
const summary = () => places.map(({ state, page }) => `${state} ${page}`).sort();

const open = (url = '/manuals', api = {}) =>
  renderApp(url, {
    api: {
      [LIST]: [aManual()],
      [PAGE]: aPage(),
      'GET /manuals/m1/text': MANUAL_TEXT,
      'GET /manuals/m1/pages': { pageCount: 3, sizeBytes: 3 * 1024 * 1024 },
      'POST /file-links': { url: READER, expiresAt: '2027-01-07T00:00:00.000Z' },
      'GET /manual-places': () => places,
      'PATCH /manual-places': ({ body }) => (places = mergePlaces(places, body.places)),
      ...api,
    },
  });

async function picture() {
  fireEvent(await screen.findByTestId('zoomable'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return screen.getByTestId('page-image');
}

beforeEach(() => {
  places = [];
  if (kept().exists) kept().delete();
});

test('a topic’s page is kept unasked, and opens offline with its words marked and its text a tap away', async () => {
  await open('/');
  await advance(3000);
  await advance(3000);
  await setOnline(false);
  await relaunch('/manuals');
  await press('Jump start');
  await press(/Jump starting/);
  expect(await picture()).toHaveAccessibleName('Page 2 as printed');
  expect(await screen.findByTestId('page-mark')).toHaveStyle({ left: '52%', top: '5%', width: '20%' });
  await press('Read page 2 as text');
  expect(screen.getByText('Connect the red cable first.')).toBeOnTheScreen();
});

test('the topics’ pages stop at 5 MB, each topic’s first page among them, and aren’t fetched again', async () => {
  const pages = Array.from({ length: 60 }, (_, at) => (at % 20 === 0 ? MANUAL_TEXT.pages[at / 20] : 'More steps.'));
  await open('/', {
    [LIST]: [aManual({ file: aManualFile({ pageCount: 60 }) })],
    'GET /manuals/m1/text': { pages, outline: [] },
    [PAGE]: aPage({ sizeBytes: 1_200_000 }),
  });
  await advance(3000);
  await advance(3000);
  expect(savedImages()).toHaveLength(4);
  expect(savedImages()).toEqual(expect.arrayContaining(['s1.1', 's1.21', 's1.41']));
  await relaunch('/');
  await advance(3000);
  await advance(3000);
  expect(server.requests(PAGE)).toHaveLength(5);
});

test('a page that the server can’t draw says why, over its text', async () => {
  await open('/manuals?q=flatbed', { [PAGE]: problem(409, 'page_unavailable', 'This page is damaged.') });
  await press(/Towing/);
  expect(await screen.findByText('This page is damaged.')).toBeOnTheScreen();
  expect(screen.getByText(/Use a/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('a manual opens in the in-app browser, or from the phone while requests hang', async () => {
  await open('/manuals', { [PAGE]: hangs });
  await screen.findByText('Search works without a signal');
  await press(/^Accord guide/);
  expect(openBrowserAsync).toHaveBeenCalledWith(READER);

  server.on('POST /file-links', hangs);
  await press(/^Accord guide/);
  await advance(1000);
  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  await advance(700);
  expect(screen.getByText('Inflate to 35 psi.')).toBeOnTheScreen();
});

test('once a request has hung, a manual opens from the phone with no wait', async () => {
  await open('/manuals', { [PAGE]: hangs });
  await screen.findByText('Search works without a signal');
  server.on('HEAD /health/live', hangs);
  await advance(2000);
  await advance(4000);
  await press(/^Accord guide/);
  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  expect(screen.queryByText(/You’re offline/)).toBeNull();
  expect(server.requests('POST /file-links')).toEqual([]);
});

test('the pages of a save that stopped halfway can be removed', async () => {
  await open('/manuals', {
    'GET /manuals/m1/text': { pages: ['Welcome', 'Radio', 'Sunroof'], outline: [] },
    [PAGE]: ({ path }) => (path.endsWith('3') ? hangs() : aPage({ sizeBytes: 4 * 1024 * 1024 })),
  });
  await press('Save for offline: Accord guide');
  await press('Save 3 pages');
  await advance(100);
  await relaunch('/manuals');
  expect(await screen.findByText(/^2 of 3 pages saved · 8(\.0)? MB$/)).toBeOnTheScreen();
  await press('Remove: Accord guide');
  expect(savedImages()).toEqual([]);
});

test('a signed copy’s pages leave the phone with the contract', async () => {
  for (const name of ['1.webp', '1.900.json'])
    new File(kept('u1-pages'), `a1.contract.s7.${name}`).create({ intermediates: true });
  await open('/contracts', { [LIST]: [], ...contractRoutes(aContract({ copy: { id: 's7', sizeBytes: 9 } })) });
  await advance(1000);
  expect(savedImages()).toEqual(['s7.1']);
  server.on('GET /contracts', []);
  await pullToRefresh();
  await advance(100);
  expect(savedImages()).toEqual([]);
});

test('saving says the size first, and a replaced edition stays, searchable, until the new one is saved', async () => {
  await open('/manuals', { 'GET /manuals/m1/text': { pages: ['Welcome', 'Radio', 'Sunroof'], outline: [] } });
  await press('Save for offline: Accord guide');
  expect(await screen.findByText(/^About 3(\.0)? MB$/)).toBeOnTheScreen();
  expect(savedImages()).toEqual([]);
  await press('Save 3 pages');
  await screen.findByText(/^Saved on this phone/);

  server.on(LIST, NEW_EDITION);
  await pullToRefresh();
  await setOnline(false);
  await relaunch('/manuals?q=sunroof');
  await press(/Sunroof/);
  expect(await picture()).toHaveAccessibleName('Page 3 as printed');
  expect(screen.getByText('Earlier edition · Accord guide')).toBeOnTheScreen();

  server.on(PAGE, DOWN);
  await setOnline(true);
  await relaunch('/manuals');
  await press('Save for offline: Accord guide');
  await press('Save 3 pages');
  expect(savedImages().sort()).toEqual(['s1.1', 's1.2', 's1.3']);
  server.on(PAGE, aPage());
  await press('Retry: Accord guide');
  await advance(100);
  expect(savedImages().sort()).toEqual(['s2.1', 's2.2', 's2.3']);
  expect(screen.queryByText(/An earlier edition/)).toBeNull();
});

test('a PDF that 0.1.0 saved stays when its file is replaced', async () => {
  const pdf = new File(kept('u1'), 'a1.manual.s1.pdf');
  pdf.create({ intermediates: true });
  await open('/manuals', { [PAGE]: DOWN });
  await screen.findByText(/^File saved on this phone/);
  server.on(LIST, NEW_EDITION);
  await pullToRefresh();
  expect(await screen.findByText(/An earlier edition is saved/)).toBeOnTheScreen();
  expect(pdf.exists).toBe(true);
});

test('a bookmark and a position made offline outlast a relaunch, and reach the account', async () => {
  await open('/manuals?q=flatbed');
  await screen.findByText('1 result');
  await setOnline(false);
  await press(/Towing/);
  await press('Bookmark page 3');
  await press('Previous page');
  await relaunch('/manuals');
  await setOnline(true);
  await advance(2000);
  expect(summary()).toEqual(['bookmarked 3', 'position 2']);
  await advance(60_000);
  expect(server.requests('PATCH /manual-places')).toHaveLength(1);
});

test('a bookmark past the account’s limit is taken back with the reason, and not sent again', async () => {
  await open('/manuals?q=flatbed', { 'PATCH /manual-places': problem(409, 'bookmark_limit', 'Remove one first.') });
  await press('Bookmark page 3');
  await advance(1100);
  expect(screen.getByText('Remove one first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bookmark page 3' })).toBeOnTheScreen();
  await advance(31_000);
  expect(server.requests('PATCH /manual-places')).toHaveLength(1);
});

test('0.1.0’s bookmarks are carried over, and don’t undo a removal made elsewhere', async () => {
  await AsyncStorage.setItem('account/u1/manual-bookmarks/a1', JSON.stringify([pageOf(3, 'Towing'), pageOf(1)]));
  await AsyncStorage.setItem('account/u1/manual-recent/a1', JSON.stringify([pageOf(2), pageOf(3)]));
  places = [{ ...pageOf(1), state: 'unbookmarked', changedAt: '2026-01-01T00:00:00.000Z' }];
  await open();
  await advance(2000);
  expect(summary()).toEqual(['bookmarked 3', 'position 2', 'unbookmarked 1']);
  expect(screen.getAllByRole('button', { name: /^Remove the bookmark/ })).toHaveLength(1);
  expect(await AsyncStorage.getItem('account/u1/manual-bookmarks/a1')).toBeNull();
});

test('an adopted near match is searched, and stays labelled', async () => {
  const near = aManual({ yearFrom: 2022, yearTo: 2022, differs: 'year' });
  let adopted = [];
  await open('/manuals', {
    [LIST]: () => adopted,
    'GET /assets/:id/manuals/suggestions': () => ({ makerPage: null, nearMisses: adopted.length > 0 ? [] : [near] }),
    'PUT /assets/a1/manuals/m1': () => (adopted = [near]),
    'DELETE /assets/a1/manuals/m1': () => void (adopted = []),
  });
  await press(/^Use this manual/);
  await press('Jump start');
  await press(/Different year: for the 2022 Honda Accord/);
  expect(screen.getByText('Different year · Accord guide')).toBeOnTheScreen();
  await relaunch('/manuals');
  await press('Stop using: Accord guide');
  expect(await screen.findByText('No manual on file')).toBeOnTheScreen();
});
