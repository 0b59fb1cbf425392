import type { Asset } from '../assets/schemas';
import { type Day, plusDays } from '../common';
import type { Contract } from '../contracts/schemas';
import { contractStanding } from '../contracts/standing';
import type { OdometerPoint } from '../readings/schemas';
import { rateCoverages } from './badge';
import { drivingPace, forecastCoverage, type Pace } from './forecast';
import type { Coverage } from './schemas';

interface SpanEnd {
  /** The first day without this cover. */
  end: Day;
  /** `forecast` is a distance limit that the pace will reach; `early` is the administrator's doing. */
  endsBy: 'time' | 'distance' | 'forecast' | 'early';
}

export type CoverSpan = SpanEnd & {
  id: string;
  /** A contract's cover starts once the days of its waiting period are over. */
  start: Day;
  /** The first day past its time limit. */
  timeLimit: Day;
  /** Rust cover or a key plan doesn't close a gap in cover for breakdowns. */
  paysForRepairs: boolean;
} & ({ coverage: Coverage; contract?: undefined } | { contract: Contract; coverage?: undefined });

/** A stretch with the same repair cover throughout. The last one is the gap that never ends. */
export interface CoverPeriod {
  start: Day;
  end: Day | null;
  /** `overlap`: a contract runs while something else already covers repairs. */
  kind: 'covered' | 'overlap' | 'gap';
  spans: CoverSpan[];
}

interface Driving {
  history: OdometerPoint[];
  pace: Pace | null;
  today: Day;
}

const earliest = (a: Day, b: Day) => (a < b ? a : b);

/** The first day on which the odometer was seen past a limit. The car may have passed it sooner. */
function passedLimit(limitKm: number, timeLimit: Day, { history, today }: Driving): SpanEnd {
  const seen = earliest(history.find(({ odometerKm }) => odometerKm >= limitKm)?.day ?? today, today);
  return seen < timeLimit ? { end: seen, endsBy: 'distance' } : { end: timeLimit, endsBy: 'time' };
}

/** A running cover lasts through today, whatever the estimate says. */
function likelyEnd(distanceKm: number | null, timeLimit: Day, { pace, today }: Driving): SpanEnd {
  const forecast = forecastCoverage({ status: 'active', endDate: timeLimit, distanceKm }, pace);
  if (forecast?.limit !== 'distance' || timeLimit <= today) return { end: timeLimit, endsBy: 'time' };
  return { end: forecast.endDate > today ? forecast.endDate : plusDays(today, 1), endsBy: 'forecast' };
}

function factorySpans(asset: Asset, driving: Driving): CoverSpan[] {
  const start = asset.inServiceDate;
  return rateCoverages(asset, driving.today).flatMap((coverage) => {
    const { id, kind, endDate: timeLimit, distanceKm, kmLeft } = coverage;
    if (start === null || timeLimit === null) return [];
    const isUsedUp = distanceKm !== null && kmLeft !== null && kmLeft <= 0;
    const end = isUsedUp ? passedLimit(distanceKm, timeLimit, driving) : likelyEnd(distanceKm, timeLimit, driving);
    return { id, coverage, start, timeLimit, ...end, paysForRepairs: kind !== 'corrosion' && kind !== 'ev_battery' };
  });
}

function contractSpan(contract: Contract, odometerKm: number | null, driving: Driving): CoverSpan[] {
  const { reason } = contractStanding(contract, odometerKm, driving.today);
  if (reason.kind === 'cancelled' || reason.kind === 'pending') return [];
  const timeLimit = plusDays(contract.endDate, 1);
  let end = likelyEnd(contract.maxOdometerKm, timeLimit, driving);
  if (reason.kind === 'past_limit') end = passedLimit(reason.limitKm, timeLimit, driving);
  if (reason.kind === 'ended_early') end = { end: driving.today, endsBy: 'early' };
  // A contract with no product terms on file is most often a service contract.
  const paysForRepairs = (contract.product?.kind ?? 'service_contract') === 'service_contract';
  const start = earliest(plusDays(contract.startDate, contract.product?.waitingPeriod?.days ?? 0), timeLimit);
  return [{ id: contract.id, contract, start, timeLimit, ...end, paysForRepairs }];
}

function periodKind(spans: CoverSpan[]): CoverPeriod['kind'] {
  if (spans.length === 0) return 'gap';
  return spans.length > 1 && spans.some(({ contract }) => contract) ? 'overlap' : 'covered';
}

export function repairPeriods(spans: CoverSpan[]): CoverPeriod[] {
  const repairs = spans.filter(({ paysForRepairs, start, end }) => paysForRepairs && start < end);
  const changes = [...new Set(repairs.flatMap(({ start, end }) => [start, end]))].sort();
  return changes.map((start, at) => {
    const running = repairs.filter((span) => span.start <= start && start < span.end);
    return { start, end: changes[at + 1] ?? null, kind: periodKind(running), spans: running };
  });
}

/** An asset's cover as stretches of time. Cancelled and pending contracts cover nothing, and are left out. */
export function coverSpans(asset: Asset, contracts: Contract[], history: OdometerPoint[], today: Day): CoverSpan[] {
  const driving = { history, pace: drivingPace(history, asset.inServiceDate, today), today };
  const odometerKm = asset.reading?.odometerKm ?? null;
  return [
    ...factorySpans(asset, driving),
    ...contracts.flatMap((contract) => contractSpan(contract, odometerKm, driving)),
  ];
}

/** The period that holds `day`, and all after it. Before any cover starts, that is a gap. */
export function periodsFrom(periods: CoverPeriod[], day: Day): CoverPeriod[] {
  const ahead = periods.filter(({ end }) => end === null || end > day);
  const [first] = ahead;
  return first && first.start <= day
    ? ahead
    : [{ start: day, end: first?.start ?? null, kind: 'gap', spans: [] }, ...ahead];
}
