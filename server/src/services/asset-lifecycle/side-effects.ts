import { type Asset, ASSET_TRAITS, type AssetInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { Problem } from '../../core/problems';
import type { Db } from '../../models/tables';
import { dropTiedLinks, linksTiedToIdentifier } from '../contracts/links';
import { disconnectAsset, dropConnections } from '../readings/connections';
import { lockReading, saveReading } from '../readings/store';
import { lockChoices, markKindsEdited } from '../warranty/choices';

interface Change {
  ctx: Context;
  trx: Db;
  before: Asset;
  after: AssetInput;
}

/** Removes what no longer applies, and returns a phrase for each loss, to follow "This change". */
type SideEffect = (change: Change) => string[] | Promise<string[]>;

const IDENTIFIER_NAMES = { vin: 'VIN', hullNumber: 'hull number' };

const count = (number: number, noun: string) => `${number} ${noun}${number === 1 ? '' : 's'}`;

/** A new VIN or hull number makes it another asset. */
const isAnotherAsset = ({ before, after }: Change) =>
  (['vin', 'hullNumber'] as const).some((field) => before[field] !== null && before[field] !== after[field]);

const losesTrait = ({ before, after }: Change, trait: 'hasOdometer' | 'connectable') =>
  ASSET_TRAITS[before.type][trait] && !ASSET_TRAITS[after.type][trait];

const identifier: SideEffect = ({ before, after }) => {
  const field = ASSET_TRAITS[before.type].identifier;
  const isLost = field !== ASSET_TRAITS[after.type].identifier && before[field] !== null && after[field] === null;
  return isLost ? [`removes the ${IDENTIFIER_NAMES[field]} ${before[field]}`] : [];
};

const connection: SideEffect = async (change) => {
  const { ctx, trx, before } = change;
  if (before.connectionId === null || !(isAnotherAsset(change) || losesTrait(change, 'connectable'))) return [];
  await disconnectAsset(ctx, trx, before.id);
  return ['disconnects the vehicle'];
};

const contracts: SideEffect = async (change) => {
  if (!isAnotherAsset(change)) return [];
  const { ctx, trx, before } = change;
  const links = await linksTiedToIdentifier(trx, before.id);
  await dropTiedLinks(ctx, trx, before.id);
  return links.map(({ contractNumber }) => `unlinks contract ${contractNumber}`);
};

const odometer: SideEffect = async (change) => {
  const { ctx, trx, before } = change;
  const losesAll = losesTrait(change, 'hasOdometer');
  if (before.reading === null || !(losesAll || isAnotherAsset(change))) return [];
  const points = await trx.selectFrom('odometerPoints').select('source').where('assetId', '=', before.id).execute();
  if (losesAll) {
    await lockReading(trx, before.id);
    await trx.deleteFrom('odometerPoints').where('assetId', '=', before.id).execute();
    await saveReading(trx, before.id, {});
    return points.length > 0 ? ['erases the odometer history'] : [];
  }
  await dropConnections(ctx, trx, [before.id]);
  return points.some(({ source }) => source === 'car') ? ['erases the readings that the vehicle reported'] : [];
};

/** A motorhome keeps its chassis's warranty, as the owner's own coverages. No other type has a car's terms. */
const typicalCoverages: SideEffect = async (change) => {
  const { trx, before, after } = change;
  const kinds = before.coverages.filter(({ source }) => source === 'decoded').map(({ kind }) => kind);
  if (after.type === 'vehicle' || kinds.length === 0) return [];
  await lockChoices(trx, before.id);
  if (after.type === 'rv' && !isAnotherAsset(change)) {
    await trx.updateTable('coverages').set({ source: 'manual' }).where('assetId', '=', before.id).execute();
    await markKindsEdited(trx, before.id, kinds);
    return [];
  }
  await trx.deleteFrom('coverages').where('assetId', '=', before.id).where('source', '=', 'decoded').execute();
  return [`removes ${count(kinds.length, 'typical car coverage')}`];
};

const distanceLimits: SideEffect = async (change) => {
  if (!losesTrait(change, 'hasOdometer')) return [];
  const { trx, before } = change;
  await lockChoices(trx, before.id);
  const { numUpdatedRows } = await trx
    .updateTable('coverages')
    .set({ distanceKm: null })
    .where('assetId', '=', before.id)
    .where('distanceKm', 'is not', null)
    .executeTakeFirst();
  return numUpdatedRows > 0n ? [`removes the distance limit of ${count(Number(numUpdatedRows), 'coverage')}`] : [];
};

const SIDE_EFFECTS = [identifier, connection, contracts, odometer, typicalCoverages, distanceLimits];

/** Applies what a new type, VIN or hull number entails. Unconfirmed losses are a 409, which rolls them all back. */
export async function applySideEffects(change: Change, confirmed: boolean): Promise<void> {
  const losses: string[] = [];
  for (const apply of SIDE_EFFECTS) losses.push(...(await apply(change)));
  if (confirmed || losses.length === 0) return;

  const { before, after } = change;
  const field = before.type === after.type ? ASSET_TRAITS[after.type].identifier : 'type';
  throw new Problem(409, 'links_would_drop', `This change ${new Intl.ListFormat('en').format(losses)}.`, {
    errors: losses.map((message) => ({ field, message })),
  });
}
