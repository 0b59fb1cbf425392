import { describe, expect, it } from 'vitest';

import { claimant } from '../../../../test/claimant';
import { fileClaim } from '../../../../test/claims';
import { csv, importFile } from '../../../../test/imports';

async function deskWithClaims(count: number) {
  const { server, owner, contract } = await claimant({ contractNumber: 'VSC-1042' });
  for (let made = 0; made < count; made++) await fileClaim(owner, contract.id);
  return {
    admin: server.admin,
    send: async (file: string, options?: object) => (await importFile(server.admin, 'claims', file, options)).body,
    claims: async () => (await server.admin.get('/admin/claims')).body,
  };
}

const DECISIONS = csv(
  'Claim #,Status,Approved,Paid,Auth No.,Denial Reason,Message,Comments',
  'cl-100001,Approved,"$1,234.50",$0.00,007731,,Parts are on order,Watch this shop',
  'CL-100002,Declined,0,0,,Brake pads wear out,,',
  'CL-100003,Submitted,0,,,,,',
);

describe('importing claim updates', () => {
  it('moves claims, and adds nothing when the file is sent again', async () => {
    const { send, claims } = await deskWithClaims(3);
    expect(await send(DECISIONS, { dryRun: true })).toMatchObject({ changed: 2, unchanged: 1 });
    expect((await claims())[0].status).toBe('submitted');

    expect(await send(DECISIONS)).toMatchObject({ changed: 2, ignoredColumns: ['Comments'] });
    const after = await claims();
    expect(after).toMatchObject([
      { status: 'approved', approvedAmount: 1234.5, paidAmount: null, authorizationNumber: '007731' },
      { status: 'denied', approvedAmount: null },
      { status: 'submitted' },
    ]);
    expect(after[1].events.at(-1).note).toBe('Brake pads wear out');
    expect(await send(DECISIONS)).toMatchObject({ changed: 0, unchanged: 3 });
    expect(await send(DECISIONS.replace('007731', '7731'))).toMatchObject({ changed: 0 });
    expect(await claims()).toEqual(after);
  });

  it('never takes a claim back to what an old file says', async () => {
    const { admin, send, claims } = await deskWithClaims(3);
    await send(DECISIONS);
    await admin.post('/admin/claims/CL-100001/events', { status: 'paid', approvedAmount: 1300, paidAmount: 1300 });
    expect(await send(DECISIONS)).toMatchObject({ unchanged: 3 });
    expect((await claims())[0]).toMatchObject({ status: 'paid', approvedAmount: 1300 });
  });

  it('names each bad row, and writes none of the file', async () => {
    const { send, claims } = await deskWithClaims(5);
    const { errors } = await send(
      csv(
        'claim_number,status,approved_amount',
        'CL-100001,approved,90',
        'CL-100002,paid,',
        'CL-100003,denied,',
        'CL-100004,approved,(125.00)',
        'CL-100005,approved,€90',
        'CL-9,approved,90',
      ),
    );
    expect(errors.map(({ row, message }: any) => [row, message])).toEqual([
      [3, 'The claim is submitted, so it can’t move to paid.'],
      [4, 'A denial needs a reason.'],
      [5, 'The amount can’t be negative.'],
      [6, 'This claim’s amounts are in USD.'],
      [7, 'No claim has this number.'],
    ]);
    expect((await claims())[0].status).toBe('submitted');
  });

  it('refuses an export that would undo a later change at the desk', async () => {
    const { admin, send, claims } = await deskWithClaims(1);
    const change = (body: object) => admin.post('/admin/claims/CL-100001/events', body);
    await change({ status: 'approved', approvedAmount: 450 });
    const paid = (await admin.get('/admin/claims.csv')).body.replace(',approved,', ',paid,');
    await change({ approvedAmount: 610 });
    expect((await send(paid)).errors).toMatchObject([
      { column: 'approved_amount', message: expect.stringContaining('now has 610') },
    ]);
    expect(await send(paid.replace('450.00', '610.00'))).toMatchObject({ changed: 1 });
    expect(await claims()).toMatchObject([{ status: 'paid', approvedAmount: 610 }]);
  });

  it('refuses a row in another currency, or for another contract', async () => {
    const { send } = await deskWithClaims(2);
    const file = csv(
      'claim,status,approved,currency,contract',
      'CL-100001,approved,100,eur,',
      'CL-100002,approved,100,,X-9',
    );
    expect((await send(file)).errors).toMatchObject([
      { row: 2, message: 'This claim’s amounts are in USD.' },
      { row: 3, column: 'contract', value: 'X-9' },
    ]);
  });

  it('compares contract numbers whole', async () => {
    const numbers = ['VSC-104', '1042', 'VSC-10420', 'VSC1-042', 'vsc 1042', 'VSC1042'];
    const { send } = await deskWithClaims(numbers.length);
    const rows = numbers.map((number, at) => `CL-${100_001 + at},approved,${number}`);
    const report = await send(csv('claim,status,contract', ...rows), { skipBadRows: true });
    expect(report).toMatchObject({ changed: 2, errors: numbers.slice(0, 4).map((value) => ({ value })) });
  });

  it('does not bring back an amount that the desk has replaced, unless staff insist', async () => {
    const { admin, send } = await deskWithClaims(3);
    await send(DECISIONS);
    await admin.post('/admin/claims/CL-100001/events', { approvedAmount: 610 });
    expect((await send(DECISIONS)).detail).toMatch(/Row 2, Approved.*now has 610.*--overwrite/);
    expect(await send(DECISIONS, { overwrite: true })).toMatchObject({ changed: 1 });
  });

  it('gives claims their external numbers, and then finds them by either', async () => {
    const { send, claims } = await deskWithClaims(3);
    const number = (...rows: string[]) => send(csv('claim,external number', ...rows));
    expect((await number('CL-100001,pc-1', 'CL-100002,PC-1')).errors).toMatchObject([{ row: 3 }]);
    expect(await number('CL-100001,pc-1', 'CL-100002,pc-2')).toMatchObject({ changed: 2 });
    expect((await number('CL-100003,pc-1')).detail).toContain('CL-100001 already has');
    expect((await number('CL-100001,pc-9')).detail).toContain('--overwrite');

    expect((await send(csv('claim,status', 'PC-1,approved', 'CL-100001,in review'))).detail).toContain('Keep one');
    await send(csv('claim,status', 'PC-1,approved', 'CL-100002,in review'));
    expect((await claims()).map(({ status }: any) => status)).toEqual(['approved', 'in_review', 'submitted']);
  });

  it('stops at an unread column that could be the status', async () => {
    const { send } = await deskWithClaims(1);
    expect((await send(csv('claim,Result,message', 'CL-100001,Denied,Sorry'))).detail).toContain('status=Result');
  });

  it('records a payment that arrives after the claim is closed, and a denial’s reason only once', async () => {
    const { admin, send, claims } = await deskWithClaims(3);
    await send(DECISIONS);
    for (const status of ['paid', 'closed']) await admin.post('/admin/claims/CL-100001/events', { status });
    await send(
      csv(
        'claim,status,paid,denial_reason,message',
        'CL-100001,paid,450,,',
        'CL-100002,denied,,Brake pads wear out,Call us',
      ),
    );
    const [closed, denied] = await claims();
    expect(closed).toMatchObject({ status: 'closed', paidAmount: 450 });
    expect(denied.events.at(-1).note).toBe('Call us');
  });

  it('reads its own export back as unchanged', async () => {
    const { admin, send } = await deskWithClaims(3);
    await send(DECISIONS.replace('Brake', '-Brake'));
    expect(await send((await admin.get('/admin/claims.csv')).body)).toMatchObject({ changed: 0, unchanged: 3 });
  });
});
