import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountProvider';
import type { RemoteFile } from '@/services/file-cache/remote-file';
import { queuedFileUri } from '@/services/sync/device/disk';
import type { QueuedFile } from '@/services/sync/records';

import { useFileCache } from './useFileCache';

export type Photo = QueuedFile | RemoteFile;

/** Where to draw a photo from, whether it is in the queue or on the server. Once shown, it also shows offline. */
export function usePhotoUri(photo: Photo) {
  const account = useAccount();
  const fileCache = useFileCache();
  return useQuery({
    queryKey: ['photo-uri', photo.id],
    queryFn: async () => ('kind' in photo ? (await fileCache.local(photo)).uri : queuedFileUri(account.id, photo)),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    meta: { persist: false },
  });
}
