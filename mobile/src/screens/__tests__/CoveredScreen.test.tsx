import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset } from '@test/fixtures';
import { fill, press, renderApp } from '@test/render';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const GOLD = aContract({}, { covered: ['Alternator'], excluded: ['Brake pads'] });
const ask = (phrase: string) => fill('Part or problem', phrase);

test('says covered only for an exact term, with the deductible and the running factory coverages', async () => {
  const coverages = [aCoverage(), aCoverage({ id: 'w2', kind: 'other', label: 'Paint', months: 12 })];
  await renderApp('/covered', { api: contractRoutes(GOLD), assets: [anAsset({ coverages })] });
  await ask('altenator');
  expect(await screen.findByText('Possible match')).toBeVisible();
  expect(screen.queryByText('Covered')).toBeNull();

  await press('Check “Alternator”');
  for (const text of [
    'Covered',
    'Deductible: $100',
    'Only up to 100,000 mi, and your odometer isn’t known.',
    'Basic',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(screen.queryByText('Paint')).toBeNull();

  await ask('brake pad');
  expect(await screen.findByText('Excluded')).toBeVisible();
  await ask('sunroof');
  expect(await screen.findByText('The terms on file don’t list “sunroof”')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Call / })).toBeVisible();
});

test('marks the place in a long term, and calls the roadside line for a tow', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const covered = ['Torque converter, valve body and shift solenoids, excluding the pressure plate', 'Towing'];
  const phones = [
    { purpose: 'authorization', number: '555-0142' },
    { purpose: 'roadside', number: '555-0119' },
  ];
  await renderApp('/covered', { api: contractRoutes(aContract({}, { covered, phones })) });
  await ask('pressure plate');
  expect(await screen.findByText('Excluded')).toBeVisible();
  expect(screen.getByTestId('marked')).toHaveTextContent('the pressure plate');

  await ask('tow truck');
  await screen.findByText('Covered');
  await press('Call');
  expect(dial).toHaveBeenCalledWith('tel:5550119');
});

test('points to the copy and the phone when a contract has no terms on file', async () => {
  await renderApp('/covered', { api: contractRoutes(aContract({ copy: { id: 's1', sizeBytes: 9 } })) });
  await ask('alternator');
  expect(await screen.findByText('No terms on file')).toBeVisible();
  expect(screen.getByRole('button', { name: /View contract copy/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
});
