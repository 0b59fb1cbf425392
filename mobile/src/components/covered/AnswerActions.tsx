import { type Asset, authorizationLine } from '@warranty-garage/domain';
import { type ContractAnswer, mayPay } from '@warranty-garage/domain/products/covered/answers';
import type { Question } from '@warranty-garage/domain/products/covered/question';
import { router } from 'expo-router';

import { DeskActions } from '@/components/contracts/ContractActions';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDeployment } from '@/hooks/useMe';
import { t } from '@/i18n';

/** Start claim where one may be paid, then the call, with who answers it and when. */
export function AnswerActions({
  answer,
  question,
  asset,
}: {
  answer: ContractAnswer;
  question: Question;
  asset: Asset;
}) {
  const { contract, standing, verdict } = answer;
  const { administratorName, administratorPhone } = useDeployment() ?? {};
  const atRoadside = question.parts.some(({ classes }) => classes.includes('dispatched'));
  const line = authorizationLine(contract, atRoadside);
  const callee = line
    ? [t.products.phones[line.purpose], line.number, line.hours ?? []]
    : administratorPhone && [administratorName ?? t.products.phones.administrator, administratorPhone];
  const canClaim = standing.reason.kind === 'running' && (mayPay(verdict) || verdict === 'mixed');
  return (
    <Column>
      {canClaim && (
        <Button
          icon="claim"
          variant={verdict === 'check_odometer' || verdict === 'unclear' || atRoadside ? 'secondary' : 'primary'}
          label={t.contracts.startClaim}
          onPress={() => router.push(`/claim-form/${contract.id}?part=${encodeURIComponent(question.name)}`)}
        />
      )}
      <DeskActions contract={contract} asset={asset} atRoadside={atRoadside} />
      {callee ? <Text variant="caption">{t.products.ask.calls(callee.flat())}</Text> : null}
    </Column>
  );
}
