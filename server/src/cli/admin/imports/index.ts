import { DISTANCE_UNITS } from '@warranty-garage/domain';
import { type Command, Option } from 'commander';

import { DATE_ORDERS, DECIMAL_MARKS, MILEAGE_KINDS } from '../../../services/imports/options';
import { type CommandGroup, examples } from '../frame';
import { each } from '../frame/values';
import { importFile } from './send';

const choice = (flags: string, description: string, choices: readonly string[]) =>
  new Option(flags, description).choices(choices);

const importCommand = (subject: Command, description: string) =>
  subject
    .command('import <file>')
    .description(description)
    .option('--dry-run', 'check and count, and write nothing')
    .option('--skip-bad-rows', 'write the good rows even if others are bad')
    .option('--overwrite', 'let the file undo later changes, such as a transfer or a correction')
    .option('--column <name=heading>', 'name a heading that is not recognized; repeat for each', each(String))
    .option('--ignore <heading>', 'leave out a column; repeat for each', each(String))
    .option('--headings <list>', 'the headings of a file that has none, with commas between')
    .option('--sheet <name>', 'the sheet to read, if several could be meant')
    .option('--encoding <name>', 'such as utf-8, windows-1252 or macintosh, if it is not detected')
    .addOption(choice('--decimal <mark>', 'the mark before decimals, if the file doesn’t show it', DECIMAL_MARKS));

export const contractImportCommand: CommandGroup = (contracts, action) => {
  importCommand(contracts, 'Add and change contracts from a CSV or XLSX file')
    .addOption(choice('--date-order <order>', 'how to read 03/07/2025, if the file doesn’t show it', DATE_ORDERS))
    .addOption(choice('--distance-unit <unit>', 'for distances whose heading names no unit', DISTANCE_UNITS))
    .addOption(choice('--mileage <kind>', 'how a column such as coverage_miles counts', MILEAGE_KINDS))
    .option('--revive', 'let the file put cancelled contracts back in force')
    .addHelpText(
      'after',
      examples(
        'contracts import register.xlsx --dry-run',
        'contracts import register.csv --date-order mdy --distance-unit mi',
        'contracts import dealer.csv --column "contract_number=Ref" --skip-bad-rows',
      ),
    )
    .action(action((context, file: string, options: object) => importFile(context, 'contracts', file, options)));
};

export const claimImportCommand: CommandGroup = (claims, action) => {
  importCommand(claims, 'Update claims from a CSV or XLSX file')
    .option('--over-limit', 'let the file take claims past their caps')
    .addHelpText(
      'after',
      examples('claims import payments.xlsx --dry-run', 'claims import run.csv --column "message=Notes"'),
    )
    .action(action((context, file: string, options: object) => importFile(context, 'claims', file, options)));
};
