import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  // A use takes its contract and loss date from its claim.
  const uses = schema.alterTable('benefitUses');
  await schema.dropIndex('benefitUsesByContract').execute();
  await uses.dropColumn('contractId').execute();
  await uses.dropColumn('lossDate').execute();
  await uses.addColumn('tires', 'integer').execute();

  const claims = schema.alterTable('claims');
  for (const name of ['repairTotalMinor', 'deductibleMinor']) await claims.addColumn(name, 'integer').execute();
  for (const name of ['payee', 'followUpOf', 'followUp', 'firstSubmittedAt'])
    await claims.addColumn(name, 'text').execute();
  await claims.addColumn('waitingOnOwner', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await schema.alterTable('claimEvents').addColumn('details', 'text').execute();

  const documents = schema.alterTable('documents');
  await documents.addColumn('serviceDate', 'text').execute();
  await documents.addColumn('odometerKm', 'double precision').execute();
}
