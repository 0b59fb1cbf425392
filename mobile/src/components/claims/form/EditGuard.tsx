import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { LeaveGuard } from '@/components/ui/form/LeaveGuard';
import { useQueue } from '@/hooks/useQueue';
import type { RecordOf } from '@/services/sync/records';

function isChanged({ files, edit }: RecordOf<'claim'>): boolean {
  const ids = (list: typeof files) => list.map(({ id }) => id).join();
  return !!edit && (Object.keys(edit.typed).length > 0 || ids(edit.files) !== ids(files));
}

/** Leaving the form restores the claim as it was submitted, after a question if anything has changed. */
export function EditGuard({ claim, hasUnsavedChanges }: { claim: RecordOf<'claim'>; hasUnsavedChanges: boolean }) {
  const queue = useQueue();
  const navigation = useNavigation();
  const { id } = claim;
  const hasChanges = hasUnsavedChanges || isChanged(claim);

  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () => void queue.cancelEdit(id).catch(() => undefined));
  }, [navigation, queue, id, hasChanges]);

  return <LeaveGuard active={hasChanges} onDiscard={() => queue.cancelEdit(id)} />;
}
