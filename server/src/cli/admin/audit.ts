import type { AuditEntry } from '../../services/admin/audit';
import { type CommandGroup, examples, table } from './frame';
import { moment, parseCount } from './frame/values';

const summary = ({ details }: AuditEntry) =>
  Object.entries(details)
    .map(([field, value]) => `${field}=${JSON.stringify(value)}`)
    .join(' ');

export const auditCommands: CommandGroup = (admin, action) => {
  admin
    .command('audit [target]')
    .description('Show who changed what, newest first')
    .option('--by <name>', 'only the changes made with this key')
    .option('--limit <count>', 'how many to show, up to 1000', parseCount, 50)
    .option('--before <id>', 'continue below this entry (ids are in --json)')
    .addHelpText('after', examples('audit', 'audit CL-100001', 'audit --by dana --limit 200'))
    .action(
      action(
        async ({ api, show }, target: string | undefined, options: { by?: string; limit: number; before?: string }) => {
          const { by: actor, limit, before } = options;
          const entries = await api.get<AuditEntry[]>('/audit', { target, actor, limit, before });
          show(
            entries,
            table(entries, {
              when: (e) => moment(e.at),
              who: (e) => e.actor,
              action: (e) => e.action,
              target: (e) => e.target,
              details: summary,
            }),
          );
        },
      ),
    );
};
