import type { ConnectionStatus, Trouble } from './schemas';
import type { CarReport } from './state';
import { newest } from './status';

/** What a provider can say is wrong with a car or its link. */
export type Condition = 'revoked' | Exclude<Trouble, 'different_car'>;

export interface Telemetry {
  report: CarReport;
  vin?: string;
  /** Absent when nothing is known to be wrong. */
  condition?: Condition;
  /** Earlier faults that the provider says are over. */
  resolved?: Condition[];
}

export interface LinkStanding {
  status: ConnectionStatus;
  trouble: Trouble | null;
  /** Orders status changes, which can arrive late. */
  statusAt: string;
}

/** These are transient. The others last until the owner acts. */
const isTransient = (trouble: Trouble | null) => trouble === 'asleep' || trouble === 'provider';

export const emptyTelemetry = (condition: Condition | undefined, sentAt: string): Telemetry => ({
  report: { sentAt, values: {}, missing: {} },
  condition,
});

/** A provider can go on serving its stored copy of a lost car, so only a newer report shows that the link is back. */
function hasRecovered({ status, trouble, statusAt }: LinkStanding, { report, resolved = [] }: Telemetry): boolean {
  if (resolved.some((condition) => condition === (trouble ?? status))) return true;
  const heardAt = newest([report.odometer, ...Object.values(report.values)].map((value) => value?.at));
  return status === 'revoked' ? heardAt !== null && heardAt > statusAt : heardAt !== null;
}

/** The link's standing after telemetry from its car. `vin` is the asset's. */
export function linkAfter(link: LinkStanding, vin: string, telemetry: Telemetry): LinkStanding {
  const { condition, report } = telemetry;
  const { status, trouble } = link;
  const unchanged = { status, trouble, statusAt: link.statusAt };
  const statusAt = report.sentAt;

  if (trouble === 'different_car') return unchanged;
  if (telemetry.vin !== undefined && telemetry.vin !== vin)
    return { status: 'error', trouble: 'different_car', statusAt };
  if (statusAt < link.statusAt) return unchanged;
  if (!condition) return hasRecovered(link, telemetry) ? { status: 'active', trouble: null, statusAt } : unchanged;
  if (status === 'revoked') return unchanged;
  if (condition === 'revoked') return { status: 'revoked', trouble: null, statusAt };
  if (!isTransient(condition)) return { status: 'error', trouble: condition, statusAt };
  return status === 'active' ? { status, trouble: condition, statusAt } : unchanged;
}
