import type { Command } from 'commander';

import { type AdminClient, adminClient } from './client';
import { type ConnectionOptions, findAccess } from './connection';
import { EXIT_CODES, type FailureKind, toFailure } from './failure';
import { printable, type Terminal } from './terminal';

/** The context of an admin command. */
export interface CommandContext {
  api: AdminClient;
  terminal: Terminal;
  /** Prints `data` under `--json`, and otherwise the text for people. */
  show: (data: unknown, forPeople: string) => void;
  /** Sets the exit code of a command that has printed its own result. */
  exitAs: (kind: FailureKind) => void;
}

/** Wraps a handler for `.action()`. It gets the command's context, then commander's arguments and options. */
export type Action = <Inputs extends unknown[]>(
  handler: (context: CommandContext, ...inputs: Inputs) => Promise<void>,
) => (this: Command, ...inputs: Inputs) => Promise<void>;

/** Adds one group of subcommands to `admin`. */
export type CommandGroup = (admin: Command, action: Action) => void;

export const actionOn =
  (terminal: Terminal): Action =>
  (handler) =>
    async function (...inputs) {
      let admin = this.parent;
      while (admin?.parent && admin.name() !== 'admin') admin = admin.parent;
      const options = admin?.opts<ConnectionOptions & { json?: boolean }>() ?? {};
      const show: CommandContext['show'] = (data, forPeople) =>
        void terminal.stdout.write(`${printable(options.json ? JSON.stringify(data, null, 2) : forPeople)}\n`);
      const exitAs: CommandContext['exitAs'] = (kind) => void (terminal.exitCode = EXIT_CODES[kind].code);
      try {
        await handler({ api: adminClient(findAccess(options, terminal.env)), terminal, show, exitAs }, ...inputs);
      } catch (error) {
        const { kind, message, body } = toFailure(error);
        if (options.json) show(body ?? { code: kind, detail: message }, message);
        terminal.stderr.write(`error: ${printable(message)}\n`);
        exitAs(kind);
      }
    };

/** For `.addHelpText('after', …)`. Each line is what follows `warranty-garage admin`. */
export const examples = (...lines: string[]): string =>
  `\nExamples:\n${lines.map((line) => `  warranty-garage admin ${line}`).join('\n')}`;
