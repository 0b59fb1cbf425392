import type { CommandGroup } from '../frame';
import { claimChangeCommands } from './changes';
import { claimLookupCommands } from './lookups';

export const claimCommands: CommandGroup = (admin, action) => {
  const claims = admin.command('claims').description('Work the claims desk');
  for (const addCommands of [claimLookupCommands, claimChangeCommands]) addCommands(claims, action);
};
