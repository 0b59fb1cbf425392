import type { Asset } from '@warranty-garage/domain';
import type { Answer, Term } from '@warranty-garage/domain/products/covered/answers';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { deductibleText } from '@/lib/contract-text';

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
import { cautionsFor, verdictLook } from './verdicts';

const words = t.products.ask;
/** A longer term is a sentence, and no use as a search. */
const LONGEST_NAME = 30;

function QuotedTerm({ term }: { term: Term }) {
  return (
    <Column gap="none">
      <Text variant="heading">{words.quoted(term.text)}</Text>
      {term.system ? <Text variant="caption">{words.under(term.system)}</Text> : null}
    </Column>
  );
}

function RelatedTerms({ terms }: { terms: Term[] }) {
  if (terms.length === 0) return null;
  return (
    <Column gap="xs">
      {terms.map(({ text, list }, at) => (
        <Text key={at} variant="caption">
          <Text variant="caption" tone={list === 'excluded' ? 'bad' : 'text'} style={styles.listName}>
            {words.listOf[list]}
          </Text>
          {text}
        </Text>
      ))}
    </Column>
  );
}

interface Props {
  answer: Answer;
  asset: Asset;
  /** The first answer is the screen's hero, and carries the actions. */
  leads: boolean;
  /** Absent when the owner already asked in the term's own words. */
  onAsk?: (phrase: string) => void;
}

export function AnswerCard({ answer, asset, leads, onAsk }: Props) {
  const format = useFormat();
  const { contract, standing, term, benefits } = answer;
  const { label, tone, icon } = verdictLook(answer);
  const Frame = leads ? HeroCard : Card;
  const mayPay = term?.list !== 'excluded';
  const isGuess = answer.verdict === 'suggestion' && answer.doubt === 'loose';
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
        <Text key={caution} variant="label" tone="muted">
          {caution}
        </Text>
      ))}
      {onAsk && isGuess && term && term.text.length <= LONGEST_NAME && (
        <Button
          compact
          variant="secondary"
          icon="search"
          label={words.searchFor(term.text)}
          onPress={() => onAsk(term.text)}
        />
      )}
      {!isGuess &&
        benefits.map((benefit) => <BenefitCaps key={benefit.name} benefit={benefit} currency={contract.currency} />)}
      <RelatedTerms terms={answer.related} />
      <Column gap="none">
        <Divider />
        <ListRow
          title={contract.productName}
          subtitle={mayPay ? t.contracts.deductible.line(deductibleText(contract, format)) : contract.contractNumber}
          trailing={<ContractChip standing={standing} />}
          onPress={() => openContract(contract)}
        />
        {leads && <DeskActions contract={contract} asset={asset} />}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ verdict: { flex: 1 }, listName: { fontWeight: '700' } });
