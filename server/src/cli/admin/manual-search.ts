import type { ManualText } from '@warranty-garage/domain';

import { type CommandGroup, examples, route, table } from './frame';

const MAX_HITS = 10;
const HITS_IN_TABLE = 3;

export const searchCommand: CommandGroup = (manuals, action) => {
  manuals
    .command('search <id> <question...>')
    .description('Search a manual as the app does. Put each question in quotes')
    .addHelpText('after', examples('manuals search <id> "check engine light" "how much can I tow"'))
    .action(
      action(async ({ api, show }, id: string, questions: string[]) => {
        const { indexManuals } = await import('@warranty-garage/domain/manuals/search/manual-index');
        const { search } = await indexManuals(new Map([[id, await api.get<ManualText>(route`/manuals/${id}/text`)]]));
        const answers = questions.map((question) => ({
          question,
          hits: search(question.trim(), MAX_HITS).hits.map(({ page, section }) => ({ page, section })),
        }));
        const rows = answers.flatMap(({ question, hits }) =>
          (hits.length > 0 ? hits.slice(0, HITS_IN_TABLE) : [{ page: null, section: 'Nothing found' }]).map((hit) => ({
            question,
            ...hit,
          })),
        );
        show(
          answers,
          table(rows, { question: (row) => row.question, page: (row) => row.page, section: (row) => row.section }),
        );
      }),
    );
};
