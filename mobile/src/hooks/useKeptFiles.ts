import { useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountProvider';
import { type KeptFiles, keptFilesOf, type KeptState } from '@/services/kept/kept-files';
import { keptName, type RemoteFile } from '@/services/kept/remote-file';

const ABSENT: KeptState = { status: 'absent' };

export const useKeptFiles = (): KeptFiles => keptFilesOf(useAccount());

/** Whether a file is on this phone, or how far its download has come. */
export function useKeptState(file: RemoteFile | null): KeptState {
  const { states } = useKeptFiles();
  const name = file ? keptName(file) : '';
  return useSyncExternalStore(states.subscribe, () => states.get()[name] ?? ABSENT);
}
