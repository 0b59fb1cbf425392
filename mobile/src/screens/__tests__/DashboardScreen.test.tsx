import { aClaim } from '@test/claims';
import { aCoverage, aDeployment, aDocument, anAsset, aReading, aUser, NOW } from '@test/fixtures';
import { advance, press, pullToRefresh, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen, within } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS, type Reading } from '@warranty-garage/domain';

const POLL = 'GET /assets/a1/reading';
const ago = (ms: number) => new Date(NOW.getTime() - ms).toISOString();
const tile = (name: string) => within(screen.getByLabelText(name));

function openDashboard(changes: Partial<Reading> = {}, options = {}) {
  const reading = aReading(changes);
  const assets = [
    anAsset({ reading, connectionId: 'c1', coverages: [aCoverage()] }),
    anAsset({ id: 'a2', nickname: 'Spare' }),
  ];
  return renderApp('/dashboard', { assets, api: { [POLL]: reading }, ...options });
}

test('shows the readings in the owner’s units, and flags only the low tire', async () => {
  const user = aUser({ distanceUnit: 'km', pressureUnit: 'kPa' });
  const app = await openDashboard({ tires: { fl: 180, fr: 200, rl: null, rr: 228 } }, { user });
  expect(tile('Odometer').getByText('48,210 km')).toBeOnTheScreen();
  expect(tile('Odometer').getByText('Basic warranty')).toBeOnTheScreen();
  expect(tile('Fuel').getByText('32%')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Battery')).toBeNull();
  expect(screen.getByLabelText('Front left')).toHaveTextContent(/180 kPa.*Low/);
  expect(screen.getAllByText('Low')).toHaveLength(1);
  expect(tile('Tire pressure').getByText('1 needs air')).toBeOnTheScreen();
  expect(tile('Rear left').getByText('Unknown')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();

  await press('Find the right pressure');
  expect([app.getPathname(), app.getSearchParams().q]).toEqual(['/manuals', 'tire pressure']);
});

test('a plug-in hybrid shows both gauges, and a value that lags says so', async () => {
  await openDashboard({ batteryPct: 78, charging: 'charging', earlier: { fuel: ago(3 * HOUR_MS) } });
  expect(screen.getByLabelText('Battery')).toHaveTextContent(/78%.*Charging/);
  expect(tile('Fuel').getByText('Stale · 3 hours ago')).toBeOnTheScreen();
});

test('an empty battery is low, and a car with no cable signal is not charging', async () => {
  await openDashboard({ fuelPct: null, batteryPct: 0, notCharging: true });
  expect(screen.getByLabelText('Battery')).toHaveTextContent(/0%.*Running low.*Not charging/);
});

test('charging that later reports have not confirmed shows its age', async () => {
  await openDashboard({ batteryPct: 78, charging: 'charging', earlier: { charging: ago(3 * HOUR_MS) } });
  expect(tile('Battery').getByText('Charging 3 hours ago')).toBeOnTheScreen();
});

test('the open Garage notices a low tire within a minute', async () => {
  const garage = (fl: number) => [anAsset({ reading: aReading({ tires: { fl, fr: 230, rl: 230, rr: 230 } }) })];
  await renderApp('/', { assets: garage(230) });
  server.on('GET /assets', garage(180));
  expect(screen.queryByText(/Front left/)).toBeNull();
  await advance(MINUTE_MS + 1000);
  expect(screen.getByText(/Front left/)).toBeOnTheScreen();
});

test('a declined or unsupported value says which it is, with no Reconnect', async () => {
  const tires = { fl: null, fr: null, rl: null, rr: null };
  await openDashboard({
    fuelPct: null,
    tires,
    missing: { odometer: 'declined', fuel: 'declined', tires: 'unsupported' },
  });
  expect(screen.getByLabelText('Odometer')).toHaveTextContent(/29,956 mi.*doesn’t share/);
  expect(tile('Fuel').getByText('Not shared')).toBeOnTheScreen();
  expect(tile('Tire pressure').getByText('Not supported')).toBeOnTheScreen();
  expect(screen.queryByText('Reconnect')).toBeNull();
});

test('a revoked link offers Reconnect', async () => {
  const app = await openDashboard({ status: 'revoked' });
  expect(screen.getByText('32%')).toBeOnTheScreen();
  await press('Reconnect');
  expect(app.getPathname()).toBe('/asset/a1/connect');
});

test('polls the visible asset every minute, stops out of view, and updates the Garage', async () => {
  await openDashboard();
  expect(server.requests(POLL)).toHaveLength(1);
  server.on(POLL, aReading({ odometerKm: 48_280.32 }));
  await advance(MINUTE_MS);
  expect(server.requests('GET /assets/:id/reading')).toHaveLength(2);
  expect(tile('Odometer').getByText('30,000 mi')).toBeOnTheScreen();

  server.on('GET /assets', () => new Promise(() => {}));
  await press('Garage', 'tab');
  await advance(2 * MINUTE_MS);
  expect(server.requests(POLL)).toHaveLength(2);
  expect(screen.getByText(/30,000/)).toBeOnTheScreen();

  await press('Dashboard', 'tab');
  expect(server.requests(POLL)).toHaveLength(3);
});

test('a parked car turns stale after 15 minutes', async () => {
  await openDashboard({ recordedAt: ago(14 * MINUTE_MS) });
  expect(screen.queryByText('Stale')).toBeNull();
  await advance(2 * MINUTE_MS);
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(screen.getByText(/Updated 1[56] min ago · Probably parked/)).toBeOnTheScreen();
});

test('a failed poll keeps the last reading with the stale label, until a pull succeeds', async () => {
  await openDashboard();
  server.on(POLL, problem(500, 'internal_error', 'Broken.'));
  await advance(MINUTE_MS + 5000);
  expect(screen.getByText('Stale')).toBeOnTheScreen();
  expect(screen.getByText('32%')).toBeOnTheScreen();

  for (const route of [POLL, 'POST /assets/a1/reading/refresh']) server.on(route, aReading({ fuelPct: 31 }));
  const listsAsked = server.requests('GET /assets/a1/documents').length;
  await pullToRefresh();
  expect(server.requests('GET /assets/a1/documents')).toHaveLength(listsAsked + 1);
  expect(server.requests('POST /assets/a1/reading/refresh')).toHaveLength(1);
  expect(screen.getByText('31%')).toBeOnTheScreen();
  expect(screen.queryByText('Stale')).toBeNull();
});

test('offline, the saved readings show and refreshing is off', async () => {
  await openDashboard();
  await setOnline(false);
  expect(screen.getByText(/Paused offline/)).toBeOnTheScreen();
  expect(screen.getByText('32%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh readings' })).toBeDisabled();
});

test.each([
  ['vehicle', true, ['Enter odometer', 'Connect vehicle']],
  ['vehicle', false, ['Enter odometer', 'Connecting isn’t set up']],
  ['motorcycle', true, ['Enter odometer']],
  ['boat', true, []],
] as const)('an unconnected %s, where connecting is %s, offers %j', async (type, canConnectVehicles, offered) => {
  await renderApp('/dashboard', { assets: [anAsset({ type })], deployment: aDeployment({ canConnectVehicles }) });
  const all = ['Enter odometer', 'Connect vehicle', 'Connecting isn’t set up', 'Live readings'];
  expect(all.filter((text) => screen.queryByText(text))).toEqual(offered);
  expect(screen.getByText('Edit asset')).toBeOnTheScreen();
});

test('the shortcuts sum up this asset’s records only', async () => {
  const claim = (id: string, assetId: string, status: string) => aClaim({ id, assetId, status });
  const claims = [claim('k1', 'a1', 'in_review'), claim('k2', 'a1', 'closed'), claim('k3', 'a2', 'submitted')];
  await renderApp('/dashboard', {
    api: { 'GET /claims': claims, 'GET /assets/a1/documents': [aDocument()] },
  });
  expect(screen.getByText('1 open · In review')).toBeOnTheScreen();
  expect(screen.getByText('No manual on file')).toBeOnTheScreen();
  expect(screen.getByText('1 document')).toBeOnTheScreen();
});
