import { DAY_MS, plusDays, plusMonths, utcDay } from '@warranty-garage/domain';

import { linkedContract, publishProduct } from '../server/test/contracts';
import { addAsset } from '../server/test/owners';
import { expectAccessible } from './support/accessibility';
import { goOffline, relaunch } from './support/phone';
import { expect, test } from './support/test';

const today = utcDay(new Date());

test('acceptance check 7: 35 of 36 months gone is expiring, offline too', async ({ page, owner }) => {
  await owner.patch('/me', { distanceUnit: 'km' });
  const { id } = await addAsset(owner, { year: 2012, inServiceDate: plusMonths(today, -35) });
  await owner.post(`/assets/${id}/odometer`, { odometerKm: 40_000 });
  await page.goto('/warranty');
  await page.getByRole('button', { name: 'Add coverage' }).click();

  await page.getByLabel('Distance limit').fill('58,000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter whole months')).toBeVisible();
  await expectAccessible(page, 'warranty-form');
  await page.getByLabel('Time limit').fill('36');
  await page.getByRole('button', { name: 'Save' }).click();

  const basic = page.getByRole('button', { name: /^Basic/ });
  await expect(basic).toContainText('Expiring');
  await expect(basic).toContainText('18,000 km left');
  await expectAccessible(page, 'warranty-expiring');

  await goOffline(page);
  await relaunch(page, '/warranty');
  await expect(basic).toContainText('Expiring');
});

test('a car typed by hand is offered typical terms, which follow the owner’s answers', async ({ page, owner }) => {
  await addAsset(owner, {
    nickname: 'Niro',
    year: 2024,
    make: 'Kia',
    model: 'Niro',
    purchaseDate: plusMonths(today, -14),
  });
  await page.goto('/warranty');
  const accept = page.getByRole('button', { name: 'Use these terms' });
  await expect(accept).toBeVisible();
  await expectAccessible(page, 'warranty-offer');
  await accept.click();

  const powertrain = page.getByRole('button', { name: /^Powertrain/ });
  await expect(powertrain).toContainText('Typical: 60 months');
  await page.getByRole('button', { name: 'Yes' }).click();
  await expect(powertrain).toContainText('120 months');
  await expectAccessible(page, 'warranty-in-service');
  await page.getByRole('button', { name: /^Use / }).click();

  await expect(powertrain).toContainText('Distance unknown');
  await expectAccessible(page, 'warranty-question');
  await page.getByRole('button', { name: 'Plug-in hybrid' }).click();
  await page.getByRole('button', { name: /^EV battery/ }).click();
  await page.getByRole('button', { name: 'Remove coverage' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(powertrain).toBeVisible();
  await expect(page.getByRole('button', { name: /^EV battery/ })).toBeHidden();
});

test('the forecast and the timeline show when cover really ends', async ({ page, owner, admin }) => {
  const { id } = await addAsset(owner, { inServiceDate: plusMonths(today, -18) });
  for (const daysAgo of [150, 120, 80, 40, 0]) {
    const typedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    await owner.post(`/assets/${id}/odometer`, { odometerKm: 40_000 - 85 * daysAgo, typedAt });
  }
  const term = { startDate: plusMonths(today, 30), endDate: plusDays(plusMonths(today, 66), -1), maxOdometerKm: null };
  await publishProduct(admin, 'LISTED', { covered: ['Engine'] });
  await linkedContract({ admin }, owner, { id }, { ...term, productCode: 'LISTED' });

  await page.goto('/warranty');
  await expect(page.getByText('from your recent readings')).toBeVisible();
  await expect(page.getByText(/At your pace, Basic ends around .*, by distance, 1[01] months early/)).toBeVisible();
  await expectAccessible(page, 'warranty-active');
  const timeline = page.getByRole('button', { name: /Coverage timeline/ });
  await timeline.scrollIntoViewIfNeeded();
  await expectAccessible(page, 'warranty-forecast');

  await timeline.click();
  await expect(page.getByText('Repair coverage until about')).toBeVisible();
  await expect(page.getByText(/Then a gap of [78] months/)).toBeVisible();
  await expectAccessible(page, 'warranty-timeline');
  await page.getByText('don’t count as repair coverage').scrollIntoViewIfNeeded();
  await expect(page.getByText('Nothing on file for repairs')).toHaveCount(2);
  await expectAccessible(page, 'warranty-timeline-words');
});
