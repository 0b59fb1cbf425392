import { type Reading, type Signal, SIGNALS } from '@warranty-garage/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { t } from '@/i18n';

const words = t.readings.connect;

const ICONS: Record<Signal, IconName> = {
  odometer: 'odometer',
  fuel: 'fuel',
  battery: 'battery',
  charging: 'charging',
  tires: 'tire',
};

function Item({ icon, label, note }: { icon: IconName; label: string; note?: string }) {
  return (
    <Row gap="gap" style={styles.item}>
      <Icon name={icon} tone={note ? 'muted' : 'accent'} />
      <Column grow gap="none">
        <Text variant="label">{label}</Text>
        {note && <Text variant="caption">{note}</Text>}
      </Column>
    </Row>
  );
}

/** What connecting shares. For a connected car, it also says what was left out. */
export function ConsentSummary({ missing }: Pick<Reading, 'missing'>) {
  return (
    <>
      <Section title={words.reads}>
        <Card style={styles.grid}>
          {SIGNALS.map((signal) => {
            const reason = missing?.[signal];
            const note = reason && t.readings.missing[reason];
            return <Item key={signal} icon={ICONS[signal]} label={words.readsList[signal]} note={note} />;
          })}
          <Item icon="vin" label={words.readsVin} />
        </Card>
      </Section>
      <Notice icon="locked" title={words.promiseTitle} message={words.promise} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexGrow: 1, flexBasis: '40%', minWidth: 120, minHeight: 32 },
});
