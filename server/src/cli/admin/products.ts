import type { Product, ProductHeading } from '@warranty-garage/domain';
import type { ResolvedProduct } from '@warranty-garage/domain/products/covered/look-up';

import { type CommandGroup, examples, readJsonFile, record, route, table } from './frame';

const pathOf = (code: string) => route`/products/${code}`;

const SET_BY_SERVER = ['id', 'code', 'revision', 'edition', 'table'];

const termsOf = (product: Product) =>
  Object.fromEntries(Object.entries(product).filter(([field]) => !SET_BY_SERVER.includes(field)));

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
        const terms = termsOf(await api.get<Product>(pathOf(code)));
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
        const unplaced = product.table?.unplaced.length;
        const hint = unplaced
          ? `\nUnplaced phrases: ${unplaced}. See them with \`products check ${product.code}\`.`
          : '';
        show(product, `${product.code} (${product.name}) is at revision ${product.revision}.${hint}`);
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
