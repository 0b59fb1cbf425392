import pino from 'pino';
import { expect, it } from 'vitest';

import { emptyStores, testServer } from '../../../test/harness';
import { openDatabase } from '../../core/database';
import { migrate } from '../../core/migrate';
import { readSettings } from '../../core/settings';
import { untyped } from '../any-table';

const at = (month: number) => `2026-0${month}-01T00:00:00.000Z`;

/** An audit entry with the id that 0.1.0 gave it. */
const entry = (month: number, action: string, details: object) => ({
  id: `${Date.parse(at(month)).toString(36).padStart(9, '0')}000000001a1b2c3d4e5f6`,
  ...{ at: at(month), actor: 'dana', action, target: 'A1', details: JSON.stringify(details) },
});

const claim = (month: number) => ({
  ...{ id: `claim${month}`, claimNumber: `CL-10000${month}`, contractId: 'c1', status: 'submitted', source: 'app' },
  ...{ late: 0, lossDate: '2026-01-04', description: '', facility: '', submittedAt: at(month), updatedAt: at(month) },
});

const RENAME = { lastName: 'de la Peña', was: { lastName: 'Seller' } };

/** A server on 0.1.0's data: one contract with this audit trail. */
async function upgraded(trail: object[], fields = {}) {
  const env = await emptyStores();
  const db = await openDatabase(readSettings(env, 'production'), pino({ level: 'silent' }));
  await migrate(db, '0010-manuals');
  const insert = (table: string, rows: any[]) => untyped(db).insertInto(table).values(rows).execute();
  await insert('contracts', [
    {
      ...{ id: 'c1', contractNumber: 'A1', numberKey: 'A1', matchKey: 'a1', lastName: 'de la Peña', version: 2 },
      ...{ productName: 'Gold', status: 'active', startDate: '2026-01-01', endDate: '2030-01-01' },
      ...{ currency: 'USD', benefits: '[]', updatedAt: at(3), ...fields },
    },
  ]);
  await insert('claims', [claim(2), claim(4)]);
  await insert('auditEvents', [entry(1, 'contract.created', {}), ...trail]);
  await db.destroy();
  return testServer({ env });
}

it('makes 0.1.0’s contracts searchable, names its claims’ holders, and keeps its audit trail in order', async () => {
  const { admin } = await upgraded([entry(3, 'contract.changed', RENAME)]);
  expect((await admin.get('/admin/contracts?q=pena')).body).toMatchObject([{ contractNumber: 'A1' }]);
  expect((await admin.get('/admin/changes/claims')).body).toMatchObject([
    { lastName: 'Seller' },
    { lastName: 'de la Peña' },
  ]);
  await admin.post('/admin/contracts/A1/cancel');
  const trail = (await admin.get('/admin/audit?target=A1')).body;
  expect(trail.map((each: any) => each.at.slice(0, 7))).toEqual(['2027-01', '2026-03', '2026-01']);
});

it('dates 0.1.0’s transfers and cancellations, and takes a confirmed correction for no new holder', async () => {
  const trail = [
    entry(2, 'contract.copy_attached', {}),
    entry(3, 'contract.transferred', {}),
    entry(4, 'contract.changed', { ...RENAME, linkSuspended: true }),
    entry(5, 'contract.confirmed', {}),
    entry(6, 'contract.changed', { status: 'cancelled', was: { status: 'active' } }),
  ];
  const { admin, ctx } = await upgraded(trail, { status: 'cancelled', copyLastName: 'de la Peña' });
  expect((await admin.get('/admin/contracts/A1')).body).toMatchObject({ cancelDate: '2026-06-01', copyWithheld: true });
  expect(await ctx.db.selectFrom('contracts').select('heldSince').execute()).toEqual([{ heldSince: at(3) }]);
});
