import type { CommandGroup } from '../frame';
import { contractImportCommand } from '../imports';
import { copyCommands } from './copies';
import { recordCommands } from './records';

export const contractCommands: CommandGroup = (admin, action) => {
  const contracts = admin.command('contracts').description('Publish and look after contracts');
  for (const addCommands of [recordCommands, copyCommands, contractImportCommand]) addCommands(contracts, action);
};
