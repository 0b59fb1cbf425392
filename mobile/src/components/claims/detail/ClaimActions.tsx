import { type Claim, isClaimOpen, mayAskReview, refusalOf } from '@warranty-garage/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PermissionNotice } from '@/components/claims/PermissionNotice';
import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useQueuedReplies, useUnansweredRequest } from '@/hooks/useClaimReplies';
import { useAuthorizationPhone, useContract } from '@/hooks/useContracts';
import { t } from '@/i18n';

const { detail, message } = t.claims;

/** The ways to reach staff. While a request is open, the hero has the Reply button. */
export function ClaimActions({ claim }: { claim: Claim }) {
  const { data: contract } = useContract(claim.contractId);
  const phone = useAuthorizationPhone(contract);
  const request = useUnansweredRequest(claim);
  const isReviewQueued = useQueuedReplies(claim).some((reply) => 'asksReview' in reply && reply.asksReview);
  const offersReview = mayAskReview(claim) && !isReviewQueued;
  const isUndecided = claim.status === 'submitted' || claim.status === 'in_review';
  const canWrite = isClaimOpen(claim) && !request;

  return (
    <>
      {isUndecided && <PermissionNotice contract={contract} />}
      {claim.events.at(-1)?.kind === 'review_request' && <Notice {...detail.reviewAsked} />}
      {!isClaimOpen(claim) && refusalOf(claim) && !claim.followUp && (
        <Notice title={detail.review} message={detail.reviewByPhone(claim.claimNumber)} />
      )}
      {(canWrite || !isUndecided) && (
        <Row wrap>
          {canWrite && (
            <View style={styles.action}>
              <Button
                icon="message"
                variant={offersReview ? 'primary' : 'secondary'}
                label={offersReview ? message.review : message.write}
                onPress={() => router.push(`/claim-message/${claim.id}`)}
              />
            </View>
          )}
          {!isUndecided && (
            <View style={styles.action}>
              <CallButton phone={phone} />
            </View>
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
