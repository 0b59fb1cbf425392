import type { Asset, Contract } from '@warranty-garage/domain';
import { type Answer, isItCovered } from '@warranty-garage/domain/products/covered/answers';
import { useMemo } from 'react';

import { useToday } from '@/hooks/useClock';
import { useAuthorizationPhone } from '@/hooks/useContracts';
import { t } from '@/i18n';

import { DeskActions } from '@/components/contracts/ContractActions';
import { openContract } from '@/components/contracts/ContractCard';
import { ContractChip } from '@/components/contracts/ContractChip';
import { CopyRow } from '@/components/contracts/CopyRow';
import { CallButton } from '@/components/ui/CallButton';
import { Card, HeroCard, RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AnswerCard } from './AnswerCard';
import { FactoryCoverages } from './FactoryCoverages';

const words = t.products.ask;

function NoTerms({ contract, asset }: { contract: Contract; asset: Asset }) {
  return (
    <Card aria-label={words.answerLabel(contract.productName, words.verdicts.no_terms)}>
      <Column gap="none">
        <ListRow
          title={contract.productName}
          subtitle={words.noTermsBody}
          trailing={<Chip label={words.verdicts.no_terms} />}
          onPress={() => openContract(contract)}
        />
        <CopyRow contract={contract} />
      </Column>
      <DeskActions contract={contract} asset={asset} />
    </Card>
  );
}

function NothingFound({ phrase, contract }: { phrase: string; contract: Contract }) {
  const phone = useAuthorizationPhone(contract);
  return (
    <HeroCard tone="neutral">
      <Text variant="title">{words.verdicts.not_listed}</Text>
      <Column gap="xs">
        <Text variant="strong">{words.nothing(phrase)}</Text>
        <Text tone="muted">{words.nothingBody}</Text>
      </Column>
      <CallButton phone={phone} />
    </HeroCard>
  );
}

/** The contracts that don't name the thing, folded away. */
function Silent({ answers }: { answers: Answer[] }) {
  const groups = [
    { title: words.doubts.general, members: answers.filter(({ verdict }) => verdict === 'suggestion') },
    { title: words.verdicts.not_listed, members: answers.filter(({ verdict }) => verdict === 'not_listed') },
  ].filter(({ members }) => members.length > 0);
  if (groups.length === 0) return null;
  return (
    <RowsCard>
      {groups.map(({ title, members }) => (
        <Disclosure key={title} title={title} note={words.contracts(members.length)}>
          {members.map(({ contract, standing }) => (
            <ListRow
              key={contract.id}
              title={contract.productName}
              trailing={<ContractChip standing={standing} />}
              onPress={() => openContract(contract)}
            />
          ))}
        </Disclosure>
      ))}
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
  const odometerKm = asset.reading?.odometerKm ?? null;
  const answers = useMemo(
    () => isItCovered(phrase, contracts, odometerKm, today),
    [phrase, contracts, odometerKm, today],
  );
  const [first, ...others] = answers;
  if (!first) return null;

  const card = (answer: Answer) =>
    answer.verdict === 'no_terms' ? (
      <NoTerms key={answer.contract.id} contract={answer.contract} asset={asset} />
    ) : (
      <AnswerCard
        key={answer.contract.id}
        answer={answer}
        asset={asset}
        leads={answer === first}
        phrase={phrase}
        onAsk={onAsk}
      />
    );
  const nothingFound = first.verdict === 'not_listed';
  return (
    <>
      {nothingFound ? <NothingFound phrase={phrase} contract={first.contract} /> : card(first)}
      <FactoryCoverages asset={asset} />
      {others.length > 0 && !nothingFound && (
        <Section title={words.others}>
          {others.filter(({ term, verdict }) => term ?? verdict === 'no_terms').map(card)}
          <Silent answers={others.filter(({ term }) => !term)} />
        </Section>
      )}
    </>
  );
}
