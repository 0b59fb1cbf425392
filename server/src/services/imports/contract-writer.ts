import type { Context } from '../../core/context';
import type { ContractChange } from '../contracts/plan';
import { publishContracts, type PublishOutcome } from '../contracts/publish';
import { twinFinder } from './contract-twins';
import type { ImportOptions } from './options';
import type { Outcome, Writer } from './writer';

const BATCH_SIZE = { alone: 250, shared: 16 };

function respelled(contractNumber: string, twin: string): Outcome {
  const message = `This looks like ${twin}, but for its zeros or punctuation. Spell it so, or publish it singly.`;
  return { result: 'refused', errors: [{ field: 'contractNumber', value: contractNumber, message }] };
}

function explained(outcome: PublishOutcome, change: ContractChange): Outcome {
  if (outcome.result !== 'refused') return outcome;
  const errors = outcome.errors.map(({ field, message }) => {
    const value = change[field as keyof ContractChange];
    return { field, value: field.endsWith('Km') && value ? `${value} km` : value, message };
  });
  return { result: 'refused', errors };
}

export async function contractWriter(
  ctx: Context,
  actor: string,
  { revive, overwrite }: ImportOptions,
): Promise<Writer<ContractChange>> {
  const findTwins = await twinFinder(ctx.db);
  return {
    batchSize: BATCH_SIZE,
    async apply(changes, dryRun) {
      const twins = await findTwins(changes);
      const sound = changes.filter(({ contractNumber }) => !twins.has(contractNumber));
      const outcomes = (await publishContracts(ctx, sound, { actor, dryRun, revive, overwrite })).values();
      return changes.map((change) => {
        const twin = twins.get(change.contractNumber);
        return twin
          ? respelled(change.contractNumber, twin)
          : explained(outcomes.next().value as PublishOutcome, change);
      });
    },
  };
}
