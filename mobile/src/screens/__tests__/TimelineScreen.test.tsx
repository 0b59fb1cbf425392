import { aContract, contractRoutes } from '@test/contracts';
import { aCoverage, anAsset } from '@test/fixtures';
import { renderApp } from '@test/render';
import { screen } from '@testing-library/react-native';

const openTimeline = (changes: object, ...contracts: any[]) =>
  renderApp('/timeline', {
    assets: [anAsset(changes)],
    api: { ...contractRoutes(...contracts), 'GET /assets/a1/odometer-history': [] },
  });

test('says until when repairs are covered, which rust cover does not extend', async () => {
  await openTimeline({ coverages: [aCoverage(), aCoverage({ id: 'w2', kind: 'corrosion', months: 120 })] });
  expect(await screen.findByText('Mar 2027')).toBeOnTheScreen();
  expect(screen.getByText('From Mar 1, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Mar 2024 to Mar 2034')).toBeOnTheScreen();
});

test('says when nothing covers repairs today', async () => {
  await openTimeline({ coverages: [aCoverage({ months: 12 })] });
  expect(await screen.findByText('No repair coverage today')).toBeOnTheScreen();
});

test('claims no gap while the in-service date is missing', async () => {
  await openTimeline({ inServiceDate: null, coverages: [aCoverage()] });
  expect(await screen.findByRole('button', { name: 'Add the date' })).toBeOnTheScreen();
  expect(screen.queryByText(/No repair coverage/)).toBeNull();
});

test('tells powertrain cover from full cover', async () => {
  await openTimeline({ coverages: [aCoverage({ kind: 'powertrain' })] });
  expect(await screen.findByText('Today only some parts are covered.')).toBeOnTheScreen();
  expect(screen.queryByText('Covered')).toBeNull();
});

test('asks for the factory terms, and names a contract that it can’t count', async () => {
  await openTimeline({ coverages: [] }, aContract({ productName: 'GAP' }));
  expect(await screen.findByRole('button', { name: 'Add factory terms' })).toBeOnTheScreen();
  expect(screen.getByText(/^Not counted.*GAP/)).toBeOnTheScreen();
  expect(screen.getByText('Gap')).toBeOnTheScreen();
  expect(screen.queryByText(/No repair coverage|Repair coverage until/)).toBeNull();
});
