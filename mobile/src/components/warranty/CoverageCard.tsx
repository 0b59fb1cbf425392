import { type Asset, ASSET_TRAITS, outdatedOdometer, type RatedCoverage } from '@warranty-garage/domain';

import { LimitBars } from '@/components/limits/LimitBars';
import { CheckOdometerChip, OutdatedOdometerLine } from '@/components/limits/OutdatedOdometer';
import { Chip } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageName, limitsInWords, noteInUnits } from '@/lib/coverage-text';
import { limitText } from '@/lib/limit-text';

import { openCoverageForm } from './coverage-route';
import { KIND_ICONS, STATUS_STYLES } from './status-styles';

interface Props {
  asset: Asset;
  coverage: RatedCoverage;
  note?: string | null;
}

export function CoverageCard({ asset, coverage, note }: Props) {
  const format = useFormat();
  const { id, kind, status, source, limits } = coverage;
  const outdated = outdatedOdometer(asset, limits, useToday());
  const probablyEnded = outdated?.probablyPassed;
  const name = coverageName(coverage);
  const terms = limitsInWords(coverage, format, ASSET_TRAITS[asset.type].hasOdometer);
  const endedBy = limits.find(({ reached }) => reached);
  const chip = <Chip label={t.warranty.statuses[status]} tone={STATUS_STYLES[status].tone} />;
  return (
    <ListCard
      icon={KIND_ICONS[kind]}
      tone={endedBy ? 'neutral' : 'accent'}
      title={name}
      subtitle={source === 'decoded' ? t.warranty.typical(terms) : terms}
      trailing={probablyEnded ? <CheckOdometerChip /> : chip}
      onPress={() => openCoverageForm(asset.id, id)}
    >
      {endedBy ? (
        <Text variant="label">{limitText(endedBy, format).ended}</Text>
      ) : (
        <LimitBars
          limits={limits}
          name={name}
          tone={probablyEnded ? 'warning' : undefined}
          captions={(text) => [probablyEnded ? text.name : text.left, text.ends]}
        />
      )}
      {outdated && <OutdatedOdometerLine outdated={outdated} />}
      {note && !endedBy ? <Text variant="caption">{noteInUnits(note, format)}</Text> : null}
    </ListCard>
  );
}
