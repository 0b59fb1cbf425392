import { aContract, contractRoutes } from '@test/contracts';
import { anAsset, aReading, NOW } from '@test/fixtures';
import { press, pullToRefresh, renderApp } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';
import type { Contract } from '@warranty-garage/domain';
import { Linking } from 'react-native';

const open = (path: string, contracts: Contract[], api = {}) =>
  renderApp(path, { api: { ...contractRoutes(...contracts), ...api }, assets: [anAsset({ reading: aReading() })] });

const aNotice = (reason: string, contractId = 'c1') => ({
  contractId,
  assetId: 'a1',
  contractNumber: 'VSC-1',
  productName: 'Gold',
  reason,
  at: NOW.toISOString(),
});

async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('an open contract says when it is put on hold, and then transferred', async () => {
  await open('/contracts/c1', [aContract()], { 'DELETE /contracts/c1/notice': undefined });
  await screen.findByText('Start claim');
  server.on('GET /contracts', []);
  server.on('GET /contract-notices', [aNotice('on_hold')]);
  await pullToRefresh();
  await expectTexts('On hold since Jun 15, 2026');

  server.on('GET /contract-notices', [aNotice('transferred')]);
  await pullToRefresh();
  await expectTexts('Transferred on Jun 15, 2026');
  server.on('GET /contract-notices', []);
  await press('Dismiss');
  await expectTexts('No contracts linked');
});

test('a recent transfer and cancellation need attention', async () => {
  const cancelled = aContract({ status: 'cancelled', cancelDate: '2026-06-10', syncedAt: NOW.toISOString() });
  const old = { ...aNotice('released', 'c3'), at: '2026-01-01T00:00:00.000Z' };
  await open('/', [cancelled], { 'GET /contract-notices': [aNotice('transferred', 'c2'), old] });
  await expectTexts(/Transferred on Jun 15, 2026/, /Cancelled on Jun 10, 2026/);
  expect(screen.queryByText(/Removed/)).toBeNull();
});

test('a cancelled contract gives its date, and promises nothing', async () => {
  const terms = { claimSteps: ['We pay the shop the rest.'] };
  await open('/contracts/c1', [aContract({ status: 'cancelled', cancelDate: '2026-06-10' }, terms)]);
  await expectTexts('Cancelled on Jun 10, 2026');
  expect(screen.queryByText(/2031|We pay|Cancel or sell/)).toBeNull();
});

test('a contract that hasn’t started says when it does', async () => {
  await open('/contracts/c1', [aContract({ startDate: '2027-05-15', endDate: '2030-05-14' })]);
  await expectTexts('Starts on May 15, 2027', 'Not started');
  expect(screen.queryByText(/Active|left/)).toBeNull();
});

test.each([
  ['roadside', 'roadside', 'Call for roadside help'],
  ['prepaid_maintenance', 'service', 'Call to book a visit'],
])('%s leads with its own call', async (kind, purpose, label) => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phones = [
    { purpose: 'claims', number: '555-0100' },
    { purpose, number: '1-833-FSA-PLAN' },
  ];
  await open('/contracts/c1', [aContract({}, { kind, phones })]);
  await press(label);
  expect(dial).toHaveBeenLastCalledWith('tel:18333727526');
});

test('shows add-ons with their balances, and the owner’s duties', async () => {
  const benefits = [{ name: 'Limit', limitsAll: true, caps: [{ unit: 'money', limit: 900, per: 'term' }] }];
  const addOns = [aContract({}, { name: 'Tech pack', covered: ['Backup camera'], benefits }).product!];
  await open('/contracts/c1', [aContract({ addOns }, { duties: ['Keep your receipts.'] })]);
  await press('Tech pack');
  await expectTexts('Backup camera', '$900 left', 'Keep your receipts.');
});

describe('Cancel or sell', () => {
  const terms = { refundRule: { fee: 50 }, transferRule: { fee: 75, withinDays: 30, steps: ['Sign the form.'] } };

  test('shows the refund’s arithmetic and recipient, and how to transfer', async () => {
    const refundBasis = { price: 2000, lienholder: 'Elm Bank', claimsPaid: 300, hasClaims: true };
    await open('/contracts/c1', [aContract({ refundBasis, startOdometerKm: 8210, maxOdometerKm: 108_210 }, terms)]);
    await press(/Cancel or sell/);
    await expectTexts('$2,000', '40% used', '−$800', '−$300', '−$50', /goes to Elm Bank/);
    expect(screen.getAllByText('$850')).toHaveLength(2);
    await expectTexts('$75', '30 days after the sale', 'Sign the form.');
  });

  test('gives no figure without a price', async () => {
    await open('/contracts/cancel-or-sell?id=c1', [aContract({}, terms)]);
    await expectTexts(/can’t be estimated/);
    expect(screen.queryByText(/Estimated refund/)).toBeNull();
  });
});
