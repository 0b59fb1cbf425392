import { type Asset, ASSET_TRAITS, limitsUsed, type RatedCoverage } from '@warranty-garage/domain';

import { Chip } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { coverageName, distanceLimit, limitsInWords, spanOfDays } from '@/lib/coverage-text';

import { openCoverageForm } from './coverage-route';
import { KIND_ICONS, STATUS_STYLES, urgencyTone } from './status-styles';

interface Props {
  asset: Asset;
  coverage: RatedCoverage;
}

function WhyEnded({ coverage: { endDate, daysLeft, distanceKm } }: Pick<Props, 'coverage'>) {
  const format = useFormat();
  const byTime = endDate !== null && daysLeft !== null && daysLeft <= 0;
  return (
    <Text variant="label">
      {byTime ? t.warranty.ended(format.day(endDate)) : t.warranty.passed(distanceLimit(distanceKm ?? 0, format))}
    </Text>
  );
}

function LimitBars({ asset, coverage }: Props) {
  const format = useFormat();
  const { status, endDate, daysLeft, distanceKm, kmLeft } = coverage;
  const used = limitsUsed(coverage, asset.inServiceDate);
  const name = coverageName(coverage);
  const toneOf = (limit: typeof used.nearer) => (used.nearer === limit ? urgencyTone(status) : 'accent');
  return (
    <>
      {endDate !== null && daysLeft !== null && (
        <ProgressBar
          value={used.time ?? 0}
          label={t.warranty.timeUsed(name)}
          tone={toneOf('time')}
          start={t.warranty.left(spanOfDays(daysLeft))}
          end={t.warranty.ends(format.day(endDate))}
        />
      )}
      {distanceKm !== null && kmLeft !== null && (
        <ProgressBar
          value={used.distance ?? 0}
          label={t.warranty.distanceUsed(name)}
          tone={toneOf('distance')}
          start={t.warranty.left(format.distance(kmLeft))}
          end={t.warranty.endsAt(distanceLimit(distanceKm, format))}
        />
      )}
      {distanceKm !== null && kmLeft === null && <Text variant="caption">{t.warranty.distanceUnknown}</Text>}
    </>
  );
}

export function CoverageCard({ asset, coverage, note }: Props & { note?: string | null }) {
  const format = useFormat();
  const { id, kind, status, source } = coverage;
  const limits = limitsInWords(coverage, format, ASSET_TRAITS[asset.type].hasOdometer);
  return (
    <ListCard
      icon={KIND_ICONS[kind]}
      tone={status === 'expired' ? 'neutral' : 'accent'}
      title={coverageName(coverage)}
      subtitle={source === 'decoded' ? t.warranty.typical(limits) : limits}
      trailing={<Chip label={t.warranty.statuses[status]} tone={STATUS_STYLES[status].tone} />}
      onPress={() => openCoverageForm(asset.id, id)}
    >
      {status === 'expired' ? <WhyEnded coverage={coverage} /> : <LimitBars asset={asset} coverage={coverage} />}
      {note && status !== 'expired' ? <Text variant="caption">{note}</Text> : null}
    </ListCard>
  );
}
