import { type ContractSummary, fromMinorUnits, type LedgerEntry } from '@warranty-garage/domain';
import { groupBy } from '@warranty-garage/domain/common/group-by';

import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';

/** What a phone needs to estimate each refund, by contract id. A later holder isn't told the purchaser's price. */
export async function refundBases(
  db: Db,
  contracts: ContractRow[],
  ledgers: Map<string, LedgerEntry[]>,
): Promise<Map<string, ContractSummary['refundBasis']>> {
  const priced = contracts.flatMap(({ id, retailPriceMinor, heldSince, lienholder }) =>
    retailPriceMinor === null || heldSince !== null ? [] : { id, price: fromMinorUnits(retailPriceMinor), lienholder },
  );
  if (priced.length === 0) return new Map();
  const ids = priced.map(({ id }) => id);
  const rows = await db
    .selectFrom('claims')
    .select(['contractId', 'status', 'paidMinor'])
    .where('contractId', 'in', ids)
    .execute();
  const claimsOf = groupBy(rows, ({ contractId }) => contractId);
  return new Map(
    priced.map(({ id, ...sale }) => {
      const claims = claimsOf.get(id) ?? [];
      const claimsPaid = fromMinorUnits(claims.reduce((sum, { paidMinor }) => sum + (paidMinor ?? 0), 0));
      const hasUndecided = claims.some(({ status }) => status === 'submitted' || status === 'in_review');
      const hasClaims = hasUndecided || !!ledgers.get(id)?.some(({ withdrawn }) => !withdrawn);
      return [id, { ...sale, claimsPaid, hasClaims }];
    }),
  );
}
