import { aCoverage, anAsset, aReading, NOW } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@warranty-garage/domain';

const SAVE = 'POST /assets/a1/odometer';
const FIELD = 'Odometer now (mi)';
const ENTRIES = 'GET /assets/a1/odometer-entries';

const anEntry = (id: string, odometerKm: number, outlier = false) => ({
  id,
  odometerKm,
  outlier,
  source: 'typed',
  recordedAt: NOW.toISOString(),
});

const openForm = (entries = [anEntry('e1', 48_210)]) =>
  renderApp('/asset/a1/odometer', {
    assets: [anAsset({ coverages: [aCoverage()], reading: aReading({ status: null, odometerSource: 'typed' }) })],
    api: { [SAVE]: aReading({ status: null }), [ENTRIES]: entries },
  });

test('typed offline, it counts at once, outlasts a relaunch, and is sent with the time that it was typed', async () => {
  await openForm();
  await setOnline(false);
  await fill(FIELD, '59,001');
  await press('Save');
  const typedBy = Date.now();
  await relaunch('/dashboard');
  expect(await screen.findByText('59,001 mi')).toBeOnTheScreen();
  expect(screen.getByText('Warranty expired')).toBeOnTheScreen();
  expect(screen.getByText('Typed by you, just now')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + HOUR_MS);
  await setOnline(true);
  await advance(1000);
  const [{ body }] = server.requests(SAVE);
  expect(body.odometerKm).toBe(94_952.905);
  expect(Date.parse(body.typedAt)).toBeLessThanOrEqual(typedBy);
});

test('the figure typed last counts even if the phone’s clock was set back in between', async () => {
  await openForm();
  await setOnline(false);
  for (const figure of ['258,000', '30,100']) {
    await relaunch('/asset/a1/odometer');
    jest.setSystemTime(Date.now() + (figure === '258,000' ? HOUR_MS : -HOUR_MS));
    await fill(FIELD, figure);
    await press('Save');
  }
  expect(await screen.findByText('30,100 mi')).toBeOnTheScreen();
  await setOnline(true);
  await advance(1000);
  const sent = server.requests(SAVE).map(({ body }) => body);
  expect(sent.sort((a, b) => a.typedAt.localeCompare(b.typedAt))).toMatchObject([{}, { odometerKm: 48_441.254 }]);
});

test('a doubtful figure is questioned, and can still be saved', async () => {
  await openForm();
  await fill(FIELD, '30,010');
  expect(screen.queryByText(/the last figure/)).toBeNull();
  await fill(FIELD, '299,560');
  expect(screen.getByText(/269,604 mi more than the last figure/)).toBeOnTheScreen();
  await fill(FIELD, '28 000');
  expect(screen.getByText(/lower than the last figure, 29,956 mi/)).toBeOnTheScreen();
  await press('Save');
  await advance(1000);
  expect(server.requests(SAVE)[0].body.odometerKm).toBe(45_061.632);
});

test('a missing digit is questioned on Save, and its correction is not, offline too', async () => {
  await openForm();
  await setOnline(false);
  await fill(FIELD, '3,010');
  await press('Save');
  expect(screen.getByText(/lower than the last figure, 29,956 mi/)).toBeOnTheScreen();
  await press('Change it');
  expect(screen.getByText('Check this figure against the odometer.')).toBeOnTheScreen();
  expect(screen.queryByText('Queued')).toBeNull();
  await press('Save');
  await press('Yes, it’s right');

  await relaunch('/asset/a1/odometer');
  await fill(FIELD, '30,100');
  expect(screen.getByText(/Last: 3,010 mi/)).toBeOnTheScreen();
  expect(screen.queryByText(/the last figure/)).toBeNull();

  await press(/^Remove 3,010/);
  await press('Remove');
  expect(screen.getByText(/Last: 29,956 mi/)).toBeOnTheScreen();
});

test('past readings are listed, and removing the latest says what counts instead', async () => {
  const earlier = [anEntry('e2', 46_671), anEntry('e1', 4500, true)];
  await openForm([anEntry('e3', 48_210), ...earlier]);
  expect(await screen.findByText('Doesn’t fit')).toBeOnTheScreen();
  await press(/^Remove 29,956/);
  expect(screen.getByText('The odometer goes back to 29,000 mi.')).toBeOnTheScreen();

  server.on('DELETE /assets/a1/odometer-entries/e3', undefined);
  server.on(ENTRIES, earlier);
  server.on('GET /assets', [anAsset({ reading: aReading({ status: null, odometerKm: 46_671 }) })]);
  await press('Remove');
  expect(server.requests('DELETE /assets/a1/odometer-entries/e3')).toHaveLength(1);
  expect(await screen.findByText(/Last: 29,000 mi/)).toBeOnTheScreen();
  expect(screen.queryByText(/29,956/)).toBeNull();
});

test.each([
  ['', 'Enter the odometer as a number.'],
  ['abc', 'Enter the odometer as a number.'],
  ['9,000,000', 'That is more than an odometer can show.'],
])('%j is refused beside the field, and stays typed', async (text, message) => {
  await openForm();
  await fill(FIELD, text);
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(text);
  expect(server.requests(SAVE)).toEqual([]);
});
