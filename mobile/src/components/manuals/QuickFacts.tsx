import type { FactKind, Manual, QuickFact } from '@warranty-garage/domain';
import { factPreview } from '@warranty-garage/domain/manuals/fact-preview';
import { FACT_KINDS } from '@warranty-garage/domain/manuals/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';
import type { ManualSearch } from '@/hooks/useManualIndex';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FactLines } from './FactLines';
import { manualTitle } from './manual-title';
import { useOpenManual } from './useOpenManual';

interface FactGroup {
  kind: FactKind;
  manual: Manual;
  facts: QuickFact[];
}

const ICONS: Record<FactKind, IconName> = {
  tire_pressure: 'odometer',
  oil_grade: 'powertrain',
  oil_capacity: 'powertrain',
  fuel: 'fuel',
  wheel_nut_torque: 'tire',
  towing_limit: 'roadside',
  key_battery: 'key',
};

const words = t.manuals.facts;

/** Each kind of fact comes from one manual: the first in the list that has it. */
export function factGroups(manuals: Manual[], { loaded }: ManualSearch): FactGroup[] {
  return FACT_KINDS.flatMap((kind) => {
    const groups = manuals.map((manual) => {
      const facts = loaded.find(({ file }) => file.id === manual.id)?.text.facts ?? [];
      return { kind, manual, facts: facts.filter((fact) => fact.kind === kind) };
    });
    return groups.find(({ facts }) => facts.length > 0) ?? [];
  });
}

export function QuickFactsLink({ groups }: { groups: FactGroup[] }) {
  if (groups.length === 0) return null;
  return (
    <ListCard
      icon="tip"
      title={words.title}
      subtitle={words.summary(groups.map(({ kind }) => words.kinds[kind]))}
      onPress={() => router.push('/manuals/facts')}
    />
  );
}

export function FactSection({ assetId, kind, manual, facts }: FactGroup & { assetId: string }) {
  const [showsAll, setShowsAll] = useState(false);
  const { openPage } = useOpenManual(assetId);
  const shown = showsAll ? facts : factPreview(facts);
  const title = words.kinds[kind];

  return (
    <Section title={title} icon={ICONS[kind]}>
      <RowsCard>
        {shown.map(({ section, lines, page }, at) => (
          <Column key={at} style={styles.excerpt}>
            {section && section.toLowerCase() !== title.toLowerCase() ? <Text variant="strong">{section}</Text> : null}
            <FactLines lines={lines} />
            <Row>
              <Text variant="caption" numberOfLines={1} style={styles.grow}>
                {manualTitle(manual)}
              </Text>
              <Button
                compact
                variant="plain"
                label={t.manuals.page.number(page)}
                aria-label={words.open(title, page)}
                onPress={() => openPage(manual, page)}
                style={styles.link}
              />
            </Row>
          </Column>
        ))}
        {shown.length < facts.length && (
          <Button variant="plain" label={words.more(facts.length - shown.length)} onPress={() => setShowsAll(true)} />
        )}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingTop: space.gap },
  grow: { flex: 1 },
  link: { marginRight: -space.sm },
});
