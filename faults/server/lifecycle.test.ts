import { once } from 'node:events';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { Agent, request as httpRequest } from 'node:http';
import path from 'node:path';

import { expect, it } from 'vitest';

import { clientFor } from '../../server/test/client';
import { furnish } from '../../server/test/furnished';
import { emptyStores } from '../../server/test/harness';
import { CAMRY } from '../../server/test/owners';
import { until } from '../../server/test/process';
import { ADA, enterThrough, resetTokenOf, submitForm } from '../../server/test/sign-in';
import { runCommand, runningServer, signUp } from './deployment';

it('finishes a request in hand when it is told to stop, and exits cleanly', async () => {
  const server = await runningServer(await emptyStores());
  const { token } = await signUp(server.url);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  // As a proxy does, it keeps the connection open afterwards.
  const agent = new Agent({ keepAlive: true });
  const inHand = httpRequest(`${server.url}/api/assets`, { method: 'POST', headers, agent });
  await once(inHand, 'continue');

  const stopped = server.stop();
  await until('the shutdown to begin', () => server.output().includes('shutting down'));
  const [reply] = await once(inHand.end(JSON.stringify(CAMRY)), 'response');
  reply.resume();
  expect([reply.statusCode, await stopped]).toEqual([201, 0]);
});

it('logs each request as JSON, with no password, token, code, email or VIN', async () => {
  const server = await runningServer(await emptyStores());
  const { token } = await enterThrough(server.url, 'create-account');
  await clientFor(server.url, token).get(`/vin/${CAMRY.vin}/decode`);
  const link = new URL((await server.admin.post('/admin/password-resets', { email: ADA.email })).body.url);
  await submitForm(server.url, link.pathname, { token: resetTokenOf(link.href), password: ADA.password });
  await until('the log', () => server.output().includes('/auth/reset-password'));

  const lines = server.output().trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/api/vin/:vin/decode', status: 200, reqId: expect.any(String) }),
  );
  const secrets = [ADA.password, ADA.email, token, server.admin.token, resetTokenOf(link.href), CAMRY.vin, 'code'];
  expect(secrets.filter((secret) => lines.join().replaceAll('decode', '').includes(secret))).toEqual([]);
});

it('keeps its data and backups from the machine’s other users', async () => {
  const { admin, url, env } = await runningServer(await emptyStores());
  await furnish(admin, await signUp(url));
  await runCommand(env, 'backup', path.join(env.DATA_DIR, 'backup'));
  const names = readdirSync(env.DATA_DIR, { recursive: true, encoding: 'utf8' });
  expect(names).toContain('backup/warranty-garage.db');
  expect(names.filter((name) => statSync(path.join(env.DATA_DIR, name)).mode & 0o077)).toEqual([]);
});

it('keeps the admin command working as servers on one folder come and go, and when its file is lost', async () => {
  const env = await emptyStores();
  const works = () => runCommand(env, 'admin', 'keys', 'list').catch(() => false);
  const first = await runningServer(env);
  await (await runningServer(env)).stop();
  expect(await works()).toBeTruthy();

  const { admin } = await runningServer(env);
  await first.stop('SIGKILL');
  await until('the other server to take over', works);

  rmSync(path.join(env.DATA_DIR, 'admin.json'));
  await until('a new key', works);
  expect((await admin.get('/admin/keys')).status).toBe(401);
});

it('works behind a TLS proxy', async () => {
  const PUBLIC_URL = 'https://garage.example.com';
  const { url } = await runningServer({ ...(await emptyStores()), PUBLIC_URL, TRUSTED_PROXIES: '127.0.0.1' });
  const session = await enterThrough(url, 'create-account', ADA, { redirect_uri: `${PUBLIC_URL}/auth-callback` });
  expect((await clientFor(url, session.token).get('/me')).headers['strict-transport-security']).toContain('max-age');
});

it.for([
  [{ PORT: 'eighty', S3_ENDPOINT: 'files' }, /^Some settings are wrong:\n {2}PORT: .+\n {2}S3_ENDPOINT: /],
  [{ HOST: '0.0.0.0' }, /^Refusing to serve plain HTTP/],
] as const)('refuses to start with %o, and says why', async ([env, message]) => {
  const start = runCommand({ ...(await emptyStores()), ...env }, 'serve');
  await expect(start).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
});
