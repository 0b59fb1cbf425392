import type { MakeTerms } from '../../services/warranty/terms-table';
import { type CommandGroup, examples, readJsonFile, route } from './frame';

const pathOf = (make: string) => route`/factory-terms/${make}`;

export const termsCommands: CommandGroup = (admin, action) => {
  const terms = admin.command('terms').description('Correct the factory warranty terms that prefill a make');

  terms
    .command('show <make>')
    .description('Print the rows in use, as a file that `replace` takes')
    .addHelpText('after', examples('terms show Toyota > toyota.json'))
    .action(
      action(async ({ api, show }, make: string) => {
        const current = await api.get<MakeTerms>(pathOf(make));
        show(current, JSON.stringify(current, null, 2));
      }),
    );

  terms
    .command('replace <make> <file>')
    .description('Replace all of a make’s rows. Owners’ own edits stay')
    .addHelpText('after', examples('terms replace Toyota toyota.json'))
    .action(
      action(async ({ api, show }, make: string, file: string) => {
        const saved = await api.put<MakeTerms>(pathOf(make), await readJsonFile(file));
        show(saved, `${make} now uses your rows (${saved.terms.length}).`);
      }),
    );

  terms
    .command('restore <make>')
    .description('Go back to the bundled rows')
    .addHelpText('after', examples('terms restore Toyota'))
    .action(
      action(async ({ api, show }, make: string) => {
        const bundled = await api.delete<MakeTerms>(pathOf(make));
        show(bundled, `${make} now uses the bundled rows (${bundled.terms.length}).`);
      }),
    );
};
