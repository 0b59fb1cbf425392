import { aCoverage, anAsset, aReading, aUser } from '@test/fixtures';
import { fill, pickDate, press, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen } from '@testing-library/react-native';

const aTerm = (kind: string) => ({ kind, label: null, months: 60, distanceKm: null, note: null });
const typical = (changes = {}) => ({ applied: false, terms: [], questions: [], trims: [], trim: null, ...changes });

function openWarranty(changes = {}, { api = {}, user = aUser() } = {}) {
  const asset = anAsset({ coverages: [aCoverage()], ...changes });
  return renderApp('/warranty', {
    user,
    api: {
      'GET /assets': () => [asset],
      'PATCH /assets/a1': ({ body }) => Object.assign(asset, body),
      'GET /assets/a1/typical-terms': typical(),
      'GET /assets/a1/odometer-history': [],
      ...api,
    },
  });
}

test('leads with the nearer limit, in the owner’s units', async () => {
  await openWarranty({ reading: aReading({ odometerKm: 57_000 }) }, { user: aUser({ distanceUnit: 'km' }) });
  expect(await screen.findByText('1,000 km')).toBeOnTheScreen();
  expect(screen.getByText('Estimate: ends around Jun 30, 2026')).toBeOnTheScreen();
  expect(screen.getByText('or 8 months left, whichever ends first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Basic/ })).toHaveTextContent(
    /Expiring.*Ends Mar 1, 2027.*Ends at 58,000 km/,
  );
  expect(
    screen.getByText('At your pace, Basic ends around Jun 30, 2026, by distance, 8 months early.'),
  ).toBeOnTheScreen();
});

test('without an odometer, counts only time and makes no forecast', async () => {
  await openWarranty();
  expect(await screen.findByText('Distance unknown')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter odometer' })).toBeOnTheScreen();
  expect(screen.queryByText(/At your pace/)).toBeNull();
});

test('says which limit ended the cover', async () => {
  await openWarranty({ reading: aReading({ odometerKm: 60_000 }) });
  expect(await screen.findByText('Factory warranty has ended')).toBeOnTheScreen();
  expect(screen.getByText('Passed 36,040 mi')).toBeOnTheScreen();
});

describe('without an in-service date', () => {
  const undated = { inServiceDate: null, purchaseDate: '2025-09-10' };

  test('a first owner is offered the purchase date', async () => {
    await openWarranty(undated);
    await press('Yes');
    await press('Use Sep 10, 2025');
    expect(await screen.findByText('Ends Sep 10, 2028')).toBeOnTheScreen();
  });

  test('a later owner is told where to find it, and never offered the purchase date', async () => {
    await openWarranty(undated);
    await press('No');
    expect(await screen.findByText(/It started with the first owner/)).toBeOnTheScreen();
    expect(screen.queryByText(/Sep 10, 2025/)).toBeNull();
    await pickDate('In-service date', '2024-03-01');
    await press('Use Mar 1, 2024');
    expect(await screen.findByText('Ends Mar 1, 2027')).toBeOnTheScreen();
  });
});

test('shows the in-service date, questions an unlikely one, and changes it', async () => {
  await openWarranty({ inServiceDate: '2014-03-01', purchaseDate: '2024-03-01' });
  expect(await screen.findByText(/before a 2024 model went on sale/)).toBeOnTheScreen();
  await press(/^Mar 1, 2014/);
  await pickDate('In-service date', '2025-03-01');
  expect(screen.getByText(/after the purchase date/)).toBeOnTheScreen();
  await pickDate('In-service date', '2024-03-01');
  await press('Use Mar 1, 2024');
  expect(await screen.findByText('Ends Mar 1, 2027')).toBeOnTheScreen();
  expect(screen.queryByText('When did the warranty start?')).toBeNull();
});

test.each([
  ['Restore typical Corrosion', [aCoverage()]],
  ['Use these terms', []],
])('a removed term comes back with “%s”', async (label, coverages) => {
  const terms = typical({ applied: true, restorable: [aTerm('corrosion')] });
  await openWarranty(
    { coverages },
    { api: { 'GET /assets/a1/typical-terms': terms, 'PUT /assets/a1/typical-terms': terms } },
  );
  await press(label);
  expect(server.requests('PUT /assets/a1/typical-terms')[0].body).toEqual({ restore: true });
});

test('labels typical terms, and asks for the trim', async () => {
  const terms = typical({ applied: true, questions: ['trim'], trims: ['Long Range', 'Standard Range'] });
  const api = { 'GET /assets/a1/typical-terms': terms, 'PUT /assets/a1/typical-terms': terms };
  await openWarranty({ coverages: [aCoverage({ source: 'decoded' })] }, { api });
  expect(await screen.findByText(/Typical US terms: check/)).toBeOnTheScreen();
  await press('Long Range');
  expect(server.requests('PUT /assets/a1/typical-terms')[0].body).toEqual({ trim: 'Long Range' });
});

test.each([
  ['Not Long Range?', typical({ applied: true, trim: 'Long Range' })],
  ['Add typical US terms for the rest', typical({ terms: [aTerm('powertrain')] })],
])('an earlier choice can be revisited with “%s”', async (label, terms) => {
  await openWarranty({}, { api: { 'GET /assets/a1/typical-terms': terms, 'PUT /assets/a1/typical-terms': terms } });
  await press(label);
  expect(server.requests('PUT /assets/a1/typical-terms')[0].body).toEqual({ trim: null });
});

test('a limit of 20,000 miles reads so in the list and in the form', async () => {
  await openWarranty({ coverages: [aCoverage({ distanceKm: 32_186 })] });
  expect(await screen.findByText('36 months or 20,000 mi')).toBeOnTheScreen();
  await press(/^Basic/);
  expect(screen.getByDisplayValue(/^20,?000$/)).toBeOnTheScreen();
});

describe('the coverage form', () => {
  test('a boat’s coverage needs the owner’s label, and has no distance', async () => {
    await openWarranty(
      { type: 'boat', coverages: [] },
      { api: { 'POST /assets/a1/warranty': ({ body }) => aCoverage(body) } },
    );
    await press('Add coverage');
    await fill('Time limit (months)', '120');
    await press('Save');
    expect(await screen.findByText('Name this coverage.')).toBeOnTheScreen();
    expect(screen.queryByText('Distance limit')).toBeNull();

    await fill('Name', 'Hull');
    await press('Save');
    expect(server.requests('POST /assets/a1/warranty')[0].body).toEqual({
      kind: 'other',
      label: 'Hull',
      months: 120,
      distanceKm: null,
    });
  });

  test('saving again after a failure sends the same key', async () => {
    await openWarranty({}, { api: { 'POST /assets/a1/warranty': problem(500, 'internal_error', 'Try again.') } });
    await press('Add coverage');
    await fill('Time limit (months)', '60');
    await press('Save');
    await press('Save');
    const [first, second] = server
      .requests('POST /assets/a1/warranty')
      .map(({ headers }) => headers['idempotency-key']);
    expect([first, second]).toEqual([expect.any(String), first]);
  });

  test('miles are saved as whole kilometers, and an untouched distance does not drift', async () => {
    const coverages = [aCoverage({ distanceKm: 100_001 })];
    await openWarranty(
      { coverages },
      { api: { 'PATCH /assets/a1/warranty/w1': problem(500, 'internal_error', 'Try again.') } },
    );
    await press(/^Basic/);
    await press('Save');
    await fill('Distance limit (mi)', '60,000');
    await press('Save');
    expect(server.requests('PATCH /assets/a1/warranty/w1').map(({ body }) => body.distanceKm)).toEqual([
      100_001, 96_560,
    ]);
  });

  test('refuses text that is no distance, and keeps what was typed when offline', async () => {
    await openWarranty();
    await press(/^Basic/);
    await fill('Distance limit (mi)', 'abc');
    await press('Save');
    expect(await screen.findByText(/Enter a distance above zero/)).toBeOnTheScreen();

    await fill('Distance limit (mi)', '50000');
    await setOnline(false);
    await press('Save');
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('50000')).toBeOnTheScreen();
  });
});
