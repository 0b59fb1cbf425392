import { looseKey } from '@warranty-garage/domain';
import { contractKey } from '@warranty-garage/domain/schemas';
import { sql } from 'kysely';

import type { Db } from '../../models/tables';
import type { ContractChange } from '../contracts/plan';

/** The lengths of the stored numbers that start with a zero. */
async function paddedLengths(db: Db): Promise<number[]> {
  const rows = await db
    .selectFrom('contracts')
    .select(sql<number>`length("numberKey")`.as('length'))
    .distinct()
    .where('numberKey', '>=', '0')
    .where('numberKey', '<', '1')
    .execute();
  return rows.map(({ length }) => length);
}

/** Maps each new number to a stored one that differs only by the leading zeros which spreadsheets drop. */
async function paddedTwins(db: Db, numbers: string[], lengths: number[]): Promise<Map<string, string>> {
  const paddings = (number: string) => lengths.filter((n) => n > number.length).map((n) => number.padStart(n, '0'));
  const suspects = numbers.filter((number) => /^[1-9]\d*$/.test(number) && paddings(number).length > 0);
  if (suspects.length === 0) return new Map();
  const keys = suspects.flatMap((number) => [number, ...paddings(number)]);
  const rows = await db.selectFrom('contracts').select('numberKey').where('numberKey', 'in', keys).execute();
  const stored = new Set(rows.map(({ numberKey }) => numberKey));
  const twins = [...stored].map((key) => [key.replace(/^0+/, ''), key] as const);
  return new Map(twins.filter(([bare]) => !stored.has(bare)));
}

/** Maps each new number to one that is stored for the same holder, with other punctuation or no leading zeros. */
async function respelledTwins(db: Db, changes: ContractChange[]): Promise<Map<string, string>> {
  const keysOf = (number: string) => [...new Set([looseKey(number), looseKey(number).replace(/^0+/, '')])];
  const wanted = changes.map((change) => ({ ...change, keys: keysOf(change.contractNumber) }));
  const rows = await db
    .selectFrom('contracts')
    .select(['numberKey', 'matchKey', 'lastName'])
    .where(
      'matchKey',
      'in',
      wanted.flatMap(({ keys }) => keys),
    )
    .execute();
  const twins = new Map<string, string>();
  const stored = new Set(rows.map(({ numberKey }) => numberKey));
  for (const { contractNumber, lastName = '', keys } of wanted) {
    if (stored.has(contractKey(contractNumber))) continue;
    const twin = rows.find((row) => keys.includes(row.matchKey) && looseKey(row.lastName) === looseKey(lastName));
    if (twin) twins.set(contractNumber, twin.numberKey);
  }
  return twins;
}

/** Returns a function that finds the rows which would add a second record of a stored contract. */
export async function twinFinder(db: Db) {
  const lengths = await paddedLengths(db);
  return async (changes: ContractChange[]): Promise<Map<string, string>> => {
    const numbers = changes.map(({ contractNumber }) => contractKey(contractNumber));
    return new Map([...(await paddedTwins(db, numbers, lengths)), ...(await respelledTwins(db, changes))]);
  };
}
