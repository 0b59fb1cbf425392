import { startMailRelay } from '../server/test/mail-relay';
import { reservePort } from '../server/test/ports';
import { button, doubleTapOnSlowNetwork, signIn } from './support/actions';
import { expectAccessible } from './support/accessibility';
import { createOwner } from './support/owner';
import { startAppServer } from './support/server';
import { expect, test } from './support/test';

test.use({ signedIn: false });

test('without a mail relay, the page says whom to call', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await expect(page.getByRole('link', { name: 'Call 800-555-0100' })).toBeVisible();
  await expectAccessible(page, 'hosted-ask-staff');
});

test('a mailed link sets a new password once, and ends the other sessions', async ({ page }) => {
  const port = await reservePort();
  const relay = await startMailRelay(port);
  const server = await startAppServer('sandbox', { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'a@example.com' });
  try {
    const owner = await createOwner(server.url);
    const { email } = owner.credentials;
    await page.goto(server.url);
    await button(page, 'Sign in').click();
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await expect(button(page, 'Send link')).toBeVisible();
    await page.getByLabel('Email').fill(email);
    await expectAccessible(page, 'hosted-forgot');
    await button(page, 'Send link').click();
    await expect(page.getByRole('heading')).toHaveText('Check your email');
    await expectAccessible(page, 'hosted-link-sent');

    await expect.poll(() => relay.mails).toMatchObject([{ to: [email] }]);
    await page.goto(relay.mails[0]!.link);
    await page.getByLabel('New password').fill('short');
    await button(page, 'Save password').click();
    await expect(page.getByLabel('New password')).toHaveAccessibleDescription('Use at least 8 characters.');
    await page.getByLabel('New password').fill('battery staple');
    await expectAccessible(page, 'hosted-new-password');
    await doubleTapOnSlowNetwork(page, 'Save password');
    await expect(page.getByRole('heading')).toHaveText('Password changed');
    await expectAccessible(page, 'hosted-password-changed');
    expect((await owner.get('/me')).status).toBe(401);

    await page.goto(relay.mails[0]!.link);
    await expect(page.getByRole('alert')).toContainText('already used');
    await expectAccessible(page, 'hosted-dead-link');
    await page.getByRole('link', { name: 'Open in this browser' }).click();
    await signIn(page, { email, password: 'battery staple' });
    await expect(page.getByText('Add your first asset')).toBeVisible();
  } finally {
    await page.goto('about:blank');
    await Promise.all([server.stop(), relay.stop()]);
  }
});
