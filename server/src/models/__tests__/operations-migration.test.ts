import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { openMemoryDatabase } from '../../core/database';
import { migrate } from '../../core/migrate';

it('queues the PDFs that 0.1.0 gave up on for memory, and tells its servers’ keys from staff’s', async () => {
  const db = openMemoryDatabase();
  await migrate(db, '0010-manuals');
  await sql`insert into "pdfTexts" values ('busy', 'too_large', null, null), ('long', 'too_large', 9000, null)`.execute(
    db,
  );
  await sql`insert into "adminKeys" values ('local-1', 'a', '', null), ('local-desk', 'b', '', null)`.execute(db);
  await sql`insert into "auditEvents" values ('1', '', '(server)', 'key.created', 'local-1', '{}')`.execute(db);
  await migrate(db, '0014-operations');

  const jobs = await db.selectFrom('outbox').select('payload').where('kind', '=', 'extract_pdf_text').execute();
  expect(jobs.map(({ payload }) => JSON.parse(payload))).toEqual([{ storageId: 'busy' }]);
  expect(await db.selectFrom('pdfTexts').select('state').execute()).toEqual([
    { state: 'pending' },
    { state: 'too_large' },
  ]);
  const localKeys = db.selectFrom('adminKeys').select('name').where('folderId', 'is not', null);
  expect(await localKeys.execute()).toEqual([{ name: 'local-1' }]);
});
