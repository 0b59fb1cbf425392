// Uses this version's web build as an owner would, and saves what it stored for `upgrade.spec.ts`.
import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

import { chromium } from '@playwright/test';

import { version } from '../../package.json';
import { SAMPLE_VIN } from '../../server/sandbox/contracts/samples';
import { fileClaim } from '../../server/test/claims';
import { accepted } from '../../server/test/contracts';
import { samplePhoto, uploadDocument } from '../../server/test/documents';
import { addAsset } from '../../server/test/owners';
import { button, pick, shown } from '../support/actions';
import { chromiumPath, PHONE } from '../support/browser';
import { createOwner, signedInState } from '../support/owner';
import { goOffline, relaunch } from '../support/phone';
import { startAppServer } from '../support/server';
import { readProfile } from './profile';

const recordedAt = new Date().toISOString();
const server = await startAppServer('sandbox');
const owner = await createOwner(server.url);
const asset = await addAsset(owner, { vin: SAMPLE_VIN, nickname: 'Commuter', year: 2025, inServiceDate: '2025-06-01' });
accepted(await owner.post(`/assets/${asset.id}/odometer`, { odometerKm: 48_210 }));
const link = async (contractNumber: string) =>
  accepted(await owner.post('/contracts/link', { assetId: asset.id, contractNumber, lastName: 'Rivera' }));
const [servicePlan, keyPlan] = [await link('VSC-1001'), await link('KEY-4001')];
const claim = accepted(await fileClaim(owner, servicePlan.id, { lossDate: recordedAt.slice(0, 10) }));
accepted(
  await server.admin.post(`/admin/claims/${claim.claimNumber}/events`, { status: 'approved', approvedAmount: 450 }),
);
accepted(await uploadDocument(owner, asset.id, { title: 'Insurance card' }));

const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage({ ...PHONE, baseURL: server.url, storageState: signedInState(server.url, owner) });
const saved = () => page.waitForTimeout(2000);

for (const path of ['/', '/dashboard', '/warranty', '/glovebox', '/manuals']) await page.goto(path).then(saved);
await shown(page, 'Search works without a signal').waitFor();
await goOffline(page);
await page.getByRole('searchbox').fill('jump start');
await page.getByTestId('manual-hit').first().getByRole('button').first().click();
await page
  .getByRole('button', { name: /^Bookmark page/ })
  .last()
  .click()
  .then(saved);

await relaunch(page, `/claim-form/${servicePlan.id}`);
await page.getByLabel('What happened?').fill('The water pump leaks onto the driveway.');
await page.getByLabel('Repair facility').fill('Main Street Auto');
await button(page, 'Add photo').click();
await pick(page, 'Photos', { name: 'leak.jpg', buffer: await samplePhoto() });
await button(page, 'Photo 1').waitFor();
await button(page, 'Submit claim').click();
await shown(page, 'Queued').waitFor();
await relaunch(page, `/claim-form/${keyPlan.id}`);
await page.getByLabel('What happened?').fill('I lost the spare key').then(saved);

const ids = { servicePlan: servicePlan.id, keyPlan: keyPlan.id, claim: claim.id };
const recorded = JSON.stringify({ recordedAt, ids, profile: await readProfile(page) });
writeFileSync(new URL(`${version}.json.br`, import.meta.url), brotliCompressSync(recorded));
await browser.close();
await server.stop();
