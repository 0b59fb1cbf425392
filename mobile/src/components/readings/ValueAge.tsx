import { isStale, lastReportedAt, type Reading, type Signal, timeOf } from '@warranty-garage/domain';

import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

export const missingLabel = (reading: Reading, signal: Signal): string =>
  t.readings.missing[reading.missing?.[signal] ?? 'unknown'];

/** Why there is no value, or its age when that isn't the one in the heading. */
export function ValueAge({ reading, signal }: { reading: Reading; signal: Signal }) {
  const now = useNow();
  const format = useFormat();
  const at = timeOf(reading, signal);
  if (at === null) return <Text variant="caption">{missingLabel(reading, signal)}</Text>;
  const age = format.age(at, now);
  const heardAt = lastReportedAt(reading) ?? at;
  if (age === format.age(heardAt, now)) return null;
  const lags = isStale(at, now) && !isStale(heardAt, now);
  return (
    <Text variant="caption" tone={lags ? 'warning' : 'muted'}>
      {lags ? t.readings.live.staleAge(age) : age}
    </Text>
  );
}
