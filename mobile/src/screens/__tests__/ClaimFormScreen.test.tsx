import AsyncStorage from '@react-native-async-storage/async-storage';
import { aClaim } from '@test/claims';
import { anAsset, aReading, TODAY } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@warranty-garage/domain';
import { File, Paths } from 'expo-file-system';

import { pickFiles } from '@/services/device/pickers';

import { aContract } from '../../../../domain/test/contracts';

jest.mock('@/services/device/pickers');

const SUBMIT = 'POST /contracts/c1/claims';
const { description, facility } = aClaim();

function openForm(fields = {}, terms?: object) {
  const { product, ...contract } = aContract({ id: 'c1', assetId: 'a1', ...fields }, terms);
  return renderApp('/claim-form/c1', {
    assets: [anAsset({ reading: aReading() })],
    api: { 'GET /contracts': [contract], 'GET /products': [product], [SUBMIT]: aClaim() },
  });
}

async function fillIn() {
  await fill('What happened?', description);
  await fill('Repair facility', facility);
}

test('a claim goes with today’s date, the exact reading and its photo, and gets a number', async () => {
  await openForm();
  server.on('POST /assets/a1/documents', { id: 'p1', uploadedAt: TODAY });
  const photo = new File(Paths.cache, 'leak.jpg');
  photo.write('a photo');
  const picked = { uri: photo.uri, name: 'leak.jpg', mimeType: 'image/jpeg', sizeBytes: 7 } as const;
  jest.mocked(pickFiles).mockResolvedValue({ files: [picked], refused: [] });

  expect(await screen.findByText('From the last reading, just now')).toBeVisible();
  await fillIn();
  await press('Add photo');
  await press('Photos');
  await press('Submit claim');

  expect(await screen.findByText('CL-100001')).toBeVisible();
  expect(screen.getByText('A claim number is not permission to repair')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call 800-555-0100' })).toBeVisible();
  expect(server.requests(SUBMIT).map(({ body }) => body)).toEqual([
    { lossDate: TODAY, odometerKm: 48_210, description, facility, photoIds: ['p1'] },
  ]);
});

test('every mistake shows at once, and what was typed outlives the app as a draft', async () => {
  await openForm();
  await fill('What happened?', 'It broke');
  await fill('Odometer (mi)', 'abc');
  await press('Submit claim');
  for (const error of [
    /at least 20 characters\./,
    'Enter the odometer as a number.',
    'Enter the repair shop’s name.',
  ]) {
    expect(screen.getByText(error)).toBeVisible();
  }
  expect(server.requests(SUBMIT)).toEqual([]);

  await relaunch('/claim-form/c1');
  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('It broke');
  expect(screen.getByText('8 / 1000')).toBeVisible();
});

test('offline it is queued, and is sent on reconnecting', async () => {
  await openForm();
  await fillIn();
  await setOnline(false);
  await press('Submit claim');
  expect(await screen.findByText('Queued')).toBeVisible();
  await setOnline(true);
  expect(await screen.findByText('CL-100001')).toBeVisible();
});

test('a full disk is reported in place of "queued", and the form keeps its text', async () => {
  await openForm();
  await fillIn();
  // As on iOS, a write that fails is still read back from memory.
  const failAfterCaching = async (key: string, value: string) => {
    await AsyncStorage.multiSet([[key, value]]);
    throw new Error('Failed to write value.');
  };
  await jest.mocked(AsyncStorage.setItem).withImplementation(failAfterCaching, async () => {
    await press('Submit claim');
    await press('Submit claim');
  });
  expect(await screen.findByText(/Free up some space/)).toBeVisible();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(description);
  expect(server.requests(SUBMIT)).toEqual([]);
});

test('a refused claim is edited and sent under the same key', async () => {
  await openForm();
  server.on(SUBMIT, problem(409, 'contract_not_active', 'This contract isn’t active.'));
  await fillIn();
  await press('Submit claim');
  expect(await screen.findByText('This contract isn’t active.')).toBeVisible();

  server.on(SUBMIT, aClaim());
  await press('Edit');
  await fill('Repair facility', 'Another shop');
  await press('Submit claim');
  expect(await screen.findByText('CL-100001')).toBeVisible();
  const [first, second] = server.requests(SUBMIT);
  expect(second.body).toEqual({ ...first.body, facility: 'Another shop' });
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
});

test('a GAP claim asks for no repair shop', async () => {
  await openForm({}, { kind: 'gap' });
  await fill('What happened?', description);
  expect(screen.queryByLabelText('Repair facility')).toBeNull();
  await press('Submit claim');
  expect(await screen.findByText('CL-100001')).toBeVisible();
});

test('a contract that has run out starts no claim', async () => {
  await openForm({ maxOdometerKm: 48_000 });
  expect(await screen.findByText('This contract isn’t active')).toBeVisible();
});

test('a draft shows in the list, and can be finished after its contract has run out', async () => {
  await openForm({ endDate: TODAY });
  await fillIn();
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await relaunch('/claims');
  expect(await screen.findByText('Draft')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start claim' })).toBeNull();

  await press('Continue');
  expect(await screen.findByText(/no longer active/)).toBeVisible();
  await press('Submit claim');
  expect(server.requests(SUBMIT)).toMatchObject([{ body: { lossDate: TODAY, description } }]);
});

test('starting over from a listed draft gives an empty form', async () => {
  await openForm();
  await fillIn();
  await relaunch('/claims');
  await press('Continue');
  await press('Start over');
  fireEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1)!);
  await advance(50);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('');
  await relaunch('/claims');
  expect(await screen.findByText('No claims')).toBeVisible();
});

test('a queued claim that is discarded, after a question, is never sent', async () => {
  await openForm();
  await fillIn();
  await setOnline(false);
  await press('Submit claim');
  await press('Discard');
  expect(screen.getByText('Discard this?')).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
  expect(await screen.findByText('1 asset')).toBeVisible();
  await setOnline(true);
  expect(server.requests(SUBMIT)).toEqual([]);
});
