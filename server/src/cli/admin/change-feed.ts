import { type CommandGroup, examples } from './frame';
import { parseCount } from './frame/values';

/** `contracts changes` and `claims changes`, which keep another system up to date. */
export const changesCommand =
  <Item>(subject: 'contracts' | 'claims', list: (items: Item[]) => string): CommandGroup =>
  (group, action) => {
    group
      .command('changes')
      .description(`List the ${subject} that changed since a cursor. Repeat until the list is empty`)
      .option('--since <cursor>', 'the cursor of the last one that you handled (default: list them all)')
      .option('--limit <count>', 'how many to show, up to 1000', parseCount, 100)
      .addHelpText('after', examples(`${subject} changes --json`, `${subject} changes --since "$CURSOR" --json`))
      .action(
        action(async ({ api, show }, { since, limit }: { since?: string; limit: number }) => {
          const query = { since: since || undefined, limit };
          const page = await api.get<(Item & { cursor: string })[]>(`/changes/${subject}`, query);
          const cursor = page.at(-1)?.cursor;
          show(page, cursor ? `${list(page)}\n\nContinue with --since ${cursor}` : 'Nothing has changed.');
        }),
      );
  };
