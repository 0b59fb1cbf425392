import { DAY_MS } from '@warranty-garage/domain';
import { describe, expect, test } from 'vitest';

import { adminCommandFor } from '../../../test/admin-command';
import { claimant } from '../../../test/claimant';
import { fileClaim, REPORT, uploadPhoto } from '../../../test/claims';
import { samplePhoto, storedFileIds, uploadDocument } from '../../../test/documents';
import { addAsset } from '../../../test/harness';

async function openClaim() {
  const world = await claimant({ contractNumber: 'C-1', lastName: 'Okafor' });
  const { server, owner, asset, contract } = world;
  const { id } = (await fileClaim(owner, contract.id, { photoIds: [await uploadPhoto(owner, asset.id)] })).body;
  const run = await adminCommandFor(server);
  return {
    ...world,
    id,
    run,
    desk: (verb: string, ...rest: string[]) => run('claims', verb, 'CL-100001', ...rest),
    reply: (body: object, key = 'key') => owner.post(`/claims/${id}/messages`, body, { 'idempotency-key': key }),
    seen: async () => (await owner.get(`/claims/${id}`)).body,
  };
}

describe('replies', () => {
  test('a request waits on the owner, whose text, PDF and service record reach the desk once', async () => {
    const { server, owner, asset, run, desk, reply, seen } = await openClaim();
    const waiting = async () => (await run('claims', 'list', '--waiting-on', 'staff')).stdout;
    await desk('ask', 'Please send the estimate.');
    await desk('review');
    expect((await seen()).waitingOn).toBe('owner');
    expect(await waiting()).toBe('No claims match.\n');

    const estimate = (await uploadDocument(owner, asset.id, { title: 'Estimate', category: 'claim_photo' })).body;
    const record = (await uploadDocument(owner, asset.id, { title: 'Oil', category: 'service_record' })).body;
    await owner.patch(`/documents/${record.id}`, { serviceDate: '2026-06-02', odometerKm: 40_000 });
    const message = { text: 'Here they are.', photoIds: [estimate.id], documentIds: [record.id] };
    const replies = await Promise.all([reply(message), reply(message), reply(message)]);
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);

    const { waitingOn, events, documents } = await seen();
    expect(waitingOn).toBe('staff');
    expect(events.slice(3)).toMatchObject([{ kind: 'reply', fileIds: documents.map(({ id }: any) => id) }]);
    expect(await storedFileIds(server.ctx)).toHaveLength(4);
    expect(await waiting()).toContain('staff (new reply)');
    expect((await desk('show')).stdout).toMatch(
      /UTC +owner +in_review +> Here they are\.\s+File: .*Estimate.pdf\s+File: .*Oil.pdf, serviced 2026-06-02, 24,855 mi/,
    );
  });

  test('a reply that was written before a request leaves it open, and files alone answer it', async () => {
    const { owner, asset, id, desk, reply } = await openClaim();
    await desk('ask', 'Please send a photo.');
    expect((await reply({ text: 'Any news?', eventsSeen: 1 })).body.waitingOn).toBe('owner');
    const photoIds = [await uploadPhoto(owner, asset.id)];
    const { body } = await owner.post(`/claims/${id}/photos`, { photoIds, eventsSeen: 2 });
    expect([body.waitingOn, body.events.at(-1).fileIds]).toEqual(['staff', photoIds]);
  });

  test('a request needs no note, and repeating it adds nothing', async () => {
    const { desk, seen } = await openClaim();
    for (let sent = 0; sent < 2; sent++) await desk('update', '--waiting-on', 'owner');
    expect(await seen()).toMatchObject({ waitingOn: 'owner', events: [{}, { asksOwner: true }] });
  });

  test('an empty or long message is refused, as is one on a closed claim, whose replay is still answered', async () => {
    const { desk, reply } = await openClaim();
    for (const text of [' ', 'x'.repeat(2001)]) expect((await reply({ text })).status).toBe(400);
    await reply({ text: 'First' });
    await desk('deny', '--reason', 'Wear.');
    await desk('close');
    expect((await reply({ text: 'First' })).status).toBe(201);
    expect((await reply({ text: 'Second' }, 'other')).body.code).toBe('claim_closed');
    expect((await desk('ask', 'Anything else?')).exitCode).toBe(4);
  });
});

describe('the desk', () => {
  test('a private note changes nothing that the owner gets', async () => {
    const { owner, asset, id, desk } = await openClaim();
    const paths = ['/claims', `/claims/${id}`, `/assets/${asset.id}/claims`, '/contracts'];
    const view = async () => (await Promise.all(paths.map((path) => owner.get(path)))).map(({ bytes }) => bytes).join();
    const before = await view();
    await desk('private-note', 'Suspect the shop.');
    expect(await view()).toBe(before);
    await desk('deny', '--reason', 'Wear.', '--private-note', 'Suspect the owner too.');
    expect(await view()).not.toContain('Suspect');
    expect((await desk('show')).stdout).toMatch(/PRIVATE NOTE[^]*Suspect the shop[^]*Suspect the owner too/);
  });

  test('a changed amount, date or odometer keeps its old value, and a repeat adds nothing', async () => {
    const { desk, seen } = await openClaim();
    await desk('approve', '--amount', '1840');
    const correct = () => desk('update', '--approved', '610', '--odometer', '48000km', '--loss-date', '2026-01-02');
    await correct();
    await correct();
    expect((await seen()).events.slice(3).map(({ changes }: any) => changes)).toEqual([
      [
        { field: 'approvedAmount', from: 1840, to: 610 },
        { field: 'lossDate', from: REPORT.lossDate, to: '2026-01-02' },
        { field: 'odometerKm', from: REPORT.odometerKm, to: 48_000 },
      ],
    ]);
    for (const day of ['2062-01-02', '2016-01-02']) expect((await desk('update', '--loss-date', day)).exitCode).toBe(1);
  });

  test('the bill is recorded with its extras, and one that doesn’t add up is refused', async () => {
    const { desk, seen } = await openClaim();
    const bill = ['--deductible', '100', '--payee', 'shop', '--benefit', 'Towing=85', '--amount', '995'];
    expect((await desk('approve', ...bill, '--repair-total', '1009')).stderr).toContain('more than the repair’s total');
    await desk('approve', ...bill, '--repair-total', '1460');
    expect((await desk('update', '--paid', '50')).stdout).toContain(
      'the plan pays 910.00 USD and the owner 550.00 USD',
    );
    expect(await seen()).toMatchObject({
      repairTotal: 1460,
      deductible: 100,
      payee: 'shop',
      benefits: [{ extra: true }],
    });
  });

  test('a withdrawn approval frees its benefits, and closes with nothing paid', async () => {
    const { owner, desk, seen } = await openClaim();
    await desk('approve', '--amount', '85', '--benefit', 'Towing=85');
    expect((await desk('update', '--approved', '0')).stderr).toContain('reason');
    await desk('withdraw', '--reason', 'It was meant for another claim.');
    await desk('pay');
    await desk('close');
    expect(await seen()).toMatchObject({ status: 'closed', approvedAmount: 0, paidAmount: 0, benefits: [] });
    expect((await owner.get('/contracts')).body[0].claimTotals).toMatchObject([{ amount: 0, visits: 0 }]);
  });

  test('a review of a denial leads to one follow-up with the same details and files, after the contract’s end too', async () => {
    const { server, owner, run, desk, reply } = await openClaim();
    expect((await desk('follow-up')).exitCode).toBe(4);
    await desk('deny', '--reason', 'No service records.');
    await reply({ text: 'I found them.', asksReview: true });
    expect((await run('claims', 'list')).stdout).toContain('review asked');
    await server.admin.put('/admin/contracts/C-1', { endDate: '2026-02-01' });

    const opened = await Promise.all([desk('follow-up'), desk('follow-up')]);
    expect(opened.map(({ exitCode }) => exitCode).sort()).toEqual([0, 4]);
    const [followUp, first] = (await owner.get('/claims')).body;
    expect(first).toMatchObject({ status: 'denied', followUp: 'CL-100002' });
    expect(followUp).toMatchObject({ ...REPORT, status: 'submitted', followUpOf: 'CL-100001' });
    expect((await owner.get(`/documents/${followUp.photoIds[0]}/file`)).bytes).toEqual(await samplePhoto());
  });
});

test('claims phoned in before linking show once linked, but not an earlier holder’s or their follow-ups', async () => {
  const { server, owner, contract } = await claimant({ contractNumber: 'C-1' });
  const { admin } = server;
  const phoneIn = async () => (await admin.post('/admin/contracts/C-1/claims', REPORT)).body.claimNumber;
  await owner.delete(`/contracts/${contract.id}/link`);
  const sellers = await phoneIn();
  server.advance(DAY_MS);
  await admin.post('/admin/contracts/C-1/transfer', { lastName: 'Muñoz' });
  server.advance(DAY_MS);
  await admin.post(`/admin/claims/${sellers}/events`, { status: 'approved' });
  expect((await admin.post(`/admin/claims/${sellers}/follow-up`, {})).status).toBe(201);
  const buyers = await phoneIn();

  const buyer = await server.newOwner();
  await buyer.post('/contracts/link', {
    assetId: (await addAsset(buyer)).id,
    contractNumber: 'C-1',
    lastName: 'Muñoz',
  });
  expect((await buyer.get('/claims')).body).toMatchObject([{ claimNumber: buyers }]);
});
