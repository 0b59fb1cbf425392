import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';
import { DAY_MS } from '@warranty-garage/domain';

import { fileClaim, REPORT } from '../server/test/claims';
import type { Client } from '../server/test/client';
import { linkedContract, PLAIN_CONTRACT } from '../server/test/contracts';
import { uploadDocument } from '../server/test/documents';
import { addAsset } from '../server/test/owners';
import { removeFolder, temporaryFolder } from '../server/test/process';
import { button, shown } from './support/actions';
import { createOwner, signedInState } from './support/owner';
import { appInstalled, goOffline, goOnline, offlineBanner, openTab, relaunch } from './support/phone';
import { startAppServer } from './support/server';
import { expect, test } from './support/test';

async function carWithContract(owner: Client, admin: Client) {
  const asset = await addAsset(owner);
  await owner.put(`/stand-in/assets/${asset.id}/vehicle`, { odometerKm: 48_210, fuelPct: 32 });
  return { asset, contract: await linkedContract({ admin }, owner, asset, { endDate: '2099-03-17' }) };
}

async function fillIn(page: Page) {
  await page.getByLabel('What happened?').fill(REPORT.description);
  await page.getByLabel('Repair facility').fill(REPORT.facility);
}

const BAD_WIFI: Record<string, (route: Route) => unknown> = {
  'a sign-in portal that answers 200': (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  'Wi-Fi where every request hangs': () => {},
};

for (const [name, answer] of Object.entries(BAD_WIFI)) {
  test(`${name} counts as offline, and a claim waits it out`, async ({ page, context, owner, admin }) => {
    const { contract } = await carWithContract(owner, admin);
    await page.goto(`/claim-form/${contract.id}`);
    await fillIn(page);
    await context.route('**/api/**', answer);
    await button(page, 'Submit claim').click();
    await expect(offlineBanner(page)).toBeVisible();
    await expect(shown(page, 'Queued')).toBeVisible();

    await relaunch(page, `/contracts/${contract.id}`);
    await expect(offlineBanner(page)).toBeVisible();
    await expect(shown(page, 'Queued')).toBeVisible();
    expect((await owner.get('/claims')).body).toEqual([]);

    // Signing in to a portal tells the app nothing, so it has to find out for itself.
    await context.unrouteAll();
    await expect(shown(page, 'Submitted')).toBeVisible();
    await expect(offlineBanner(page)).toBeHidden();
    expect((await owner.get('/claims')).body).toHaveLength(1);
  });
}

test('after six weeks away all still shows offline, and a queued claim still goes', async ({ page, owner, admin }) => {
  const { asset, contract } = await carWithContract(owner, admin);
  const { claimNumber } = (await fileClaim(owner, contract.id)).body;
  await uploadDocument(owner, asset.id, { title: 'Insurance card' });
  await page.goto('/glovebox');
  await expect(shown(page, 'Insurance card')).toBeVisible();
  await openTab(page, 'Coverage');
  await page.getByRole('radio', { name: 'Claims' }).click();
  await button(page, 'Start claim').click();
  await fillIn(page);
  await goOffline(page);
  await button(page, 'Submit claim').click();
  await expect(shown(page, 'Queued')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 42 * DAY_MS);
  await relaunch(page, '/dashboard');
  await expect(offlineBanner(page)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Fuel', exact: true })).toContainText('32%');
  await expect(shown(page, /Paused offline/)).toBeVisible();
  await openTab(page, 'Glovebox');
  await expect(shown(page, 'Insurance card')).toBeVisible();
  await openTab(page, 'Coverage');
  await page.getByRole('radio', { name: 'Contracts' }).click();
  await expect(shown(page, PLAIN_CONTRACT.productName)).toBeVisible();
  await page.getByRole('radio', { name: 'Claims' }).click();
  for (const text of [claimNumber, 'Queued']) await expect(shown(page, text)).toBeVisible();

  await goOnline(page);
  await expect(shown(page, 'Submitted')).toHaveCount(2);
});

/** As a real release does, it renames every script and removes the old ones. It also rewords one button. */
function releaseNextVersion(folder: string) {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => /\.(js|html)$/.test(file));
  const hashes = files.flatMap((file) => /[0-9a-f]{32}/.exec(file) ?? []);
  const versioned = new RegExp([...hashes, '(?<=revision:")\\w+'].join('|'), 'g');
  const renamed = (text: string) => text.replace(versioned, (hash) => [...hash].reverse().join(''));
  for (const file of files) {
    const text = renamed(readFileSync(path.join(folder, file), 'utf8')).replace('Submit claim', 'Send claim');
    rmSync(path.join(folder, file));
    writeFileSync(path.join(folder, renamed(file)), text);
  }
}

const testWithOwnBuild = test.extend<{ site: { folder: string; owner: Client; admin: Client; page: Page } }>({
  async site({ browser }, use) {
    const folder = temporaryFolder();
    const built = path.join(import.meta.dirname, '../dist/web');
    cpSync(built, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const { url, admin, stop } = await startAppServer('stand-in', { WEB_APP_DIR: folder });
    const owner = await createOwner(url);
    const context = await browser.newContext({ baseURL: url, storageState: signedInState(url, owner) });
    await use({ folder, owner, admin, page: await context.newPage() });
    await context.close();
    await stop();
    await removeFolder(folder);
  },
});

testWithOwnBuild('a new version waits for the owner, keeps their draft, and works offline', async ({ site }) => {
  const { folder, owner, admin, page } = site;
  await carWithContract(owner, admin);
  await page.goto('/claims');
  await appInstalled(page);
  releaseNextVersion(folder);
  await relaunch(page, '/claims');
  await expect(shown(page, 'A new version is ready.')).toBeVisible();

  // The old version still opens a screen whose script the server no longer has.
  await button(page, 'Start claim').click();
  await fillIn(page);
  await expect(button(page, 'Submit claim')).toBeVisible();
  await goOffline(page);
  await button(page, 'Reload').click();
  await button(page, 'Send claim').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await expect(shown(page, 'A new version is ready.')).toBeHidden();
  await goOnline(page);
  await expect(shown(page, 'Claim submitted')).toBeVisible();
  expect((await owner.get('/claims')).body).toMatchObject([{ description: REPORT.description }]);
});
