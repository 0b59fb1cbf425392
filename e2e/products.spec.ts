import type { Page } from '@playwright/test';
import { plusMonths, utcDay } from '@warranty-garage/domain';
import { PRODUCT_KINDS } from '@warranty-garage/domain/schemas';

import { SAMPLE_VIN } from '../server/sandbox/contracts/samples';
import { linkedContract, publishProduct } from '../server/test/contracts';
import { pdfOf } from '../server/test/manuals';
import { addAsset } from '../server/test/owners';
import { button, shown } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { goOffline, relaunch } from './support/phone';
import { expect, test } from './support/test';

test.use({ serverMode: 'sandbox' });

const today = utcDay(new Date());

const answer = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const ask = (page: Page, phrase: string) => page.getByRole('searchbox').fill(phrase);

test('the samples answer at a service desk with no signal', async ({ page, owner, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const asset = await addAsset(owner, { vin: SAMPLE_VIN, year: 2024, inServiceDate: plusMonths(today, -20) });
  await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: 48_210 });
  await owner.post(`/assets/${asset.id}/warranty`, { kind: 'basic', months: 36, distanceKm: 58_000 });
  const [, ...others] = (await owner.get('/sandbox/contracts')).body;
  for (const sample of others) await owner.post('/contracts/link', { ...sample, assetId: asset.id });

  await test.step('link one from the form’s samples, and its copy is kept', async () => {
    await page.goto(`/asset/${asset.id}/link-contract`);
    await page.getByRole('button', { name: /^Powertrain Plus/ }).click();
    await button(page, 'Link contract').click();
    await expect(shown(page, 'VSC-1001 · Sample')).toBeVisible();
    await expectAccessible(page, 'contracts');
    await shown(page, 'VSC-1001 · Sample').click();
    await expect(shown(page, 'Saved on this phone')).toBeVisible();
  });

  await goOffline(page);
  await relaunch(page, new URL(page.url()).pathname);

  await test.step('read the terms', async () => {
    await expect(shown(page, 'Deductible: $100 per visit')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Distance used' })).toHaveAttribute('aria-valuenow', '24');
    await expectAccessible(page, 'contract');
    await page.getByRole('button', { name: /^Electrical/ }).click();
    await expect(shown(page, 'Starter motor')).toBeVisible();
    await page.getByRole('radio', { name: 'Not covered' }).click();
    await expect(shown(page, 'Spark plugs')).toBeVisible();
  });

  await test.step('see what cancelling would refund', async () => {
    await page.getByRole('button', { name: /^Cancel or sell/ }).click();
    await expect(shown(page, /goes to Sample Credit Union/)).toBeVisible();
    await expectAccessible(page, 'cancel-or-sell');
    await button(page, 'Back').click();
  });

  await test.step('open the copy', async () => {
    const opened = context.waitForEvent('request', (request) => request.url().startsWith('blob:'));
    await page.getByRole('button', { name: /^View contract copy/ }).click();
    const start = await page.evaluate(
      async (url) => (await (await fetch(url)).text()).slice(0, 5),
      (await opened).url(),
    );
    expect(start).toBe('%PDF-');
    await page.bringToFront();
  });

  await test.step('show and share the shop card', async () => {
    await button(page, 'Shop card').click();
    await expectAccessible(page, 'shop-card');
    await button(page, 'Share').click();
    await expect(button(page, 'Copied')).toBeVisible();
    const card = await page.evaluate(() => navigator.clipboard.readText());
    for (const fact of ['VSC-1001', asset.vin, '29,956\u00a0mi', '$100 per visit', '(800) 555-0142'])
      expect(card).toContain(fact);
    await button(page, 'Close').click();
  });

  await test.step('ask what is covered', async () => {
    const plan = 'Powertrain Plus Service Contract';
    await page.getByRole('button', { name: /^Is it covered/ }).click();
    await expectAccessible(page, 'covered-start');
    await ask(page, 'alternater');
    await expect(answer(page, `${plan}: Covered`)).toContainText('Deductible: $100 per visit');
    await expect(answer(page, `${plan}: Covered`)).toContainText('usually pays first');
    await expectAccessible(page, 'covered');

    await ask(page, 'coolant leak');
    await expect(answer(page, `${plan}: Depends on the part`)).toBeVisible();
    await expectAccessible(page, 'covered-symptom');

    const expected = {
      'brake pads': `${plan}: Excluded`,
      'new tyres': 'Tire & Wheel Protection: Only for road-hazard damage',
      'lost key': 'Key Replacement: Covered',
      'cruise control': 'Factory warranty: Usually covered',
      touchscreen: 'Total Care Service Contract: Not covered yet',
      'can I use my own mechanic': `${plan}: Your contract says`,
    };
    for (const [phrase, name] of Object.entries(expected)) {
      await ask(page, phrase);
      await expect(answer(page, name)).toBeVisible();
    }
  });

  await test.step('count the visits left', async () => {
    await ask(page, 'oil change');
    await page.getByRole('button', { name: /^Prepaid Maintenance/ }).click();
    await expect(shown(page, '4 visits left')).toHaveCount(3);
    await expectAccessible(page, 'contract-maintenance');
  });
});

test('where the terms are silent, the signed copy is searched, offline too', async ({ page, server, owner, admin }) => {
  const asset = await addAsset(owner);
  await publishProduct(admin, 'SILENT', { covered: ['Turbocharger, if the car was built with one; water pump'] });
  const { contractNumber } = await linkedContract(server, owner, asset, {
    productCode: 'SILENT',
    endDate: '2199-01-01',
  });
  const form = new FormData();
  form.append('file', new Blob([await pdfOf(['Declarations', 'Territory\nRepairs in Canada are paid too.'])]), 'a.pdf');
  await admin.put(`/admin/contracts/${contractNumber}/copy`, form);
  const hit = page.getByRole('button', { name: /Repairs in Canada/ });

  await page.goto('/covered');
  await ask(page, 'am I covered in Canada');
  await hit.click();
  await expect(page.getByRole('img', { name: 'Page 2 as printed' })).toBeVisible();
  await expect(page.getByTestId('page-mark').first()).toBeVisible();

  await goOffline(page);
  await relaunch(page, '/covered');
  await ask(page, 'am I covered in Canada');
  await expect(hit).toBeVisible();
  await expectAccessible(page, 'covered-copy');
});

test('each kind shows what suits it', async ({ page, server, owner, admin }) => {
  const asset = await addAsset(owner);
  await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: 48_210 });
  for (const kind of PRODUCT_KINDS) {
    await publishProduct(admin, `OF-${kind}`, { kind, covered: [`Term of ${kind}`] });
    const term = { startDate: plusMonths(today, -12), endDate: plusMonths(today, 36) };
    await linkedContract(server, owner, asset, { ...term, productCode: `OF-${kind}`, productName: `A ${kind} plan` });
  }
  await page.setViewportSize({ width: 390, height: 2000 });
  await page.goto('/contracts');
  await expect(shown(page, 'A gap plan')).toBeVisible();
  await goOffline(page);

  for (const kind of PRODUCT_KINDS) {
    await shown(page, `A ${kind} plan`).click();
    await expect(shown(page, `Term of ${kind}`)).toBeVisible();
    const visible = kind !== 'gap' && kind !== 'theft';
    await expect(shown(page, /100,000\smi/).first()).toBeVisible({ visible });
    await expect(button(page, 'Shop card')).toBeVisible({ visible });
    await button(page, 'Back').click();
  }
});
