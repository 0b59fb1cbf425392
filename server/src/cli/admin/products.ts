import type { Product, ProductHeading, ProductInput } from '@warranty-garage/domain';
import type { ResolvedProduct } from '@warranty-garage/domain/products/covered/look-up';

import type { RevisionMove, RevisionMoveResult } from '../../services/contracts/revision-moves';
import { type CommandGroup, examples, readJsonFile, record, route, table } from './frame';
import { count, parseCount } from './frame/values';

const pathOf = (code: string) => route`/products/${code}`;

/** What to say after publishing. */
function publishedText({ code, name, revision, table }: Product, catalog: ProductHeading[]): string {
  const unplaced = table?.unplaced.length;
  const revisedAt = catalog.find((product) => product.code === code)?.publishedAt ?? '';
  const tiers = catalog.flatMap((tier) => (tier.basedOn === code && tier.publishedAt < revisedAt ? tier.code : []));
  return [
    `${code} (${name}) is at revision ${revision}.`,
    unplaced ? `Unplaced phrases: ${unplaced}. See them with \`products check ${code}\`.` : [],
    tiers.length > 0 ? `To give its tiers this wording, publish them again: ${tiers.join(', ')}.` : [],
  ]
    .flat()
    .join('\n');
}

export const productCommands: CommandGroup = (admin, action) => {
  const products = admin
    .command('products')
    .description('Publish the terms of the products that contracts are sold under');

  products
    .command('list')
    .description('List the catalog')
    .addHelpText('after', examples('products list'))
    .action(
      action(async ({ api, show }) => {
        const list = await api.get<ProductHeading[]>('/products');
        show(
          list,
          table(list, {
            code: ({ code }) => code,
            name: ({ name }) => name,
            kind: ({ kind }) => kind,
            revision: ({ revision }) => revision,
            'based on': ({ basedOn }) => basedOn,
            published: ({ publishedAt }) => publishedAt,
          }),
        );
      }),
    );

  products
    .command('show <code>')
    .description('Print a product’s newest terms, as a file that `publish` takes')
    .addHelpText('after', examples('products show GOLD > gold.json'))
    .action(
      action(async ({ api, show }, code: string) => {
        const terms = await api.get<ProductInput>(route`/products/${code}/file`);
        show(terms, JSON.stringify(terms, null, 2));
      }),
    );

  products
    .command('publish <code> <file>')
    .description('Publish or revise a product from a JSON file. Contracts already sold keep their terms')
    .addHelpText('after', examples('products publish GOLD gold.json'))
    .action(
      action(async ({ api, show }, code: string, file: string) => {
        const product = await api.put<Product>(pathOf(code), await readJsonFile(file));
        show(product, publishedText(product, await api.get<ProductHeading[]>('/products')));
      }),
    );

  products
    .command('move-contracts <code> [numbers...]')
    .description('Give contracts a product’s newest terms, in place of those that they were sold under')
    .option('--all', 'every contract with this product or add-on, but for cancelled ones')
    .option('--from-revision <number>', 'only those that have this revision', parseCount)
    .option('--dry-run', 'count them, and change nothing')
    .addHelpText('after', examples('products move-contracts GOLD VSC-1042', 'products move-contracts GOLD --all'))
    .action(
      action(async ({ api, show }, code: string, contractNumbers: string[], options: Partial<RevisionMove>) => {
        const body = { ...options, contractNumbers };
        const result = await api.post<RevisionMoveResult>(route`/products/${code}/move-contracts`, body);
        const verb = result.dryRun ? 'that would move' : 'moved';
        show(result, `Contracts ${verb} to revision ${result.revision}: ${count(result.moved)}.`);
      }),
    );

  products
    .command('check <code>')
    .description('Show what “Is it covered?” makes of each part, and the phrases that it could not place')
    .addHelpText('after', examples('products check GOLD'))
    .action(
      action(async ({ api, show }, code: string) => {
        // Other commands start sooner without the parts catalog.
        const { checkReport, checkText } = await import('./product-check');
        const report = checkReport(await api.get<ResolvedProduct>(pathOf(code)));
        show(report, checkText(report));
      }),
    );

  products
    .command('ask <code> <questions...>')
    .description('Answer questions as the app would for a running contract')
    .addHelpText('after', examples('products ask GOLD "water pump" "can I use my own mechanic"'))
    .action(
      action(async ({ api, show }, code: string, questions: string[]) => {
        const { askProduct } = await import('@warranty-garage/domain/products/covered/ask');
        const product = await api.get<ResolvedProduct>(pathOf(code));
        const answers = questions.map((question) => askProduct(product, question));
        show(answers, answers.map((answer) => record(answer)).join('\n\n'));
      }),
    );
};
