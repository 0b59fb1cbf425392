import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import { expect, it, onTestFinished } from 'vitest';

import { clientFor, request } from '../../../test/client';
import { testServer } from '../../../test/harness';
import { startMailRelay } from '../../../test/mail-relay';
import { reservePort } from '../../../test/ports';
import { ADA, enterThrough, newAuthorization, resetTokenOf, submitForm } from '../../../test/sign-in';

const NEW_PASSWORD = 'battery staple';

async function startRelay(port: number) {
  const { mails, stop } = await startMailRelay(port);
  onTestFinished(stop);
  return mails;
}

async function serverWithAda(env = {}) {
  const server = await testServer({ env });
  const ada = clientFor(server.app, (await enterThrough(server.app, 'create-account')).token);
  const forgotPage = newAuthorization().page('forgot-password');
  return {
    ...server,
    ada,
    forgotPage,
    ask: (email: string) => submitForm(server.app, forgotPage, { email }),
    choose: (link: string, password = NEW_PASSWORD) =>
      submitForm(server.app, '/auth/reset-password', { token: resetTokenOf(link), password }),
    check: (link: string) => submitForm(server.app, '/auth/reset-password/check', { token: resetTokenOf(link) }),
    issue: async () => (await server.admin.post('/admin/password-resets', { email: ADA.email })).body.url,
  };
}

async function serverWithRelayAddress() {
  const port = await reservePort();
  return { port, ...(await serverWithAda({ SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'care@example.com' })) };
}

it('mails a link to a known email, and answers an unknown one with the same page', async () => {
  const { port, ask, background, choose } = await serverWithRelayAddress();
  const mails = await startRelay(port);
  const [known, unknown] = [await ask('ADA@example.com'), await ask('nobody@example.com')];
  expect([known.status, known.body]).toEqual([200, unknown.body]);
  await background.runJobs();
  expect(mails.map(({ to }) => to)).toEqual([[ADA.email]]);
  expect((await choose(mails[0]!.link)).status).toBe(200);
});

it('sends the mail once the relay is back', async () => {
  const { port, ask, background, advance } = await serverWithRelayAddress();
  expect((await ask(ADA.email)).status).toBe(200);
  await background.runJobs();
  const mails = await startRelay(port);
  advance(MINUTE_MS);
  await background.runJobs();
  expect(mails).toHaveLength(1);
});

it('sends one address at most five mails an hour', async () => {
  const { port, ask } = await serverWithRelayAddress();
  await startRelay(port);
  const statuses = [];
  for (let time = 0; time < 6; time++) statuses.push((await ask('nobody@example.com')).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

it('names the administrator instead when there is no relay', async () => {
  const { app, forgotPage } = await serverWithAda({ ADMINISTRATOR_NAME: 'Keel & Co', ADMINISTRATOR_PHONE: '555 0100' });
  const { body } = await request(app, 'GET', forgotPage);
  expect(body).toContain('Ask Keel &amp; Co for a link');
  expect(body).toContain('tel:555 0100');
});

it('changes the password, and ends every session and every other link', async () => {
  const { app, ada, issue, choose, check } = await serverWithAda();
  const [link, other] = [await issue(), await issue()];
  expect(new URL(link)).toMatchObject({ pathname: '/auth/reset-password', search: '' });
  expect((await check(link)).status).toBe(204);
  expect((await choose(link, 'short')).body).toContain('Use at least 8');
  expect((await choose(link)).status).toBe(200);

  expect((await ada.get('/me')).status).toBe(401);
  expect([(await choose(link, 'another password')).status, (await choose(other)).status]).toEqual([410, 410]);
  expect([(await check(link)).status, (await choose(link, '')).status]).toEqual([410, 410]);
  expect((await submitForm(app, newAuthorization().page('sign-in'), ADA)).status).toBe(400);
  expect(await enterThrough(app, 'sign-in', { ...ADA, password: NEW_PASSWORD })).toHaveProperty('token');
});

it('answers a double tap with success, and ends no session that was started since', async () => {
  const { app, issue, choose, advance } = await serverWithAda();
  const link = await issue();
  expect(await Promise.all([choose(link), choose(link)])).toMatchObject([{ status: 200 }, { status: 200 }]);
  const ada = clientFor(app, (await enterThrough(app, 'sign-in', { ...ADA, password: NEW_PASSWORD })).token);
  expect([(await choose(link)).status, (await ada.get('/me')).status]).toEqual([200, 200]);

  for (let guess = 0; guess < 3; guess++) await choose(link, `guess number ${guess}`);
  expect((await choose(link)).status).toBe(429);
  advance(2 * MINUTE_MS);
  expect((await choose(link)).status).toBe(410);
});

it('lets in at once an owner who had run out of guesses at the old password', async () => {
  const { app, choose, issue } = await serverWithAda();
  const signIn = (password: string) => submitForm(app, newAuthorization().page('sign-in'), { ...ADA, password });
  for (let guess = 0; guess < 10; guess++) await signIn(`guess ${guess}`);
  expect((await signIn('one more')).status).toBe(429);
  await choose(await issue());
  expect((await signIn(NEW_PASSWORD)).status).toBe(303);
});

it('refuses a link after an hour, and one that was made up', async () => {
  const { ada, issue, choose, check, advance } = await serverWithAda();
  const link = await issue();
  advance(HOUR_MS);
  expect([(await check(link)).status, (await choose(link)).status]).toEqual([410, 410]);
  expect((await choose('http://localhost/auth/reset-password#token=made-up')).status).toBe(410);
  expect((await ada.get('/me')).status).toBe(200);
});

it('records who issued a link, without the link or the email', async () => {
  const { ctx, issue, admin } = await serverWithAda();
  const link = await issue();
  const audit = JSON.stringify(await ctx.db.selectFrom('auditEvents').selectAll().execute());
  expect(audit).toContain('password_reset.issued');
  expect(audit).not.toContain(ADA.email);
  expect(audit).not.toContain(new URL(link).searchParams.get('token'));
  expect((await admin.post('/admin/password-resets', { email: 'nobody@example.com' })).status).toBe(404);
});
