import type { ContractNotice } from '@warranty-garage/domain';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { CallButton } from '@/components/ui/CallButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDismissNotice } from '@/hooks/useContracts';
import { useFormat } from '@/hooks/useFormat';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';
import { noticeText } from '@/lib/contract-text';
import { errorMessage } from '@/services/api/errors';

/** Stands in for a contract that is on hold, or that staff have taken from this account. */
export function ContractNoticeCard({ notice }: { notice: ContractNotice }) {
  const words = t.contracts.notices;
  const phone = useDeployment()?.administratorPhone;
  const { mutateAsync, isPending } = useDismissNotice();
  const isHeld = notice.reason === 'on_hold';
  const dismiss = () =>
    mutateAsync(notice.contractId).then(
      () => router.dismissTo('/contracts'),
      (error) => showToast(errorMessage(error), 'bad'),
    );
  return (
    <ListCard
      icon={isHeld ? 'locked' : 'switch'}
      tone={isHeld ? 'warning' : 'neutral'}
      title={notice.productName}
      subtitle={notice.contractNumber}
    >
      <Column gap="none">
        <Text variant="label" tone={isHeld ? 'warning' : 'text'}>
          {noticeText(notice, useFormat())}
        </Text>
        <Text variant="caption">{words[notice.reason].body}</Text>
      </Column>
      <Row wrap>
        <CallButton compact phone={phone} label={t.contracts.call} />
        {!isHeld && <Button compact variant="plain" label={words.dismiss} busy={isPending} onPress={dismiss} />}
      </Row>
    </ListCard>
  );
}
