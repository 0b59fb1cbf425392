import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset, aReading, aUser, NOW } from '@test/fixtures';
import { press, renderApp } from '@test/render';
import { screen } from '@testing-library/react-native';
import { DAY_MS, toKm } from '@warranty-garage/domain';

const BASIC = aCoverage({ distanceKm: 57_936 });

function openWithOldReading(path: string, milesPerMonth: number, coverages = [BASIC]) {
  const reading = aReading({
    status: null,
    odometerSource: 'typed',
    odometerKm: toKm(30_000, 'mi'),
    kmPerDay: toKm(milesPerMonth, 'mi') / 30,
    recordedAt: new Date(NOW.getTime() - 150 * DAY_MS).toISOString(),
  });
  const api = contractRoutes(aContract({ maxOdometerKm: toKm(38_000, 'mi') }));
  return renderApp(path, { assets: [anAsset({ reading, coverages })], api });
}

describe('30,000 mi, read 150 days ago', () => {
  test.each([
    ['/dashboard', 'Basic warranty is probably past 36,000 mi'],
    ['/warranty', 'Probably past 36,000 mi'],
    ['/timeline', 'Basic warranty is probably past 36,000 mi'],
    ['/contracts/c1', 'Probably past 38,000 mi'],
  ])('at 2,000 mi a month, %s says “%s” and offers Update', async (path, title) => {
    const app = await openWithOldReading(path, 2000);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(/30,000 mi, 150 days ago. At your pace it is now about 40,000 mi/)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Basic active|Active|6,000 mi)$/)).toBeNull();
    await press('Update odometer');
    expect(app.getPathname()).toBe('/asset/a1/odometer');
  });

  test('the top card says so also while another coverage leads', async () => {
    const corrosion = aCoverage({ id: 'w2', kind: 'corrosion', months: 28, distanceKm: null });
    await openWithOldReading('/warranty', 2000, [BASIC, corrosion]);
    expect(await screen.findByText('Corrosion warranty')).toBeOnTheScreen();
    expect(screen.getByText('Basic warranty is probably past 36,000 mi')).toBeOnTheScreen();
  });

  test.each([
    ['/', 2000, 'Basic probably ended'],
    ['/', 200, 'Basic active'],
    ['/contracts', 2000, 'Check odometer'],
    ['/contracts', 200, 'Active'],
    ['/covered', 2000, 'Probably ended'],
    ['/covered', 200, /6,000 mi/],
  ])('%s at %d mi a month says “%s”, with the age', async (path, pace, status) => {
    await openWithOldReading(path, pace);
    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(screen.getAllByText(/150 days/)).not.toEqual([]);
  });
});

test('what is left is the difference of the figures shown, and a name is not doubled', async () => {
  const coverages = [{ ...BASIC, kind: 'other' as const, label: 'Hull warranty' }];
  await renderApp('/dashboard', { assets: [anAsset({ reading: aReading(), coverages })] });
  for (const text of ['29,956 mi', '6,044 mi left', 'Hull warranty']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a note on typical terms is in the owner’s unit', async () => {
  const term = {
    kind: 'basic',
    label: null,
    months: 36,
    distanceKm: 57_936,
    note: 'Some get 10 years or 150,000 miles.',
  };
  await renderApp('/warranty', {
    user: aUser({ distanceUnit: 'km' }),
    assets: [anAsset({ coverages: [{ ...BASIC, source: 'decoded' }] })],
    api: { 'GET /assets/a1/typical-terms': { applied: true, terms: [term], questions: [], trims: [], trim: null } },
  });
  expect(await screen.findByText('Some get 10 years or 241,402 km.')).toBeOnTheScreen();
});
