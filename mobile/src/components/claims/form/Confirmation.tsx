import type { Contract } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { Announcement } from '@/components/ui/Announcement';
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
import { ALREADY_RECEIVED, type RecordOf } from '@/services/sync/records';

import { ClaimHero } from '@/components/claims/detail/ClaimHero';
import { ClaimTimeline } from '@/components/claims/detail/ClaimTimeline';
import { PermissionNotice } from '@/components/claims/PermissionNotice';

interface Props {
  claim: EntryOf<'claim'> | RecordOf<'receipt'>;
  contract: Contract | null | undefined;
  eyebrow: string | undefined;
}

const words = t.claims.confirmation;

function Received({ claimNumber, isWaiting }: { claimNumber: string; isWaiting: boolean }) {
  return (
    <HeroCard tone="good" style={styles.hero}>
      <Announcement message={`${words.sent}\n${words.number} ${claimNumber}`} />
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
      {isWaiting && (
        <Text tone="muted" center>
          {t.claims.next.submitted}
        </Text>
      )}
    </HeroCard>
  );
}

function Unsent({ state, refusal }: EntryOf<'claim'>) {
  const { title, body } =
    refusal?.code === ALREADY_RECEIVED ? words.changesNotSent : words.unsent[state === 'editing' ? 'queued' : state];
  const refused = state === 'needs_attention';
  const tone = refused ? 'bad' : 'accent';
  return (
    <HeroCard tone={tone} style={styles.hero}>
      <Announcement message={title} />
      <IconTile name={refused ? 'error' : 'upload'} tone={tone} size={64} />
      <Text variant="title" role="heading" aria-level={2} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {body}
      </Text>
    </HeroCard>
  );
}

/** Follows a submitted claim from the queue to its number. */
export function Confirmation({ claim, contract, eyebrow }: Props) {
  const received = useKnownClaim(claim.kind === 'receipt' ? claim.claimId : null);
  const status = received?.status ?? 'submitted';

  function hero() {
    if (claim.kind === 'claim') return <Unsent {...claim} />;
    if (received && status !== 'submitted') return <ClaimHero claim={received} />;
    return <Received claimNumber={claim.claimNumber} isWaiting={!!received} />;
  }

  const footer =
    claim.kind === 'receipt' ? (
      <Button label={words.view} onPress={() => router.dismissTo(`/claims/${claim.claimId}`)} />
    ) : (
      <Button label={t.common.done} variant="secondary" onPress={() => goBack('/claims')} />
    );
  return (
    <Screen eyebrow={eyebrow} title={words.title} back="/claims" footer={footer}>
      <ScrollBody>
        <Column role="status">{hero()}</Column>
        {claim.kind === 'claim' && <QueuedItemCard entry={claim} isOnItsForm />}
        {(status === 'submitted' || status === 'in_review') && <PermissionNotice contract={contract} />}
        {received && <ClaimTimeline claim={received} newFrom={Infinity} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
