import { type Day, daysBetween, localDay } from '../common';
import type { Contract, ContractNotice } from '../contracts/schemas';
import { contractStanding, type ContractStanding } from '../contracts/standing';
import { estimatedDaysLeft, type Limit, outdatedOdometer, type OutdatedOdometer } from '../limits';
import type { TirePosition } from '../readings/schemas';
import { lowTires } from '../readings/status';
import { rateCoverages, type RatedCoverage } from '../warranty/badge';
import type { Asset } from './schemas';

/** How many days each thing without a deadline can wait, which ranks it among those that have one. */
export const DUE_IN_DAYS = {
  refused: 0,
  flatTire: 0,
  unsentClaim: 1,
  lowTire: 3,
  claimUpdate: 5,
  contractChange: 6,
  outdatedOdometer: 7,
  reconnect: 14,
};

const FLAT_TIRE_KPA = 150;

type Ending =
  | { kind: 'coverage_ending'; coverage: RatedCoverage }
  | { kind: 'contract_ending'; contract: Contract; standing: ContractStanding };

/** How long a cancellation, transfer or release needs attention. A hold does for as long as it lasts. */
const CHANGE_SHOWN_DAYS = 30;

const isRecent = (instant: string, today: Day) => daysBetween(localDay(new Date(instant)), today) <= CHANGE_SHOWN_DAYS;

export type Concern = { dueInDays: number } & (
  | { kind: 'low_tire'; tires: TirePosition[] }
  | { kind: 'reconnect' }
  | { kind: 'outdated_odometer'; outdated: OutdatedOdometer }
  | (Ending & { outdated: OutdatedOdometer | null })
  | { kind: 'contract_cancelled'; contract: Contract; standing: ContractStanding }
  | { kind: 'contract_notice'; notice: ContractNotice }
);

/** What an asset's readings, warranty and contracts ask of its owner today. */
export function concernsOf(asset: Asset, contracts: Contract[], today: Day, notices: ContractNotice[] = []): Concern[] {
  const { reading } = asset;
  const concerns: Concern[] = [];

  const tires = reading ? lowTires(reading) : [];
  if (tires.length > 0) {
    const isFlat = tires.some((tire) => (reading?.tires[tire] ?? Infinity) < FLAT_TIRE_KPA);
    concerns.push({ kind: 'low_tire', tires, dueInDays: isFlat ? DUE_IN_DAYS.flatTire : DUE_IN_DAYS.lowTire });
  }
  if (reading?.status === 'revoked') concerns.push({ kind: 'reconnect', dueInDays: DUE_IN_DAYS.reconnect });

  const probablyEnded: Concern[] = [];
  function checkLimits(ending: Ending, limits: Limit[], endingSoon: boolean) {
    const outdated = outdatedOdometer(asset, limits, today);
    const daysLeft = estimatedDaysLeft(limits);
    if (outdated?.probablyPassed) {
      const dueInDays = Math.min(daysLeft, DUE_IN_DAYS.outdatedOdometer);
      probablyEnded.push({ kind: 'outdated_odometer', outdated, dueInDays });
    } else if (endingSoon) concerns.push({ ...ending, outdated, dueInDays: daysLeft });
  }

  for (const coverage of rateCoverages(asset, today)) {
    checkLimits({ kind: 'coverage_ending', coverage }, coverage.limits, coverage.status === 'expiring');
  }
  for (const contract of contracts) {
    const standing = contractStanding(contract, reading?.odometerKm ?? null, today);
    // Not by its `cancelDate`, since offices post a cancellation weeks after that.
    if (standing.status === 'cancelled' && isRecent(contract.syncedAt, today)) {
      concerns.push({ kind: 'contract_cancelled', contract, standing, dueInDays: DUE_IN_DAYS.contractChange });
    }
    if (standing.status !== 'active') continue;
    checkLimits({ kind: 'contract_ending', contract, standing }, standing.limits, standing.endingSoon);
  }
  for (const notice of notices.filter(({ reason, at }) => reason === 'on_hold' || isRecent(at, today))) {
    concerns.push({ kind: 'contract_notice', notice, dueInDays: DUE_IN_DAYS.contractChange });
  }

  // One new odometer answers them all.
  return [...concerns, ...probablyEnded.sort((a, b) => a.dueInDays - b.dueInDays).slice(0, 1)];
}
