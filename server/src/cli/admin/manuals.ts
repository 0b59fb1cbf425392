import { MANUAL_KINDS } from '@warranty-garage/domain/schemas';
import type { CatalogEntry, MakerPage, PublishedEntry } from '@warranty-garage/domain/manuals/catalog';
import { formatPageRanges } from '@warranty-garage/domain/manuals/page-ranges';
import type { Command } from 'commander';

import { type CommandGroup, examples, record, route, table } from './frame';
import { each } from './frame/values';
import { importManuals, INDEX_HELP, manualBody, type ManualFields } from './manual-import';
import { searchCommand } from './manual-search';

const STATES = {
  pending: 'being read',
  ready: 'yes',
  scanned: 'no: a scan',
  locked: 'no: locked with a password',
  damaged: 'no: damaged',
  too_large: 'no: too long or complex',
};

function searchable({ textState, pageCount, scannedPages, damagedPages = [] }: CatalogEntry): string {
  if (textState !== 'ready') return textState ? STATES[textState] : 'no: a link';
  const exceptions = [
    scannedPages && `${scannedPages} without text`,
    damagedPages.length > 0 && `damaged: ${formatPageRanges(damagedPages, pageCount)}`,
  ];
  return [STATES.ready, ...exceptions.filter(Boolean)].join('; ');
}

const COLUMNS = {
  id: (entry: CatalogEntry) => entry.id,
  for: ({ yearFrom, yearTo, make, model }: CatalogEntry) =>
    `${[...new Set([yearFrom, yearTo])].join('-')} ${make} ${model}`,
  title: (entry: CatalogEntry) => entry.title,
  kind: (entry: CatalogEntry) => entry.kind,
  language: (entry: CatalogEntry) => entry.language,
  pages: (entry: CatalogEntry) => entry.pageCount,
  searchable,
};

const describe = (entry: PublishedEntry) =>
  record({
    outcome: entry.outcome,
    ...Object.fromEntries(Object.entries(COLUMNS).map(([label, cell]) => [label, cell(entry)])),
    link: entry.url,
  });

/** `--url` is taken: it is the server's address. */
const withFields = (command: Command) =>
  command
    .option('--make <make>', 'such as Toyota')
    .option('--model <model>', 'without a trim, such as Camry')
    .option('--year-from <year>', 'the first model year')
    .option('--year-to <year>', 'the last model year, if not the same')
    .option('--title <title>', 'what owners see')
    .option('--kind <kind>', MANUAL_KINDS.join(', '))
    .option('--language <code>', 'such as en or fr-CA')
    .option('--file <pdf>', 'a PDF of up to 200 MB')
    .option('--link <address>', 'an http or https link, in place of a file');

const catalogCommands: CommandGroup = (manuals, action) => {
  manuals
    .command('list')
    .description('List the catalog, and whether each manual can be searched')
    .option('--make <make>', 'only this make')
    .addHelpText('after', examples('manuals list --make Toyota'))
    .action(
      action(async ({ api, show }, { make }: { make?: string }) => {
        const entries = await api.get<CatalogEntry[]>('/manuals', { make });
        show(entries, table(entries, COLUMNS));
      }),
    );

  withFields(manuals.command('add'))
    .description('Add a manual. The same make, model, years, language and title again updates it')
    .addHelpText(
      'after',
      examples('manuals add --make Toyota --model Camry --year-from 2018 --title "Owner’s Manual" --file camry.pdf'),
    )
    .action(
      action(async ({ api, show }, fields: ManualFields) => {
        const entry = await api.post<PublishedEntry>('/manuals', await manualBody(fields));
        show(entry, describe(entry));
      }),
    );

  manuals
    .command('import <folder>')
    .description('Add every manual in a folder’s index.csv or index.xlsx. Safe to run again')
    .option('--column <name=heading>', 'name a heading that is not recognized; repeat for each', each(String))
    .option('--headings <list>', 'the headings of an index that has none, with commas between')
    .option('--sheet <name>', 'the sheet to read, if several could be meant')
    .option('--encoding <name>', 'the index’s encoding, such as windows-1252, if it is detected wrongly')
    .addHelpText('after', INDEX_HELP + examples('manuals import ./manuals', 'manuals import ./manuals/toyota.xlsx'))
    .action(action(importManuals));

  withFields(manuals.command('correct <id>'))
    .description('Change a manual’s details, or replace its file or link')
    .addHelpText('after', examples('manuals correct <id> --year-to 2024'))
    .action(
      action(async ({ api, show }, id: string, fields: ManualFields) => {
        const entry = await api.patch<PublishedEntry>(route`/manuals/${id}`, await manualBody(fields));
        show(entry, describe(entry));
      }),
    );

  manuals
    .command('remove <id>')
    .description('Remove a manual, with its PDF')
    .addHelpText('after', examples('manuals remove <id>'))
    .action(
      action(async ({ api, show }, id: string) => {
        await api.delete(route`/manuals/${id}`);
        show({ id, removed: true }, 'Removed.');
      }),
    );
};

const makerCommands: CommandGroup = (manuals, action) => {
  const makers = manuals
    .command('makers')
    .description('Correct the makers’ own pages, offered when there is no manual');
  const pathOf = (make: string) => route`/maker-pages/${make}`;

  makers
    .command('list')
    .description('List the pages in use')
    .addHelpText('after', examples('manuals makers list'))
    .action(
      action(async ({ api, show }) => {
        const pages = await api.get<MakerPage[]>('/maker-pages');
        show(pages, table(pages, { make: (p) => p.make, source: (p) => p.source, page: (p) => p.url ?? 'hidden' }));
      }),
    );

  makers
    .command('set <make> <link>')
    .description('Set a make’s page. The link "none" hides it')
    .addHelpText('after', examples('manuals makers set Yamaha https://example.com/manuals'))
    .action(
      action(async ({ api, show }, make: string, link: string) => {
        const page = await api.put<MakerPage>(pathOf(make), { url: link === 'none' ? null : link });
        show(page, `${page.make}: ${page.url ?? 'hidden'}`);
      }),
    );

  makers
    .command('restore <make>')
    .description('Go back to the bundled page')
    .addHelpText('after', examples('manuals makers restore Toyota'))
    .action(
      action(async ({ api, show }, make: string) => {
        await api.delete(pathOf(make));
        show({ make, restored: true }, `Your correction for ${make} is gone.`);
      }),
    );
};

export const manualCommands: CommandGroup = (admin, action) => {
  const manuals = admin.command('manuals').description('Fill the catalog of manuals');
  catalogCommands(manuals, action);
  searchCommand(manuals, action);
  makerCommands(manuals, action);
};
