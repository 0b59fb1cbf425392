import { aContract, contractRoutes } from '@test/contracts';
import { aFileLink, anAsset, aReading } from '@test/fixtures';
import { press, pullToRefresh, renderApp } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';
import type { Contract } from '@warranty-garage/domain';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

const open = (contract: Contract, api = {}) =>
  renderApp('/contracts/c1', {
    api: { ...contractRoutes(contract), ...api },
    assets: [anAsset({ reading: aReading() })],
  });

test('a contract with no product is complete, and calls the administrator', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(aContract({ benefits: ['Towing'], deductible: null }));
  for (const text of ['Towing', 'Deductible: Not on file', 'No copy on file', /parts isn’t on file/]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  await press('Call');
  expect(dial).toHaveBeenCalledWith('tel:8005550100');
});

test('shows what is left of each benefit, and a long list a part at a time', async () => {
  const caps = [
    { unit: 'days', limit: 10, per: 'claim' },
    { unit: 'money', limit: 700, per: 'year' },
  ];
  const benefitTotals = [{ benefit: 'Rental car', year: 1, amount: 140.5, days: 4, visits: 1 }];
  const covered = Array.from({ length: 100 }, (_, at) => `Part ${at + 1}`);
  await open(aContract({ benefitTotals }, { benefits: [{ name: 'Rental car', caps }], covered }));
  for (const text of [
    'Up to 10 days per claim',
    '$559.50 left',
    '$140.50 of $700 used this year',
    'Resets Mar 17, 2027',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(screen.queryByText('Part 11')).toBeNull();
  await press('Show 50 more');
  expect(screen.getByText('Part 60')).toBeVisible();
});

test('a claim can’t be started once the contract is cancelled', async () => {
  await open(aContract());
  expect(await screen.findByRole('button', { name: 'Start claim' })).toBeEnabled();
  server.on('GET /contracts', contractRoutes(aContract({ status: 'cancelled' }))['GET /contracts']);
  await pullToRefresh();
  expect(screen.getByRole('button', { name: 'Start claim' })).toBeDisabled();
});

test('a contract that has ended has nothing left of its benefits', async () => {
  const benefits = [{ name: 'Oil change', caps: [{ unit: 'visits', limit: 6, per: 'term' }] }];
  await open(aContract({ status: 'cancelled' }, { benefits }));
  expect(await screen.findByText('0 of 6 used')).toBeVisible();
  expect(screen.queryByText(/left/)).toBeNull();
});

test('shares the shop card as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open(aContract({}, { phones: [{ purpose: 'authorization', number: '555-0142' }] }));
  await press('Shop card');
  await press('Share');
  expect(share.mock.lastCall?.[0].message?.split('\n')).toEqual(
    expect.arrayContaining([
      'Contract number: VSC-1',
      'Authorization phone: 555-0142',
      'VIN: 1HGCM82633A004352',
      'Odometer: 29,956\u00a0mi on Jun 15, 2026',
      'Deductible: $100',
      expect.stringMatching(/^Active: Through /),
    ]),
  );
});

test('opens the copy through a signed link', async () => {
  await open(aContract({ copy: { id: 's1', sizeBytes: 9 } }), {
    'POST /file-links': aFileLink(),
  });
  await press(/View contract copy/);
  expect(server.requests('POST /file-links')[0]?.body).toMatchObject({ kind: 'contract', id: 'c1' });
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/read');
});
