import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('adminKeys').addColumn('disabledAt', 'text').execute();
  await schema.alterTable('adminKeys').addColumn('folderId', 'text').execute();
  await sql`update "adminKeys" set "folderId" = 'unknown' where name in
    (select target from "auditEvents" where actor = '(server)' and action = 'key.created')`.execute(db);

  await schema.alterTable('users').addColumn('suspendedSince', 'text').execute();
  await schema.alterTable('users').addColumn('quotaMb', 'integer').execute();
  await schema.alterTable('users').addColumn('signUpChallenge', 'text').execute();
  await schema.alterTable('passwordResets').addColumn('usedAt', 'text').execute();

  // An account's storage is summed from this index alone.
  await schema.dropIndex('documentsByUser').execute();
  await schema.createIndex('documentsByUser').on('documents').columns(['userId', 'sizeBytes']).execute();

  // Release 0.1.0 counted the whole server's memory against a PDF, so those that it gave up on are read again.
  const givenUp = sql`state = 'too_large' and "pageCount" is null`;
  await sql`insert into outbox (id, kind, payload, "runAt", attempts)
    select 'retry-' || "storageId", 'extract_pdf_text', '{"storageId":"' || "storageId" || '"}', '', 0
    from "pdfTexts" where ${givenUp}`.execute(db);
  await sql`update "pdfTexts" set state = 'pending' where ${givenUp}`.execute(db);
}
