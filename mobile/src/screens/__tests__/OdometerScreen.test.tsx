import { aCoverage, anAsset, aReading } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@warranty-garage/domain';

const SAVE = 'POST /assets/a1/odometer';
const FIELD = 'Odometer now (mi)';

const openForm = () =>
  renderApp('/asset/a1/odometer', {
    assets: [anAsset({ coverages: [aCoverage()], reading: aReading({ status: null, odometerSource: 'typed' }) })],
    api: { [SAVE]: aReading({ status: null }) },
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

test('a doubtful figure gets a second look, and can still be saved', async () => {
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
