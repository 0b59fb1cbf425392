import { changesCommand } from '../change-feed';
import type { CommandGroup } from '../frame';
import { contractImportCommand } from '../imports';
import { copyCommands } from './copies';
import { contractLookupCommands } from './lookups';
import { recordCommands } from './records';
import { contractList } from './views';

const GROUPS = [
  contractLookupCommands,
  recordCommands,
  copyCommands,
  contractImportCommand,
  changesCommand('contracts', contractList),
];

export const contractCommands: CommandGroup = (admin, action) => {
  const contracts = admin.command('contracts').description('Publish and look after contracts');
  for (const addCommands of GROUPS) addCommands(contracts, action);
};
