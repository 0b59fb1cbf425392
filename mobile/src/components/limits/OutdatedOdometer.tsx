import type { OutdatedOdometer } from '@warranty-garage/domain';

import { openOdometerForm } from '@/components/readings/odometer-route';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { lastReadingText, limitText } from '@/lib/limit-text';

const words = t.limits.outdated;

/** Takes the place of a status chip whose limit has probably passed. */
export const CheckOdometerChip = () => <Chip label={words.chip} tone="warning" icon="warning" />;

/** One line, for a card that is itself a button. */
export function OutdatedOdometerLine({ outdated }: { outdated: OutdatedOdometer }) {
  const format = useFormat();
  const lastReading = lastReadingText(outdated, format);
  if (!outdated.probablyPassed) return <Text variant="caption">{lastReading}</Text>;
  return (
    <Text variant="caption" tone="warning">
      {`${words.probablyPast(limitText(outdated.limit, format).end)}. ${lastReading}`}
    </Text>
  );
}

interface NoticeProps {
  outdated: OutdatedOdometer;
  /** Whose limit it is, where the screen is about several. */
  name?: string;
  /** Adds the Update button. */
  assetId?: string;
}

/** The reading's age and, if the limit has probably passed since, the estimate that says so. */
export function OutdatedOdometerNotice({ outdated, name, assetId }: NoticeProps) {
  const format = useFormat();
  const { probablyPassed, estimatedKm } = outdated;
  const lastReading = lastReadingText(outdated, format);
  const action = assetId
    ? ({
        label: t.readings.odometer.updateLabel,
        variant: 'secondary',
        onPress: () => openOdometerForm(assetId),
      } as const)
    : undefined;
  if (!probablyPassed || estimatedKm === null) return <Notice tone="neutral" message={lastReading} action={action} />;

  const limit = limitText(outdated.limit, format).end;
  return (
    <Notice
      tone="warning"
      title={name ? words.probablyPastOf(name, limit) : words.probablyPast(limit)}
      message={`${lastReading} ${words.estimate(format.distance(estimatedKm))}`}
      action={action && { ...action, variant: 'primary' }}
    />
  );
}
