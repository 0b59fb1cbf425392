import { expect, it } from 'vitest';

import { adminCommandFor } from '../../../../test/admin-command';
import { fileClaim } from '../../../../test/claims';
import { clientFor } from '../../../../test/client';
import { linkedContract } from '../../../../test/contracts';
import { samplePdf, samplePhoto, storedFileIds, uploadDocument } from '../../../../test/documents';
import { addAsset, testServer } from '../../../../test/harness';
import { ADA, enterThrough, newAuthorization, submitForm } from '../../../../test/sign-in';
import { startSession } from '../../../services/accounts/sessions';

const QUARTER_MB = 256 * 1024;

async function serverWithAda() {
  const server = await testServer({ env: { STORAGE_QUOTA_MB: '1', ADMINISTRATOR_NAME: 'Keel' } });
  const { token, user } = await enterThrough(server.app, 'create-account');
  const ada = clientFor(server.app, token);
  const asset = await addAsset(ada);
  const upload = (parts = {}) => uploadDocument(ada, asset.id, { file: samplePdf(QUARTER_MB), ...parts });
  return { ...server, user, ada, asset, upload, run: await adminCommandFor(server) };
}

it('holds concurrent uploads to the quota, until the owner deletes a file or staff raise it', async () => {
  const { ctx, ada, upload, run } = await serverWithAda();
  const replies = await Promise.all(Array.from({ length: 8 }, () => upload()));
  const [accepted, refused] = [201, 409].map((status) => replies.filter((reply) => reply.status === status));
  expect([accepted!.length, (await storedFileIds(ctx)).length]).toEqual([4, 4]);
  expect(refused![3]!.body).toMatchObject({
    code: 'storage_quota',
    detail: 'Your account’s 1 MB of storage is full. Delete some documents, or ask Keel for more.',
  });

  await ada.delete(`/documents/${accepted![0]!.body.id}`);
  expect([(await upload()).status, (await upload()).status]).toEqual([201, 409]);
  expect((await run('accounts', 'quota', ADA.email, '2GB')).stdout).toContain('1 of 2,048 MB');
  expect((await upload()).status).toBe(201);
  await run('accounts', 'quota', ADA.email, 'default');
  expect((await upload()).status).toBe(409);
  expect((await run('accounts', 'quota', ADA.email, '5')).exitCode).toBe(2);
});

it('leaves some room for a claim’s files when the glovebox has used the quota', async () => {
  const { admin, ada, asset, upload } = await serverWithAda();
  const { body: document } = await upload({ file: samplePdf(4 * QUARTER_MB) });
  const { body: photo } = await upload({ category: 'claim_photo', file: await samplePhoto() });
  const claim = await fileClaim(ada, (await linkedContract({ admin }, ada, asset)).id, { photoIds: [photo.id] });
  expect(claim.status).toBe(201);
  const copied = await ada.post(`/claims/${claim.body.id}/photos`, { documentIds: [document.id] });
  expect(copied.body.code).toBe('storage_quota');
});

it('finds accounts by name or email, and lists those that store the most', async () => {
  const { newOwner, user, upload, run } = await serverWithAda();
  const other = await newOwner();
  await upload();
  await uploadDocument(other, (await addAsset(other)).id, { file: samplePdf(2 * QUARTER_MB) });
  const search = async (...words) => (await run('accounts', 'search', ...words, '--json')).json().map(({ id }) => id);
  expect([await search('REYES'), await search('ada@'), await search('%')]).toEqual([[user.id], [user.id], []]);
  expect([await search(), await search('--limit=1')]).toEqual([[other.id, user.id], [other.id]]);
  expect((await run('accounts', 'show', user.id, '--json')).json()).toMatchObject({ storedBytes: QUARTER_MB });
  expect((await run('accounts', 'show', 'nobody@example.com')).exitCode).toBe(3);
});

it('keeps a suspended account out, with nothing lost, until it is resumed', async () => {
  const { app, ctx, user, ada, run } = await serverWithAda();
  await run('accounts', 'suspend', 'ADA@example.com');
  expect((await ada.get('/assets')).status).toBe(401);
  const refused = await submitForm(app, newAuthorization().page('sign-in'), ADA);
  expect(refused).toMatchObject({ status: 403, body: expect.stringContaining('suspended. Contact Keel.') });
  await expect(startSession(ctx, user.id)).rejects.toThrow('suspended');

  await run('accounts', 'resume', ADA.email);
  expect((await clientFor(app, (await enterThrough(app, 'sign-in')).token).get('/assets')).body).toHaveLength(1);
});

it('deletes an account and its files only when told twice, and records who did', async () => {
  const { ctx, background, user, ada, upload, run } = await serverWithAda();
  await upload();
  expect([(await run('accounts', 'delete', ADA.email)).exitCode, (await ada.get('/me')).status]).toEqual([2, 200]);
  await run('accounts', 'delete', ADA.email, '--yes');
  await background.runJobs();
  expect([(await ada.get('/me')).status, await storedFileIds(ctx)]).toEqual([401, []]);
  expect((await run('audit', user.id, '--json')).json()).toMatchObject([{ action: 'account.deleted' }]);
});
