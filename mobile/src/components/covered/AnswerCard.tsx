import type { Asset } from '@warranty-garage/domain';
import type { Answer, Term } from '@warranty-garage/domain/products/covered/answers';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { deductibleLine, hasEnded } from '@/lib/contract-text';

import { DeskActions } from '@/components/contracts/ContractActions';
import { openContract } from '@/components/contracts/ContractCard';
import { ContractChip } from '@/components/contracts/ContractChip';
import { BenefitCaps } from '@/components/products/BenefitCaps';
import { TermList } from '@/components/products/TermList';
import { Button } from '@/components/ui/Button';
import { Card, Divider, HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { QuotedTerm } from './QuotedTerm';
import { adviceFor, cautionsFor, sharperPhrase, verdictStyle } from './verdicts';

const words = t.products.ask;

function RelatedTerms({ terms, inFull }: { terms: Term[]; inFull: boolean }) {
  return [true, false].map((excluded) => {
    const texts = terms.filter(({ list }) => (list === 'excluded') === excluded).map(({ text }) => text);
    return (
      texts.length > 0 && (
        <Text key={String(excluded)} variant="caption" numberOfLines={excluded || inFull ? undefined : 2}>
          <Text variant="caption" tone={excluded ? 'bad' : 'text'} style={styles.listName}>
            {excluded ? words.exclusions : words.alsoListed}
          </Text>
          {texts.join(' · ')}
        </Text>
      )
    );
  });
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
  const { label, tone, icon } = verdictStyle(answer);
  const Frame = leads ? HeroCard : Card;
  const mayPay = term?.list !== 'excluded';
  const doubt = answer.verdict === 'suggestion' && answer.doubt;
  const isGuess = doubt === 'loose';
  const sharper = leads && isGuess ? sharperPhrase(answer, phrase) : null;
  const limits = isGuess || hasEnded(standing) ? [] : answer.benefits.filter(({ caps }) => caps.length > 0);
  const advice = leads && adviceFor(answer);
  return (
    <Frame
      aria-label={words.answerLabel(contract.productName, label)}
      {...(leads ? { tone } : { style: styles.follower })}
    >
      <Row>
        <Icon filled name={icon} tone={tone} size={leads ? 28 : 20} />
        <Text variant={leads ? 'title' : 'strong'} tone={tone} style={styles.verdict}>
          {label}
        </Text>
      </Row>
      <QuotedTerm answer={answer} />
      {term && term.parts.length > 0 && <TermList terms={term.parts} />}
      {cautionsFor(answer, format).map((caution) => (
        <Text key={caution} variant="label" tone="warning">
          {caution}
        </Text>
      ))}
      {advice ? <Text tone="muted">{advice}</Text> : null}
      {sharper && (
        <Button
          compact
          variant="secondary"
          icon="search"
          label={words.searchFor(sharper)}
          onPress={() => onAsk(sharper)}
        />
      )}
      {limits.map((benefit) => (
        <Column key={benefit.name} gap="xs">
          {benefit.name !== term?.text && (
            <Text variant="caption">{[benefit.name, benefit.description ?? []].flat().join(' · ')}</Text>
          )}
          <BenefitCaps benefit={benefit} currency={contract.currency} />
        </Column>
      ))}
      <RelatedTerms
        terms={answer.related.filter(({ text }) => !limits.some(({ name }) => name === text))}
        inFull={doubt === 'exception'}
      />
      <Column gap="none">
        <Divider />
        <ListRow
          title={contract.productName}
          subtitle={mayPay ? deductibleLine(contract, format) : contract.contractNumber}
          trailing={<ContractChip standing={standing} />}
          onPress={() => openContract(contract)}
        />
        {leads && <DeskActions contract={contract} asset={asset} atRoadside={answer.atRoadside} />}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  // Its last row brings padding of its own.
  follower: { paddingBottom: space.xs },
  verdict: { flex: 1 },
  listName: { fontWeight: '700' },
});
