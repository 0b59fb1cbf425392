import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { isClaimOpen } from '@warranty-garage/domain';
import { CLAIM_PARTIES, CLAIM_STATUSES } from '@warranty-garage/domain/schemas';
import { type Command, Option } from 'commander';

import type { ClaimDetails } from '../../../services/claims-desk/details';
import type { DeskClaim } from '../../../services/claims-desk/search';
import { type CommandGroup, examples, route } from '../frame';
import { saveAs, writeExport } from '../frame/download';
import { parseCount } from '../frame/values';
import { claimList, claimSheet } from './views';

interface Filters {
  status: string;
  olderThan?: number;
  newerThan?: number;
  contract?: string;
  waitingOn?: string;
}

const OPEN = CLAIM_STATUSES.filter((status) => isClaimOpen({ status })).join();

const withFilters = (command: Command, status: 'open' | 'all') =>
  command
    .option('--status <list>', `open, all, or any of ${CLAIM_STATUSES.join(',')}`, (list) => list.toLowerCase(), status)
    .option('--older-than <days>', 'submitted at least this many days ago', parseCount)
    .option('--newer-than <days>', 'submitted less than this many days ago', parseCount)
    .option('--contract <number>', 'only this contract’s claims')
    .addOption(new Option('--waiting-on <who>', 'only open claims whose next step is theirs').choices(CLAIM_PARTIES));

const queryOf = ({ status, olderThan, newerThan, contract, waitingOn }: Filters) => ({
  status: status === 'all' ? undefined : status === 'open' ? OPEN : status,
  olderThanDays: olderThan,
  newerThanDays: newerThan,
  contractNumber: contract,
  waitingOn,
});

export const claimLookupCommands: CommandGroup = (claims, action) => {
  withFilters(claims.command('list').description('List claims, oldest first'), 'open')
    .option('--limit <count>', 'how many to show, up to 1000', parseCount, 100)
    .option('--after <claim>', 'continue after this claim')
    .addHelpText(
      'after',
      examples('claims list --waiting-on staff', 'claims list --status submitted,in_review --older-than 3'),
    )
    .action(
      action(async ({ api, show, terminal }, options: Filters & { limit: number; after?: string }) => {
        const { limit, after } = options;
        const page = await api.get<DeskClaim[]>('/claims', { ...queryOf(options), limit, after });
        show(page, claimList(page));
        if (page.length === limit) terminal.stderr.write(`For more, add --after ${page.at(-1)?.claimNumber}\n`);
      }),
    );

  claims
    .command('show <claim>')
    .description('Show a claim with its timeline, private notes and what is left of each cap')
    .addHelpText('after', examples('claims show CL-100001'))
    .action(
      action(async ({ api, show }, number: string) => {
        const claim = await api.get<ClaimDetails>(route`/claims/${number}`);
        show(claim, claimSheet(claim));
      }),
    );

  claims
    .command('photos <claim>')
    .description('Download a claim’s photos and documents')
    .option('--out <folder>', 'where to put them (default: a folder named after the claim)')
    .addHelpText('after', examples('claims photos CL-100001', 'claims photos CL-100001 --out ~/Desktop'))
    .action(
      action(async ({ api, show }, number: string, { out }: { out?: string }) => {
        const { claimNumber, files } = await api.get<ClaimDetails>(route`/claims/${number}`);
        const saved: string[] = [];
        for (const { id, fileName } of files) {
          const file = path.join(out ?? path.basename(claimNumber), path.basename(fileName));
          await mkdir(path.dirname(file), { recursive: true });
          await saveAs(file, api.download(route`/claims/${number}/files/${id}`));
          saved.push(file);
        }
        show(saved, saved.join('\n') || `${claimNumber} has no photos.`);
      }),
    );

  withFilters(claims.command('export').description('Write claims as CSV, for a spreadsheet'), 'all')
    .option('--out <file>', 'where to write it (default: standard output)')
    .addHelpText('after', examples('claims export --status approved --out to-pay.csv'))
    .action(
      action((context, options: Filters & { out?: string }) =>
        writeExport(context, context.api.download('/claims.csv', queryOf(options)), options.out),
      ),
    );
};
