import { type ClaimRecord, type ClaimStatus, withdrawalOf } from '@warranty-garage/domain';
import { CLAIM_STATUSES } from '@warranty-garage/domain/schemas';
import { Argument } from 'commander';

import { type CommandGroup, type CommandContext, examples, Failure, route } from '../frame';
import { money, parseAmount, parseDistance } from '../frame/values';
import {
  toUpdate,
  type UpdateOptions,
  withAmounts,
  withBill,
  withCorrections,
  withExternalNumber,
  withNote,
  withReason,
} from './update-options';
import { billLine } from './views';

type AmountOptions = UpdateOptions & { amount?: number };

/** The server pays the approved amount by default. With none, the owner would be told of a payment with no figure. */
async function requireKnownAmount(api: CommandContext['api'], number: string): Promise<void> {
  const { claimNumber, status, approvedAmount, paidAmount } = await api.get<ClaimRecord>(route`/claims/${number}`);
  if (status === 'approved' && approvedAmount === null && !paidAmount) {
    throw new Failure(
      'refused',
      `${claimNumber} has no approved amount. Run: claims pay ${claimNumber} --amount AMOUNT`,
    );
  }
}

async function change({ api, show }: CommandContext, number: string, options: UpdateOptions) {
  const { status, paid, approved } = options;
  if (status === 'paid' && (paid ?? approved) === undefined) await requireKnownAmount(api, number);
  const claim = await api.post<ClaimRecord>(route`/claims/${number}/events`, toUpdate(options));
  const facts = Object.entries({
    Approved: money(claim.approvedAmount, claim.currency),
    Paid: money(claim.paidAmount, claim.currency),
    Authorization: claim.authorizationNumber,
    Bill: billLine(claim),
    'Waiting on': claim.waitingOn === 'owner' ? 'the owner' : null,
    'To finish it':
      withdrawalOf(claim) && claim.status === 'approved' ? 'run pay, which pays nothing, then close' : null,
  }).flatMap(([label, value]) => (value === null ? [] : ` ${label}: ${value}.`));
  show(claim, `${claim.claimNumber} is ${status ? 'now' : 'updated, and still'} ${claim.status}.${facts.join('')}`);
}

export const claimChangeCommands: CommandGroup = (claims, action) => {
  const verb = (usage: string, description: string, ...uses: string[]) =>
    claims
      .command(usage)
      .description(description)
      .addHelpText('after', examples(...uses.map((use) => `claims ${use}`)));
  const changeWith = (fixed: UpdateOptions) =>
    action((context, number: string, given: UpdateOptions) => change(context, number, { ...given, ...fixed }));

  withNote(verb('review <claim>', 'Take a claim into review', 'review CL-100001')).action(
    changeWith({ status: 'in_review' }),
  );

  withBill(
    verb(
      'approve <claim>',
      'Approve a claim',
      'approve CL-100001 --amount 450 --authorization A-7731',
      'approve CL-100001 --amount 1015 --repair-total 1460 --deductible 100 --payee shop --benefit "Rental car=105/3days"',
    ),
  )
    .option('--amount <amount>', 'all that the plan pays: after the deductible, with any benefits', parseAmount)
    .action(
      action((context, number: string, { amount, ...given }: AmountOptions) =>
        change(context, number, { ...given, status: 'approved', approved: amount }),
      ),
    );

  withReason(verb('deny <claim>', 'Deny a claim', 'deny CL-100001 --reason "Brake pads are a wear item."')).action(
    changeWith({ status: 'denied' }),
  );

  withReason(
    verb(
      'withdraw <claim>',
      'Cut a mistaken approval to nothing',
      'withdraw CL-100001 --reason "It was meant for another claim."',
    ),
  ).action(changeWith({ approved: 0, benefit: [] }));

  withBill(verb('pay <claim>', 'Record that an approved claim was paid', 'pay CL-100001 --amount 450'))
    .option(
      '--amount <amount>',
      'all that was paid (default: a payment already recorded, else the amount approved)',
      parseAmount,
    )
    .action(
      action((context, number: string, { amount, ...given }: AmountOptions) =>
        change(context, number, { ...given, status: 'paid', paid: amount }),
      ),
    );

  withNote(verb('close <claim>', 'Close a paid or denied claim', 'close CL-100001')).action(
    changeWith({ status: 'closed' }),
  );

  withAmounts(verb('move <claim>', 'Move a claim to a status by name', 'move CL-100001 approved --approved 450'))
    .addArgument(new Argument('<status>').choices(CLAIM_STATUSES))
    .action(
      action((context, number: string, status: ClaimStatus, given: UpdateOptions) =>
        change(context, number, { ...given, status }),
      ),
    );

  verb(
    'message <claim> <text>',
    'Send the owner a message',
    'message CL-100001 "The inspector comes on Tuesday."',
  ).action(action((context, number: string, note: string) => change(context, number, { note })));

  verb(
    'ask <claim> <text>',
    'Ask the owner for something, and wait for their reply',
    'ask CL-100001 "Please send the estimate."',
  ).action(action((context, number: string, note: string) => change(context, number, { note, waitingOn: 'owner' })));

  verb(
    'private-note <claim> <text>',
    'Add a note that only staff see',
    'private-note CL-100001 "Second pump from this shop."',
  ).action(action((context, number: string, privateNote: string) => change(context, number, { privateNote })));

  const update = verb(
    'update <claim>',
    'Change amounts, benefits, the date or the odometer without a move',
    'update CL-100001 --approved 610',
    'update CL-100001 --odometer 48210mi',
  );
  withCorrections(withAmounts(update)).action(changeWith({}));

  verb('follow-up <claim>', 'Open a new claim with a decided one’s details and files', 'follow-up CL-100001')
    .option('--note <text>', 'a message that the owner sees')
    .action(
      action(async ({ api, show }, number: string, given: { note?: string }) => {
        const claim = await api.post<ClaimRecord>(route`/claims/${number}/follow-up`, given);
        show(claim, `${claim.claimNumber} follows ${claim.followUpOf}.`);
      }),
    );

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
