#!/usr/bin/env node
import { Command } from 'commander';

import { version } from '../../../package.json';
import { adminCommand } from './admin';
import { reportFailure } from './failure';

const program = new Command('warranty-garage')
  .description('The server of the Warranty Garage app, and its back office. Settings are environment variables.')
  .version(version)
  .showHelpAfterError();

// Each action loads its own code, so that `admin` and `--help` start quickly.
program
  .command('serve')
  .description('run the API, the sign-in pages and the web app on one port')
  .option('--sandbox', 'add simulated vehicles and sample contracts')
  .action(async (options: { sandbox?: true }) => (await import('./serve')).serve(options));

program.addCommand(adminCommand());

await program.parseAsync().catch(reportFailure);
