import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { showToast } from '@/components/ui/Toast';
import { useOpenQueuedDocument } from '@/hooks/useDocumentFiles';
import { errorMessage } from '@/services/api/errors';
import type { EntryOf } from '@/services/sync/queue';

/** An unsent document, which opens like any other. */
export function QueuedDocumentCard({ entry }: { entry: EntryOf<'document'> }) {
  const open = useOpenQueuedDocument();
  const onPress = () => void open(entry).catch((error: unknown) => showToast(errorMessage(error), 'bad'));
  return <QueuedItemCard entry={entry} onPress={onPress} />;
}
