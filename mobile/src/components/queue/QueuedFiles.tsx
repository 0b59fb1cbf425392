import { isPhoto } from '@warranty-garage/domain';
import { lazy, Suspense } from 'react';

import { Text } from '@/components/ui/Text';
import type { Message, QueuedFile } from '@/services/sync/records';

/** The Garage draws unsent items too, and its first download shouldn't carry the image library. */
const PhotoGrid = lazy(async () => {
  // A browser that went offline on its first visit can't fetch it, and the card must still show.
  const loaded = await import('@/components/claims/photos/PhotoGrid').catch(() => undefined);
  return { default: loaded?.PhotoGrid ?? (() => <></>) };
});

/** Thumbnails of an unsent item's photos, and the names of its other files. */
export function QueuedFiles({ files, documents = [] }: { files: QueuedFile[]; documents?: Message['documents'] }) {
  const photos = files.filter(({ mimeType }) => isPhoto(mimeType));
  const names = [
    ...files.filter((file) => !photos.includes(file)).map(({ name }) => name),
    ...documents.map(({ title }) => title),
  ];
  return (
    <>
      {photos.length > 0 && (
        <Suspense>
          <PhotoGrid small photos={photos} />
        </Suspense>
      )}
      {names.length > 0 && <Text variant="label">{names.join(', ')}</Text>}
    </>
  );
}
