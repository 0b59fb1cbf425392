import type { AdminContract, ContractInput } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { invalid } from '../../core/problems';
import { publishContracts } from './publish';
import { contractByNumber } from './records';
import { getAdminContract } from './views';

export async function publishContract(ctx: Context, actor: string, contractNumber: string, input: ContractInput) {
  const [outcome] = await publishContracts(ctx, [{ ...input, contractNumber }], { actor, byHand: true });
  if (outcome?.result === 'refused') throw invalid(outcome.errors);
  return { created: outcome?.result === 'created', contract: await getAdminContract(ctx, contractNumber) };
}

export async function cancelContract(ctx: Context, actor: string, contractNumber: string): Promise<AdminContract> {
  await contractByNumber(ctx.db, contractNumber);
  return (await publishContract(ctx, actor, contractNumber, { status: 'cancelled' })).contract;
}
