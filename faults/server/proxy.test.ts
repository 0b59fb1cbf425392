import { readdirSync, readFileSync } from 'node:fs';

import { MAX_DOCUMENT_BYTES } from '@warranty-garage/domain';
import { expect, it } from 'vitest';

import { scratchFiles } from '../../server/test/admin-command';
import { fileClaim } from '../../server/test/claims';
import { clientFor, request } from '../../server/test/client';
import { accepted } from '../../server/test/contracts';
import { samplePdf, uploadDocument } from '../../server/test/documents';
import { furnish } from '../../server/test/furnished';
import { emptyStores } from '../../server/test/harness';
import { addAsset } from '../../server/test/owners';
import { until } from '../../server/test/process';
import { ADA, enterThrough, resetTokenOf, submitForm } from '../../server/test/sign-in';
import { runCommand, runningServer, signUp } from './deployment';
import { documentedBlock, startNginx } from './nginx';
import { startRelay } from './tcp-relay';

const MB = 1024 * 1024;

const BLOCKS = {
  'as documented': documentedBlock(),
  'with HTTP/1.0 upstream': documentedBlock().replace('proxy_http_version 1.1', 'proxy_http_version 1.0'),
  'that compresses': `gzip on; gzip_types *; ${documentedBlock()}`,
};

it.for(Object.entries(BLOCKS))('an export that is cut off behind nginx %s leaves no file', async ([, block]) => {
  const { url, admin } = await runningServer(await emptyStores());
  const owner = await signUp(url);
  const { contract } = await furnish(admin, owner);
  for (let filed = 1; filed < 100; filed++) accepted(await fileClaim(owner, contract.id));
  const relay = await startRelay(url);
  const env = { ADMIN_URL: (await startNginx(relay.url, block)).url, ADMIN_KEY: admin.token! };
  const pathOf = await scratchFiles();

  await runCommand(env, 'admin', 'claims', 'export', '--out', pathOf('whole.csv'));
  const whole = readFileSync(pathOf('whole.csv'));
  expect(String(whole).trim().split('\n')).toHaveLength(101);

  relay.closeAfter(Math.round(whole.length / 2));
  const cutOff = runCommand(env, 'admin', 'claims', 'export', '--out', pathOf('half.csv'));
  await expect(cutOff).rejects.toMatchObject({ code: 6, stdout: '' });
  expect(readdirSync(pathOf())).toEqual(['whole.csv']);
});

it('a reset link’s token is in neither of nginx’s logs', async () => {
  const server = await runningServer(await emptyStores());
  const nginx = await startNginx(server.url);
  await enterThrough(nginx.url, 'create-account');
  const link = new URL((await server.admin.post('/admin/password-resets', { email: ADA.email })).body.url);
  const token = resetTokenOf(link.href);
  const useLink = async () => [
    (await request(nginx.url, 'GET', link.pathname + link.search + link.hash)).status,
    (await submitForm(nginx.url, link.pathname, { token, password: 'battery staple' })).status,
  ];
  expect(await useLink()).toEqual([200, 200]);
  await server.stop();
  expect(await useLink()).toEqual([502, 502]);

  for (const name of ['access', 'error'] as const) {
    await until('the log', () => nginx.log(name).includes(`POST ${link.pathname}`));
    expect(nginx.log(name)).not.toContain(token);
  }
});

it('nginx takes a large body only where the server does', async () => {
  const server = await runningServer(await emptyStores());
  const { url, log } = await startNginx(server.url);
  const owner = await signUp(url);
  const asset = await addAsset(owner);
  const fromNginx = { status: 413, body: expect.stringContaining('nginx') };

  expect(await submitForm(url, '/auth/sign-in', { email: 'x'.repeat(3 * MB) })).toMatchObject(fromNginx);
  expect(await clientFor(url, null).post('/assets', { nickname: 'x'.repeat(3 * MB) })).toMatchObject(fromNginx);
  expect(await uploadDocument(owner, asset.id, { file: samplePdf(30 * MB) })).toMatchObject(fromNginx);

  const pdf = (await scratchFiles({ 'manual.pdf': samplePdf(30 * MB) }))('manual.pdf');
  const manual = [
    'admin',
    'manuals',
    'add',
    `--file=${pdf}`,
    '--make=Saab',
    '--model=900',
    '--year-from=1990',
    '--title=Manual',
  ];
  await expect(runCommand({ ADMIN_URL: url, ADMIN_KEY: 'wrong' }, ...manual)).rejects.toMatchObject({ code: 5 });
  await runCommand({ ADMIN_URL: url, ADMIN_KEY: server.admin.token! }, ...manual);
  expect(log('error')).not.toContain('buffered to a temporary file');
  expect((await uploadDocument(owner, asset.id, { file: samplePdf(MAX_DOCUMENT_BYTES) })).status).toBe(201);
});
