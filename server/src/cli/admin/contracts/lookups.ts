import { type ContractListing, DISTANCE_UNITS } from '@warranty-garage/domain';
import { CONTRACT_STATUSES } from '@warranty-garage/domain/schemas';
import { type Command, Option } from 'commander';

import type { HistoryEntry } from '../../../services/contracts/history';
import { type CommandGroup, type CommandContext, examples, route } from '../frame';
import { writeExport } from '../frame/download';
import { parseCount } from '../frame/values';
import { contractList, historyList } from './views';

type Page = { q?: string; status?: string; limit: number; after?: string };

const withStatus = (command: Command) =>
  command.addOption(new Option('--status <status>', 'only those with this status').choices(CONTRACT_STATUSES));

const withPaging = (command: Command) =>
  withStatus(command)
    .option('--limit <count>', 'how many to show, up to 1000', parseCount, 100)
    .option('--after <number>', 'continue after this contract');

async function showPage({ api, show, terminal }: CommandContext, query: Page): Promise<void> {
  const page = await api.get<ContractListing[]>('/contracts', query);
  show(page, contractList(page));
  const last = JSON.stringify(page.at(-1)?.contractNumber);
  if (page.length === query.limit) terminal.stderr.write(`For more, add --after ${last}\n`);
}

export const contractLookupCommands: CommandGroup = (contracts, action) => {
  withPaging(contracts.command('search <words...>'))
    .description('Find contracts by last name, VIN or its end, or part of a number. Every word must match')
    .addHelpText('after', examples('contracts search okafor', 'contracts search okafor 4352', 'contracts search 1042'))
    .action(action((context, words: string[], page: Page) => showPage(context, { ...page, q: words.join(' ') })));

  withPaging(contracts.command('list'))
    .description('List contracts by number')
    .addHelpText('after', examples('contracts list --status pending'))
    .action(action((context, page: Page) => showPage(context, page)));

  contracts
    .command('history <number>')
    .description('Show a contract’s sale, changes, links, claims and payments, oldest first')
    .addHelpText('after', examples('contracts history VSC-1042'))
    .action(
      action(async ({ api, show }, number: string) => {
        const entries = await api.get<HistoryEntry[]>(route`/contracts/${number}/history`);
        show(entries, historyList(entries));
      }),
    );

  withStatus(contracts.command('export'))
    .description('Write contracts as CSV, which `contracts import` reads')
    .addOption(new Option('--distance-unit <unit>', 'for odometers (default: mi)').choices(DISTANCE_UNITS))
    .option('--out <file>', 'where to write it (default: standard output)')
    .addHelpText('after', examples('contracts export --status active --out register.csv'))
    .action(
      action((context, { out, ...query }: { out?: string; status?: string; distanceUnit?: string }) =>
        writeExport(context, context.api.download('/contracts.csv', query), out),
      ),
    );
};
