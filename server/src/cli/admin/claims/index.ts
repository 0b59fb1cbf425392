import { changesCommand } from '../change-feed';
import type { CommandGroup } from '../frame';
import { claimImportCommand } from '../imports';
import { claimChangeCommands } from './changes';
import { claimLookupCommands } from './lookups';
import { claimList } from './views';

const GROUPS = [claimLookupCommands, claimChangeCommands, claimImportCommand, changesCommand('claims', claimList)];

export const claimCommands: CommandGroup = (admin, action) => {
  const claims = admin.command('claims').description('Work the claims desk');
  for (const addCommands of GROUPS) addCommands(claims, action);
};
