import type { Day } from '../common';
import type { Contract } from '../contracts/schemas';
import { contractStanding, type ContractStanding } from '../contracts/standing';
import type { TirePosition } from '../readings/schemas';
import { lowTires } from '../readings/status';
import { rateCoverages, type RatedCoverage } from '../warranty/badge';
import type { Asset } from './schemas';

export type Concern =
  | { kind: 'low_tire'; tires: TirePosition[] }
  | { kind: 'reconnect' }
  | { kind: 'coverage_ending'; coverage: RatedCoverage }
  | { kind: 'contract_ending'; contract: Contract; standing: ContractStanding };

/** What an asset's readings, warranty and contracts ask of its owner today. */
export function concernsOf(asset: Asset, contracts: Contract[], today: Day): Concern[] {
  const { reading } = asset;
  const concerns: Concern[] = [];

  const tires = reading ? lowTires(reading) : [];
  if (tires.length > 0) concerns.push({ kind: 'low_tire', tires });
  if (reading?.status === 'revoked') concerns.push({ kind: 'reconnect' });

  for (const coverage of rateCoverages(asset, today)) {
    if (coverage.status === 'expiring') concerns.push({ kind: 'coverage_ending', coverage });
  }
  for (const contract of contracts) {
    const standing = contractStanding(contract, reading?.odometerKm ?? null, today);
    if (standing.endingSoon) concerns.push({ kind: 'contract_ending', contract, standing });
  }
  return concerns;
}
