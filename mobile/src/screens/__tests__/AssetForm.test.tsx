import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { anAsset } from '@test/fixtures';
import { advance, fill, pickDate, press, renderApp } from '@test/render';
import { problem, server } from '@test/server';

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
  if (Platform.OS === 'ios') await press('Type');
  fireEvent(screen.getByTestId('type-picker'), 'valueChange', 'boat');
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
