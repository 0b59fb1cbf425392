import { aClaim } from '@test/claims';
import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset } from '@test/fixtures';
import { advance, fill, press, renderApp } from '@test/render';
import { problem, server } from '@test/server';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

const daily = anAsset({ coverages: [aCoverage()] });
const spare = anAsset({ id: 'a2', nickname: 'Spare', vin: '1HGCM82633A004353' });
const GONE = problem(404, 'not_found', 'No such asset.');
const DELETED = 'Daily was deleted from your garage.';

const open = (url: string) =>
  renderApp(url, {
    assets: [daily, spare],
    api: { ...contractRoutes(aContract()), 'GET /claims': [aClaim({}, ['in_review'])] },
  });

const expectActive = (name: string) =>
  expect(screen.getByRole('button', { name: `Switch asset. Showing ${name}` })).toBeOnTheScreen();

function deleteDailyOnServer() {
  server.on('GET /assets', [spare]);
  for (const list of ['/contracts', '/claims']) server.on(`GET ${list}`, []);
  for (const route of ['GET /assets/a1/:any', 'POST /assets/a1/:any', 'PATCH /assets/a1']) server.on(route, GONE);
}

async function go(move: () => void) {
  await act(async () => move());
  await advance(50);
}

test('a claim opened from the Garage has the claims list beneath it', async () => {
  const app = await open('/');
  await press(/News on claim/);
  expect(app.getPathname()).toBe('/claims/cl1');
  await press('Back');
  expect(app.getPathname()).toBe('/claims');
  await press('Garage', 'tab');
  await press('Coverage', 'tab');
  expect(app.getPathname()).toBe('/claims');
});

test.each([
  ['/claims/cl1', '/claims'],
  ['/contracts/c1', '/contracts'],
  ['/timeline', '/warranty'],
  ['/manuals/facts', '/manuals'],
])('Back from %s leads to %s, after a launch there or a link', async (detail, list) => {
  const app = await open(detail);
  await press('Back');
  expect(app.getPathname()).toBe(list);

  await press('Garage', 'tab');
  await go(() => router.navigate(detail));
  expect(app.getPathname()).toBe(detail);
  await press('Back');
  expect(app.getPathname()).toBe(list);
});

test('tapping the active tab returns to its list, then to the top', async () => {
  const app = await open('/contracts/c1');
  await go(() => router.push('/claims/cl1'));
  await press('Coverage', 'tab');
  await advance(50);
  expect(app.getPathname()).toBe('/contracts');
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  await press('Coverage', 'tab');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('after its asset is deleted, a contract gives way to the next asset’s contracts', async () => {
  const app = await open('/contracts/c1');
  server.on('DELETE /assets/a1', deleteDailyOnServer);
  await press('Dashboard', 'tab');
  await go(() => router.push('/asset/a1/edit'));
  await press('Delete asset');
  await press('Delete');
  await advance(50);
  expect(app.getPathname()).toBe('/');
  expect(screen.queryByText(DELETED)).toBeNull();

  await press('Coverage', 'tab');
  expect(app.getPathname()).toBe('/contracts');
  expectActive('Spare');
});

test.each([
  ['/contracts/other', 'This contract isn’t in your garage'],
  ['/asset/other/page?file=m1', 'This asset isn’t in your garage'],
  ['/asset/a1/page?file=other', 'This manual isn’t here'],
  ['/asset/other/edit', 'This asset isn’t in your garage'],
])('a link to %s says why it is empty, and leads to the Garage', async (url, reason) => {
  const app = await open(url);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  await press('Go to Garage');
  expect(app.getPathname()).toBe('/');
});

describe('deleted on another phone', () => {
  test.each(['Dashboard', 'Coverage', 'Manuals', 'Glovebox'])('%s falls back to the next asset', async (tab) => {
    await open('/contracts');
    await press('Garage', 'tab');
    deleteDailyOnServer();
    await press(tab, 'tab');
    expect(await screen.findByText(DELETED)).toBeOnTheScreen();
    expectActive('Spare');
  });

  test('an open Dashboard falls back at its next poll', async () => {
    await open('/dashboard');
    deleteDailyOnServer();
    await advance(60_000);
    expect(await screen.findByText(DELETED)).toBeOnTheScreen();
    expectActive('Spare');
  });

  test('an asset’s form closes without asking about its changes', async () => {
    const app = await open('/asset/a1/edit');
    await fill('Nickname', 'Commuter');
    deleteDailyOnServer();
    await press('Save');
    expect(await screen.findByText(DELETED)).toBeOnTheScreen();
    await advance(50);
    expect(app.getPathname()).toBe('/');
  });

  test('a coverage’s form closes to Warranty', async () => {
    const app = await open('/asset/a1/coverage?coverageId=w1');
    server.on('GET /assets', [anAsset(), spare]);
    server.on('PATCH /assets/a1/warranty/w1', GONE);
    await press('Save');
    expect(await screen.findByText(/That coverage was removed/)).toBeOnTheScreen();
    await advance(50);
    expect(app.getPathname()).toBe('/warranty');
  });
});
