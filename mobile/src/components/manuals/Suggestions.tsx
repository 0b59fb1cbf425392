import type { Asset, ManualSuggestions } from '@warranty-garage/domain';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { view } from '@/services/device/viewer';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { coveredModels } from './manual-title';
import { useAdoption } from './useAdoption';
import { showFailure, useOpenManual } from './useOpenManual';

const { maker, near } = t.manuals;

async function copyVin(vin: string): Promise<void> {
  const copied = await setStringAsync(vin).catch(() => false);
  showToast(copied ? maker.copied : maker.notCopied, copied ? 'good' : 'bad');
}

export function MakerCard({ vin, page }: Pick<Asset, 'vin'> & { page: NonNullable<ManualSuggestions['makerPage']> }) {
  return (
    <RowsCard>
      <ListRow
        icon="web"
        title={maker.title(page.make)}
        subtitle={/^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(page.url)?.[1]}
        trailing={<Icon name="external" tone="muted" size={18} />}
        onPress={() => void view(page).catch(showFailure)}
      />
      {vin && (
        <Row wrap between style={styles.vin}>
          <Column gap="none" style={styles.words}>
            <Text variant="caption">{maker.vin}</Text>
            <Text variant="label" selectable>
              {vin}
            </Text>
          </Column>
          <Button
            compact
            variant="secondary"
            icon="copy"
            label={maker.copy}
            aria-label={maker.copyLabel}
            onPress={() => copyVin(vin)}
          />
        </Row>
      )}
    </RowsCard>
  );
}

type NearMiss = ManualSuggestions['nearMisses'][number];

function NearMissCard({ assetId, manual }: { assetId: string; manual: NearMiss }) {
  const { openManual } = useOpenManual(assetId);
  const { mutate, isPending } = useAdoption(assetId, manual.id);
  return (
    <RowsCard>
      <ListRow
        title={manual.title}
        subtitle={coveredModels(manual)}
        trailing={<Chip tone="warning" label={near.differs[manual.differs]} />}
        onPress={() => openManual(manual)}
      />
      <Button
        compact
        variant="plain"
        icon="add"
        label={near.adopt}
        aria-label={t.manuals.files.about(near.adopt, `${manual.title}, ${coveredModels(manual)}`)}
        busy={isPending}
        onPress={() => mutate(true)}
        style={styles.adopt}
      />
    </RowsCard>
  );
}

export function NearMisses({ assetId, manuals }: { assetId: string; manuals: NearMiss[] }) {
  return (
    <Section title={near.title}>
      <Text variant="caption">{near.warning}</Text>
      {manuals.map((manual) => (
        <NearMissCard key={manual.id} assetId={assetId} manual={manual} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  adopt: { paddingHorizontal: 0 },
  vin: { paddingVertical: space.gap },
  words: { flexGrow: 1, flexShrink: 1 },
});
