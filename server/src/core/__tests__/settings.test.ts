import { describe, expect, it } from 'vitest';

import { phoneSettings } from '../../../../scripts/phone-settings';
import { testServer } from '../../../test/harness';
import { ADA, enterThrough } from '../../../test/sign-in';
import { isAppUrl } from '../app-urls';
import { refusePlainHttpInPublic } from '../exposure';
import { readSettings } from '../settings';

function wrongSettings(env: Record<string, string>) {
  try {
    readSettings(env, 'production');
    return [];
  } catch (error: any) {
    return error.issues.map(({ path }: any) => path[0]);
  }
}

describe('settings', () => {
  it('default to loopback, with a data folder for each mode', () => {
    const settings = readSettings({ PORT: '', DATABASE_URL: '' }, 'production');
    expect(settings).toMatchObject({ host: '127.0.0.1', publicUrl: 'http://localhost:3000', databaseUrl: null });
    expect(settings.dataDir).toMatch(/data$/);
    expect(readSettings({}, 'sandbox').dataDir).toMatch(/data-sandbox$/);
  });

  it.each([
    [{ PORT: 'eighty', DATABASE_URL: 'mysql://db' }, ['PORT', 'DATABASE_URL']],
    [{ PUBLIC_URL: 'https://example.com/garage' }, ['PUBLIC_URL']],
    [{ TRUSTED_PROXIES: '10.0.0.0/8, proxy' }, ['TRUSTED_PROXIES']],
    [{ S3_BUCKET: 'files' }, ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
    [{ SMTP_URL: 'smtp://relay' }, ['MAIL_FROM']],
    [{ WEB_APP_DIR: 'no/such/folder', MAIL_FROM: 'care' }, ['WEB_APP_DIR', 'MAIL_FROM']],
  ])('name what is wrong in %o', (env, names) => {
    expect(wrongSettings(env)).toEqual(names);
  });
});

describe('plain HTTP', () => {
  it.each([
    ['production', {}, true],
    ['production', { HOST: '0.0.0.0' }, false],
    ['production', { PUBLIC_URL: 'http://garage.example.com' }, false],
    ['production', { HOST: '0.0.0.0', PUBLIC_URL: 'http://192.168.1.20:3000' }, false],
    ['production', { HOST: '0.0.0.0', PUBLIC_URL: 'https://garage.example.com' }, true],
    ['sandbox', { HOST: '0.0.0.0', PUBLIC_URL: 'http://192.168.1.20:3000' }, true],
    ['sandbox', { HOST: '0.0.0.0', PUBLIC_URL: 'http://203.0.113.7:3000' }, false],
  ] as const)('in %s with %o is allowed: %s', (mode, env, allowed) => {
    const start = () => refusePlainHttpInPublic(readSettings(env, mode));
    if (allowed) expect(start).not.toThrow();
    else expect(start).toThrow(/TLS proxy/);
  });
});

describe('addresses of the app', () => {
  const settings = readSettings({ PUBLIC_URL: 'https://garage.example.com/', APP_URLS: 'mybrand://' }, 'production');

  it.each([
    ['https://garage.example.com/asset/1/connect', true],
    ['warrantygarage://asset/1/connect', true],
    ['mybrand://asset/1/connect', true],
    ['https://garage.example.com.elsewhere.example/', false],
    ['https://garage.example.com@elsewhere.example/', false],
    ['http://localhost:3000/asset/1/connect', false],
    ['warrantygarage://asset\r\nset-cookie: a=b', false],
  ])('%j is one: %s', (url, expected) => {
    expect(isAppUrl(settings, url)).toBe(expected);
  });

  it('include Expo Go, with the settings that `npm run phone` makes', async () => {
    const { server: env } = phoneSettings('192.168.1.20', 3000, 8081);
    const { app, ctx } = await testServer({ env, mode: 'sandbox' });
    refusePlainHttpInPublic(ctx.settings);
    const redirect_uri = 'exp://192.168.1.20:8081/--/auth-callback';
    expect(await enterThrough(app, 'create-account', ADA, { redirect_uri })).toHaveProperty('token');
    expect(isAppUrl(ctx.settings, 'exp://192.168.1.21:8081/--/auth-callback')).toBe(false);
  });
});

it.each([
  ['sandbox', 'production', /Start with --sandbox/],
  ['production', 'sandbox', /Start without --sandbox/],
] as const)('%s data is refused in %s', async (first, second, advice) => {
  const { env } = await testServer({ mode: first });
  await expect(testServer({ env, mode: second })).rejects.toThrow(advice);
});
