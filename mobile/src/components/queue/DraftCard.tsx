import { router } from 'expo-router';

import { PhotoGrid } from '@/components/claims/photos/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { RecordOf } from '@/services/sync/records';

import { DiscardButton } from './DiscardButton';
import { claimFormOf } from './status-styles';

const words = t.queue.draft;

/** Listed with the claims, so that nobody takes a claim that they only began for one that was sent. */
export function DraftCard({ draft }: { draft: RecordOf<'draft'> }) {
  const { id, typed, files } = draft;
  return (
    <ListCard
      icon="claim"
      tone="neutral"
      title={t.queue.claim}
      subtitle={words.unfinished}
      trailing={<Chip label={words.chip} icon="edit" />}
    >
      {typed.description ? <Text numberOfLines={2}>{typed.description}</Text> : null}
      {files.length > 0 && <PhotoGrid small photos={files} />}
      <Row wrap gap="xs">
        <Button compact label={words.resume} onPress={() => router.push(claimFormOf(draft))} />
        <DiscardButton id={id} warning={t.claims.form.confirmStartOver.message} />
      </Row>
    </ListCard>
  );
}
