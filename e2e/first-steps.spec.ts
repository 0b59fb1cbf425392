import { execFileSync } from 'node:child_process';

import { CLI, cleanEnv, removeFolder, startServer, temporaryFolder } from '../server/test/process';
import { button, shown, signIn } from './support/actions';
import { newCredentials } from './support/owner';
import { openTab, pullToRefresh } from './support/phone';
import { expect, test } from './support/test';

test.use({ signedIn: false });

test('a newcomer follows what the sandbox prints, and finds it all there after a restart', async ({ page }) => {
  test.slow();
  let sandbox = await startServer({ DATA_DIR: temporaryFolder(), LOG_LEVEL: 'warn' }, { sandbox: true });
  const printed = (pattern: RegExp) => pattern.exec(sandbox.output())!.slice(1) as [string, string];
  const [address] = printed(/running at (\S+)/);
  const [vin] = printed(/VIN (\w{17})/);
  const [contractNumber, lastName] = printed(/(VSC-\d+)\W+(\w+)/);
  const [approve] = printed(/npx warranty-garage (.* approve .*)/);
  const credentials = newCredentials();

  await test.step('create an account', async () => {
    await page.goto(address);
    await button(page, 'Create account').click();
    await page.getByLabel('Name').fill(credentials.name);
    await page.getByLabel('Email').fill(credentials.email);
    await page.getByLabel('Password').fill(credentials.password);
    await button(page, 'Create account').click();
  });

  await test.step('add a car and connect it', async () => {
    await button(page, 'Add asset').click();
    await page.getByLabel('VIN').fill(vin);
    await button(page, 'Decode VIN').click();
    await expect(page.getByLabel('Model')).toHaveValue('Camry');
    await page.getByLabel('In-service date').fill(`${await page.getByLabel('Year').inputValue()}-06-01`);
    await button(page, 'Save').click();
    await button(page, 'Connect vehicle').click();
    await button(page, 'Continue').click();
    await button(page, 'Allow').click();
    await expect(page.getByRole('group', { name: 'Fuel' })).toContainText('62%');
    await openTab(page, 'Coverage');
    await expect(shown(page, 'Powertrain')).toBeVisible();
  });

  await test.step('link a contract and open its copy', async () => {
    await page.getByRole('radio', { name: 'Contracts' }).click();
    await button(page, 'Link contract').click();
    await page.getByLabel('Contract number').fill(contractNumber);
    await page.getByLabel('last name').fill(lastName);
    await button(page, 'Link contract').click();
    await shown(page, `${contractNumber} · Sample`).click();
    const opened = page.context().waitForEvent('page');
    await page.getByRole('button', { name: 'View contract copy' }).click();
    await expect((await opened).locator('.textLayer').first()).toContainText(contractNumber);
    await (await opened).close();
  });

  await test.step('file a claim and approve it', async () => {
    await button(page, 'Start claim').click();
    await page.getByLabel('What happened?').fill('The alternator stopped charging on the highway.');
    await page.getByLabel('Repair facility').fill('Hill Street Motors');
    await button(page, 'Submit claim').click();
    await button(page, 'View claim').click();
    const [{ claimNumber }] = (await sandbox.admin.get('/admin/claims?status=submitted')).body;
    const words = approve.replace('<claim number>', claimNumber).split(' ');
    execFileSync(process.execPath, [CLI, ...words], { env: cleanEnv(sandbox.env) });
    await pullToRefresh(page);
    await expect(page.locator('[aria-current="step"]')).toContainText('Approved');
  });

  await test.step('restart, and sign in on a browser that has kept nothing', async () => {
    await sandbox.stop();
    sandbox = await startServer(sandbox.env, { sandbox: true });
    const other = await page.context().browser()!.newPage();
    await other.goto(`${address}/claims`);
    await signIn(other, credentials);
    await expect(shown(other, '$450 approved')).toBeVisible();
    await openTab(other, 'Dashboard');
    await expect(other.getByRole('group', { name: 'Fuel' })).toContainText('62%');
    await other.close();
  });

  await sandbox.stop();
  removeFolder(sandbox.env.DATA_DIR);
});
