import { setImmediate } from 'node:timers/promises';

import { describe, expect, inject, it } from 'vitest';

import { adminCommandFor } from '../../../test/admin-command';
import { claimant } from '../../../test/claimant';
import { fileClaim, REPORT, uploadPhoto } from '../../../test/claims';
import type { Client } from '../../../test/client';
import { accepted, publishContract } from '../../../test/contracts';
import { testServer } from '../../../test/harness';
import { publishWithin } from '../../services/contracts/publish';

/** Returns a function that reads the feed to its end, from where it last stopped. */
function follower(admin: Client, subject: string) {
  let since = '';
  return async function catchUp(): Promise<any[]> {
    const page = accepted(await admin.get(`/admin/changes/${subject}?limit=3${since}`));
    if (page.length === 0) return [];
    since = `&since=${page.at(-1).cursor}`;
    return [...page, ...(await catchUp())];
  };
}

describe('a claim’s external number', () => {
  it('names the claim in commands, is unique, and tells the owner nothing', async () => {
    const { server, owner, contract } = await claimant({ contractNumber: 'A1' });
    const run = await adminCommandFor(server);
    const { id } = (await fileClaim(owner, contract.id)).body;
    await run('claims', 'update', 'CL-100001', '--external-number', 'Pc/77');
    expect((await owner.get(`/claims/${id}`)).body.events).toHaveLength(1);

    expect((await run('claims', 'approve', 'pc/77')).stdout).toBe('CL-100001 is now approved.\n');
    expect((await run('claims', 'show', 'PC/77')).stdout).toMatch(/External number +Pc\/77/);
    expect((await run('audit', 'pc/77', '--json')).json()).toHaveLength(2);
    expect((await run('claims', 'changes')).stdout).toMatch(/CL-100001 \(Pc\/77\)[^]*--since \d+_/);

    const enter = (externalNumber: string) =>
      server.admin.post('/admin/contracts/A1/claims', { ...REPORT, externalNumber });
    expect((await enter('PC/77')).body).toMatchObject({ status: 409, detail: expect.stringContaining('CL-100001') });
    expect((await enter('CL-100009')).status).toBe(400);
    const twice = await Promise.all([enter('78'), enter('78')]);
    expect(twice.map(({ body }) => body.externalNumber ?? body.code).sort()).toEqual(['78', 'external_number_taken']);
    const both = ['CL-100001', '78'].map((number) =>
      server.admin.post(`/admin/claims/${number}/events`, { externalNumber: '79' }),
    );
    expect((await Promise.all(both)).map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('the change feed', () => {
  it('lists a claim again after each change by staff or its owner', async () => {
    const { server, owner, asset, contract } = await claimant();
    const catchUp = follower(server.admin, 'claims');
    const [first, second] = [(await fileClaim(owner, contract.id)).body, (await fileClaim(owner, contract.id)).body];
    expect(await catchUp()).toHaveLength(2);
    expect(await catchUp()).toEqual([]);
    await server.admin.post(`/admin/claims/${second.claimNumber}/events`, { status: 'in_review' });
    expect(await catchUp()).toMatchObject([{ id: second.id, status: 'in_review' }]);
    const photoIds = [await uploadPhoto(owner, asset.id)];
    await owner.post(`/claims/${first.id}/photos`, { photoIds });
    expect(await catchUp()).toMatchObject([{ id: first.id, photoIds }]);
    expect((await server.admin.get('/admin/changes/claims?since=yesterday')).status).toBe(400);
  });

  it('leaves two followers with every contract’s last state, while several clerks write', async () => {
    const { admin } = await testServer();
    let isWriting = true;
    const following = [1, 2].map(async () => {
      const [catchUp, copy] = [follower(admin, 'contracts'), {} as Record<string, number>];
      for (let isLast = false; !isLast; await setImmediate()) {
        isLast = !isWriting;
        for (const { contractNumber, deductible } of await catchUp()) copy[contractNumber] = deductible;
      }
      return copy;
    });
    const written: Record<string, number> = {};
    const clerks = ['A', 'B', 'C', 'D'].map(async (clerk) => {
      for (let deductible = 0; deductible < 15; deductible++) {
        const contractNumber = clerk + (deductible % 6);
        written[contractNumber] = (await publishContract(admin, { contractNumber, deductible })).deductible;
      }
    });
    await Promise.all(clerks).finally(() => (isWriting = false));
    expect(await Promise.all(following)).toEqual([written, written]);
  });

  it.runIf(inject('postgresUrl'))('lists a change that began before the cursor and committed after it', async () => {
    const { admin, ctx } = await testServer();
    const catchUp = follower(admin, 'contracts');
    await publishContract(admin, { contractNumber: 'SLOW' });
    await ctx.db.transaction().execute(async (trx) => {
      await publishWithin(trx, ctx.now(), [{ contractNumber: 'SLOW', deductible: 1 }], { actor: 'dana' });
      await publishContract(admin, { contractNumber: 'QUICK' });
      expect(await catchUp()).toMatchObject([{ contractNumber: 'QUICK' }]);
    });
    expect(await catchUp()).toMatchObject([{ contractNumber: 'SLOW', deductible: 1 }]);
  });

  it('keeps a cursor good when a restore has rewound the counter', async () => {
    const { admin, ctx, advance } = await testServer();
    const catchUp = follower(admin, 'contracts');
    await publishContract(admin);
    await catchUp();
    await ctx.db.updateTable('changeCounter').set({ last: 0 }).execute();
    advance(1000);
    await publishContract(admin, { contractNumber: 'LATER' });
    expect(await catchUp()).toMatchObject([{ contractNumber: 'LATER' }]);
  });
});
