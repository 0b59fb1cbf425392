import type { Asset } from '../assets/schemas';
import { type Day, plusDays } from '../common';
import type { Contract } from '../contracts/schemas';
import { contractStanding, waitingLeft } from '../contracts/standing';
import { type Limit, type LimitKind, limitOfKind } from '../limits';
import type { OdometerPoint } from '../readings/schemas';
import { rateCoverages } from './badge';
import { drivingPace, forecastCoverage, type Pace } from './forecast';
import type { Coverage } from './schemas';

interface SpanEnd {
  /** The first day without this cover. */
  end: Day;
  /** `forecast` is a distance limit that the pace will reach; `early` means that the administrator ended it. */
  endsBy: LimitKind | 'forecast' | 'early';
}

interface SpanStart {
  /** A contract's cover starts once its waiting period is over. */
  start: Day;
  /** The odometer that its waiting period still has to reach. `start` is then an estimate, and after today. */
  waitsUntilKm?: number;
}

/** Cover for breakdowns: of nearly any part, or of listed ones. Only what is known to pay for them closes a gap. */
export type RepairCover = 'full' | 'partial' | 'none';

export type CoverSpan = SpanStart &
  SpanEnd & {
    id: string;
    /** The first day past its time limit. */
    timeLimit: Day;
    limits: Limit[];
    repairs: RepairCover;
  } & ({ coverage: Coverage; contract?: undefined } | { contract: Contract; coverage?: undefined });

/** A stretch with the same repair cover throughout. The last one is the gap that never ends. */
export interface CoverPeriod {
  start: Day;
  end: Day | null;
  /** `overlap`: full cover, with a contract running beside other repair cover. */
  kind: 'covered' | 'partial' | 'overlap' | 'gap';
  spans: CoverSpan[];
}

interface Driving {
  history: OdometerPoint[];
  pace: Pace | null;
  today: Day;
}

const earliest = (a: Day, b: Day) => (a < b ? a : b);
const latest = (a: Day, b: Day) => (a > b ? a : b);

/** The first day on which a limit was seen to be reached. It may have been reached sooner. */
const REACHED_ON: { [Kind in LimitKind]: (limit: Limit<Kind>, history: OdometerPoint[]) => Day | undefined } = {
  time: ({ end }) => plusDays(end, 1),
  distance: ({ end }, history) => history.find(({ odometerKm }) => odometerKm >= end)?.day,
};

const reachedOn = <Kind extends LimitKind>(limit: Limit<Kind>, { history, today }: Driving): Day =>
  earliest(REACHED_ON[limit.kind](limit, history) ?? today, today);

/** A running cover lasts through today, whatever the estimate says. */
function spanEnd(limits: Limit[], timeLimit: Day, driving: Driving): SpanEnd {
  const byTime: SpanEnd = { end: timeLimit, endsBy: 'time' };
  const ends = limits
    .filter(({ reached }) => reached)
    .map((limit): SpanEnd => ({ end: reachedOn(limit, driving), endsBy: limit.kind }));
  if (ends.length > 0) return ends.reduce((first, next) => (next.end < first.end ? next : first), byTime);

  const { pace, today } = driving;
  const distanceKm = limitOfKind(limits, 'distance')?.end ?? null;
  const forecast = forecastCoverage({ status: 'active', endDate: timeLimit, distanceKm }, pace);
  if (forecast?.limit !== 'distance') return byTime;
  return { end: forecast.endDate > today ? forecast.endDate : plusDays(today, 1), endsBy: 'forecast' };
}

const FACTORY_REPAIRS: Partial<Record<Coverage['kind'], RepairCover>> = { basic: 'full', powertrain: 'partial' };

function factorySpans(asset: Asset, driving: Driving): CoverSpan[] {
  return rateCoverages(asset, driving.today).flatMap((coverage) => {
    const { id, kind, limits } = coverage;
    const time = limitOfKind(limits, 'time');
    if (!time) return [];
    const repairs = FACTORY_REPAIRS[kind] ?? 'none';
    const end = spanEnd(limits, time.end, driving);
    return { id, coverage, start: time.start, timeLimit: time.end, limits, ...end, repairs };
  });
}

function contractRepairs({ product }: Contract): RepairCover {
  if (product?.kind !== 'service_contract') return 'none';
  return product.scope === 'all_but_excluded' ? 'full' : 'partial';
}

function contractStart(contract: Contract, odometerKm: number | null, timeLimit: Day, driving: Driving): SpanStart {
  const afterDays = plusDays(contract.startDate, contract.product?.waitingPeriod?.days ?? 0);
  const distanceKm = waitingLeft(contract, odometerKm, driving.today)?.untilKm ?? null;
  if (distanceKm === null) return { start: earliest(afterDays, timeLimit) };
  const atPace = forecastCoverage({ status: 'active', endDate: timeLimit, distanceKm }, driving.pace)?.endDate;
  const start = [afterDays, plusDays(driving.today, 1), atPace ?? afterDays].reduce(latest);
  return { start: earliest(start, timeLimit), waitsUntilKm: distanceKm };
}

function contractSpan(contract: Contract, odometerKm: number | null, driving: Driving): CoverSpan[] {
  const { reason, limits } = contractStanding(contract, odometerKm, driving.today);
  if (reason.kind === 'cancelled' || reason.kind === 'pending') return [];
  const timeLimit = plusDays(contract.endDate, 1);
  const end: SpanEnd =
    reason.kind === 'ended_early' ? { end: driving.today, endsBy: 'early' } : spanEnd(limits, timeLimit, driving);
  const start = contractStart(contract, odometerKm, timeLimit, driving);
  return [{ id: contract.id, contract, timeLimit, limits, ...start, ...end, repairs: contractRepairs(contract) }];
}

function periodKind(spans: CoverSpan[]): CoverPeriod['kind'] {
  if (spans.length === 0) return 'gap';
  if (spans.every(({ repairs }) => repairs === 'partial')) return 'partial';
  return spans.length > 1 && spans.some(({ contract }) => contract) ? 'overlap' : 'covered';
}

export function repairPeriods(spans: CoverSpan[]): CoverPeriod[] {
  const covers = spans.filter(({ repairs, start, end }) => repairs !== 'none' && start < end);
  const changes = [...new Set(covers.flatMap(({ start, end }) => [start, end]))].sort();
  return changes.map((start, at) => {
    const running = covers.filter((span) => span.start <= start && start < span.end);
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
