import { InvalidArgumentError } from 'commander';

import type { Account } from '../../services/accounts/management';
import { type CommandGroup, examples, Failure, record, route, table } from './frame';
import { count, moment, parseCount } from './frame/values';

const BYTES_PER_MB = 1024 * 1024;

function parseQuota(typed: string): { quotaMb: number | null } {
  if (typed === 'default') return { quotaMb: null };
  const [, size, unit] = /^(\d+(?:\.\d+)?)\s*(mb|gb)$/.exec(typed.toLowerCase()) ?? [];
  if (!unit) throw new InvalidArgumentError('Write it like 500MB or 5GB, or write default.');
  return { quotaMb: Math.round(Number(size) * (unit === 'gb' ? 1024 : 1)) };
}

const COLUMNS = {
  Email: ({ email }: Account) => email,
  Name: ({ name }: Account) => name,
  Assets: ({ assetCount }: Account) => assetCount,
  Storage: ({ storedBytes, quotaMb }: Account) => `${count(storedBytes / BYTES_PER_MB)} of ${count(quotaMb)} MB`,
  Created: ({ createdAt }: Account) => moment(createdAt),
  Suspended: ({ suspendedSince }: Account) => suspendedSince && moment(suspendedSince),
};

const accountSheet = (account: Account) =>
  record({
    ...Object.fromEntries(Object.entries(COLUMNS).map(([label, cell]) => [label, cell(account)])),
    Id: account.id,
  });

const SUSPENSION_COMMANDS = {
  suspend: 'Sign an account out everywhere, and refuse its sign-ins. Nothing is deleted',
  resume: 'Lift a suspension',
};

export const accountCommands: CommandGroup = (admin, action) => {
  const accounts = admin.command('accounts').description('Find and manage owners’ accounts');

  accounts
    .command('search [text]')
    .description('Find accounts by part of a name or email. With no text, list those that store the most')
    .option('--limit <count>', 'how many to show, up to 1000', parseCount, 50)
    .addHelpText('after', examples('accounts search okafor', 'accounts search --limit 10'))
    .action(
      action(async ({ api, show, terminal }, q: string | undefined, { limit }: { limit: number }) => {
        const matches = await api.get<Account[]>('/accounts', { q, limit });
        show(matches, table(matches, COLUMNS));
        if (matches.length === limit)
          terminal.stderr.write('There may be more. Narrow the search, or raise --limit.\n');
      }),
    );

  accounts
    .command('show <email>')
    .description('Show an account, by its email or its id in the audit trail')
    .addHelpText('after', examples('accounts show ana@example.com'))
    .action(
      action(async ({ api, show }, email: string) => {
        const account = await api.get<Account>(route`/accounts/${email}`);
        show(account, accountSheet(account));
      }),
    );

  accounts
    .command('quota <email>')
    .description('Set how much an account may store')
    .argument('<size>', 'such as 500MB or 5GB, or default', parseQuota)
    .addHelpText('after', examples('accounts quota ana@example.com 5GB'))
    .action(
      action(async ({ api, show }, email: string, quota: object) => {
        const account = await api.put<Account>(route`/accounts/${email}/quota`, quota);
        show(account, accountSheet(account));
      }),
    );

  for (const [verb, description] of Object.entries(SUSPENSION_COMMANDS)) {
    accounts
      .command(`${verb} <email>`)
      .description(description)
      .addHelpText('after', examples(`accounts ${verb} ana@example.com`))
      .action(
        action(async ({ api, show }, email: string) => {
          const account = await api.post<Account>(route`/accounts/${email}/${verb}`);
          show(account, accountSheet(account));
        }),
      );
  }

  accounts
    .command('delete <email>')
    .description('Delete an account with its assets and documents, for good. Contracts and claims stay')
    .option('--yes', 'confirm it')
    .addHelpText('after', examples('accounts delete ana@example.com --yes'))
    .action(
      action(async ({ api, show }, email: string, { yes }: { yes?: true }) => {
        const account = await api.get<Account>(route`/accounts/${email}`);
        if (!yes) throw new Failure('usage', `Add --yes to delete this account for good.\n${accountSheet(account)}`);
        show(await api.delete(route`/accounts/${account.id}`), `Deleted the account of ${account.email}.`);
      }),
    );

  accounts
    .command('reset-password <email>')
    .description('Make a link that sets a new password. Check who is asking first')
    .addHelpText('after', examples('accounts reset-password ana@example.com'))
    .action(
      action(async ({ api, show }, email: string) => {
        const reset = await api.post<{ url: string; expiresAt: string }>('/password-resets', { email });
        show(reset, `Give this link to ${email}. It works until ${moment(reset.expiresAt)}.\n\n  ${reset.url}`);
      }),
    );
};
