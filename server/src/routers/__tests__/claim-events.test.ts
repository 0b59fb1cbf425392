import { expect, test } from 'vitest';

import { claimant } from '../../../test/claimant';
import { fileClaim } from '../../../test/claims';

async function submittedClaim() {
  const { server, owner, contract } = await claimant({ benefits: ['Towing'] });
  const { body: claim } = await fileClaim(owner, contract.id);
  return {
    db: server.ctx.db,
    update: (body: object) => server.admin.post(`/admin/claims/${claim.claimNumber.toLowerCase()}/events`, body),
    seen: async () => (await owner.get(`/claims/${claim.id}`)).body,
  };
}

test('the owner sees each move, message and amount, and each is audited', async () => {
  const { db, update, seen } = await submittedClaim();
  await update({ status: 'approved', note: 'Go ahead.', approvedAmount: 1234.56, authorizationNumber: 'A-77' });
  await update({ note: 'Send the invoice.' });
  await update({ status: 'paid', paidAmount: 1134.56, benefits: [{ benefit: 'towing', amount: 80 }] });
  await update({ status: 'closed' });

  const claim = await seen();
  expect(claim).toMatchObject({ approvedAmount: 1234.56, paidAmount: 1134.56, authorizationNumber: 'A-77' });
  expect(claim.events.map(({ status, note }: any) => `${status} ${note}`.trim())).toEqual([
    'submitted',
    'in_review',
    'approved Go ahead.',
    'approved Send the invoice.',
    'paid',
    'closed',
  ]);
  expect(await db.selectFrom('benefitUses').selectAll().execute()).toMatchObject([{ amountMinor: 8000 }]);
  expect(await db.selectFrom('auditEvents').selectAll().where('target', '=', claim.claimNumber).execute()).toHaveLength(
    4,
  );
});

test('a refused update changes nothing', async () => {
  const { update, seen } = await submittedClaim();
  const before = await seen();
  const refusals = [
    [{ status: 'paid' }, 'invalid_move'],
    [{ status: 'submitted' }, 'invalid_move'],
    [{ status: 'approved', expectedStatus: 'in_review' }, 'claim_moved'],
    [{ status: 'denied' }, 'invalid_input'],
    [{ status: 'approved', approvedAmount: 1.234 }, 'invalid_input'],
    [{ status: 'approved', aprovedAmount: 10 }, 'invalid_input'],
    [{ status: 'approved', benefits: [{ benefit: 'Yacht' }] }, 'invalid_input'],
    [{}, 'invalid_input'],
  ] as const;
  for (const [body, code] of refusals) expect((await update(body)).body.code).toBe(code);
  expect(await seen()).toEqual(before);
});

test('of several people deciding at once, one wins', async () => {
  const { update, seen } = await submittedClaim();
  const decisions = ['approved', 'denied', 'approved', 'denied'];
  const replies = await Promise.all(decisions.map((status) => update({ status, note: 'Decided.' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect((await seen()).events).toHaveLength(3);
});
