import { Command, CommanderError } from 'commander';

import { accountCommands } from './accounts';
import { auditCommands } from './audit';
import { claimCommands } from './claims';
import { contractCommands } from './contracts';
import { actionOn, type CommandGroup, examples } from './frame/action';
import { EXIT_CODES } from './frame/failure';
import type { Terminal } from './frame/terminal';
import { keyCommands } from './keys';
import { manualCommands } from './manuals';
import { productCommands } from './products';
import { termsCommands } from './terms';

const GROUPS: CommandGroup[] = [
  claimCommands,
  contractCommands,
  productCommands,
  manualCommands,
  termsCommands,
  accountCommands,
  keyCommands,
  auditCommands,
];

const HELP = `
On the server's own machine the address and key are found in DATA_DIR
(./data, else ./data-sandbox).
${examples('claims list --status submitted', 'contracts import register.xlsx --dry-run', 'claims approve --help')}

Exit codes:
  0  done
${Object.values(EXIT_CODES)
  .map(({ code, meaning }) => `  ${code}  ${meaning}`)
  .join('\n')}`;

export function adminCommand(terminal: Terminal = process): Command {
  const admin = new Command('admin')
    .description('Run the back office: contracts, claims, products, manuals and keys')
    .option('--url <address>', 'the server’s address (or set ADMIN_URL)')
    .option('--key <key>', 'your admin key (or set ADMIN_KEY, which keeps it out of the shell’s history)')
    .option('--sandbox', 'use the sandbox on this machine, even if there is a ./data folder')
    .option('--json', 'print JSON, for scripts')
    .addHelpText('after', HELP)
    .configureHelp({ showGlobalOptions: true })
    .showHelpAfterError('Add --help to see the options and examples.')
    .configureOutput({
      writeOut: (text) => terminal.stdout.write(text),
      writeErr: (text) => terminal.stderr.write(text),
    })
    .exitOverride(({ exitCode, code, message }) => {
      const ours = exitCode === 0 ? 0 : EXIT_CODES.usage.code;
      if (terminal === process) process.exit(ours);
      throw new CommanderError(ours, code, message);
    });
  for (const addCommands of GROUPS) addCommands(admin, actionOn(terminal));
  return admin;
}
