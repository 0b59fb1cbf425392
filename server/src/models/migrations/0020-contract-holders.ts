import { looseKey } from '@warranty-garage/domain';
import { groupBy } from '@warranty-garage/domain/common/group-by';
import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

import { ownedBy, required } from './columns';

type AuditRow = { contractId: string; at: string; action: string; details: string };
type Details = { lastName?: string; was?: { lastName?: string }; linkSuspended?: true };

const orElse = (value: string | number) => (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(value);

/** Replays one contract's audit trail. `beforeHold` is undefined unless its link is still suspended. */
function replay(trail: AuditRow[]) {
  let heldSince: string | null = null;
  let beforeHold: string | null | undefined;
  let copyPredatesTransfer = 0;
  for (const { at, action, details } of trail) {
    const { lastName = '', was, linkSuspended } = JSON.parse(details) as Details;
    if (linkSuspended && beforeHold === undefined) beforeHold = heldSince;
    if (action === 'contract.transferred' || looseKey(lastName) !== looseKey(was?.lastName ?? '')) heldSince = at;
    if (action === 'contract.confirmed' && beforeHold !== undefined) heldSince = beforeHold;
    if (['contract.confirmed', 'contract.released', 'contract.transferred'].includes(action)) beforeHold = undefined;
    if (action === 'contract.transferred') copyPredatesTransfer = 1;
    if (action === 'contract.copy_attached') copyPredatesTransfer = 0;
  }
  return { heldSince, ofLink: beforeHold === undefined ? heldSince : beforeHold, copyPredatesTransfer };
}

async function fillHolders(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<AuditRow>`
    select contracts.id as "contractId", events.at, events.action, events.details
    from contracts join "auditEvents" as events on events.target = contracts."contractNumber"
    where events.action like 'contract.%' and events.target in (
      select target from "auditEvents"
      where action = 'contract.transferred' or (action = 'contract.changed' and details like '%"lastName"%'))
    order by events.id`.execute(db);
  for (const [id, trail] of groupBy(rows, ({ contractId }) => contractId)) {
    const { heldSince, ofLink, copyPredatesTransfer } = replay(trail);
    await sql`update contracts set "heldSince" = ${heldSince}, "copyPredatesTransfer" = ${copyPredatesTransfer}
      where id = ${id}`.execute(db);
    await sql`update "contractLinks" set "holderSince" = ${ofLink} where "contractId" = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const products = schema.alterTable('products');
  await products.addColumn('basedOn', 'text').execute();
  await products.addColumn('ownTerms', 'text').execute();

  const contracts = schema.alterTable('contracts');
  await contracts.addColumn('addOns', 'text', orElse('{}')).execute();
  await contracts.addColumn('cancelDate', 'text').execute();
  await contracts.addColumn('heldSince', 'text').execute();
  await contracts.addColumn('copyPredatesTransfer', 'integer', orElse(0)).execute();
  await sql`
    update contracts set "cancelDate" = (
      select substr(max(at), 1, 10) from "auditEvents"
      where target = "contractNumber" and action = 'contract.changed' and details like '%"status":"cancelled"%')
    where status = 'cancelled'`.execute(db);

  const links = schema.alterTable('contractLinks');
  await links.addColumn('holderSince', 'text').execute();
  await links.addColumn('linkedProductName', 'text', orElse('')).execute();
  await sql`update "contractLinks"
    set "linkedProductName" = (select "productName" from contracts where id = "contractId")`.execute(db);
  await fillHolders(db);

  await schema
    .createTable('endedLinks')
    .addColumn('contractId', 'text', ownedBy('contracts.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('assetId', 'text', (column) => column.references('assets.id').onDelete('set null'))
    .addColumn('reason', 'text', required)
    .addColumn('holderName', 'text', required)
    .addColumn('linkedProductName', 'text', required)
    .addColumn('endedAt', 'text', required)
    .addPrimaryKeyConstraint('endedLinkOfUser', ['contractId', 'userId'])
    .execute();
  await schema.createIndex('endedLinksByUser').on('endedLinks').column('userId').execute();
  await schema.createIndex('endedLinksByAsset').on('endedLinks').column('assetId').execute();
}
