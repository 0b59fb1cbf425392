import AsyncStorage from '@react-native-async-storage/async-storage';
import { aClaim } from '@test/claims';
import { aDocument, anAsset, aReading, TODAY } from '@test/fixtures';
import { advance, fill, press, relaunch, renderApp, setOnline } from '@test/render';
import { problem, reply, server } from '@test/server';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '@warranty-garage/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';

import { aContract } from '../../../../domain/test/contracts';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: jest.fn(),
}));

const SUBMIT = 'POST /contracts/c1/claims';
const UPLOAD = 'POST /assets/a1/documents';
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

/** Each photo takes `ms` to fail to decode, and then goes as it is. */
async function pickPhotos(count: number, ms = 0) {
  const assets = Array.from({ length: count }, (_, at) => {
    const file = new File(Paths.cache, `${at + 1}.heic`);
    file.write('\0\0\0\x18ftypheic');
    return { uri: file.uri, fileName: file.name };
  });
  const renderAsync = () => new Promise((_, reject) => setTimeout(reject, ms));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync } as any);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as any);
  server.on(UPLOAD, () =>
    aDocument({ id: `p${server.requests(UPLOAD).length}`, category: 'claim_photo', mimeType: 'image/jpeg' }),
  );
  await press('Add photo');
  await press('Photos');
}

async function confirm(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advance(50);
}

const photoCount = () => screen.queryAllByLabelText(/^Remove photo/).length;

test('a claim goes with today’s date, the exact reading and its photo, and gets a number', async () => {
  await openForm();
  expect(await screen.findByText('From the last reading, just now')).toBeVisible();
  await fillIn();
  await pickPhotos(1);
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
  await fill('What happened?', 'It broke 👎🏽');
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
  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('It broke 👎🏽');
  expect(screen.getByText('10 / 1000')).toBeVisible();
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

test('a part in the address starts the description', async () => {
  await openForm();
  await relaunch('/claim-form/c1?part=Water%20pump');
  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Water pump: ');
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
  await confirm('Start over');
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
  await confirm('Discard');
  expect(await screen.findByText('1 asset')).toBeVisible();
  await setOnline(true);
  expect(server.requests(SUBMIT)).toEqual([]);
});

describe('photos', () => {
  test('show as being prepared, and Submit waits for them, even after leaving the form', async () => {
    await openForm();
    await fillIn();
    await pickPhotos(6, 10_000);
    await press('Back');
    act(() => router.push('/claim-form/c1'));
    await press('Submit claim');
    expect(screen.getByText('Preparing 6 photos…')).toBeVisible();
    expect(server.requests(SUBMIT)).toEqual([]);

    await advance(61_000);
    expect(server.requests(SUBMIT)).toMatchObject([{ body: { photoIds: { length: 6 } } }]);
  });

  test('that don’t fit are reported and stop a waiting Submit; a double tap removes one, with Undo', async () => {
    await openForm();
    await fillIn();
    await pickPhotos(12, 1000);
    await press('Submit claim');
    await advance(11_000);
    expect(screen.getByText('2 files weren’t added. There was room for 10.')).toBeVisible();
    expect(screen.getByText(/Not every photo could be added/)).toBeVisible();
    expect(server.requests(SUBMIT)).toEqual([]);

    await press('Remove photo 1');
    await press('Remove photo 1');
    expect(photoCount()).toBe(9);
    await press('Undo');
    expect(photoCount()).toBe(10);
  });
});

describe('editing a queued claim', () => {
  async function editQueuedClaim() {
    await openForm();
    await fillIn();
    await pickPhotos(1);
    await setOnline(false);
    await press('Submit claim');
    await press('Edit');
    await setOnline(true);
  }

  test('holds it back and outlives the app, and Discard restores its text and photo', async () => {
    await editQueuedClaim();
    await fill('Repair facility', 'Another shop');
    await press('Remove photo 1');
    await relaunch('/claims');
    expect(await screen.findByText('Editing')).toBeVisible();
    await press('Continue');
    expect(await screen.findByLabelText('Repair facility')).toHaveDisplayValue('Another shop');
    expect([photoCount(), server.requests(SUBMIT)]).toEqual([0, []]);

    await press('Back');
    await confirm('Discard');
    expect(server.requests(SUBMIT)).toMatchObject([{ body: { facility, photoIds: ['p1'] } }]);
  });

  test('and leaving without a change lets it go, with no question', async () => {
    await editQueuedClaim();
    await press('Back');
    expect(server.requests(SUBMIT)).toHaveLength(1);
  });

  test('whose first version had arrived offers to send the changes as a message', async () => {
    await editQueuedClaim();
    const refusal = { type: 'about:blank', title: '', status: 422, code: 'idempotency_key_reused', detail: 'Used.' };
    server.on(SUBMIT, reply(422, { ...refusal, recordId: 'cl1' }));
    server.on('GET /claims', [aClaim()]);
    server.on('POST /claims/cl1/messages', aClaim());
    await fill('Repair facility', 'Another shop');
    await press('Submit claim');
    expect(await screen.findByText('Your changes weren’t sent')).toBeVisible();
    expect(screen.queryByText('Try again')).toBeNull();
    await press('Send as a message');
    await advance(50);
    expect(server.requests('POST /claims/cl1/messages')[0].body.text).toMatch(/\nRepair facility: Another shop$/);
  });
});

test('an odometer far from the last reading is questioned, and goes once confirmed', async () => {
  await openForm();
  await fillIn();
  await fill('Odometer (mi)', '5');
  await press('Submit claim');
  expect(screen.getByText(/The last reading is 29,956\smi/)).toBeOnTheScreen();
  expect(server.requests(SUBMIT)).toEqual([]);
  await press('Yes, submit claim');
  expect(server.requests(SUBMIT)).toMatchObject([{ body: { odometerKm: 8.047 } }]);
});

test('a reloaded confirmation shows the claim as it stands now', async () => {
  const app = await openForm();
  await fillIn();
  await press('Submit claim');
  server.on('GET /claims', [aClaim({}, ['in_review'], ['denied', 'Wear is excluded.'])]);
  await advance(10_000);
  await relaunch(app.getPathnameWithParams());
  expect(await screen.findByText('Why it was denied')).toBeVisible();
  expect(screen.queryByText(/waiting to be reviewed/)).toBeNull();
});

describe('a draft whose contract', () => {
  async function draftThen(api: object, url: string) {
    await openForm();
    await fillIn();
    for (const [route, answer] of Object.entries(api)) server.on(route, answer);
    await advance(10_000);
    await relaunch(url);
  }

  test.each([
    ['was unlinked', '/claim-form/c1', {}, 1],
    ['lost its asset', '/', { 'GET /assets': [] }, 0],
  ])('%s shows whole, and can be discarded', async (_, url, api, linkButtons) => {
    await draftThen({ 'GET /contracts': [], ...api }, url);
    expect(await screen.findByText(/Its contract is no longer in your garage/)).toBeVisible();
    expect(screen.getByText(description)).toBeVisible();
    expect(screen.queryAllByText('Link contract')).toHaveLength(linkButtons);
    await press('Discard');
    await confirm('Discard');
    expect(screen.queryByText(description)).toBeNull();
  });

  test('moved to another asset follows it', async () => {
    const { product: _, ...moved } = aContract({ id: 'c1', assetId: 'a2' });
    await draftThen({ 'GET /assets': [anAsset({ id: 'a2' })], 'GET /contracts': [moved] }, '/claims');
    await relaunch('/claims');
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
  });
});
