import { fileClaim } from '../server/test/claims';
import { linkedContract, publishProduct } from '../server/test/contracts';
import { samplePdf, samplePhoto } from '../server/test/documents';
import { addAsset } from '../server/test/owners';
import { expectAccessible } from './support/accessibility';
import { button, pick, shown } from './support/actions';
import { goOffline, goOnline, openTab, pullToRefresh, relaunch } from './support/phone';
import { expect, test } from './support/test';

const term = (limit: number) => [{ unit: 'money', limit, per: 'term' }];

test('a claim goes from a request, through an offline reply, to its bill', async ({ page, owner, admin }) => {
  const asset = await addAsset(owner);
  await publishProduct(admin, 'REPLIES', {
    systems: ['Transmission', 'Engine'].map((name) => ({ name, caps: term(2500) })),
    benefits: [{ name: 'Rental car', dailyRate: 35, deductible: 0, caps: term(700) }],
    phones: [{ purpose: 'authorization', number: '800-555-0142' }],
  });
  const contract = await linkedContract({ admin }, owner, asset, { productCode: 'REPLIES', endDate: '2099-03-17' });
  const { body: claim } = await fileClaim(owner, contract.id);
  const update = (body: object) => admin.post(`/admin/claims/${claim.claimNumber}/events`, body);
  await update({ status: 'in_review', waitingOn: 'owner', note: 'Please send the estimate and a service record.' });

  await page.goto(`/asset/${asset.id}/add-document?category=service_record`);
  await pick(page, 'Files', { name: 'Fluid change.pdf', buffer: samplePdf() });
  await page.getByLabel('Service date', { exact: true }).fill('2025-06-02');
  await page.getByLabel('Odometer (mi)').fill('24,855');
  await expectAccessible(page, 'service-record');
  await button(page, 'Save to glovebox').click();
  await openTab(page, 'Glovebox');
  await expect(shown(page, /Jun 2, 2025 · 24,855/)).toBeVisible();

  await openTab(page, 'Garage');
  await shown(page, 'Waiting for you').click();
  await expect(button(page, 'Reply')).toBeVisible();
  await expectAccessible(page, 'claim-waiting');
  await goOffline(page);
  await button(page, 'Reply').click();
  await page.getByLabel('Your message').fill('Here they are.');
  await pick(
    page,
    'Files',
    { name: 'Estimate.pdf', buffer: samplePdf() },
    { name: 'leak.jpg', buffer: await samplePhoto() },
  );
  await button(page, 'From the glovebox').click();
  await page.getByRole('checkbox', { name: /Fluid change/ }).click();
  await expectAccessible(page, 'claim-glovebox');
  await button(page, 'Attach').click();
  await expect(button(page, 'Remove Estimate.pdf')).toBeVisible();
  await expectAccessible(page, 'claim-reply');
  await button(page, 'Send').click();
  await expect(shown(page, 'Queued')).toBeVisible();

  await relaunch(page, `/claims/${claim.id}`);
  await expect(shown(page, 'Queued')).toBeVisible();
  await expectAccessible(page, 'claim-reply-queued');
  await goOnline(page);
  await expect(page.locator('[aria-current="step"]')).toContainText(
    /You.*Here they are.*1 photo.*Estimate.*Fluid change/,
  );
  const { body: atDesk } = await admin.get(`/admin/claims/${claim.claimNumber}`);
  expect(atDesk).toMatchObject({ waitingOn: 'staff', events: { length: 3 }, files: { length: 3 } });

  const benefits = [
    { benefit: 'Transmission', amount: 910 },
    { benefit: 'Rental car', amount: 105, days: 3 },
  ];
  await update({ status: 'approved', approvedAmount: 1200 });
  await update({ approvedAmount: 1015, repairTotal: 1460, deductible: 100, payee: 'shop', benefits });
  await pullToRefresh(page);
  await expect(shown(page, 'You pay $550')).toBeVisible();
  await expect(button(page, 'Call 800-555-0142')).toBeVisible();
  await expectAccessible(page, 'claim-bill');
  await shown(page, 'Approved: was $1,200, now $1,015').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'claim-conversation');

  await relaunch(page, `/contracts/${contract.id}`);
  await shown(page, '$1,590 left').scrollIntoViewIfNeeded();
  await expect(shown(page, '$595 left')).toBeVisible();
  await expectAccessible(page, 'contract-caps');
});
