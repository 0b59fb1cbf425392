import type { Page } from '@playwright/test';
import { plusDays, plusMonths, toKm, utcDay } from '@warranty-garage/domain';

import { linkedContract, publishContract, publishProduct } from '../server/test/contracts';
import { addAsset } from '../server/test/owners';
import { button, shown } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab, pullToRefresh, relaunch } from './support/phone';
import { expect, test } from './support/test';

const today = utcDay(new Date());
const RUNNING = { startDate: plusMonths(today, -12), endDate: plusMonths(today, 36) };

const open = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

test('a contract links by number and last name, and unlinks again', async ({ page, owner, admin }) => {
  await addAsset(owner);
  const { contractNumber } = await publishContract(admin, RUNNING);
  await page.goto('/contracts');
  await expect(shown(page, 'No contracts linked')).toBeVisible();
  await expectAccessible(page, 'contracts-empty');

  await button(page, 'Link contract').click();
  await page.getByLabel('Contract number').fill(contractNumber);
  await page.getByLabel('Purchaser’s last name').fill('Smith');
  await button(page, 'Link contract').click();
  await expect(shown(page, 'No matching contract')).toBeVisible();
  await expectAccessible(page, 'link-contract');

  await page.getByLabel('Purchaser’s last name').fill('munoz');
  await goOffline(page);
  await button(page, 'Link contract').click();
  await expect(shown(page, /Can’t reach the server/)).toBeVisible();
  await goOnline(page);
  await button(page, 'Link contract').click();
  await expect(page.getByRole('button', { name: /^Platinum/ })).toContainText('Active');

  await open(page, 'Platinum');
  for (const text of ['Deductible: $100', 'No copy on file', 'Rental car', '800-555-0100', /parts isn’t on file/]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page, 'contract-plain');

  await button(page, 'Unlink contract').click();
  await button(page, 'Unlink').click();
  await expect(shown(page, 'No contracts linked')).toBeVisible();
});

test('every status gives its reason, offline too', async ({ page, server, owner, admin }) => {
  const asset = await addAsset(owner);
  await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: toKm(100_001, 'mi') });
  await publishProduct(admin, 'WAITS', { covered: ['Alternator'], waitingPeriod: { days: 30 } });
  const cases = [
    { name: 'Running', reason: /^Through /, canClaim: true, fields: {} },
    {
      name: 'Waits',
      reason: /^Waiting period: 1[12] days left$/,
      canClaim: true,
      fields: { productCode: 'WAITS', startDate: plusDays(today, -18) },
    },
    { name: 'Future', reason: /^Starts on \w+ \d/, fields: { startDate: plusDays(today, 9) } },
    { name: 'Unconfirmed', reason: /^Pending: /, fields: { status: 'pending' } },
    { name: 'Driven', reason: 'Expired: passed 100,000 mi', fields: { maxOdometerKm: toKm(100_000, 'mi') } },
    { name: 'Old', reason: /^Expired: ended \w+ \d/, fields: { endDate: plusDays(today, -1) } },
    { name: 'Refunded', reason: /^Cancelled on \w+ \d/, fields: { status: 'cancelled', cancelDate: today } },
  ];
  for (const { name, fields } of cases) {
    await linkedContract(server, owner, asset, {
      ...RUNNING,
      maxOdometerKm: null,
      productName: `${name} plan`,
      ...fields,
    });
  }
  await page.goto('/contracts');
  await expect(shown(page, 'Running plan')).toBeVisible();
  await expectAccessible(page, 'contracts-statuses');
  await goOffline(page);
  await relaunch(page, '/contracts');

  for (const { name, reason, canClaim = false } of cases) {
    await open(page, name);
    await expect(button(page, 'Start claim')).toBeEnabled({ enabled: canClaim });
    await expect(shown(page, reason)).toBeVisible();
    await expect(shown(page, 'No claims on this contract.')).toBeVisible();
    if (name === 'Driven') await expectAccessible(page, 'contract-expired');
    await button(page, 'Back').click();
  }
});

test('a link opens the contract’s own asset, and staff’s changes arrive on a pull', async ({
  page,
  server,
  owner,
  admin,
}) => {
  await addAsset(owner);
  const boat = await addAsset(owner, { type: 'boat', vin: null, nickname: 'Wavelength' });
  const productName = 'Marine Mechanical Breakdown Protection, Platinum Offshore Edition';
  const { id, contractNumber } = await linkedContract(server, owner, boat, { ...RUNNING, productName });
  await page.goto(`/contracts/${id}`);
  await expect(shown(page, productName).first()).toBeVisible();
  await expect(shown(page, 'Wavelength')).toBeVisible();
  await expectAccessible(page, 'contract-long-name');

  await admin.put(`/admin/contracts/${contractNumber}`, { lastName: 'Buyer' });
  await pullToRefresh(page);
  await expect(shown(page, /^On hold since/)).toBeVisible();
  await button(page, 'Back').click();
  await expectAccessible(page, 'contracts-on-hold');

  await admin.post(`/admin/contracts/${contractNumber}/transfer`, { lastName: 'Buyer' });
  await openTab(page, 'Garage');
  await pullToRefresh(page);
  await expect(shown(page, /Transferred on/)).toBeVisible();
});
