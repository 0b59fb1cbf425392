#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../../package.json';
import { adminCommand } from './admin';
import { reportFailure } from './failure';
import type { ModeOption } from './serve';

const program = new Command('warranty-garage')
  .description('The server of the Warranty Garage app, and its back office. Settings are environment variables.')
  .version(version)
  .showHelpAfterError()
  .hook('preSubcommand', (_program, command) => {
    // Keeps documents and password hashes private, even in a folder that others may read.
    if (command.name() !== 'admin') process.umask(0o077);
  });

// Each action loads its own code, so that `admin` and `--help` start quickly.
program
  .command('serve')
  .description('run the API, the sign-in pages and the web app on one port')
  .option('--sandbox', 'add simulated vehicles and sample contracts')
  .action(async (options: ModeOption) => (await import('./serve')).serve(options));

function dataCommand(name: 'backup' | 'restore' | 'restored' | 'move', description: string) {
  const command = program.command(name).description(description).option('--sandbox', 'work on the sandbox’s data');
  return command.action(async () => {
    const { readSettings } = await import('../core/settings');
    const settings = readSettings(process.env, command.opts<ModeOption>().sandbox ? 'sandbox' : 'production');
    await (await import('./data'))[name](settings, String(command.args[0]));
  });
}

dataCommand('backup', 'copy the database and files into a new folder; the server may keep running').argument(
  '<folder>',
);
dataCommand('restore', 'copy a backup into an empty DATA_DIR, or an empty DATABASE_URL').argument('<folder>');
dataCommand('restored', 'after a point-in-time or disk restore, keep old claim numbers and keys from being reused');
dataCommand('move', 'copy DATA_DIR’s SQLite database to DATABASE_URL, and its files to S3_BUCKET if that is set');

program.addCommand(adminCommand());

await program.parseAsync().catch(reportFailure);
