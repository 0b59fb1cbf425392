import type { Asset, Contract } from '@warranty-garage/domain';
import { type Answer, isItCovered } from '@warranty-garage/domain/products/covered/answers';
import { useMemo } from 'react';

import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';

import { DeskActions } from '../contracts/ContractActions';
import { openContract } from '../contracts/ContractCard';
import { CopyRow } from '../contracts/CopyRow';
import { Card, RowsCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Disclosure } from '../ui/Disclosure';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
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

function NotListed({ answers }: { answers: Answer[] }) {
  if (answers.length === 0) return null;
  return (
    <RowsCard>
      <Disclosure title={words.verdicts.not_listed} note={words.contracts(answers.length)}>
        {answers.map(({ contract }) => (
          <ListRow key={contract.id} title={contract.productName} onPress={() => openContract(contract)} />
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
  const odometerKm = asset.reading?.odometerKm ?? null;
  const answers = useMemo(
    () => isItCovered(phrase, contracts, odometerKm, today),
    [phrase, contracts, odometerKm, today],
  );
  const notListed = answers.filter(({ verdict }) => verdict === 'not_listed');
  const noTerms = answers.filter(({ verdict }) => verdict === 'no_terms');
  const found = answers.filter((answer) => !notListed.includes(answer) && !noTerms.includes(answer));
  return (
    <>
      {found.length === 0 && notListed.length > 0 && (
        <Notice tone="neutral" title={words.nothing(phrase)} message={words.nothingBody} />
      )}
      {found.map((answer, at) => (
        <AnswerCard
          key={answer.contract.id}
          answer={answer}
          asset={asset}
          leads={at === 0}
          phrase={phrase}
          onAsk={onAsk}
        />
      ))}
      {noTerms.map(({ contract }) => (
        <NoTerms key={contract.id} contract={contract} asset={asset} />
      ))}
      <NotListed answers={notListed} />
      <FactoryCoverages asset={asset} />
    </>
  );
}
