import { screen } from '@testing-library/react-native';

import { reportCrash } from '@/services/crashes/reports';
import { anAsset } from '@test/fixtures';
import { press, renderApp } from '@test/render';
import { server } from '@test/server';

jest.mock('@/services/crashes/reports');

test('a screen that a bad reply crashed is reported, and Retry draws it from a new reply', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp('/', { assets: [anAsset({ coverages: null })] });
  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
  expect(reportCrash).toHaveBeenCalledTimes(1);
  logged.mockRestore();
  server.faults.clear();

  // Slowly, so that a saved copy of the bad reply would be drawn first.
  server.on('GET /assets', () => new Promise((resolve) => setTimeout(resolve, 500, [anAsset()])));
  await press('Retry');
  expect(await screen.findByText(/2024 Honda Accord/)).toBeOnTheScreen();
});

test('an unknown link leads back to the Garage', async () => {
  const app = await renderApp('/no/such/screen');
  expect(await screen.findByText('There’s nothing here')).toBeOnTheScreen();
  await press('Go to Garage');
  expect(app.getPathname()).toBe('/');
});
