import type { Asset } from '@warranty-garage/domain';
import type { Answer, Term } from '@warranty-garage/domain/products/covered/answers';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { deductibleLine } from '@/lib/contract-text';

import { DeskActions } from '../contracts/ContractActions';
import { openContract } from '../contracts/ContractCard';
import { ContractChip } from '../contracts/ContractChip';
import { BenefitCaps } from '../products/BenefitCaps';
import { TermList } from '../products/TermList';
import { Button } from '../ui/Button';
import { Card, Divider, HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { cautionsFor, sharperPhrase, verdictLook } from './verdicts';

const words = t.products.ask;

function QuotedTerm({ term }: { term: Term }) {
  return (
    <Column gap="none">
      <Text variant="heading">{words.quoted(term.text)}</Text>
      {term.system ? <Text variant="caption">{words.under(term.system)}</Text> : null}
    </Column>
  );
}

function RelatedTerms({ terms }: { terms: Term[] }) {
  return [true, false].map((excluded) => {
    const texts = terms.filter(({ list }) => (list === 'excluded') === excluded).map(({ text }) => text);
    return (
      texts.length > 0 && (
        <Text key={String(excluded)} variant="caption">
          <Text variant="caption" tone={excluded ? 'bad' : 'text'} style={styles.listName}>
            {excluded ? words.exclusions : words.alsoListed}
          </Text>
          {texts.join(' · ')}
        </Text>
      )
    );
  });
}

function Limits({ answer: { benefits, term, contract } }: { answer: Answer }) {
  return benefits.map((benefit) => (
    <Column key={benefit.name} gap="xs">
      <Text variant="caption">{benefit.name === term?.text ? benefit.description : benefit.name}</Text>
      <BenefitCaps benefit={benefit} currency={contract.currency} />
    </Column>
  ));
}

interface Props {
  answer: Answer;
  asset: Asset;
  /** The first answer is the screen's hero, and carries the actions. */
  leads: boolean;
  phrase: string;
  onAsk: (phrase: string) => void;
}

export function AnswerCard({ answer, asset, leads, phrase, onAsk }: Props) {
  const format = useFormat();
  const { contract, standing, term } = answer;
  const { label, tone, icon } = verdictLook(answer);
  const Frame = leads ? HeroCard : Card;
  const mayPay = term?.list !== 'excluded';
  const isGuess = answer.verdict === 'suggestion' && answer.doubt === 'loose';
  const sharper = leads && isGuess && term ? sharperPhrase(term, phrase) : null;
  return (
    <Frame aria-label={words.answerLabel(contract.productName, label)} {...(leads && { tone })}>
      <Row>
        <Icon filled name={icon} tone={tone} size={leads ? 28 : 20} />
        <Text variant={leads ? 'title' : 'strong'} tone={tone} style={styles.verdict}>
          {label}
        </Text>
      </Row>
      {term && <QuotedTerm term={term} />}
      {term && term.parts.length > 0 && <TermList terms={term.parts} />}
      {cautionsFor(answer, format).map((caution) => (
        <Text key={caution} tone="muted">
          {caution}
        </Text>
      ))}
      {sharper && (
        <Button
          compact
          variant="secondary"
          icon="search"
          label={words.searchFor(sharper)}
          onPress={() => onAsk(sharper)}
        />
      )}
      {!isGuess && <Limits answer={answer} />}
      <RelatedTerms terms={answer.related} />
      <Column gap="none">
        <Divider />
        <ListRow
          title={contract.productName}
          subtitle={mayPay ? deductibleLine(contract, format) : contract.contractNumber}
          trailing={<ContractChip standing={standing} />}
          onPress={() => openContract(contract)}
        />
        {leads && <DeskActions contract={contract} asset={asset} />}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ verdict: { flex: 1 }, listName: { fontWeight: '700' } });
