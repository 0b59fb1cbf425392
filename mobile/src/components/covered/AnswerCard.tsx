import type { Asset } from '@warranty-garage/domain';
import {
  type Answer,
  benefitDeductible,
  type ContractAnswer,
  type FactoryAnswer,
  mayPay,
} from '@warranty-garage/domain/products/covered/answers';
import type { Question } from '@warranty-garage/domain/products/covered/question';
import { router } from 'expo-router';

import { openContract } from '@/components/contracts/ContractCard';
import { ContractChip } from '@/components/contracts/ContractChip';
import { OutdatedOdometerLine, OutdatedOdometerNotice } from '@/components/limits/OutdatedOdometer';
import { BenefitCaps } from '@/components/products/BenefitCaps';
import { Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { ownDeductibleLine } from '@/lib/benefit-text';
import { deductibleLine, isWaivedAtSeller, reasonText } from '@/lib/contract-text';
import { coverageName } from '@/lib/coverage-text';

import { AnswerActions } from './AnswerActions';
import { Quotation } from './Quotation';
import { VerdictCard } from './VerdictCard';
import { adviceFor, cautionsFor, factoryLeftText } from './verdicts';

const words = t.products.ask;

interface Props<Of extends Answer> {
  answer: Of;
  question: Question;
  asset: Asset;
  leads: boolean;
  /** Factory cover for the same part, which pays before any contract. */
  factory?: FactoryAnswer;
}

function FactoryCard({ answer, question, asset, leads }: Props<FactoryAnswer>) {
  const { coverage, outdated } = answer;
  const left = factoryLeftText(coverage, outdated, useFormat());
  return (
    <VerdictCard answer={answer} leads={leads} subject={question.name}>
      <Text tone="muted">{words.factory.answer}</Text>
      {outdated && <OutdatedOdometerNotice outdated={outdated} assetId={asset.id} />}
      <Column gap="none">
        <Divider />
        <ListRow
          title={words.factory.title}
          subtitle={`${coverageName(coverage)} · ${left}`}
          onPress={() => router.dismissTo('/warranty')}
        />
      </Column>
    </VerdictCard>
  );
}

function ContractCard({ answer, question, asset, leads, factory }: Props<ContractAnswer>) {
  const format = useFormat();
  const { contract, standing, verdict, quote, condition, outdated } = answer;
  const isInForce = verdict !== 'not_in_force';
  const advice = leads && adviceFor(answer);
  const ownDeductible = benefitDeductible(answer);
  const hasDeductible =
    ownDeductible !== undefined ||
    (mayPay(verdict) && verdict !== 'benefit') ||
    verdict === 'mixed' ||
    question.topic === 'deductible';
  const deductible =
    ownDeductible === undefined
      ? [deductibleLine(contract, format), isWaivedAtSeller(contract) ? t.contracts.deductible.waived : []]
      : [ownDeductibleLine(ownDeductible, contract.currency, format)];
  return (
    <VerdictCard answer={answer} leads={leads} subject={question.name}>
      {contract.product && quote && isInForce && (
        <Quotation product={contract.product} quote={quote} condition={condition} />
      )}
      {question.topic === 'term' && standing.reason.kind === 'running' && (
        <Text>{reasonText(contract, standing, format)}</Text>
      )}
      {advice ? <Text tone="muted">{advice}</Text> : null}
      {cautionsFor(answer, format).map((caution) => (
        <Text key={caution} variant="label" tone="warning">
          {caution}
        </Text>
      ))}
      {outdated && leads && verdict === 'check_odometer' && (
        <OutdatedOdometerNotice outdated={outdated} assetId={asset.id} />
      )}
      {outdated && leads && verdict !== 'check_odometer' && mayPay(verdict) && (
        <OutdatedOdometerLine outdated={outdated} />
      )}
      {answer.benefits
        .filter(({ caps }) => isInForce && caps.length > 0)
        .map((benefit) => (
          <Column key={benefit.name} gap="xs">
            <Text variant="caption">{benefit.name}</Text>
            <BenefitCaps benefit={benefit} currency={contract.currency} />
          </Column>
        ))}
      {factory && <Notice icon="coverage" message={words.factoryFirst(coverageName(factory.coverage))} />}
      <Column gap="none">
        <Divider />
        <ListRow
          title={contract.productName}
          subtitle={hasDeductible ? deductible.flat().join('\n') : contract.contractNumber}
          trailing={<ContractChip standing={standing} outdated={outdated} />}
          onPress={() => openContract(contract)}
        />
        {leads && <AnswerActions answer={answer} question={question} asset={asset} />}
      </Column>
    </VerdictCard>
  );
}

export function AnswerCard({ answer, ...props }: Props<Answer>) {
  return answer.payer === 'factory' ? (
    <FactoryCard answer={answer} {...props} />
  ) : (
    <ContractCard answer={answer} {...props} />
  );
}
