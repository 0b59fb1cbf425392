import type { ClaimRecord, ClaimStatus } from '@warranty-garage/domain';
import { CLAIM_STATUSES } from '@warranty-garage/domain/schemas';
import { Argument, type Command, InvalidArgumentError, Option } from 'commander';

import { type CommandGroup, type Desk, examples, Failure, route } from '../frame';
import { each, money, parseAmount, parseCount, parseDistance } from '../frame/values';

interface Change {
  note?: string;
  from?: ClaimStatus;
  approved?: number;
  paid?: number;
  authorization?: string;
  benefit?: object[];
  externalNumber?: string;
}

function parseBenefit(typed: string) {
  const [, benefit, amount = '', days] = /^([^=]+)(?:=([^/]*)(?:\/(.*?) ?(?:d|days?))?)?$/.exec(typed) ?? [];
  if (!benefit) throw new InvalidArgumentError('Write it like "Towing=85" or "Rental car=120/3days".');
  return { benefit, amount: amount ? parseAmount(amount) : 0, days: days ? parseCount(days) : 0 };
}

const withGuard = (command: Command) =>
  command.addOption(new Option('--from <status>', 'refuse unless the claim is still here').choices(CLAIM_STATUSES));

const withExternalNumber = (command: Command) =>
  command.option('--external-number <number>', 'its number in your other claims system, which commands then accept');

const withNote = (command: Command) =>
  withExternalNumber(withGuard(command)).option('--note <text>', 'a message that the owner sees');

const withAuthorization = (command: Command) =>
  withNote(command)
    .option('--authorization <number>', 'the number that the shop puts on its invoice')
    .option(
      '--benefit <name=amount>',
      'a benefit used, such as "Rental car=120/3days"; repeat for each',
      each(parseBenefit),
    );

const withAmounts = (command: Command) =>
  withAuthorization(command)
    .option('--approved <amount>', 'the amount approved', parseAmount)
    .option('--paid <amount>', 'the amount paid so far', parseAmount);

/** The server pays the approved amount by default. With none, the owner would be told of a payment with no figure. */
async function requireKnownAmount(api: Desk['api'], number: string): Promise<void> {
  const { claimNumber, status, approvedAmount, paidAmount } = await api.get<ClaimRecord>(route`/claims/${number}`);
  if (status === 'approved' && approvedAmount === null && !paidAmount) {
    throw new Failure(
      'refused',
      `${claimNumber} has no approved amount. Run: claims pay ${claimNumber} --amount AMOUNT`,
    );
  }
}

async function change({ api, show }: Desk, number: string, status: ClaimStatus | undefined, given: Change) {
  if (status === 'paid' && (given.paid ?? given.approved) === undefined) await requireKnownAmount(api, number);
  const claim = await api.post<ClaimRecord>(route`/claims/${number}/events`, {
    status,
    expectedStatus: given.from,
    note: given.note,
    approvedAmount: given.approved,
    paidAmount: given.paid,
    authorizationNumber: given.authorization,
    benefits: given.benefit,
    externalNumber: given.externalNumber,
  });
  const facts = Object.entries({
    Approved: money(claim.approvedAmount, claim.currency),
    Paid: money(claim.paidAmount, claim.currency),
    Authorization: claim.authorizationNumber,
  }).flatMap(([label, value]) => (value === null ? [] : ` ${label}: ${value}.`));
  show(claim, `${claim.claimNumber} is ${status ? 'now' : 'updated, and still'} ${claim.status}.${facts.join('')}`);
}

export const claimChangeCommands: CommandGroup = (claims, action) => {
  const verb = (usage: string, description: string, example: string) =>
    claims
      .command(usage)
      .description(description)
      .addHelpText('after', examples(`claims ${example}`));

  withNote(verb('review <claim>', 'Take a claim into review', 'review CL-100001')).action(
    action((desk, number: string, given: Change) => change(desk, number, 'in_review', given)),
  );

  withAuthorization(verb('approve <claim>', 'Approve a claim', 'approve CL-100001 --amount 450 --authorization A-7731'))
    .option('--amount <amount>', 'the amount approved', parseAmount)
    .action(
      action((desk, number: string, given: Change & { amount?: number }) =>
        change(desk, number, 'approved', { ...given, approved: given.amount }),
      ),
    );

  withGuard(verb('deny <claim>', 'Deny a claim', 'deny CL-100001 --reason "Brake pads are a wear item."'))
    .requiredOption('--reason <text>', 'why, in words for the owner')
    .action(
      action((desk, number: string, given: Change & { reason: string }) =>
        change(desk, number, 'denied', { ...given, note: given.reason }),
      ),
    );

  withNote(verb('pay <claim>', 'Record that an approved claim was paid', 'pay CL-100001 --amount 450'))
    .option('--amount <amount>', 'the amount paid (default: the amount approved)', parseAmount)
    .action(
      action((desk, number: string, given: Change & { amount?: number }) =>
        change(desk, number, 'paid', { ...given, paid: given.amount }),
      ),
    );

  withNote(verb('close <claim>', 'Close a paid or denied claim', 'close CL-100001')).action(
    action((desk, number: string, given: Change) => change(desk, number, 'closed', given)),
  );

  withAmounts(verb('move <claim>', 'Move a claim to a status by name', 'move CL-100001 approved --approved 450'))
    .addArgument(new Argument('<status>').choices(CLAIM_STATUSES))
    .action(action((desk, number: string, status: ClaimStatus, given: Change) => change(desk, number, status, given)));

  verb(
    'message <claim> <text>',
    'Send the owner a message',
    'message CL-100001 "Please add a photo of the invoice."',
  ).action(action((desk, number: string, note: string) => change(desk, number, undefined, { note })));

  withAmounts(
    verb(
      'update <claim>',
      'Change amounts, authorization or benefits without a move',
      'update CL-100001 --approved 610',
    ),
  ).action(action((desk, number: string, given: Change) => change(desk, number, undefined, given)));

  withExternalNumber(
    verb(
      'enter <contract>',
      'Enter a claim that was phoned in',
      'enter VSC-1042 --loss-date 2027-01-04 --odometer 48210mi --facility "Elm St Auto" --description "The water pump is leaking."',
    ),
  )
    .requiredOption('--loss-date <YYYY-MM-DD>', 'when it happened')
    .requiredOption('--description <text>', 'what happened, in 20 to 1000 characters')
    .option('--facility <name>', 'the repair shop; a GAP or theft claim needs none')
    .option('--odometer <distance>', 'with its unit, such as 48210mi', parseDistance)
    .action(
      action(async ({ api, show }, contract: string, { odometer, ...report }: { odometer?: number }) => {
        const claim = await api.post<ClaimRecord>(route`/contracts/${contract}/claims`, {
          ...report,
          odometerKm: odometer,
        });
        show(claim, `The claim number is ${claim.claimNumber}.`);
      }),
    );
};
