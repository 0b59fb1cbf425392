import { type CommandGroup, examples } from './frame';
import { moment } from './frame/values';

export const accountCommands: CommandGroup = (admin, action) => {
  admin
    .command('accounts')
    .description('Help an owner back into their account')
    .command('reset-password <email>')
    .description('Make a link that sets a new password. Check who is asking first')
    .addHelpText('after', examples('accounts reset-password ana@example.com'))
    .action(
      action(async ({ api, show }, email: string) => {
        const reset = await api.post<{ url: string; expiresAt: string }>('/password-resets', { email });
        show(reset, `Give this link to ${email}. It works until ${moment(reset.expiresAt)}.\n\n  ${reset.url}`);
      }),
    );
};
