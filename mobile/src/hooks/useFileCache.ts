import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountProvider';
import { type FileCache, fileCacheOf, type CacheState } from '@/services/file-cache/file-cache';
import { cacheKey, type RemoteFile } from '@/services/file-cache/remote-file';

const ABSENT: CacheState = { status: 'absent' };

export const useFileCache = (): FileCache => fileCacheOf(useAccount());

/** Whether a file is on this phone, or how far its download has come. */
export function useCacheState(file: RemoteFile | null): CacheState {
  const { states } = useFileCache();
  const name = file ? cacheKey(file) : '';
  return useStore(states, (byName) => byName[name] ?? ABSENT);
}
