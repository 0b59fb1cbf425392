import type { Page } from '@playwright/test';
import { localDay, plusDays, toKm } from '@warranty-garage/domain';
import fc from 'fast-check';

import type { Client } from '../server/test/client';
import { linkedContract, publishProduct } from '../server/test/contracts';
import { uploadDocument } from '../server/test/documents';
import { addVan, shown, switcher, switchTo } from './support/garage';
import { expectAccessible } from './support/accessibility';
import { goOffline, openTab, relaunch, savedOnPhone } from './support/phone';
import { expect, test } from './support/test';

const SEED = 20270106;
const today = localDay(new Date());

/** A van whose every record carries its number: "Mark7x" in text, and 7,777 mi on the odometer. */
async function addMarkedVan(owner: Client, admin: Client, number: number, contractFields = {}) {
  const van = await addVan(owner, number);
  const mark = `Mark${number}x`;
  const odometerKm = toKm(number * 1000 + 777, 'mi');
  await owner.post(`/assets/${van.id}/odometer`, { odometerKm });
  await owner.post(`/assets/${van.id}/warranty`, { kind: 'other', label: `${mark} hitch`, months: 480 });
  const contract = await linkedContract({ admin }, owner, van, {
    productName: `${mark} plan`,
    startDate: plusDays(today, -100),
    endDate: plusDays(today, 900),
    startOdometerKm: 0,
    maxOdometerKm: null,
    ...contractFields,
  });
  const { body: claim } = await owner.post(`/contracts/${contract.id}/claims`, {
    lossDate: plusDays(today, -2),
    odometerKm,
    description: `${mark} grinds when it turns left.`,
    facility: 'Main Street Auto',
  });
  return { ...van, contract, claim };
}

test('the second asset is picked in the switcher, and is still active after a relaunch', async ({
  page,
  owner,
  admin,
}) => {
  await addMarkedVan(owner, admin, 1);
  const second = await addMarkedVan(owner, admin, 2);
  await page.goto('/dashboard');
  await expect(shown(page, '1,777')).toBeVisible();
  await switcher(page).click();
  await expect(page.getByTestId('switcher-row')).toHaveText([/Van 1.*…A00001.*1,777\smi/, /Van 2.*…A00002.*2,777\smi/]);
  await expectAccessible(page, 'switcher');
  await page.getByTestId('switcher-row').last().click();
  await expect(shown(page, '2,777')).toBeVisible();

  await relaunch(page, '/dashboard');
  await expect(shown(page, '2,777')).toBeVisible();

  await owner.delete(`/assets/${second.id}`);
  await relaunch(page, '/dashboard');
  await expect(switcher(page)).toContainText('Van 1');
});

test('a link makes its asset active; a switch keeps the section, and a detail falls back to its list', async ({
  page,
  owner,
  admin,
}) => {
  await addMarkedVan(owner, admin, 1);
  const { contract, claim } = await addMarkedVan(owner, admin, 2);

  for (const [link, list] of [
    [`/contracts/${contract.id}`, '/contracts'],
    [`/claims/${claim.id}`, '/claims'],
  ] as const) {
    await relaunch(page, link);
    await expect(switcher(page)).toContainText('Van 2');
    await expect(shown(page, 'Mark2x')).toBeVisible();
    await switchTo(page, 'Van 1');
    await expect(page).toHaveURL(list);
    await expect(shown(page, 'Mark1x')).toBeVisible();
  }

  await page.getByRole('radio', { name: 'Warranty' }).click();
  await switchTo(page, 'Van 2');
  await expect(page).toHaveURL('/warranty');
  await expect(shown(page, 'Mark2x hitch')).toBeVisible();
});

/** After every change to the page, notes each mark on screen that isn't of the asset named in the header. */
const watchForBleed = (page: Page) =>
  page.evaluate(() => {
    const watch = { marksSeen: 0, wrong: [] as string[] };
    const root = document.getElementById('root')!;
    new MutationObserver(() => {
      // The open switcher lists every asset.
      const text = root.innerText.replace(root.querySelector<HTMLElement>('[role="dialog"]')?.innerText ?? '', '');
      const named = /Van (\d+)/.exec(text)?.[1];
      for (const [mark, inText, onOdometer] of text.matchAll(/Mark(\d+)x|(\d+),777/g)) {
        watch.marksSeen += 1;
        if ((inText ?? onOdometer) !== named) watch.wrong.push(`${mark} under Van ${named} at ${location.pathname}`);
      }
    }).observe(root, { subtree: true, childList: true, characterData: true });
    Object.assign(window, { watch });
  });

test.describe('with slow, reordered replies', () => {
  test.use({ serviceWorkers: 'block' });

  test('200 random switches never show another asset’s value', async ({ page, owner, admin }) => {
    test.slow();
    const numbers = [1, 2, 3, 4];
    for (const number of numbers) {
      const van = await addMarkedVan(owner, admin, number);
      await uploadDocument(owner, van.id, {
        title: `Mark${number}x manual`,
        category: 'manual',
        url: 'https://example.com/',
      });
    }
    const delays = fc.sample(fc.noBias(fc.nat(1500)), { seed: SEED, numRuns: 500 });
    let replies = 0;
    await page.route(/\/api\/(?!health)/, async (route) => {
      const response = await route.fetch();
      await new Promise((resolve) => setTimeout(resolve, delays[replies++ % delays.length]));
      await route.fulfill({ response });
    });

    await page.goto('/dashboard');
    await expect(shown(page, '1,777')).toBeVisible();
    await watchForBleed(page);
    const picks = fc.sample(fc.noBias(fc.constantFrom(...numbers)), { seed: SEED, numRuns: 200 });
    const sections = ['Dashboard', 'Warranty', 'Contracts', 'Claims', 'Manuals', 'Glovebox'];
    for (const [turn, number] of picks.entries()) {
      if (turn % 10 === 0) {
        const section = sections[(turn / 10) % sections.length]!;
        if (section === 'Warranty') await openTab(page, 'Coverage');
        await page
          .getByRole('tab', { name: section })
          .or(page.getByRole('radio', { name: section }))
          .click();
      }
      await switchTo(page, `Van ${number}`);
    }

    const { marksSeen, wrong } = await page.evaluate(() => (window as any).watch);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(wrong).toEqual([]);
    expect(marksSeen).toBeGreaterThan(picks.length);
  });
});

test('with 200 assets, a few requests fetch all ahead, and one never opened works after an offline relaunch', async ({
  page,
  owner,
  admin,
}) => {
  test.slow();
  await publishProduct(admin, 'FLEET', {
    covered: Array.from({ length: 300 }, (_, part) => `Covered part number ${part}`),
  });
  for (let number = 1; number <= 200; number++) await addMarkedVan(owner, admin, number, { productCode: 'FLEET' });

  const requests: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && requests.push(request.url()));
  await page.goto('/');
  await expect(shown(page, '200 assets')).toBeVisible();
  await savedOnPhone(page, ...['hitch', 'plan', 'grinds'].map((word) => `Mark173x ${word}`));
  expect(requests.length).toBeLessThan(20);
  await expectAccessible(page, 'garage-fleet');

  await goOffline(page);
  await relaunch(page, '/warranty');
  await switcher(page).click();
  await expectAccessible(page, 'switcher-fleet');
  await page.getByRole('searchbox').fill('a00173');
  await page.getByRole('dialog').getByRole('button', { name: 'Van 173' }).click();
  await expect(shown(page, 'Mark173x hitch')).toBeVisible();
  await page.getByRole('radio', { name: 'Contracts' }).click();
  await expect(shown(page, 'Mark173x plan')).toBeVisible();
  await page.getByRole('radio', { name: 'Claims' }).click();
  await expect(shown(page, 'Mark173x grinds')).toBeVisible();
});
