import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { anAsset } from '@test/fixtures';
import { advance, fill, pickDate, press, renderApp } from '@test/render';
import { problem, reply, server } from '@test/server';

const VIN = '4T1BF1FK5GU000001';
const decoded = {
  vin: VIN,
  year: 2016,
  make: 'Toyota',
  model: 'Camry',
  type: 'vehicle',
  fuel: 'gasoline',
  usMarket: true,
};

const savingApi = { 'POST /assets': ({ body }) => anAsset({ ...body, nickname: body.model }) };
const saved = () => server.requests('POST /assets').map(({ body }) => body);

const HYBRID = { ...decoded, vin: '4T1G31AK7NU000123', year: 2022, fuel: 'hybrid' };
const GASOLINE = { ...decoded, vin: '4T1G11AK7NU000123', year: 2022 };
const CHASSIS = { ...GASOLINE, vin: '3C6MRVJG2NE100123', make: 'Ram', model: 'ProMaster' };
const decodingApi = {
  ...savingApi,
  'PATCH /assets/a1': ({ body }) => anAsset({ ...body, dropLinks: undefined }),
  'GET /vin/:vin/decode': ({ path }) => [decoded, HYBRID, GASOLINE, CHASSIS].find(({ vin }) => path.includes(vin)),
};
const patches = () => server.requests('PATCH /assets/a1').map(({ body }) => body);

async function chooseType(type: string) {
  if (Platform.OS === 'ios') await press('Type');
  fireEvent(screen.getByTestId('type-picker'), 'valueChange', type);
}

test('a decoded VIN fills the form, and a new car is offered its purchase date', async () => {
  const app = await renderApp('/asset/new', { assets: [], api: { ...savingApi, 'GET /vin/:vin/decode': decoded } });
  await fill('VIN', VIN.toLowerCase());
  await press('Decode VIN');
  await pickDate('Purchase date', '2016-03-01');
  await press('Used', 'radio');
  expect(screen.queryByText('Same as purchase date')).toBeNull();
  await press('New', 'radio');
  await press('Same as purchase date');
  await press('Save');

  expect(saved()).toMatchObject([
    { vin: VIN, year: 2016, make: 'Toyota', fuel: 'gasoline', inServiceDate: '2016-03-01' },
  ]);
  expect(app.getPathname()).toBe('/dashboard');
});

test('what one VIN filled in is cleared when the next decodes only in part', async () => {
  await renderApp('/asset/new', { assets: [], api: { 'GET /vin/:vin/decode': decoded } });
  await fill('VIN', VIN);
  await press('Decode VIN');
  server.on('GET /vin/:vin/decode', { ...decoded, make: 'Volkswagen', model: null, fuel: null });
  await fill('VIN', 'WVGZZZ5NZEW012345');
  await press('Decode VIN');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  expect(screen.getByText(/Enter the rest below/)).toBeOnTheScreen();
});

test('a failed decode leads to manual entry, and a refusal keeps what was typed', async () => {
  const api = {
    'GET /vin/:vin/decode': problem(404, 'vin_not_decoded', 'Unknown.'),
    'POST /assets': problem(409, 'asset_limit', 'An account holds up to 500 assets.'),
  };
  await renderApp('/asset/new', { assets: [], api });
  await fill('VIN', VIN);
  await press('Decode VIN');
  expect(screen.getByText(/couldn’t decode this VIN/)).toBeOnTheScreen();
  await fill('Year', '2016');
  await fill('Make', 'Toyota');
  await fill('Model', 'Camry');
  await press('Save');
  expect(screen.getByText('An account holds up to 500 assets.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Camry');
});

test('a boat takes a hull number, and a half-typed VIN doesn’t block it', async () => {
  await renderApp('/asset/new', { assets: [], api: savingApi });
  await fill('VIN', '4T1');
  await chooseType('boat');
  await fill('Hull number', 'ser-v1234a919');
  await fill('Year', '2019');
  await fill('Make', 'Sea Ray');
  await fill('Model', 'SPX');
  await press('Save');
  expect(saved()).toMatchObject([{ type: 'boat', vin: null, hullNumber: 'SERV1234A919' }]);
});

test('an edit is bound to its own asset, and sends only what changed', async () => {
  const spare = anAsset({ id: 'a2', nickname: 'Spare', vin: VIN });
  await renderApp('/asset/a2/edit', { assets: [anAsset(), spare], api: { 'PATCH /assets/a2': spare } });
  await fill('Nickname', 'Winter car');
  await press('Save');
  expect(server.requests('PATCH /assets/a2').map(({ body }) => body)).toEqual([{ nickname: 'Winter car' }]);
});

test('decoded values follow a VIN that is corrected before the first save', async () => {
  await renderApp('/asset/new', { assets: [], api: decodingApi });
  await fill('VIN', HYBRID.vin);
  await press('Decode VIN');
  await fill('VIN', VIN);
  await press('Save');
  expect(saved()).toMatchObject([{ vin: VIN, year: 2016, fuel: 'gasoline' }]);
});

test('decoded values follow a saved VIN that is corrected offline', async () => {
  await renderApp('/asset/a1/edit', { assets: [anAsset({ ...HYBRID, usMarket: undefined })], api: decodingApi });
  server.reachable = false;
  await fill('VIN', GASOLINE.vin);
  await advance(50);
  server.reachable = true;
  await press('Save');
  expect(patches()).toEqual([{ vin: GASOLINE.vin, year: 2022, make: 'Toyota', model: 'Camry', fuel: 'gasoline' }]);
});

test('typed values that contradict the VIN or the model year are questioned', async () => {
  await renderApp('/asset/new', { assets: [], api: decodingApi });
  await fill('Model', 'Corolla');
  await fill('VIN', GASOLINE.vin);
  await press('Decode VIN');
  await press('Save');
  expect(screen.getByText('Is this right?')).toBeOnTheScreen();
  await press('Keep editing');
  expect(screen.getByText('The VIN says Camry, but you entered Corolla.')).toBeOnTheScreen();
  await press('Use the VIN’s details');

  await pickDate('In-service date', '2012-03-01');
  expect(screen.getByText(/before a 2022 model went on sale/)).toBeOnTheScreen();
  await press('Save');
  expect(saved()).toEqual([]);
  await press('Save anyway');
  expect(saved()).toMatchObject([{ model: 'Camry', inServiceDate: '2012-03-01' }]);
});

test('a chassis’s VIN leaves an RV as it was typed', async () => {
  await renderApp('/asset/new', { assets: [], api: decodingApi });
  await chooseType('rv');
  await fill('Make', 'Winnebago');
  await fill('Model', 'Travato');
  await fill('VIN', CHASSIS.vin);
  await press('Decode VIN');
  expect(screen.getByText(/Built on a 2022 Ram ProMaster/)).toBeOnTheScreen();
  await press('Save');
  expect(saved()).toMatchObject([{ type: 'rv', year: 2022, make: 'Winnebago', model: 'Travato' }]);
});

test('a new type lists what will go before it is saved, and a blank nickname stays blank', async () => {
  const refusal = problem(409, 'links_would_drop', '', [{ field: 'type', message: 'erases the odometer history' }]);
  const api = {
    'PATCH /assets/a1': ({ body }) => (body.dropLinks ? anAsset({ ...body, dropLinks: undefined }) : refusal),
  };
  await renderApp('/asset/a1/edit', { assets: [anAsset({ nickname: 'Accord' })], api });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  await chooseType('other');
  await press('Save');
  expect(screen.getByText('erases the odometer history')).toBeOnTheScreen();
  await press('Change type');
  expect(patches()).toEqual([{ type: 'other' }, { type: 'other', dropLinks: true }]);
});

test('after a lost reply, saving an edited form updates the one asset', async () => {
  const byKey = new Map();
  function create({ headers, body }) {
    const first = byKey.get(headers['idempotency-key']);
    if (first) return first.nickname === body.nickname ? anAsset() : problem(422, 'idempotency_key_reused', '');
    byKey.set(headers['idempotency-key'] ?? {}, body);
    return reply(504, '<html>', { 'content-type': 'text/html' });
  }
  const app = await renderApp('/asset/new', { assets: [], api: { ...decodingApi, 'POST /assets': create } });
  await fill('VIN', VIN);
  await press('Decode VIN');
  await press('Save');
  await fill('Nickname', 'Blue');
  await press('Save');
  expect([byKey.size, app.getPathname()]).toEqual([1, '/dashboard']);
  expect(patches()).toMatchObject([{ nickname: 'Blue' }]);
});

test('opening a duplicate asks before it discards the rest of the form', async () => {
  const app = await renderApp('/asset/new');
  await fill('Nickname', 'Half typed');
  await fill('VIN', anAsset().vin);
  await press('Open it');
  await press('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');
  await press('Open it');
  await press('Discard');
  expect(app.getPathname()).toBe('/dashboard');
});

test('a deletion can’t be canceled once it is on its way', async () => {
  await renderApp('/asset/a1/edit', { api: { 'DELETE /assets/a1': () => new Promise(() => {}) } });
  await press('Delete asset');
  await press('Delete');
  await press('Close');
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('deleting the last asset asks first, and ends in the empty garage', async () => {
  const app = await renderApp('/asset/a1/edit', { api: { 'DELETE /assets/a1': undefined } });
  await fill('Nickname', 'Half typed');
  await press('Delete asset');
  expect(server.requests('DELETE /assets/a1')).toEqual([]);
  server.on('GET /assets', []);
  await press('Delete');
  await advance(50);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Add your first asset')).toBeOnTheScreen();
});
