import { type Claim, type ClaimStep, claimSteps } from '@warranty-garage/domain';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { CLAIM_STYLES } from '@/components/claims/status-styles';

const words = t.claims.detail;
const BUBBLE = 40;

interface StepProps {
  step: ClaimStep;
  isCurrent: boolean;
  isLast: boolean;
  /** Events from this position on are marked as new. */
  newFrom: number;
}

function Reached({ step: { status, events }, isCurrent, newFrom }: StepProps) {
  const styles = useStyles();
  const format = useFormat();
  const { fill } = useColors()[CLAIM_STYLES[status].tone];
  const news = <Chip label={t.claims.news} tone="accent" icon="news" />;
  return (
    <Card style={[styles.card, isCurrent && { borderColor: fill, boxShadow: `0 0 0 1px ${fill}` }]}>
      {events.map(({ position, at, note }, index) => (
        <Column key={position} gap="xs" style={index > 0 && styles.later}>
          <Row between wrap gap="xs">
            <Column gap="none" style={styles.words}>
              {index === 0 && <Text variant="strong">{t.claims.statuses[status]}</Text>}
              <Text variant="caption">{format.instant(at)}</Text>
            </Column>
            {position >= newFrom && news}
          </Row>
          {note !== '' && <Text selectable>{note}</Text>}
          {note === '' && index > 0 && <Text tone="muted">{words.updated}</Text>}
        </Column>
      ))}
    </Card>
  );
}

function Step(props: StepProps) {
  const styles = useStyles();
  const colors = useColors();
  const { step, isCurrent, isLast } = props;
  const { tone, icon } = CLAIM_STYLES[step.status];
  const isAhead = step.events.length === 0;
  const isPassed = !isAhead && !isCurrent;
  // A step that is behind the claim is done, whatever it meant at the time. A denial stays what it was.
  const shownTone = isAhead ? 'neutral' : isPassed && tone !== 'bad' ? 'good' : tone;
  const { fill, tint } = colors[shownTone];
  // Approval isn't promised, so the step ahead is only a decision.
  const isDecision = isAhead && step.status === 'approved';

  return (
    <Row role="listitem" aria-current={isCurrent ? 'step' : undefined} gap="gap" align="stretch">
      <Column gap="none" align="center">
        <View style={[styles.bubble, !isAhead && { borderColor: fill, backgroundColor: tint }]}>
          <Icon
            name={isDecision ? 'unknown' : shownTone === 'good' && isPassed ? 'check' : icon}
            tone={shownTone}
            filled={!isAhead}
          />
        </View>
        {!isLast && <View style={[styles.line, isPassed && { backgroundColor: fill }]} />}
      </Column>
      <Column grow style={!isLast && styles.gapBelow}>
        {isAhead ? (
          <Column gap="none" style={styles.ahead}>
            <Text tone="muted">{isDecision ? words.decision : t.claims.statuses[step.status]}</Text>
            <Text variant="caption">{words.ahead[step.status] ?? words.toCome}</Text>
          </Column>
        ) : (
          <Reached {...props} />
        )}
      </Column>
    </Row>
  );
}

export function ClaimTimeline({ claim, newFrom }: { claim: Claim; newFrom: number }) {
  const steps = claimSteps(claim);
  return (
    <Section title={words.timeline} icon="timeline">
      <View role="list" aria-label={words.timeline}>
        {steps.map((step, at) => (
          <Step
            key={step.status}
            step={step}
            isCurrent={step.status === claim.status}
            isLast={at === steps.length - 1}
            newFrom={newFrom}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    width: BUBBLE,
    height: BUBBLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.track,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  gapBelow: { paddingBottom: space.gap },
  card: { padding: space.gap },
  later: { paddingTop: space.gap, borderTopWidth: 1, borderColor: colors.hairline },
  words: { flexShrink: 1 },
  ahead: { minHeight: BUBBLE, justifyContent: 'center', paddingHorizontal: space.gap },
}));
