import { aContract, contractRoutes } from '@test/contracts';
import { anAsset, aReading } from '@test/fixtures';
import { fill, press, pullToRefresh, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen } from '@testing-library/react-native';

test('lists the active asset’s contracts, those in force first, each with its reason', async () => {
  const api = contractRoutes(
    aContract({ id: 'c1', productName: 'Short plan', maxOdometerKm: 40_233.6 }),
    aContract({ id: 'c2', productName: 'Long plan' }),
    aContract({ id: 'c3', productName: 'Boat plan', assetId: 'a2' }),
  );
  await renderApp('/contracts', { api, assets: [anAsset({ reading: aReading() }), anAsset({ id: 'a2' })] });

  expect((await screen.findAllByText(/ plan$/)).map((title) => title.props.children)).toEqual([
    'Long plan',
    'Short plan',
  ]);
  expect(screen.getByText('Through Mar 17, 2031 or 100,000 mi')).toBeVisible();
  expect(screen.getByText('Expired: passed 25,000 mi')).toBeVisible();
});

test('asks for a product’s terms once, and keeps them for a launch with no signal', async () => {
  await renderApp('/contracts', { api: contractRoutes(aContract({}, { covered: ['Alternator'] })) });
  await screen.findByText('Gold');
  await pullToRefresh();
  expect(server.requests('GET /contracts').length).toBeGreaterThan(1);
  expect(server.requests('GET /products')).toHaveLength(1);

  await setOnline(false);
  await relaunch('/contracts/c1');
  expect(await screen.findByText('Alternator')).toBeVisible();
});

test('offers a retry when the list can’t be loaded', async () => {
  await renderApp('/contracts', { api: { 'GET /contracts': problem(400, 'bad_request', 'Not now.') } });
  expect(await screen.findByText('Not now.')).toBeVisible();
  server.on('GET /contracts', []);
  await press('Retry');
  expect(await screen.findByText('No contracts linked')).toBeVisible();
});

test('links a contract after a miss, keeping what was typed', async () => {
  const api = { 'POST /contracts/link': problem(404, 'no_matching_contract', 'No matching contract') };
  await renderApp('/asset/a1/link-contract', { api });
  await press('Link contract');
  expect(screen.getByText('Enter the contract number.')).toBeVisible();
  expect(screen.getByText('Enter the last name.')).toBeVisible();

  await fill('Contract number', ' VSC-1 ');
  await fill('Purchaser’s last name', 'Smith');
  await press('Link contract');
  expect(await screen.findByText('No matching contract')).toBeVisible();

  server.on('POST /contracts/link', aContract());
  server.on('GET /contracts', contractRoutes(aContract())['GET /contracts']);
  await fill('Purchaser’s last name', 'Reyes');
  await press('Link contract');
  expect(server.requests('POST /contracts/link').at(-1)?.body).toEqual({
    assetId: 'a1',
    contractNumber: 'VSC-1',
    lastName: 'Reyes',
  });
  expect(await screen.findByText('Active')).toBeVisible();
});
