import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset } from '@test/fixtures';
import { fill, press, pullToRefresh, renderApp } from '@test/render';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const PHONES = [
  { purpose: 'authorization', number: '555-0142', hours: 'Mon–Fri' },
  { purpose: 'roadside', number: '555-0119' },
];
const GOLD = aContract(
  {},
  {
    covered: ['Alternator, heater core, turbocharger (factory installed only)', 'Towing'],
    excluded: ['Brake pads, thermostat'],
    transfer: 'A private buyer can take it over.',
    phones: PHONES,
  },
);
const ask = (phrase: string) => fill('Part or problem', phrase);

async function expectShown(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeVisible();
}

test('quotes the deciding words, names who is called, and starts a claim for the part', async () => {
  await renderApp('/covered', { api: contractRoutes(GOLD), assets: [anAsset({ coverages: [aCoverage()] })] });
  await ask('shop says I need a new altenator');
  await expectShown(
    'Covered',
    '“Alternator”',
    'Deductible: $100',
    'Only up to 100,000 mi, and your odometer isn’t known.',
    'Call reaches: Repair authorization 555-0142 · Mon–Fri',
    /factory warranty \(Basic\) usually pays first/,
  );

  await ask('turbo');
  await expectShown('Covered on a condition', 'Condition: “factory installed only”');
  await press('Whole clause');
  expect(screen.getByTestId('marked')).toHaveTextContent('turbocharger');

  await press('Start claim');
  expect(await screen.findByDisplayValue(/^Turbocharger/)).toBeVisible();
});

test('lists a symptom’s parts, quotes a rule, and offers no claim for what is excluded', async () => {
  await renderApp('/covered', { api: contractRoutes(GOLD) });
  await ask('no heat');
  await expectShown('Depends on the part');
  expect(screen.getByRole('button', { name: /^Heater core/ })).toHaveTextContent(/Covered/);
  await press(/^Thermostat/);
  await expectShown('“thermostat”');
  expect(screen.queryByRole('button', { name: 'Start claim' })).toBeNull();

  await ask('can I transfer it');
  await expectShown('“A private buyer can take it over”');
  await ask('banana');
  await expectShown('Which part is it?');
});

test('calls the roadside line for a tow', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/covered', { api: contractRoutes(GOLD) });
  await ask('tow truck');
  await expectShown('Covered');
  await press('Call');
  expect(dial).toHaveBeenCalledWith('tel:5550119');
});

test('answers from factory cover with no contract linked', async () => {
  await renderApp('/covered', { api: contractRoutes(), assets: [anAsset({ coverages: [aCoverage()] })] });
  await ask('alternator');
  await expectShown('Usually covered');
  await ask('wiper blades');
  await expectShown('No cover on file for it');
});

test('searches the signed copy of a contract with no terms on file', async () => {
  const text = { pages: ['Declarations', 'Repairs\nTake your vehicle to a licensed repair facility.'], outline: [] };
  const api = { ...contractRoutes(aContract({ copy: { id: 's1', sizeBytes: 9 } })), 'GET /contracts/c1/text': text };
  await renderApp('/covered', { api });
  await ask('alternator');
  await expectShown('No terms on file', 'View contract copy');
  await ask('can I use my own mechanic');
  await expectShown('In your signed contract');
  expect(screen.getByRole('button', { name: /licensed/ })).toHaveTextContent(/p\w*\.? 2/i);
});

test('fetches a product again that was cached without its table', async () => {
  const api = contractRoutes({ ...GOLD, product: { ...GOLD.product, table: undefined } });
  await renderApp('/covered', { api });
  await ask('alternator');
  await expectShown('Connect once to update this plan’s terms.');

  api['GET /contracts'][0].productEdition = 1;
  api['GET /products'][0] = { ...GOLD.product, edition: 1 };
  await pullToRefresh();
  await expectShown('Covered');
});
