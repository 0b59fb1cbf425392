import type { Claim } from '@warranty-garage/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { ClaimRow } from '@/components/claims/ClaimRow';
import { Section } from '@/components/ui/Section';
import { useUnreadEvents } from '@/hooks/useClaims';
import { useDrafts, useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';

import { ClaimActions } from './ClaimActions';
import { ClaimBillCard } from './ClaimBillCard';
import { ClaimFacts } from './ClaimFacts';
import { ClaimFiles } from './ClaimFiles';
import { ClaimHero } from './ClaimHero';
import { ClaimTimeline } from './ClaimTimeline';
import { LinkedClaims } from './LinkedClaims';

/** Mount it once the read marks have loaded: what was unread on arrival stays marked for this visit. */
export function ClaimDetail({ claim }: { claim: Claim }) {
  const { eventsSeen, markSeen } = useUnreadEvents();
  const [newFrom] = useState(eventsSeen(claim));
  useFocusEffect(useCallback(() => markSeen(claim), [markSeen, claim]));
  const unsent = [...useQueued('claim_message'), ...useDrafts()].filter(({ claimId }) => claimId === claim.id);

  return (
    <>
      <ClaimHero claim={claim} />
      {unsent.map((message) => (
        <ClaimRow key={message.id} row={message} />
      ))}
      <LinkedClaims claim={claim} />
      <ClaimBillCard claim={claim} />
      <ClaimActions claim={claim} />
      <ClaimTimeline claim={claim} newFrom={newFrom} />
      <ClaimFiles claim={claim} />
      <Section title={t.claims.detail.details} icon="claim">
        <ClaimFacts claim={claim} />
      </Section>
    </>
  );
}
