import { lazy, Suspense } from 'react';

import type { QueuedFile } from '@/services/sync/records';

/** The Garage draws unsent items too, and its first download shouldn't carry the image library. */
const PhotoGrid = lazy(async () => {
  // A browser that went offline on its first visit can't fetch it, and the card must still show.
  const loaded = await import('@/components/claims/photos/PhotoGrid').catch(() => undefined);
  return { default: loaded?.PhotoGrid ?? (() => <></>) };
});

export function QueuedPhotos({ files }: { files: QueuedFile[] }) {
  if (files.length === 0) return null;
  return (
    <Suspense>
      <PhotoGrid small photos={files} />
    </Suspense>
  );
}
