import type { Page } from '@playwright/test';

import { samplePdf, uploadDocument } from '../server/test/documents';
import { addAsset } from '../server/test/owners';
import { button, pick, signIn } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { createOwner } from './support/owner';
import { openTab } from './support/phone';
import { expect, test } from './support/test';

const visible = (page: Page, text: RegExp) => page.getByText(text).filter({ visible: true }).first();

/** Every key of the browser's local storage, and every record in its databases. */
async function stored(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins.flatMap(({ localStorage, indexedDB = [] }: any) => [
    ...localStorage.map(({ name }) => name),
    ...indexedDB.flatMap(({ name, stores }) => stores.flatMap(({ records }) => records.map(() => name))),
  ]);
}

test('units change on every open screen at once', async ({ page, owner }) => {
  const { id } = await addAsset(owner);
  const tires = { fl: 230, fr: 230, rl: 230, rr: 230 };
  await owner.put(`/stand-in/assets/${id}/vehicle`, { odometerKm: 48_210, tires });
  await page.goto('/');
  await expect(visible(page, /29,956\smi/)).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(visible(page, /^33\.3/)).toBeVisible();

  await button(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await page.getByRole('radio', { name: 'kPa' }).click();
  await expectAccessible(page, 'profile');
  await button(page, 'Back').click();
  await expect(visible(page, /^230/)).toBeVisible();
  await openTab(page, 'Garage');
  await expect(visible(page, /48,210\skm/)).toBeVisible();
  expect((await owner.get('/me')).body).toMatchObject({ distanceUnit: 'km', pressureUnit: 'kPa' });
});

test('signing out ends the session, and leaves nothing in the browser', async ({ page, owner }) => {
  await uploadDocument(owner, (await addAsset(owner)).id, { title: 'Policy', category: 'insurance' });
  await page.goto('/glovebox');
  await page.getByRole('button', { name: /^Policy/ }).click();
  await expect(page.getByText('On this phone')).toBeVisible();
  expect(await stored(page)).toContain(`kept-files/${owner.id}`);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 document', { exact: true })).toBeVisible();
  await expectAccessible(page, 'profile-saved-files');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await stored(page)).toEqual([]);
  expect((await owner.get('/me')).status).toBe(401);
});

test('an account deleted elsewhere takes its records and papers off this phone', async ({ page, owner }) => {
  await uploadDocument(owner, (await addAsset(owner)).id, { title: 'Policy', category: 'insurance' });
  await page.goto('/glovebox');
  await page.getByRole('button', { name: /^Policy/ }).click();
  await expect(page.getByText('On this phone')).toBeVisible();
  const copies = async () => (await stored(page)).filter((name) => /kept-files|cache|picture/.test(name));
  expect(await copies()).not.toEqual([]);

  await owner.delete('/me');
  await page.reload();
  await expect(page.getByText('Your session ended.')).toBeVisible();
  await expect.poll(copies).toEqual([]);
});

test('an unsent upload outlasts sign-out, is hidden from another account, and is then sent', async ({
  page,
  owner,
  server,
}) => {
  const neighbor = await createOwner(server.url);
  await Promise.all([addAsset(owner), addAsset(neighbor)]);
  await page.route('**/documents', (route) => (route.request().method() === 'POST' ? route.abort() : route.continue()));
  await page.goto('/glovebox');
  await button(page, 'Add document').click();
  await pick(page, 'Files', { name: 'Policy.pdf', buffer: samplePdf(2000) });
  await page.getByLabel('Category', { exact: true }).selectOption({ label: 'Insurance' });
  await button(page, 'Save to glovebox').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 item hasn’t been sent')).toBeVisible();
  await expectAccessible(page, 'profile-sign-out');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, neighbor.credentials);
  await openTab(page, 'Glovebox');
  await expect(page.getByText('Your glovebox is empty')).toBeVisible();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();

  await signIn(page, owner.credentials);
  await openTab(page, 'Glovebox');
  await expect(button(page, 'More for Policy')).toBeVisible();
});

test('a deleted account is gone from the browser and the server', async ({ page, owner }) => {
  await addAsset(owner);
  await page.goto('/profile');
  await button(page, 'Delete account').click();
  await expect(page.getByText('Example Protection keeps your contracts')).toBeVisible();
  await expectAccessible(page, 'profile-delete');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await stored(page)).toEqual([]);
  await signIn(page, owner.credentials);
  await expect(page.getByRole('alert')).toContainText('don’t match');
});
