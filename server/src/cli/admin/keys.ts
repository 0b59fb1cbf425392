import type { AdminKey, NewAdminKey } from '../../services/admin/keys';
import { type CommandGroup, examples, route, table } from './frame';

const statusOf = ({ revokedAt, disabledAt }: AdminKey) =>
  revokedAt ? 'revoked' : disabledAt ? 'unconfirmed' : 'active';

export const keyCommands: CommandGroup = (admin, action) => {
  const keys = admin.command('keys').description('Give each clerk a named key, and take it back');

  keys
    .command('list')
    .description('List the keys')
    .addHelpText('after', examples('keys list'))
    .action(
      action(async ({ api, show }) => {
        const list = await api.get<AdminKey[]>('/keys');
        show(
          list,
          table(list, {
            name: (k) => k.name,
            created: (k) => k.createdAt,
            revoked: (k) => k.revokedAt,
            status: statusOf,
          }),
        );
      }),
    );

  keys
    .command('create <name>')
    .description('Make a key. The audit trail shows its name beside every change made with it')
    .addHelpText('after', examples('keys create dana'))
    .action(
      action(async ({ api, show }, name: string) => {
        const made = await api.post<NewAdminKey>('/keys', { name });
        show(made, `The key for ${made.name} is shown only this once:\n\n  ADMIN_KEY=${made.key}`);
      }),
    );

  keys
    .command('confirm <names...>')
    .description('Turn keys back on after a restore. Leave out any that were revoked since the backup')
    .addHelpText('after', examples('keys confirm dana lee'))
    .action(
      action(async ({ api, show }, names: string[]) => {
        const confirmed: AdminKey[] = [];
        for (const name of names) confirmed.push(await api.post<AdminKey>(route`/keys/${name}/confirm`));
        show(confirmed, confirmed.map(({ name }) => `The key for ${name} works.`).join('\n'));
      }),
    );

  keys
    .command('revoke <name>')
    .description('Stop a key from working, at once')
    .addHelpText('after', examples('keys revoke dana'))
    .action(
      action(async ({ api, show }, name: string) => {
        const revoked = await api.delete<AdminKey>(route`/keys/${name}`);
        show(revoked, `The key for ${revoked.name} no longer works.`);
      }),
    );
};
