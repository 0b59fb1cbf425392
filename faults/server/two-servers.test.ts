import { describe, expect, it } from 'vitest';

import { readSettings } from '../../server/src/core/settings';
import { s3Store } from '../../server/src/providers/files/s3-store';
import { fileClaim } from '../../server/test/claims';
import { clientFor, request } from '../../server/test/client';
import { samplePdf } from '../../server/test/documents';
import { fileStoreContract } from '../../server/test/file-store-contract';
import { furnish } from '../../server/test/furnished';
import { emptyStores, testFolder } from '../../server/test/harness';
import { addAsset } from '../../server/test/owners';
import { reservePort } from '../../server/test/ports';
import { startPostgres } from '../../server/test/postgres';
import { until } from '../../server/test/process';
import { ADA, enterThrough, newAuthorization, submitForm } from '../../server/test/sign-in';
import { forThisFile, runCommand, runningServer, signUp } from './deployment';
import { startSeaweed } from './seaweed';

const postgres = forThisFile(startPostgres);
const seaweed = forThisFile(startSeaweed);

describe('the S3 store', () => {
  fileStoreContract(async () => s3Store(readSettings(await seaweed().newBucket(), 'production').s3!, testFolder()));

  it.for(['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'])('stops the start, and names a wrong %s', async (name) => {
    const env = { ...(await emptyStores()), ...(await seaweed().newBucket()), PORT: '0', [name]: 'mistyped' };
    await expect(runCommand(env, 'serve')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(name) });
  });
});

/** They start, and so migrate, at the same time. Each request goes to the other one. */
async function twoServers(options = {}) {
  const shared = { ...(await emptyStores(postgres().url)), ...(await seaweed().newBucket()) };
  const ports = [String(await reservePort()), String(await reservePort())];
  const PUBLIC_URL = `http://localhost:${ports[0]}`;
  const servers = await Promise.all(
    ports.map((PORT) => runningServer({ ...shared, PORT, PUBLIC_URL, DATA_DIR: testFolder() }, options)),
  );
  let turn = 0;
  const either = () => servers[turn++ % 2]!.url;
  return { servers, either, admin: clientFor(either, servers[0]!.admin.token) };
}

it('of two servers that start together with separate disks, one refuses and names the cause', async () => {
  const shared = await emptyStores(postgres().url);
  const starts = await Promise.allSettled([1, 2].map(() => runningServer({ ...shared, DATA_DIR: testFolder() })));
  const refusals = starts.flatMap((start) => (start.status === 'rejected' ? start.reason.message : []));
  expect(refusals).toEqual([expect.stringContaining('must share their files')]);
});

describe('two servers on one PostgreSQL and one S3 store', () => {
  it('share sign-in codes, sessions and the count of guesses', async () => {
    const { either } = await twoServers();
    const ada = clientFor(either, (await enterThrough(either, 'create-account')).token);
    expect([(await ada.get('/me')).status, (await ada.get('/me')).status]).toEqual([200, 200]);
    await ada.delete('/auth/session');
    expect([(await ada.get('/me')).status, (await ada.get('/me')).status]).toEqual([401, 401]);

    const guess = () => submitForm(either, newAuthorization().page('sign-in'), { ...ADA, password: 'guess' });
    const guesses = await Promise.all(Array.from({ length: 16 }, guess));
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
  });

  it('share uploads, signed links and claims, and make one claim of a request sent to both', async () => {
    const { either, admin } = await twoServers();
    const owner = await signUp(either);
    const { document, contract, claim } = await furnish(admin, owner);
    const link = (await owner.post('/file-links', { kind: 'document', id: document.id })).body.url;
    const reader = clientFor(either, link.split('#link=')[1].split('&')[0]);
    for (let server = 0; server < 2; server++) {
      expect((await owner.get(`/documents/${document.id}/file`)).bytes).toEqual(samplePdf());
      expect((await reader.get('/linked-file/content', { range: 'bytes=0-3' })).body).toBe('%PDF');
      expect((await owner.get(`/claims/${claim.id}`)).body.status).toBe('approved');
    }

    const report = { lossDate: contract.startDate };
    const replies = await Promise.all(Array.from({ length: 8 }, () => fileClaim(owner, contract.id, report, 'twice')));
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(201));
    expect((await owner.get('/claims')).body).toHaveLength(2);
  });

  it('connect a car, and both show its reading', async () => {
    const { either } = await twoServers({ sandbox: true });
    const owner = await signUp(either);
    const { id } = await addAsset(owner);
    const pathOf = (link: unknown) => String(link).replace(/^http:\/\/[^/]+/, '');

    const { authorizationUrl } = (await owner.post(`/assets/${id}/connect`, {})).body;
    const consent = await submitForm(either, pathOf(authorizationUrl), { car: 'hybrid', share: 'read_odometer' });
    const callback = await request(either, 'GET', pathOf(consent.headers.location));
    const code = new URL(String(callback.headers.location)).searchParams.get('code');
    expect((await owner.post(`/assets/${id}/connect/finish`, { code })).status).toBe(200);

    const reading = async () => (await owner.get(`/assets/${id}/reading`)).body.odometerKm;
    await until('the first reading', reading);
    expect(await reading()).toBe(await reading());
  });
});
