import { DISTANCE_UNITS, PRESSURE_UNITS } from '@warranty-garage/domain';

import { useMe, useUpdateMe } from '@/hooks/useMe';
import { t } from '@/i18n';
import { errorMessage } from '@/services/api/errors';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

const words = t.account.units;

const choices = <Unit extends keyof typeof words.names>(units: readonly Unit[]) =>
  units.map((value) => ({ value, label: words.names[value] }));

export function UnitSettings() {
  const update = useUpdateMe();
  const { distanceUnit, pressureUnit } = { ...useMe(), ...(update.isPending && update.variables) };
  return (
    <Section icon="units" title={words.title}>
      <Card>
        <Column gap="xs">
          <Text variant="label">{words.distance}</Text>
          <SegmentedControl
            label={words.distance}
            options={choices(DISTANCE_UNITS)}
            value={distanceUnit}
            onChange={(unit) => update.mutate({ distanceUnit: unit })}
          />
        </Column>
        <Column gap="xs">
          <Text variant="label">{words.pressure}</Text>
          <SegmentedControl
            label={words.pressure}
            options={choices(PRESSURE_UNITS)}
            value={pressureUnit}
            onChange={(unit) => update.mutate({ pressureUnit: unit })}
          />
        </Column>
        {update.error && <Notice tone="bad" message={errorMessage(update.error)} />}
      </Card>
    </Section>
  );
}
