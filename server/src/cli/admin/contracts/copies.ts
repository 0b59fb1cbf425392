import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { AdminContract } from '@warranty-garage/domain';
import { contractKey } from '@warranty-garage/domain/schemas';

import { type CommandGroup, type CommandContext, examples, Failure, fileForm, route, table } from '../frame';
import { saveAs } from '../frame/download';
import { toFailure } from '../frame/failure';
import { count } from '../frame/values';

const PDF = /\.pdf$/i;

const attach = async ({ api }: CommandContext, number: string, file: string) =>
  api.put<AdminContract>(route`/contracts/${number}/copy`, await fileForm(file));

const numberOf = (file: string) => path.basename(file).replace(PDF, '');

/** Why a file was left out, or null. Trouble with the server or the key would be the same for every file, so it throws. */
async function tryToAttach(context: CommandContext, file: string): Promise<string | null> {
  try {
    await attach(context, numberOf(file), file);
    return null;
  } catch (error) {
    const { kind, message } = toFailure(error);
    if (kind === 'server' || kind === 'key') throw error;
    return message;
  }
}

async function attachFolder(context: CommandContext, folder: string): Promise<void> {
  // macOS leaves a "._" twin beside each file on shared drives.
  const files = (await readdir(folder, { recursive: true }))
    .filter((file) => PDF.test(file) && !path.basename(file).startsWith('.'))
    .sort();
  if (files.length === 0) throw new Failure('usage', `${folder} holds no PDF files.`);
  const uses = new Map<string, number>();
  for (const key of files.map((file) => contractKey(numberOf(file)))) uses.set(key, (uses.get(key) ?? 0) + 1);

  const attached: string[] = [];
  const skipped: { file: string; reason: string }[] = [];
  for (const file of files) {
    const isOnlyOne = uses.get(contractKey(numberOf(file))) === 1;
    const reason = isOnlyOne
      ? await tryToAttach(context, path.join(folder, file))
      : 'Another file has the same number.';
    if (reason) skipped.push({ file, reason });
    else attached.push(file);
  }
  const reasons = table(skipped, { skipped: (s) => s.file, reason: (s) => s.reason }, '');
  context.show(
    { attached, skipped },
    `Attached ${count(attached.length)} of ${count(files.length)}.\n\n${reasons}`.trim(),
  );
  if (skipped.length > 0) context.exitAs(attached.length > 0 ? 'partial' : 'refused');
}

export const copyCommands: CommandGroup = (contracts, action) => {
  contracts
    .command('attach <number> <pdf>')
    .description('Attach a contract’s signed copy, or replace it')
    .addHelpText('after', examples('contracts attach VSC-1042 scan.pdf'))
    .action(
      action(async (context, number: string, file: string) => {
        const contract = await attach(context, number, file);
        context.show(contract, `${contract.contractNumber} has its copy.`);
      }),
    );

  contracts
    .command('attach-folder <folder>')
    .description('Attach every PDF in a folder and its subfolders, each named after its contract: VSC-1042.pdf')
    .addHelpText('after', examples('contracts attach-folder ./signed'))
    .action(action((context, folder: string) => attachFolder(context, folder)));

  contracts
    .command('copy <number>')
    .description('Download a contract’s signed copy')
    .requiredOption('--out <file>', 'where to put it')
    .addHelpText('after', examples('contracts copy VSC-1042 --out copy.pdf'))
    .action(
      action(async ({ api, show }, number: string, { out }: { out: string }) => {
        await saveAs(out, api.download(route`/contracts/${number}/copy`));
        show({ file: out }, `Saved ${out}.`);
      }),
    );
};
