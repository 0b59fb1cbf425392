import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { runAdmin, scratchFiles } from '../../../../test/admin-command';
import { claimant } from '../../../../test/claimant';
import { fileClaim } from '../../../../test/claims';
import { furnish } from '../../../../test/furnished';
import { testServer } from '../../../../test/harness';
import { incomingFolder } from '../../../core/upload';

/** Each ends its reply as if it were whole, except the last, which drops the connection. */
const BAD_PROXIES = {
  'cuts it short': (reply, headers, bytes) => reply.writeHead(200, headers).end(bytes.subarray(0, -10)),
  'sends no body': (reply, headers) => reply.writeHead(200, headers).end(),
  'sends its own page': (reply) => reply.end('<h1>Back soon</h1>'),
  'hangs up': (reply, headers, bytes) =>
    reply.writeHead(200, headers).write(bytes.subarray(0, 9), () => reply.destroy()),
};

it('saves and prints nothing of a download that is incomplete', async () => {
  const server = await testServer();
  const { claim, contract } = await furnish(server.admin, await server.newOwner());
  let misbehave;
  const proxy = createServer(async ({ url }, reply) => {
    const { headers, bytes } = await server.admin.get(url!.replace('/api', ''));
    delete headers['content-length'];
    if (String(headers['content-type']).includes('json')) reply.end(bytes);
    else misbehave(reply, headers, bytes);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const env = { ADMIN_URL: `http://127.0.0.1:${(proxy.address() as any).port}`, ADMIN_KEY: server.admin.token! };
  const pathOf = await scratchFiles();

  for (const [fault, behavior] of Object.entries(BAD_PROXIES)) {
    misbehave = behavior;
    for (const command of [
      ['claims', 'export'],
      ['claims', 'export', '--out', pathOf('claims.csv')],
      ['claims', 'photos', claim.claimNumber, '--out', pathOf()],
      ['contracts', 'copy', contract.contractNumber, '--out', pathOf('copy.pdf')],
    ]) {
      expect(await runAdmin(env, command), `${command} when a proxy ${fault}`).toMatchObject({
        exitCode: 6,
        stdout: '',
      });
      expect(await readdir(pathOf())).toEqual([]);
    }
  }
});

it('states an export’s length to any client, and keeps no copy of it', async () => {
  const { server, owner, contract } = await claimant();
  const { admin, ctx } = server;
  for (let filed = 0; filed < 6; filed++) await fileClaim(owner, contract.id, { description: 'x'.repeat(1000) });
  const { headers, bytes } = await admin.get('/admin/claims.csv', { 'accept-encoding': 'br, gzip' });
  expect([headers['content-length'], headers['x-file-size']].map(Number)).toEqual([bytes.length, bytes.length]);
  expect(await readdir(incomingFolder(ctx.settings))).toEqual([]);
});
