import { nameKeys } from '@warranty-garage/domain/contracts/name-keys';
import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

import { primary } from './columns';

const NAMES_PER_INSERT = 1000;

const filledBelow = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo('');

async function fillNameKeys(db: Kysely<unknown>): Promise<void> {
  await sql`create temporary table "lastNames" (name text primary key, keys text not null)`.execute(db);
  const { rows } = await sql<{ lastName: string }>`select distinct "lastName" from contracts`.execute(db);
  for (let from = 0; from < rows.length; from += NAMES_PER_INSERT) {
    const batch = rows.slice(from, from + NAMES_PER_INSERT);
    const values = batch.map(({ lastName }) => sql`(${lastName}, ${nameKeys(lastName)})`);
    await sql`insert into "lastNames" values ${sql.join(values)}`.execute(db);
  }
  await sql`update contracts set "nameKeys" = (select keys from "lastNames" where name = "lastName")`.execute(db);
  await sql`drop table "lastNames"`.execute(db);
}

/** A claim's holder is the name that the first change after it replaced, or else today's. */
async function fillHolderNames(db: Kysely<unknown>): Promise<void> {
  await sql`update claims set "holderName" = (select "lastName" from contracts where id = "contractId")`.execute(db);
  const { rows } = await sql<{ id: string; at: string; details: string }>`
    select contracts.id, events.at, events.details
    from contracts join "auditEvents" as events on events.target = contracts."contractNumber"
    where events.action = 'contract.changed' and events.details like '%"lastName"%'
      and contracts.id in (select "contractId" from claims)
    order by events.id desc`.execute(db);
  for (const { id, at, details } of rows) {
    const name = (JSON.parse(details) as { was?: { lastName?: string } }).was?.lastName;
    if (!name) continue;
    await sql`update claims set "holderName" = ${name} where "contractId" = ${id} and "submittedAt" < ${at}`.execute(
      db,
    );
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const contracts = schema.alterTable('contracts');
  await contracts.addColumn('coBuyerLastName', 'text').execute();
  await contracts.addColumn('sellingDealer', 'text').execute();
  await contracts.addColumn('retailPriceMinor', 'integer').execute();
  await contracts.addColumn('lienholder', 'text').execute();
  await contracts.addColumn('nameKeys', 'text', filledBelow).execute();
  await fillNameKeys(db);
  // A search reads this index alone, and not the table.
  const searched = ['numberKey', 'nameKeys', 'vin', 'matchKey'];
  await schema.createIndex('contractsForSearch').on('contracts').columns(searched).execute();

  const claims = schema.alterTable('claims');
  await claims.addColumn('externalNumber', 'text').execute();
  await claims.addColumn('externalKey', 'text').execute();
  await claims.addColumn('holderName', 'text', filledBelow).execute();
  await fillHolderNames(db);
  await schema.createIndex('claimsByExternalKey').on('claims').column('externalKey').unique().execute();
  await schema.createIndex('claimsByAge').on('claims').columns(['submittedAt', 'claimNumber']).execute();

  await schema.createTable('changeCounter').addColumn('last', 'double precision', primary).execute();
  await sql`insert into "changeCounter" ("last") values (0)`.execute(db);
  for (const table of ['contracts', 'claims']) {
    await schema.alterTable(table).addColumn('changeSeq', 'double precision').execute();
    await schema.createIndex(`${table}ByChange`).on(table).columns(['changeSeq', 'id']).execute();
  }

  // New ids are UUID v7, which start with "01". The old ones start with "0" and a letter, and must sort first.
  await sql`update "auditEvents" set id = '0' || id`.execute(db);
}
