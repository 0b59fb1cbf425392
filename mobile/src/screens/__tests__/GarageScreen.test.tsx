import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { currentAccount } from '@/services/session/session';
import { queueOf } from '@/services/sync/device/account-queue';
import { aCoverage, anAsset, aReading } from '@test/fixtures';
import { advance, fill, press, pullToRefresh, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';

const daily = anAsset({ reading: aReading(), coverages: [aCoverage()] });
const boat = anAsset({ id: 'a2', type: 'boat', vin: null, nickname: 'Reel Time', make: 'Sea Ray', model: 'SPX' });
const vans = Array.from({ length: 9 }, (_, at) =>
  anAsset({ id: `v${at}`, nickname: `Van ${at}`, vin: `1FTBW3XM0PKA0000${at}` }),
);

async function pick(nickname: string) {
  await press(/^Switch asset\./);
  fireEvent.press(screen.getAllByTestId('switcher-row').find((row) => within(row).queryByText(nickname)));
  await advance(50);
}

const showing = (nickname: string) => screen.getByRole('button', { name: `Switch asset. Showing ${nickname}` });

test('an empty garage leads to the form', async () => {
  const app = await renderApp('/', { assets: [] });
  expect(screen.getByText('Add your first asset')).toBeOnTheScreen();
  await press('Add asset');
  expect(app.getPathname()).toBe('/asset/new');
});

test('a garage that can’t be loaded says so, and Retry loads it', async () => {
  await renderApp('/', { api: { 'GET /assets': problem(400, 'bad_request', 'The server refused.') } });
  expect(await screen.findByText('The server refused.')).toBeOnTheScreen();
  server.on('GET /assets', [daily]);
  await press('Retry');
  expect(await screen.findByTestId('asset-card')).toHaveTextContent(/Daily/);
});

test('a card shows its asset, and a tap makes it active and opens its Dashboard', async () => {
  const app = await renderApp('/', { assets: [daily, boat] });
  const [first, second] = screen.getAllByTestId('asset-card');
  expect(first).toHaveTextContent(/Daily.*2024 Honda Accord.*Basic active.*29,956 mi/);
  expect(second).toHaveTextContent(/Reel Time.*No warranty on file/);
  fireEvent.press(second);
  await advance(50);
  expect(app.getPathname()).toBe('/dashboard');
  expect(showing('Reel Time')).toBeOnTheScreen();
});

test('a switch stays on its section offline, lasts a relaunch, and falls back when the asset is gone', async () => {
  const app = await renderApp('/warranty', { assets: [daily, boat] });
  await setOnline(false);
  await pick('Reel Time');
  expect(app.getPathname()).toBe('/warranty');
  expect(screen.getByText('No warranty on file')).toBeOnTheScreen();

  await setOnline(true);
  await relaunch('/');
  expect(showing('Reel Time')).toBeOnTheScreen();
  server.on('GET /assets', [daily]);
  await pullToRefresh();
  expect(showing('Daily')).toBeOnTheScreen();
});

test('only the asset in view is polled', async () => {
  const other = anAsset({ id: 'a2', nickname: 'Spare', reading: aReading({ assetId: 'a2' }) });
  await renderApp('/dashboard', { assets: [daily, other], api: { 'GET /assets/:id/reading': aReading() } });
  await pick('Spare');
  const before = server.requests('GET /assets/a1/reading').length;
  await advance(130_000);
  expect(server.requests('GET /assets/a1/reading')).toHaveLength(before);
  expect(server.requests('GET /assets/a2/reading')).toHaveLength(3);
});

test('past eight assets the switcher searches, and tells twins apart', async () => {
  await renderApp('/warranty', { assets: vans });
  await press(/^Switch asset\./);
  await fill('Search assets', 'a00007');
  expect(screen.getByTestId('switcher-row')).toHaveTextContent(/Van 7.*…A00007/);
});

test('a low tire comes before a revoked link and cover that is ending', async () => {
  const ending = anAsset({
    inServiceDate: '2023-07-01',
    coverages: [aCoverage()],
    reading: aReading({ status: 'revoked' }),
  });
  const flat = anAsset({
    id: 'a2',
    nickname: 'Spare',
    model: 'Civic',
    reading: aReading({ tires: { fl: 0, fr: 230, rl: null, rr: 230 } }),
  });
  const app = await renderApp('/', { assets: [ending, flat] });
  const rows = screen.getAllByRole('button', { name: /Low tire|Reconnect|ends soon/ });
  expect(rows[0]).toHaveTextContent(/Low tireSpare · Front left/);
  expect(rows[1]).toHaveTextContent(/Reconnect/);
  expect(rows[2]).toHaveTextContent(/Basic warranty ends soonDaily · 16 days left/);
  await press(/Basic warranty ends soon/);
  expect(app.getPathname()).toBe('/warranty');
});

test('of 22 things, the one with two days left is first', async () => {
  const ending = (id: string, inServiceDate: string) =>
    anAsset({ id, nickname: id, inServiceDate, coverages: [aCoverage()] });
  const soft = anAsset({ reading: aReading({ tires: { fl: 190, fr: 230, rl: 230, rr: 230 } }) });
  const others = Array.from({ length: 20 }, (_, at) => ending(`Van ${at}`, `2023-07-${10 + at}`));
  await renderApp('/', { assets: [soft, ...others, ending('Last', '2023-06-17')] });
  expect(screen.getByText('Show all 22')).toBeOnTheScreen();
  const details = screen.getAllByText(/ · (\d+ days left|Front left)$/).map(({ props }) => props.children);
  expect(details).toEqual(['Last · 2 days left', 'Daily · Front left', 'Van 0 · 25 days left']);
});

test('a long list of what needs attention unfolds a page at a time', async () => {
  const coverages = Array.from({ length: 32 }, (_, at) => aCoverage({ id: `w${at}` }));
  await renderApp('/', { assets: [anAsset({ inServiceDate: '2023-07-10', coverages })] });
  for (const [button, rows] of Object.entries({ 'Show all 32': 30, 'Show more': 32, 'Show fewer': 3 })) {
    fireEvent.press(screen.getByText(button));
    expect(screen.getAllByText(/ends soon$/)).toHaveLength(rows);
  }
});

test('a claim that is failing or queued needs attention, and so does a limit that has probably passed', async () => {
  const reading = aReading({ status: null, odometerKm: 55_000, recordedAt: '2026-01-15T12:00:00.000Z' });
  const api = { 'POST /contracts/c1/claims': problem(503, 'unavailable', 'Try again soon.') };
  await renderApp('/', { assets: [{ ...daily, reading }], api });
  const report = { lossDate: '2026-06-12', odometerKm: null, description: 'It slips between gears.', facility: null };
  await act(() =>
    queueOf(currentAccount()!).add({ kind: 'claim', assetId: 'a1', contractId: 'c1', report, files: [] }),
  );
  await advance(50);
  expect(screen.getByRole('button', { name: /Claim waiting/ })).toHaveTextContent(/Daily · Trying again shortly/);
  await setOnline(false);
  expect(screen.getByText('Daily · Sends when you’re back online')).toBeOnTheScreen();
  expect(screen.getByText('Probably past a distance limit')).toBeOnTheScreen();
});

test.each([
  [2, / mi left · .*151 days/, 'Probably past a distance limit'],
  [50, /^Probably past a distance limit/, 'Basic warranty ends soon'],
])('an old odometer near a limit, at %d km a day, gives the one row %s', async (kmPerDay, name, other) => {
  const reading = aReading({ status: null, odometerKm: 57_000, kmPerDay, recordedAt: '2026-01-15T12:00:00.000Z' });
  await renderApp('/', { assets: [{ ...daily, reading }] });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.queryByText(other)).toBeNull();
});

test('like boats with no hull number are numbered in the header, cards and attention rows', async () => {
  const first = { ...boat, inServiceDate: '2023-07-01', coverages: [aCoverage({ distanceKm: null })] };
  await renderApp('/', { assets: [first, { ...first, id: 'a3' }] });
  expect(showing('Reel Time #1')).toBeOnTheScreen();
  expect(screen.getByText('2024 Sea Ray SPX · #2')).toBeOnTheScreen();
  expect(screen.getByText('Reel Time #2 · 16 days left')).toBeOnTheScreen();
});

test('long nicknames that differ only at the end are never cut short', async () => {
  const [first, second] = vans.map((van) => ({ ...van, nickname: `Northside Plumbing and Heating ${van.nickname}` }));
  await renderApp('/', { assets: [first!, second!] });
  expect(screen.getAllByText(first!.nickname).map(({ props }) => props.numberOfLines)).toEqual([undefined, undefined]);
});

test('a link to an asset opens its Dashboard, and one to a deleted asset says so', async () => {
  const app = await renderApp('/asset/a2', { assets: [daily, boat] });
  await advance(50);
  expect(app.getPathname()).toBe('/dashboard');
  expect(showing('Reel Time')).toBeOnTheScreen();
  await relaunch('/asset/gone');
  expect(await screen.findByText('This asset isn’t in your garage')).toBeOnTheScreen();
});
