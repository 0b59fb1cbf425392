import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { cleanEnv, CLI, removeFolder, startServer, temporaryFolder } from '../server/test/process';
import { ADA } from '../server/test/sign-in';
import { button, shown, signIn } from './support/actions';
import { openTab } from './support/phone';

test('a newcomer follows what `npm start` prints to an approved claim, which outlasts a restart', async ({ page }) => {
  const DATA_DIR = temporaryFolder();
  let server = await startServer({ DATA_DIR }, { sandbox: true });
  try {
    const [, vin] = /such as VIN (\w{17})/.exec(server.output())!;
    const [, contractNumber, lastName] = /^ +(VSC-\d+) +(\w+)/m.exec(server.output())!;
    const [, approve] = /warranty-garage (admin .*approve .*)/.exec(server.output())!;

    await page.goto(server.url);
    await button(page, 'Create account').click();
    await page.getByLabel('Name').fill(ADA.name);
    await page.getByLabel('Email').fill(ADA.email);
    await page.getByLabel('Password').fill(ADA.password);
    await button(page, 'Create account').click();

    await button(page, 'Add asset').click();
    await page.getByLabel('VIN', { exact: true }).fill(vin!);
    await button(page, 'Decode VIN').click();
    await expect(page.getByLabel('Model')).toHaveValue('Camry');
    await button(page, 'Save').click();
    await button(page, 'Connect vehicle').click();
    await button(page, 'Continue').click();
    await button(page, 'Allow').click();
    await expect(shown(page, 'Front left')).toBeVisible();
    await openTab(page, 'Coverage');
    await expect(shown(page, 'Powertrain')).toBeVisible();

    await page.getByRole('radio', { name: 'Contracts' }).click();
    await button(page, 'Link contract').click();
    await page.getByLabel('Contract number').fill(contractNumber!);
    await page.getByLabel('Purchaser’s last name').fill(lastName!);
    await button(page, 'Link contract').click();
    await page.getByRole('button', { name: new RegExp(`${contractNumber}.*Active`) }).click();
    // The copy opens from the phone once it is kept there, and from the server before that.
    const copy = page.context().waitForEvent('request', (request) => request.isNavigationRequest());
    await page.getByRole('button', { name: /^View contract copy/ }).click();
    expect((await (await copy).response())?.ok()).toBe(true);

    await button(page, 'Start claim').click();
    await page.getByLabel('What happened?').fill('The transmission slips between second and third.');
    await page.getByLabel('Repair facility').fill('Main Street Auto');
    await button(page, 'Submit claim').click();
    await expect(shown(page, 'Claim submitted')).toBeVisible();
    const claimNumber = await shown(page, /^CL-\d+$/).innerText();
    const command = approve!.replace('<claim number>', claimNumber).split(' ');
    execFileSync(process.execPath, [CLI, ...command], { env: cleanEnv({ DATA_DIR }) });

    await server.stop();
    server = await startServer(server.env, { sandbox: true });
    // Signing out empties the browser, so what follows comes from the server.
    await page.goto(`${server.url}/profile`);
    await button(page, 'Sign out').click();
    await signIn(page, ADA);
    await openTab(page, 'Dashboard');
    await expect(shown(page, 'Front left')).toBeVisible();
    await openTab(page, 'Coverage');
    await page.getByRole('radio', { name: 'Claims' }).click();
    await expect(shown(page, '$450 approved')).toBeVisible();
  } finally {
    await server.stop();
    removeFolder(DATA_DIR);
  }
});
