import { type Asset, type Reading, timeOf } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { QueuedItemCard } from '@/components/queue/QueuedItemCard';
import { openOdometerForm } from '@/components/readings/odometer-route';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { NearestLimit } from '@/components/warranty/NearestLimit';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useQueued } from '@/hooks/useQueue';
import { t } from '@/i18n';

const words = t.readings.odometer;

/** "1,234,567" would not fit a small phone at the hero's size. */
const LONGEST_HERO_FIGURE = 7;

function Figure({ reading, km, onUpdate }: { reading: Reading; km: number; onUpdate: () => void }) {
  const format = useFormat();
  const now = useNow();
  const figure = format.distanceFigure(km);
  const at = timeOf(reading, 'odometer');
  return (
    <Column gap="none">
      <Row between>
        <Text variant="label" tone="muted">
          {words.label}
        </Text>
        <Button
          compact
          variant="plain"
          label={words.update}
          aria-label={words.updateLabel}
          onPress={onUpdate}
          style={styles.update}
        />
      </Row>
      <Text variant={figure.length > LONGEST_HERO_FIGURE ? 'display' : 'hero'}>
        {figure}
        <Text variant="heading" tone="muted" style={styles.unit}>{` ${format.distanceUnit}`}</Text>
      </Text>
      {at && <Text variant="caption">{words.source[reading.odometerSource ?? 'car'](format.age(at, now))}</Text>}
      {reading.missing?.odometer && <Text variant="caption">{words.notReported[reading.missing.odometer]}</Text>}
    </Column>
  );
}

function NoFigure({ reading, onEnter }: { reading: Reading | null; onEnter: () => void }) {
  const reason = reading?.status ? t.readings.missing[reading.missing?.odometer ?? 'unknown'] : words.none;
  return (
    <>
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {words.label}
        </Text>
        <Text variant="title">{reason}</Text>
        <Text variant="caption">{words.why}</Text>
      </Column>
      <Button variant="secondary" icon="odometer" label={words.enter} onPress={onEnter} />
    </>
  );
}

/** Online, a typed odometer is sent at once, so it isn't shown as queued. */
function Unsent({ assetId }: { assetId: string }) {
  const online = useOnline();
  const queued = useQueued('odometer', assetId);
  const refused = queued.filter(({ refusal }) => refusal);
  return (
    <>
      {!online && queued.length > refused.length && <Chip label={words.waiting} icon="waiting" />}
      {refused.map((entry) => (
        <QueuedItemCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}

export function OdometerHero({ asset }: { asset: Asset }) {
  const format = useFormat();
  const { reading } = asset;
  const km = reading?.odometerKm ?? null;
  const type = () => openOdometerForm(asset.id);
  return (
    <HeroCard aria-label={words.label}>
      {reading && km !== null ? (
        <Figure reading={reading} km={km} onUpdate={type} />
      ) : (
        <NoFigure reading={reading} onEnter={type} />
      )}
      <Unsent assetId={asset.id} />
      {reading?.heldOdometerKm !== undefined && (
        <Text variant="caption" tone="warning">
          {words.held(format.distance(reading.heldOdometerKm))}
        </Text>
      )}
      <NearestLimit asset={asset} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  update: { marginVertical: -12, marginRight: -14, alignSelf: 'center' },
  unit: { letterSpacing: 0 },
});
