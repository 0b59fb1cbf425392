import { localDay, plusDays, plusMonths } from '@warranty-garage/domain';

import { linkedContract, publishProduct } from '../server/test/contracts';
import { uploadDocument } from '../server/test/documents';
import { addAsset, CAMRY } from '../server/test/owners';
import { shown, switcher } from './support/garage';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab, pullToRefresh } from './support/phone';
import { expect, test } from './support/test';

const today = localDay(new Date());
const IN_FORCE = { startDate: plusDays(today, -100), endDate: plusDays(today, 900) };
const BOAT = {
  type: 'boat',
  vin: null,
  nickname: 'Reel Time',
  year: 2019,
  make: 'Sea Ray',
  model: 'SPX 190',
  color: 'teal',
};

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a decoded VIN fills in the year, make and model, and the saved card appears', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'Add your first asset')).toBeVisible();
  await button(page, 'Add asset').click();
  await page.getByLabel('VIN', { exact: true }).fill('4t1bf1fk5 gu000001');
  await button(page, 'Decode VIN').click();
  await expect(page.getByLabel('Year')).toHaveValue('2016');
  await expect(page.getByLabel('Make')).toHaveValue('Toyota');
  await expect(page.getByLabel('Model')).toHaveValue('Camry');
  await expectAccessible(page, 'asset-form');

  await button(page, 'Save').click();
  await expect(page).toHaveURL('/dashboard');
  await openTab(page, 'Garage');
  await expect(page.getByTestId('asset-card')).toContainText('2016 Toyota Camry');
});

test('a VIN of 16 characters, or with an O, blocks the save and keeps what was typed', async ({ page, owner }) => {
  await page.goto('/asset/new');
  await page.getByLabel('Year').fill('2016');
  await page.getByLabel('Make').fill('Toyota');
  await page.getByLabel('Model').fill('Camry');
  for (const [vin, cause] of [
    ['', 'Enter the VIN.'],
    ['4T1BF1FK5GU00000', 'A VIN has 17 characters. This has 16.'],
    ['4T1BF1FK5GU00000O', 'A VIN never has the letters I, O or Q.'],
  ] as const) {
    await page.getByLabel('VIN', { exact: true }).fill(vin);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await expectAccessible(page, 'asset-form-invalid');
  await expect(page.getByLabel('Model')).toHaveValue('Camry');
  expect((await owner.get('/assets')).body).toEqual([]);
});

test.describe('in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('offline, decoding gives way to typing and the save waits; a European VIN and March 1 are kept', async ({
    page,
    owner,
  }) => {
    await page.goto('/asset/new');
    await page.getByLabel('VIN', { exact: true }).fill('WVGZZZ5NZEW012345');
    await expect(shown(page, 'check digit doesn’t match')).toBeVisible();
    await goOffline(page);
    await button(page, 'Decode VIN').click();
    await expect(shown(page, 'Decoding needs a connection')).toBeVisible();
    await expect(page.getByLabel('Year')).toBeFocused();
    await page.getByLabel('Year').fill('2014');
    await page.getByLabel('Make').fill('Volkswagen');
    await page.getByLabel('Model').fill('Tiguan');
    await page.getByLabel('In-service date').fill('2024-03-01');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
    await expectAccessible(page, 'asset-form-offline');

    await goOnline(page);
    await button(page, 'Save').click();
    await button(page, /^Edit asset/).click();
    await expect(page.getByLabel('In-service date', { exact: true })).toHaveValue('2024-03-01');
    expect((await owner.get('/assets')).body).toMatchObject([{ year: 2014, inServiceDate: '2024-03-01' }]);
  });
});

test.describe('in the system’s zone', () => {
  test.use({ timezoneId: [async ({}, use) => use(undefined), { scope: 'test' }] });

  test('a day stays the same when the phone travels east', async ({ page, context, owner }) => {
    const { id } = await addAsset(owner, { inServiceDate: '2024-03-01' });
    await owner.post(`/assets/${id}/warranty`, { kind: 'other', label: 'Hitch', months: 240 });
    await page.goto('/warranty');
    await expect(shown(page, 'Ends Mar 1, 2044')).toBeVisible();
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
    await owner.post(`/assets/${id}/warranty`, { kind: 'other', label: 'Rack', months: 252 });
    await pullToRefresh(page);
    await expect(shown(page, 'Ends Mar 1, 2045')).toBeVisible();
  });
});

test('a VIN that is already in the garage offers to open that asset', async ({ page, owner }) => {
  await addAsset(owner, BOAT);
  await addAsset(owner, { nickname: 'Commuter' });
  await page.goto('/');
  await button(page, 'Add asset').click();
  await page.getByLabel('VIN', { exact: true }).fill(CAMRY.vin);
  await button(page, 'Open it').click();
  await expect(page).toHaveURL('/dashboard');
  await expect(switcher(page)).toContainText('Commuter');
});

test('a new VIN asks before it unlinks the old one’s contract', async ({ page, owner, admin }) => {
  const asset = await addAsset(owner);
  const { contractNumber } = await linkedContract({ admin }, owner, asset, { ...IN_FORCE, vin: CAMRY.vin });
  await page.goto(`/asset/${asset.id}/edit`);
  await page.getByLabel('VIN', { exact: true }).fill('4T1BF1FK7GU000002');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(`unlinks contract ${contractNumber}`);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('Nothing was saved');
  expect((await owner.get('/contracts')).body).toHaveLength(1);

  await button(page, 'Save').click();
  await button(page, 'Save and unlink').click();
  await expect(page).toHaveURL('/dashboard');
  expect((await owner.get('/contracts')).body).toEqual([]);
});

test('deleting lists what goes and the terms of running contracts, then falls back', async ({ page, owner, admin }) => {
  await addAsset(owner, BOAT);
  const car = await addAsset(owner);
  await publishProduct(admin, 'MOVABLE', {
    transfer: 'Within 30 days of a private sale, for $50.',
    cancellation: 'Prorated refund.',
  });
  const contract = await linkedContract({ admin }, owner, car, { ...IN_FORCE, productCode: 'MOVABLE' });
  await uploadDocument(owner, car.id);
  await page.goto(`/claim-form/${contract.id}`);
  await page.getByLabel('What happened?').fill('It rattles');
  await button(page, 'Back').click();
  await expect(switcher(page)).toBeVisible();

  await page.goto(`/asset/${car.id}`);
  await button(page, /^Edit asset/).click();
  await page.getByLabel('Nickname').fill('Half typed');
  await button(page, 'Delete asset').click();
  const losses = ['1 glovebox document', '1 linked contract', '1 draft claim'];
  for (const words of [...losses, 'doesn’t cancel or transfer', 'Within 30 days']) {
    await expect(page.getByRole('dialog')).toContainText(words);
  }
  await expectAccessible(page, 'asset-delete');
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('asset-card')).toHaveCount(1);
  await expect(switcher(page)).toContainText('Reel Time');
});

test('a pull on any tab notices an asset that another phone deleted', async ({ page, owner }) => {
  await addAsset(owner, BOAT);
  for (const tab of ['Dashboard', 'Manuals', 'Glovebox']) {
    const car = await addAsset(owner, { nickname: 'Sold' });
    await page.goto(`/asset/${car.id}`);
    await expect(switcher(page)).toContainText('Sold');
    await openTab(page, tab);
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
    // Deleted in mid-pull, since any earlier request for it would notice too.
    await pullToRefresh(page, () => owner.delete(`/assets/${car.id}`));
    await expect(switcher(page)).toContainText('Reel Time');
  }
});

test('after a lost reply, saving again with a corrected VIN leaves one car, as corrected', async ({ page, owner }) => {
  await page.goto('/asset/new');
  await page.getByLabel('VIN', { exact: true }).fill('4T1G31AK7NU000123');
  await button(page, 'Decode VIN').click();
  await expect(page.getByLabel('Runs on')).toHaveValue('hybrid');
  await page.route('**/api/assets', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Save').click();
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.getByLabel('VIN', { exact: true }).fill('4T1G11AK7NU000123');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/dashboard');
  const { body: assets } = await owner.get('/assets');
  expect(assets).toMatchObject([{ vin: '4T1G11AK7NU000123', fuel: 'gasoline' }]);
  expect(assets[0].coverages.map(({ kind }) => kind)).not.toContain('ev_battery');
});

test('two assets with one nickname are told apart in headers and before deleting', async ({ page, owner }) => {
  await addAsset(owner, { nickname: 'Van', vin: '1FTBW3XM0PKA00001' });
  const second = await addAsset(owner, { nickname: 'Van', vin: '1FTBW3XM0PKA00002' });
  await page.goto(`/asset/${second.id}`);
  await expect(switcher(page)).toContainText('Van …A00002');
  await button(page, /^Edit asset/).click();
  await button(page, 'Delete asset').click();
  await expect(page.getByRole('dialog')).toContainText('Delete Van …A00002?');
});

test('the Garage shows what needs attention, each a tap from its screen, and filters and sorts', async ({
  page,
  owner,
  admin,
}) => {
  await addAsset(owner, BOAT);
  const car = await addAsset(owner, { inServiceDate: plusMonths(today, -35), color: 'red' });
  const truck = await addAsset(owner, {
    nickname: 'Grandpa’s extremely long-named weekend hauling truck',
    vin: '1FTFW1E50MFA00001',
    year: 2021,
    make: 'Ford',
    model: 'F-150',
  });
  await owner.put(`/stand-in/assets/${truck.id}/vehicle`, {
    odometerKm: 48_210,
    tires: { fl: 180, fr: 230, rl: 230, rr: 228 },
  });
  const ending = await linkedContract({ admin }, owner, car, { ...IN_FORCE, endDate: plusDays(today, 20) });

  await page.goto('/');
  const cards = page.getByTestId('asset-card');
  await expect(cards).toHaveText([/Camry/, /Grandpa.*29,956\smi/, /Reel Time/]);
  await expect(shown(page, 'Platinum Service Contract ends soon')).toBeVisible();
  await expectAccessible(page, 'garage');

  for (const [row, url, nickname] of [
    ['Low tire', '/dashboard', 'Grandpa'],
    ['Basic warranty ends soon', '/warranty', 'Camry'],
    ['Platinum Service Contract ends soon', `/contracts/${ending.id}`, 'Camry'],
  ] as const) {
    await page.getByRole('button', { name: row }).click();
    await expect(page).toHaveURL(url);
    await expect(switcher(page)).toContainText(nickname);
    await openTab(page, 'Garage');
  }

  const topCard = async () => {
    const tops = await cards.evaluateAll((all) =>
      all.map((card) => [card.getBoundingClientRect().top, card.textContent] as const),
    );
    return tops.sort(([a], [b]) => a - b)[0]![1];
  };
  await button(page, 'Sort: Name').click();
  await page.getByRole('radio', { name: 'Attention' }).click();
  await expect.poll(topCard).toContain('Grandpa');
  await page.getByRole('radio', { name: 'Boat' }).click();
  await expect(cards).toHaveText([/Reel Time/]);
});
