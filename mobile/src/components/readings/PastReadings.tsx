import { localDay } from '@warranty-garage/domain';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { QueryState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/hooks/useFormat';
import type { OdometerEntries, PastReading } from '@/hooks/useOdometerEntries';
import { t } from '@/i18n';

const words = t.readings.past;

const FIRST_ROWS = 5;
const MORE_ROWS = 30;

function PastReadingRow({ entry, onRemove }: { entry: PastReading; onRemove: () => void }) {
  const format = useFormat();
  const distance = format.distance(entry.odometerKm);
  const day = format.day(localDay(new Date(entry.recordedAt)));
  const chip = entry.queued ? (
    <Chip label={words.queued} icon="waiting" />
  ) : (
    entry.outlier && <Chip label={words.outlier} tone="warning" icon="warning" />
  );
  return (
    <Row gap="xs">
      <Column grow>
        <ListRow title={distance} subtitle={t.readings.odometer.source[entry.source](day)} trailing={chip} />
      </Column>
      <IconButton plain icon="delete" tone="muted" label={words.removeLabel(distance, day)} onPress={onRemove} />
    </Row>
  );
}

export function PastReadings({ entries: { list, query, remove } }: { entries: OdometerEntries }) {
  const format = useFormat();
  const [rows, setRows] = useState(FIRST_ROWS);
  const [removing, setRemoving] = useState<{ entry: PastReading; effect: string }>();
  if (query.data && list.length === 0) return null;

  function askToRemove(entry: PastReading) {
    const [latest, previous] = list;
    const fallsBack = previous ? words.fallsBack(format.distance(previous.odometerKm)) : words.leavesNone;
    setRemoving({ entry, effect: entry === latest ? fallsBack : words.leavesForecast });
  }

  const shown = list.slice(0, rows);
  return (
    <Section title={words.title}>
      {shown.length > 0 && (
        <RowsCard>
          {shown.map((entry) => (
            <PastReadingRow key={entry.id} entry={entry} onRemove={() => askToRemove(entry)} />
          ))}
        </RowsCard>
      )}
      {shown.some(({ outlier }) => outlier) && <Text variant="caption">{words.outlierNote}</Text>}
      {list.length > rows && <Button variant="plain" label={words.more} onPress={() => setRows(rows + MORE_ROWS)} />}
      {!query.data && query.isPaused ? (
        <Text variant="caption">{words.offline}</Text>
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
      {removing && (
        <ConfirmSheet
          visible
          destructive
          title={words.removeTitle(format.distance(removing.entry.odometerKm))}
          message={removing.effect}
          confirmLabel={words.remove}
          onConfirm={() => remove(removing.entry).then(() => showToast(words.removed))}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
