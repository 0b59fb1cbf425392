import type { Answer } from '@warranty-garage/domain/products/covered/answers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

import { payerName, verdictStyle } from './verdicts';

interface Props {
  answer: Answer;
  /** The first answer is the screen's hero. */
  leads: boolean;
  /** What the question was understood as. */
  subject: string;
  children: ReactNode;
}

export function VerdictCard({ answer, leads, subject, children }: Props) {
  const { label, tone, icon } = verdictStyle(answer);
  const Frame = leads ? HeroCard : Card;
  return (
    <Frame
      aria-label={t.products.ask.answerLabel(payerName(answer), label)}
      {...(leads ? { tone } : { style: styles.follower })}
    >
      <Column gap="xs">
        {leads && subject ? <Text variant="strong">{subject}</Text> : null}
        <Row>
          <Icon filled name={icon} tone={tone} size={leads ? 28 : 20} />
          <Text variant={leads ? 'title' : 'strong'} tone={tone} style={styles.verdict}>
            {label}
          </Text>
        </Row>
      </Column>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  // Its last row brings padding of its own.
  follower: { paddingBottom: space.xs },
  verdict: { flex: 1 },
});
