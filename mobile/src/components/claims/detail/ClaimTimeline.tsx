import { type Claim, type ClaimStep, claimSteps, withdrawalOf } from '@warranty-garage/domain';
import { View } from 'react-native';

import { CLAIM_STYLES } from '@/components/claims/status-styles';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { shownStatus } from '@/lib/claim-text';

import { TimelineEvent } from './TimelineEvent';

const words = t.claims.detail;
const BUBBLE = 40;

interface StepProps {
  claim: Claim;
  step: ClaimStep;
  isCurrent: boolean;
  isLast: boolean;
  /** Events from this position on are marked as new. */
  newFrom: number;
}

function Step({ claim, step, isCurrent, isLast, newFrom }: StepProps) {
  const styles = useStyles();
  const colors = useColors();
  const status = shownStatus({ ...claim, status: step.status });
  const { tone, icon } = CLAIM_STYLES[status];
  // The withdrawal is an event of its own, under the approval.
  const name = t.claims.statuses[status === 'withdrawn' ? 'approved' : status];
  const isAhead = step.events.length === 0;
  const isPassed = !isAhead && !isCurrent;
  // A step that is behind the claim is done, whatever it meant at the time. A denial stays what it was.
  const shownTone = isAhead ? 'neutral' : isPassed && tone !== 'bad' && status !== 'unpaid' ? 'good' : tone;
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
          <Card style={[styles.card, isCurrent && { borderColor: fill, boxShadow: `0 0 0 1px ${fill}` }]}>
            {step.events.map((event, at) => (
              <TimelineEvent
                key={event.position}
                claim={claim}
                event={event}
                stepName={at === 0 ? name : undefined}
                isUnread={event.position >= newFrom}
              />
            ))}
          </Card>
        )}
      </Column>
    </Row>
  );
}

export function ClaimTimeline({ claim, newFrom }: { claim: Claim; newFrom: number }) {
  const steps = claimSteps(claim).filter(
    ({ status, events }) => events.length > 0 || status !== 'paid' || !withdrawalOf(claim),
  );
  return (
    <Section title={words.timeline} icon="timeline">
      <View role="list" aria-label={words.timeline}>
        {steps.map((step, at) => (
          <Step
            key={step.status}
            claim={claim}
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
  ahead: { minHeight: BUBBLE, justifyContent: 'center', paddingHorizontal: space.gap },
}));
