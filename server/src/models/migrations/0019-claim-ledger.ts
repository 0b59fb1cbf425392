import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // A use takes its contract and loss date from its claim.
  const uses = schema.alterTable('benefitUses');
  await schema.dropIndex('benefitUsesByContract').execute();
  await uses.dropColumn('contractId').execute();
  await uses.dropColumn('lossDate').execute();
  await uses.addColumn('tires', 'integer').execute();
}
