import { anAsset, aReading } from '@test/fixtures';
import { press, renderApp, setOnline } from '@test/render';
import { problem, server } from '@test/server';
import { screen } from '@testing-library/react-native';
import { emptyReading } from '@warranty-garage/domain';
import { CONNECT_ERRORS } from '@warranty-garage/domain/schemas';
import { openAuthSessionAsync } from 'expo-web-browser';

import { t } from '@/i18n';

const ROUTE = '/asset/a1/connect';
const FINISH = 'POST /assets/a1/connect/finish';
const CONSENT_PAGE = 'https://provider.example/authorize';
const connected = anAsset({ connectionId: 'c1', reading: aReading() });

const browserReturns = (query: string) =>
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementationOnce(async (_url, back) => ({ type: 'success', url: `${back}?${query}` }));

function link() {
  server.on('GET /assets', [connected]);
  server.on('GET /assets/a1/reading', connected.reading!);
  return connected.reading;
}

const api = { 'POST /assets/a1/connect': { authorizationUrl: CONSENT_PAGE }, [FINISH]: link };

test('consent in the browser links the car and returns to its Dashboard', async () => {
  const app = await renderApp(ROUTE, { api });
  browserReturns('code=once');
  await press('Continue');
  expect(await screen.findByText('32%')).toBeOnTheScreen();

  const { returnTo } = server.requests('POST /assets/a1/connect')[0].body;
  expect(returnTo).toMatch(/\/asset\/a1\/connect$/);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CONSENT_PAGE, returnTo, expect.anything());
  expect(server.requests(FINISH).map(({ body }) => body)).toEqual([{ code: 'once' }]);
  expect(app.getPathname()).toBe('/dashboard');
});

test('an app that is started by the callback finishes too, and a busy provider costs no second consent', async () => {
  const busy = problem(503, 'provider_unavailable', 'The service is busy.');
  await renderApp(`${ROUTE}?code=once`, { api: { [FINISH]: busy } });
  expect(await screen.findByText('The service is busy.')).toBeOnTheScreen();
  server.on(FINISH, link);
  await press('Try again');
  expect(await screen.findByText('32%')).toBeOnTheScreen();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('each error is put in plain words, and closing the browser clears it', async () => {
  await renderApp(ROUTE, { api });
  for (const error of CONNECT_ERRORS) {
    browserReturns(`error=${error}`);
    await press(/Continue|Try again/);
    expect(screen.getByText(t.readings.connect.errors[error].title)).toBeOnTheScreen();
  }
  await press('Try again');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(server.requests(FINISH)).toEqual([]);
});

test('Disconnect asks first, and needs the network', async () => {
  function unlink() {
    server.on('GET /assets', [anAsset()]);
    server.on('GET /assets/a1/reading', emptyReading('a1'));
  }
  await renderApp(ROUTE, { assets: [connected], api: { 'DELETE /assets/a1/connect': unlink } });
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeDisabled();
  await setOnline(true);
  await press('Disconnect');
  expect(server.requests('DELETE /assets/a1/connect')).toEqual([]);
  await press('Yes, disconnect');
  expect(await screen.findByText('Enter odometer')).toBeOnTheScreen();
});
