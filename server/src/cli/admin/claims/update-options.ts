import type { BenefitUse, ClaimStatus, ClaimUpdate } from '@warranty-garage/domain';
import { CLAIM_PARTIES, CLAIM_STATUSES, PAYEES } from '@warranty-garage/domain/schemas';
import { type Command, InvalidArgumentError, Option } from 'commander';

import { BENEFIT_USE_HINT, parseBenefitUse } from '../../../services/claims/benefit-text';
import { each, parseAmount, parseDistance } from '../frame/values';

/** The other options have the names of their fields. */
export interface UpdateOptions extends ClaimUpdate {
  from?: ClaimStatus;
  approved?: number;
  paid?: number;
  authorization?: string;
  benefit?: BenefitUse[];
  odometer?: number;
  reason?: string;
}

export function toUpdate(options: UpdateOptions): ClaimUpdate {
  const { from, approved, paid, authorization, benefit, odometer, reason, ...same } = options;
  return {
    expectedStatus: from,
    approvedAmount: approved,
    paidAmount: paid,
    authorizationNumber: authorization,
    benefits: benefit,
    odometerKm: odometer,
    note: reason,
    ...same,
  };
}

function parseBenefit(typed: string): BenefitUse {
  const use = parseBenefitUse(typed, parseAmount);
  if (!use) throw new InvalidArgumentError(BENEFIT_USE_HINT);
  return use;
}

export const withGuard = (command: Command) =>
  command
    .addOption(new Option('--from <status>', 'refuse unless the claim is still here').choices(CLAIM_STATUSES))
    .option('--private-note <text>', 'a note that only staff see');

export const withReason = (command: Command) =>
  withGuard(command).requiredOption('--reason <text>', 'why, in words for the owner');

export const withExternalNumber = (command: Command) =>
  command.option('--external-number <number>', 'its number in your other claims system, which commands then accept');

export const withNote = (command: Command) =>
  withExternalNumber(withGuard(command))
    .option('--note <text>', 'a message that the owner sees')
    .addOption(new Option('--waiting-on <who>', 'owner asks for a reply to the note').choices(CLAIM_PARTIES));

export const withBill = (command: Command) =>
  withNote(command)
    .option('--authorization <number>', 'the number that the shop puts on its invoice')
    .option('--repair-total <amount>', 'the shop’s whole bill, without rental or towing', parseAmount)
    .option('--deductible <amount>', 'the deductible applied', parseAmount)
    .addOption(new Option('--payee <who>', 'who is paid for the repair').choices(PAYEES))
    .option(
      '--benefit <name=amount>',
      'the part of the amount that a benefit or capped system took, such as "Rental car=105/3days"; repeat for each',
      each(parseBenefit),
    )
    .option('--over-limit', 'allow this to go past a cap');

export const withAmounts = (command: Command) =>
  withBill(command)
    .option('--approved <amount>', 'the amount approved', parseAmount)
    .option('--paid <amount>', 'the amount paid so far', parseAmount);

export const withCorrections = (command: Command) =>
  command
    .option('--loss-date <YYYY-MM-DD>', 'correct the date of loss')
    .option('--odometer <distance>', 'correct the odometer, with its unit, such as 48210mi', parseDistance);
