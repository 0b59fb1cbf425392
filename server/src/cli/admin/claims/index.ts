import type { CommandGroup } from '../frame';
import { claimImportCommand } from '../imports';
import { claimChangeCommands } from './changes';
import { claimLookupCommands } from './lookups';

export const claimCommands: CommandGroup = (admin, action) => {
  const claims = admin.command('claims').description('Work the claims desk');
  for (const addCommands of [claimLookupCommands, claimChangeCommands, claimImportCommand]) addCommands(claims, action);
};
