import { type Claim, denialOf } from '@warranty-garage/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { CallButton } from '@/components/ui/CallButton';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useUnreadEvents } from '@/hooks/useClaims';
import { useAuthorizationPhone, useContract } from '@/hooks/useContracts';
import { t } from '@/i18n';

import { PermissionNotice } from '@/components/claims/PermissionNotice';
import { ClaimFacts } from './ClaimFacts';
import { ClaimFiles } from './ClaimFiles';
import { ClaimHero } from './ClaimHero';
import { ClaimTimeline } from './ClaimTimeline';

const words = t.claims.detail;

/** Mount it once the seen marks have loaded: what was news on arrival stays marked for this visit. */
export function ClaimDetail({ claim }: { claim: Claim }) {
  const { data: contract } = useContract(claim.contractId);
  const phone = useAuthorizationPhone(contract);
  const { eventsSeen, markSeen } = useUnreadEvents();
  const [newFrom] = useState(eventsSeen(claim));
  useFocusEffect(useCallback(() => markSeen(claim), [markSeen, claim]));

  const isUndecided = claim.status === 'submitted' || claim.status === 'in_review';
  return (
    <>
      <ClaimHero claim={claim} />
      {isUndecided && <PermissionNotice contract={contract} />}
      {denialOf(claim) && (
        <Notice title={words.review} message={words.reviewBody(claim.claimNumber)}>
          <CallButton compact variant="primary" phone={phone} />
        </Notice>
      )}
      <ClaimTimeline claim={claim} newFrom={newFrom} />
      <ClaimFiles claim={claim} />
      <Section title={words.details} icon="claim">
        <ClaimFacts claim={claim} />
      </Section>
    </>
  );
}
