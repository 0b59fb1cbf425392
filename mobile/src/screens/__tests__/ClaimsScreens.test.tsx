import { aClaim } from '@test/claims';
import { anAsset } from '@test/fixtures';
import { press, relaunch, renderApp } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const assets = [anAsset(), anAsset({ id: 'a2', nickname: 'Boat' })];
const open = (url: string, ...claims: object[]) => renderApp(url, { assets, api: { 'GET /claims': claims } });

test('the list has the active asset’s claims, and marks news until it is read', async () => {
  const others = aClaim({ id: 'cl2', assetId: 'a2', claimNumber: 'CL-100002' });
  await open('/claims', aClaim({}, ['in_review', 'Please send your service records.']), others);
  expect(await screen.findByText('New')).toBeVisible();
  expect(screen.queryByText('CL-100002')).toBeNull();

  await press(/CL-100001/);
  expect(await screen.findByText('Please send your service records.')).toBeVisible();
  await relaunch('/claims');
  expect(await screen.findByText('CL-100001')).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
  expect(server.requests('PUT /claims/cl1/read')[0].body).toEqual({ eventsRead: 2 });
});

test('a card names its contract, and a claim that was read before signing in is no news', async () => {
  await open('/claims', aClaim({ eventsRead: 2 }, ['in_review']));
  expect(await screen.findByText(/^Gold\sLoss on/)).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
});

test('on a new phone a claim that was closed long ago is no news, and still shows how it ended', async () => {
  const claim = aClaim({}, ['in_review'], ['denied', 'Wear is excluded.'], ['closed']);
  await open('/claims', { ...claim, events: claim.events.map((event) => ({ ...event, at: '2024-01-05T12:00:00Z' })) });
  for (const text of ['Closed', 'Denied']) expect(await screen.findByText(text)).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
});

test('with no active contract the empty list leads to the contracts', async () => {
  await open('/claims');
  expect(await screen.findByRole('button', { name: 'See contracts' })).toBeVisible();
});

test('a link to a closed claim switches to its asset, shows the money and takes no photo', async () => {
  const settled = { assetId: 'a2', approvedAmount: 1840.5, paidAmount: 1740.5, authorizationNumber: 'A-7731' };
  await open('/claims/cl1', aClaim(settled, ['in_review'], ['approved'], ['paid'], ['closed']));
  for (const text of ['$1,840.50', '$1,740.50', 'A-7731', 'Boat']) expect(await screen.findByText(text)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('a denial gives its reason and a number to call, with no approval or payment ahead', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open('/claims/cl1', aClaim({}, ['in_review'], ['denied', 'Wear is excluded.']));
  expect(await screen.findAllByText('Wear is excluded.')).toHaveLength(2);
  expect(screen.queryByText(/^(Approved|Decision|Paid)$/)).toBeNull();
  await press('Call 800-555-0100');
  expect(dial).toHaveBeenCalledWith('tel:8005550100');
});

test('a claim that isn’t the owner’s says so', async () => {
  await open('/claims/unknown');
  expect(await screen.findByText('This claim isn’t in your garage')).toBeVisible();
});
