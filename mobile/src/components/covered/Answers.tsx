import type { Asset, Contract } from '@warranty-garage/domain';
import {
  type AssetAnswer,
  type ContractAnswer,
  isItCovered,
  mayPay,
} from '@warranty-garage/domain/products/covered/answers';
import { useMemo } from 'react';

import { openContract } from '@/components/contracts/ContractCard';
import { CallButton } from '@/components/ui/CallButton';
import { HeroCard, RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone } from '@/hooks/useContracts';
import { t } from '@/i18n';

import { AnswerCard } from './AnswerCard';
import { CopySearch } from './CopySearch';
import { payerName, verdictStyle } from './verdicts';

const words = t.products.ask;

function NoAnswer({ title, body, contract }: { title: string; body: string; contract?: Contract }) {
  const phone = useAuthorizationPhone(contract);
  return (
    <HeroCard tone="neutral">
      <Text variant="title">{title}</Text>
      <Text tone="muted">{body}</Text>
      {contract && <CallButton phone={phone} />}
    </HeroCard>
  );
}

function PartList({ question: { kind }, parts, onAsk }: AssetAnswer & { onAsk: (phrase: string) => void }) {
  if (kind === 'rule' || kind === 'unknown' || parts.length === 0) return null;
  return (
    <Section title={words.parts[kind]}>
      <RowsCard>
        {parts.map(({ part, answer }) => (
          <ListRow
            key={part.id}
            title={part.name}
            subtitle={answer && payerName(answer)}
            trailing={<Chip {...(answer ? verdictStyle(answer) : { label: words.noCover.title })} />}
            onPress={() => onAsk(part.name)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

/** The contracts that won't pay, folded away. */
function Rest({ answers }: { answers: ContractAnswer[] }) {
  if (answers.length === 0) return null;
  return (
    <RowsCard>
      <Disclosure title={words.rest} note={words.contracts(answers.length)}>
        {answers.map((answer) => (
          <ListRow
            key={answer.contract.id}
            title={answer.contract.productName}
            trailing={<Chip {...verdictStyle(answer)} />}
            onPress={() => openContract(answer.contract)}
          />
        ))}
      </Disclosure>
    </RowsCard>
  );
}

interface Props {
  phrase: string;
  contracts: Contract[];
  asset: Asset;
  onAsk: (phrase: string) => void;
}

export function Answers({ phrase, contracts, asset, onAsk }: Props) {
  const today = useToday();
  const result = useMemo(() => isItCovered(phrase, contracts, asset, today), [phrase, contracts, asset, today]);
  const { question, answers } = result;
  const [lead] = answers;
  const factory = answers.find((answer) => answer.payer === 'factory');
  const ofContracts = answers.filter((answer) => answer.payer === 'contract');
  const silent = ofContracts.filter(
    ({ verdict }) => verdict === 'no_terms' || (verdict === 'unknown' && lead?.verdict === verdict),
  );
  const inCopies = silent.length > 0 && (
    <CopySearch contracts={silent.map(({ contract }) => contract)} phrase={phrase} question={question} />
  );

  if (['unknown', 'guess'].includes(question.kind) && !ofContracts[0]?.quote) {
    const { title, body } = words.notUnderstood;
    return (
      <>
        <NoAnswer title={title} body={body(phrase)} contract={ofContracts[0]?.contract} />
        <PartList {...result} onAsk={onAsk} />
        {inCopies}
      </>
    );
  }
  if (!lead) return <NoAnswer {...words.noCover} />;

  const others = ofContracts.filter((answer) => answer !== lead);
  const useful = others.filter(({ verdict }) => mayPay(verdict) || ['rule', 'waiting', 'no_terms'].includes(verdict));
  const about = { question, asset };
  return (
    <>
      <AnswerCard leads answer={lead} factory={factory?.outdated?.probablyPassed ? undefined : factory} {...about} />
      <PartList {...result} onAsk={onAsk} />
      {inCopies}
      {others.length > 0 && (
        <Section title={words.others}>
          {useful.map((answer) => (
            <AnswerCard key={answer.contract.id} leads={false} answer={answer} {...about} />
          ))}
          <Rest answers={others.filter((answer) => !useful.includes(answer))} />
        </Section>
      )}
    </>
  );
}
