import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset } from '@test/fixtures';
import { fill, press, renderApp } from '@test/render';
import { screen } from '@testing-library/react-native';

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
});

test('points to the copy and the phone when a contract has no terms on file', async () => {
  await renderApp('/covered', { api: contractRoutes(aContract({ copy: { id: 's1', sizeBytes: 9 } })) });
  await ask('alternator');
  expect(await screen.findByText('No terms on file')).toBeVisible();
  expect(screen.getByRole('button', { name: /View contract copy/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
});
