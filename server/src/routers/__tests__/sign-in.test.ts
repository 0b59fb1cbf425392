import { DAY_MS, MINUTE_MS } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { phoneSettings } from '../../../../scripts/phone-settings';
import { clientFor, request } from '../../../test/client';
import { testServer } from '../../../test/harness';
import { ADA, enterThrough, newAuthorization, submitForm } from '../../../test/sign-in';
import { refusePlainHttpInPublic } from '../../core/exposure';

async function serverWithAda() {
  const server = await testServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  const { token } = await enterThrough(server.app, 'create-account');
  const signIn = (fields = {}, address?: string, authorization = newAuthorization()) =>
    submitForm(server.app, authorization.page('sign-in'), { ...ADA, ...fields }, address);
  return { ...server, ada: clientFor(server.app, token), signIn };
}

describe('creating an account', () => {
  it('signs the owner in to an empty garage, in the units that the phone asked for', async () => {
    const { app } = await testServer();
    const { token, user } = await enterThrough(app, 'create-account', ADA, { distanceUnit: 'km', pressureUnit: 'kPa' });
    expect(user).toMatchObject({ name: ADA.name, email: ADA.email, distanceUnit: 'km', pressureUnit: 'kPa' });
    expect((await clientFor(app, token).get('/me')).body).toEqual(user);
    expect((await clientFor(app, token).get('/assets')).body).toEqual([]);
  });

  it('shows each error by its field, and keeps what was typed as text, the password aside', async () => {
    const { app } = await testServer();
    const typed = { name: '"><script>x()</script>', email: 'ada@', password: 'short77' };
    const { status, body } = await submitForm(app, newAuthorization().page('create-account'), typed);
    expect(status).toBe(400);
    expect(body).toContain('value="&quot;&gt;&lt;script&gt;x()&lt;/script&gt;"');
    expect(body).toMatch(/id="email-note" class="error">Enter an email like/);
    expect(body).toMatch(/id="password-note" class="error">Use at least 8/);
    expect(body).not.toContain('short77');
  });

  it('gives an email to one of two people who ask at once, whatever its case', async () => {
    const { app } = await testServer();
    const create = (email: string) => submitForm(app, newAuthorization().page('create-account'), { ...ADA, email });
    const replies = await Promise.all([create('ada@example.com'), create(' ADA@Example.com ')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 400]);
  });

  it('answers a double tap with one account, but only for the same password', async () => {
    const { app, ctx } = await testServer();
    const { page, exchange } = newAuthorization();
    const tap = (changes = {}) => submitForm(app, page('create-account'), { ...ADA, ...changes });
    for (const { headers } of [...(await Promise.all([tap(), tap()])), await tap()]) {
      expect((await request(app, 'POST', '/api/auth/session', exchange(headers.location))).status).toBe(200);
    }
    expect(await ctx.db.selectFrom('users').select('id').execute()).toHaveLength(1);
    expect((await tap({ password: 'another password' })).status).toBe(400);
  });

  it('names the administrator and links to its privacy policy, as the other pages do', async () => {
    const { app } = await testServer({
      env: { ADMINISTRATOR_NAME: 'Keel & Co', PRIVACY_URL: 'https://example.com/p' },
    });
    for (const name of ['create-account', 'sign-in', 'forgot-password', 'reset-password']) {
      const { body } = await request(app, 'GET', newAuthorization().page(name));
      expect(body).toContain('Provided by Keel &amp; Co');
      expect(body).toContain('href="https://example.com/p"');
    }
  });

  it('stores neither the password nor the token', async () => {
    const { ctx, ada } = await serverWithAda();
    const user = await ctx.db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await ctx.db.selectFrom('sessions').selectAll().execute())).not.toContain(ada.token);
  });
});

describe('signing in', () => {
  it('returns a code and the state to the app, and no token', async () => {
    const { signIn } = await serverWithAda();
    const { status, headers } = await signIn();
    expect(status).toBe(303);
    expect(headers.location).toMatch(/^warrantygarage:\/\/auth-callback\?code=[\w-]+&state=state-1$/);
  });

  it('accepts an accented password however the keyboard encodes it', async () => {
    const { app } = await testServer();
    await enterThrough(app, 'create-account', { ...ADA, password: 'caf\u00e9 au lait' });
    expect(await enterThrough(app, 'sign-in', { ...ADA, password: 'cafe\u0301 au lait' })).toHaveProperty('token');
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { signIn } = await serverWithAda();
    const authorization = newAuthorization();
    const wrong = await signIn({ password: 'not the one' }, undefined, authorization);
    const unknown = await signIn({ email: 'bob@example.com' }, undefined, authorization);
    expect([wrong.status, unknown.status]).toEqual([400, 400]);
    expect(unknown.body.replace('bob@', 'ada@')).toBe(wrong.body);
  });

  it('stops a guesser after ten misses, even all at once, without locking the owner out elsewhere', async () => {
    const { signIn, advance } = await serverWithAda();
    const misses = await Promise.all(Array.from({ length: 14 }, () => signIn({ password: 'guess' }, '203.0.113.7')));
    expect(misses.filter(({ status }) => status === 400)).toHaveLength(10);

    const blocked = await signIn({}, '203.0.113.7');
    expect([blocked.status, blocked.headers['retry-after']]).toEqual([429, '900']);
    expect(blocked.body).toContain('Try again in 15 minutes');
    expect((await signIn({}, '198.51.100.1')).status).toBe(303);
    advance(15 * MINUTE_MS);
    expect((await signIn({}, '203.0.113.7')).status).toBe(303);
  });

  it('does not count good sign-ins against the limit', async () => {
    const { signIn } = await serverWithAda();
    for (let time = 0; time < 12; time++) expect((await signIn()).status).toBe(303);
  });
});

describe('the sign-in link', () => {
  it.each([
    { redirect_uri: 'https://elsewhere.example/auth-callback' },
    { redirect_uri: 'warrantygarage://auth-callback/more' },
    { redirect_uri: 'exp://192.168.1.20:8081/--/auth-callback' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { state: '' },
  ])('is refused with %o, and redirects nowhere', async (overrides) => {
    const { app, signIn } = await serverWithAda();
    const authorization = newAuthorization(overrides);
    for (const reply of [
      await request(app, 'GET', authorization.page('sign-in')),
      await signIn({}, undefined, authorization),
    ]) {
      expect([reply.status, reply.headers.location]).toEqual([400, undefined]);
      expect(reply.body).toContain('Go back to the app');
    }
  });

  it('may return to the web app under any loopback name, and lets the browser follow', async () => {
    const { app, ctx } = await testServer();
    for (const origin of [ctx.settings.publicUrl, ctx.settings.localUrl]) {
      const reply = await request(
        app,
        'GET',
        newAuthorization({ redirect_uri: `${origin}/auth-callback` }).page('sign-in'),
      );
      expect(reply.headers['content-security-policy']).toContain(`form-action 'self' ${origin};`);
    }
  });

  it('returns to Expo Go under the settings of `npm run phone`, and only to this machine’s', async () => {
    const { app, ctx } = await testServer({ mode: 'sandbox', env: phoneSettings('192.168.1.20', 3000, 8081).server });
    expect(() => refusePlainHttpInPublic(ctx.settings)).not.toThrow();
    const expoGo = { redirect_uri: 'exp://192.168.1.20:8081/--/auth-callback' };
    const page = await request(app, 'GET', newAuthorization(expoGo).page('sign-in'));
    expect(page.headers['content-security-policy']).toContain("form-action 'self' exp:;");
    expect((await enterThrough(app, 'create-account', ADA, expoGo)).user.email).toBe(ADA.email);

    const neighbor = newAuthorization({ redirect_uri: 'exp://192.168.1.21:8081/--/auth-callback' });
    expect((await request(app, 'GET', neighbor.page('sign-in'))).status).toBe(400);
  });
});

describe('the one-time code', () => {
  it.each([
    ['another verifier', { codeVerifier: 'v'.repeat(43) }],
    ['another callback', { redirectUri: 'warrantygarage://other' }],
  ])('is refused with %s, and is then spent', async (_case, change) => {
    const { signIn, anonymous } = await serverWithAda();
    const authorization = newAuthorization();
    const exchange = authorization.exchange((await signIn({}, undefined, authorization)).headers.location);
    expect((await anonymous.post('/auth/session', { ...exchange, ...change })).body.code).toBe('invalid_grant');
    expect((await anonymous.post('/auth/session', exchange)).body.code).toBe('invalid_grant');
  });

  it('works once, and for two minutes', async () => {
    const { signIn, anonymous, advance } = await serverWithAda();
    const authorization = newAuthorization();
    const nextExchange = async () =>
      authorization.exchange((await signIn({}, undefined, authorization)).headers.location);
    const [first, second] = [await nextExchange(), await nextExchange()];
    const replies = await Promise.all([anonymous.post('/auth/session', first), anonymous.post('/auth/session', first)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    advance(2 * MINUTE_MS);
    expect((await anonymous.post('/auth/session', second)).status).toBe(400);
  });
});

describe('a session', () => {
  it('ends at sign-out, and leaves the owner’s other devices signed in', async () => {
    const { app, ada } = await serverWithAda();
    const tablet = clientFor(app, (await enterThrough(app, 'sign-in')).token);
    expect((await ada.delete('/auth/session')).status).toBe(204);
    expect([(await ada.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
  });

  it('lasts while it is used, and ends after 180 idle days', async () => {
    const { ada, advance, background, ctx } = await serverWithAda();
    for (const days of [170, 170]) {
      advance(days * DAY_MS);
      expect((await ada.get('/me')).status).toBe(200);
    }
    advance(180 * DAY_MS);
    expect((await ada.get('/me')).status).toBe(401);
    await background.runSweeps();
    expect(await ctx.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });

  it('changes the name and units, and nothing else', async () => {
    const { ada } = await serverWithAda();
    const changed = await ada.patch('/me', { distanceUnit: 'km', name: 'Ada R.', email: 'other@example.com' });
    expect(changed.body).toMatchObject({ distanceUnit: 'km', pressureUnit: 'psi', name: 'Ada R.', email: ADA.email });
    expect((await ada.patch('/me', {})).body).toEqual(changed.body);
    expect((await ada.patch('/me', { pressureUnit: 'bar' })).body.errors[0].field).toBe('pressureUnit');
  });
});
