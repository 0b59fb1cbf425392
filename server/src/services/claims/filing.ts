import { randomUUID } from 'node:crypto';

import {
  ASSET_TRAITS,
  type Claim,
  claimErrors,
  type ClaimInput,
  type ClaimRecord,
  type ClaimReport,
  type ClaimTiming,
  claimTiming,
  type Day,
  earliestDayAnywhere,
  LATE_CLAIM_DAYS,
  latestDayAnywhere,
  overLimitSince,
  type PhonedClaim,
} from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { conflict, refuseIfAny } from '../../core/problems';
import type { ClaimRow } from '../../models/claims';
import type { ContractRow } from '../../models/contracts';
import type { Db } from '../../models/tables';
import { recordAudit } from '../admin/audit';
import { ownedAsset } from '../ownership';
import { contractByNumber, currentHolder, lockContract, ownedContract } from '../contracts/records';
import { oncePerKey } from '../idempotency';
import { productsById } from '../products/revisions';
import { currentOdometerKm, odometerHistory } from '../readings/odometer';
import { explainTakenNumber, setExternalNumber } from './external-numbers';
import { putPhotosOnClaim } from './files';
import { ownedClaim } from './owned';
import { claimByNumber } from './records';

type Holder = { userId: string; assetId: string };
type NewClaim = Pick<ClaimRow, 'contractId' | 'userId' | 'assetId' | 'holderName' | 'source' | 'late'> &
  Partial<Pick<ClaimRow, 'followUpOf' | 'firstSubmittedAt'>> &
  ClaimReport;

const REFUSALS: Partial<Record<ClaimTiming, string>> = {
  not_in_force: 'This contract isn’t active, so it can’t take a claim.',
  too_late: `This contract ran out more than ${LATE_CLAIM_DAYS} days ago.`,
};

async function passedLimitOn(ctx: Context, limitKm: number | null, { userId, assetId }: Holder): Promise<Day | null> {
  if (limitKm === null || ((await currentOdometerKm(ctx.db, assetId)) ?? 0) <= limitKm) return null;
  return overLimitSince(await odometerHistory(ctx, userId, assetId), limitKm) ?? earliestDayAnywhere(ctx.now());
}

/** Applies every rule of filing. The owner's time zone is unknown, so each limit of time is read in their favor. */
async function admit(
  ctx: Context,
  contract: ContractRow,
  holder: Holder | undefined,
  report: ClaimReport & Pick<ClaimRow, 'source'>,
) {
  const overSince = holder ? await passedLimitOn(ctx, contract.maxOdometerKm, holder) : null;
  const timing = claimTiming(contract, overSince, earliestDayAnywhere(ctx.now()));
  const refusal = REFUSALS[timing];
  if (refusal) throw conflict('contract_not_active', refusal);

  const asset = holder && (await ownedAsset(ctx.db, holder.userId, holder.assetId));
  const [product] = (await productsById(ctx.db, [contract.productId])).values();
  const hasOdometer = asset ? ASSET_TRAITS[asset.type].hasOdometer : false;
  const today = latestDayAnywhere(ctx.now());
  const errors = claimErrors(report, { ...contract, kind: product?.kind ?? null, hasOdometer, today });
  // Without a product it isn't known whether the loss needs a shop or an odometer, so staff may leave both out.
  const mayOmit = report.source === 'phone' && !product;
  refuseIfAny(errors.filter(({ field }) => !mayOmit || report[field as keyof ClaimReport] !== null));
  return {
    ...report,
    contractId: contract.id,
    holderName: contract.lastName,
    userId: holder?.userId ?? null,
    assetId: holder?.assetId ?? null,
    late: timing === 'late' ? (1 as const) : (0 as const),
  };
}

export async function insertClaim(
  trx: Db,
  now: Date,
  claim: NewClaim,
  note = '',
): Promise<{ id: string; claimNumber: string }> {
  const { last } = await trx
    .updateTable('claimCounter')
    .set((eb) => ({ last: eb('last', '+', 1) }))
    .returning('last')
    .executeTakeFirstOrThrow();
  const ids = { id: randomUUID(), claimNumber: `CL-${last}` };
  const at = now.toISOString();
  await trx
    .insertInto('claims')
    .values({
      ...claim,
      ...ids,
      facility: claim.facility ?? '',
      status: 'submitted',
      waitingOnOwner: 0,
      submittedAt: at,
      updatedAt: at,
    })
    .execute();
  await trx.insertInto('claimEvents').values({ claimId: ids.id, position: 0, status: 'submitted', at, note }).execute();
  return ids;
}

export function submitClaim(
  ctx: Context,
  ownerId: string,
  contractId: string,
  input: ClaimInput,
  key: string | undefined,
): Promise<Claim> {
  return oncePerKey<Claim>(ctx.db, { ownerId, key, identity: ['claim', contractId, input] }, async (keepReply) => {
    const { photoIds, ...report } = input;
    const contract = await ownedContract(ctx.db, ownerId, contractId);
    const { assetId } = contract;
    const claim = await admit(ctx, contract, { userId: ownerId, assetId }, { ...report, source: 'app' });
    return ctx.db.transaction().execute(async (trx) => {
      const { id } = await insertClaim(trx, ctx.now(), claim);
      await putPhotosOnClaim(trx, { id, assetId }, photoIds, 0);
      return keepReply(trx, await ownedClaim(trx, ownerId, id));
    });
  });
}

/** A claim that staff take by phone. The contract's holder sees it: now, or once they link the contract. */
export async function enterPhonedClaim(
  ctx: Context,
  actor: string,
  contractNumber: string,
  { externalNumber, ...report }: PhonedClaim,
): Promise<ClaimRecord> {
  const contract = await contractByNumber(ctx.db, contractNumber);
  const claim = await admit(ctx, contract, await currentHolder(ctx.db, contract.id), { ...report, source: 'phone' });
  const entered = ctx.db.transaction().execute(async (trx) => {
    // The contract may have been linked or transferred since it was read.
    const { lastName: holderName } = await lockContract(trx, contract.id);
    const { userId = null, assetId = null } = (await currentHolder(trx, contract.id)) ?? {};
    const { claimNumber } = await insertClaim(trx, ctx.now(), { ...claim, holderName, userId, assetId });
    if (externalNumber) await setExternalNumber(trx, claimNumber, externalNumber);
    const details = { contractNumber: contract.contractNumber, externalNumber };
    await recordAudit(trx, ctx.now(), { actor, action: 'claim.entered', target: claimNumber, details });
    return claimByNumber(trx, claimNumber);
  });
  return entered.catch(explainTakenNumber);
}
