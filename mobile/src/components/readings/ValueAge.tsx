import { isStale, lastHeardFromCar, type Reading, type Signal, timeOf } from '@warranty-garage/domain';

import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';

export const missingLabel = (reading: Reading, signal: Signal): string =>
  t.readings.missing[reading.missing?.[signal] ?? 'unknown'];

/** When the car reported one value, or why there is none. A value that lags behind fresh ones is marked stale. */
export function ValueAge({ reading, signal }: { reading: Reading; signal: Signal }) {
  const now = useNow();
  const format = useFormat();
  const at = timeOf(reading, signal);
  if (at === null) return <Text variant="caption">{missingLabel(reading, signal)}</Text>;
  const age = format.age(at, now);
  const lags = isStale(at, now) && !isStale(lastHeardFromCar(reading) ?? at, now);
  return (
    <Text variant="caption" tone={lags ? 'warning' : 'muted'}>
      {lags ? t.readings.live.staleAge(age) : age}
    </Text>
  );
}
