import type { Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { goBack, Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useKnownClaim } from '@/hooks/useClaims';
import { t } from '@/i18n';
import type { EntryOf } from '@/services/sync/queue';
import type { RecordOf } from '@/services/sync/records';

import { ClaimTimeline } from '@/components/claims/detail/ClaimTimeline';
import { PermissionNotice } from '@/components/claims/PermissionNotice';

interface Props {
  claim: EntryOf<'claim'> | RecordOf<'receipt'>;
  contract: Contract | null | undefined;
  eyebrow: string | undefined;
  onEdit: () => void;
}

const words = t.claims.confirmation;

function Received({ claimNumber }: { claimNumber: string }) {
  return (
    <HeroCard tone="good" style={styles.hero}>
      <IconTile name="good" tone="good" size={64} />
      <Text variant="title" role="heading" aria-level={2} center>
        {words.sent}
      </Text>
      <Column gap="none" align="center">
        <Text variant="caption">{words.number}</Text>
        <Text variant="display" tone="accent" selectable>
          {claimNumber}
        </Text>
      </Column>
      <Text tone="muted" center>
        {t.claims.next.submitted}
      </Text>
    </HeroCard>
  );
}

function OnThePhone({ state }: EntryOf<'claim'>) {
  const refused = state === 'needs_attention';
  const tone = refused ? 'bad' : 'accent';
  return (
    <HeroCard tone={tone} style={styles.hero}>
      <IconTile name={refused ? 'error' : 'upload'} tone={tone} size={64} />
      <Text variant="title" role="heading" aria-level={2} center>
        {words.unsent[state].title}
      </Text>
      <Text tone="muted" center>
        {words.unsent[state].body}
      </Text>
    </HeroCard>
  );
}

/** Follows a submitted claim from the queue to its number. */
export function Confirmation({ claim, contract, eyebrow, onEdit }: Props) {
  const received = useKnownClaim(claim.kind === 'receipt' ? claim.claimId : null);
  const footer =
    claim.kind === 'receipt' ? (
      <Button label={words.view} onPress={() => router.dismissTo(`/claims/${claim.claimId}`)} />
    ) : (
      <Button label={t.common.done} variant="secondary" onPress={() => goBack('/claims')} />
    );
  return (
    <Screen eyebrow={eyebrow} title={words.title} back="/claims" footer={footer}>
      <ScrollBody>
        <Column aria-live="polite">
          {claim.kind === 'receipt' ? <Received {...claim} /> : <OnThePhone {...claim} />}
        </Column>
        {claim.kind === 'claim' && <QueuedItemCard entry={claim} onEdit={onEdit} />}
        <PermissionNotice contract={contract} />
        {received && <ClaimTimeline claim={received} newFrom={Infinity} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
