import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { space } from '@/constants/theme';
import { useQueue } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.queue;

/** Sits at the end of a card's row of actions, and asks first. */
export function DiscardButton({ id, warning }: { id: string; warning: string }) {
  const queue = useQueue();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact variant="plainDanger" label={words.discard} style={styles.end} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        visible={asking}
        title={words.confirmDiscard.title}
        message={warning}
        confirmLabel={words.discard}
        cancelLabel={words.confirmDiscard.keep}
        onConfirm={() => queue.discard(id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ end: { marginLeft: 'auto', marginRight: -space.gap, alignSelf: 'center' } });
