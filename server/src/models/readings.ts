import type { OdometerSource } from '@warranty-garage/domain';
import type { LinkStanding } from '@warranty-garage/domain/readings/link';

/** An asset's link to a car. Two assets can share one of the provider's connections, as a couple's accounts do. */
export interface ConnectionRow extends LinkStanding {
  id: string;
  assetId: string;
  providerConnectionId: string;
  providerVehicleId: string;
  providerUserId: string;
  /** The asset's VIN, which can't change while it is linked. */
  vin: string;
  linkedAt: string;
  /** The time of the last webhook or direct read for this car. */
  checkedAt: string;
  /** Set by the provider's `Retry-After` for this car, and to space out direct reads. */
  readAfter: string;
  /** A Dashboard is open and waits for a direct read. */
  wanted: 0 | 1;
}

/** One OAuth attempt at the provider's consent page. */
export interface ConnectAttemptRow {
  stateHash: string;
  assetId: string;
  /** Sent to the provider as our reference for the owner, and looked for on the connection afterwards. */
  externalId: string;
  returnTo: string;
  expiresAt: string;
  /** Set when the browser comes back, which uses up the state. */
  codeHash: string | null;
  providerUserId: string | null;
}

/** An entry of an asset's odometer log: a typed figure, or the car's last accepted report of a UTC day. */
export interface OdometerPointRow {
  assetId: string;
  /** Unique within the asset. A car's is its day. */
  id: string;
  source: OdometerSource;
  odometerKm: number;
  at: string;
  typedAt: string | null;
  /** Orders entries that have the same `at`. */
  position: number;
  removed: 0 | 1;
}

export interface ReadingTables {
  connections: ConnectionRow;
  connectAttempts: ConnectAttemptRow;
  /** `json` is the ready-to-send `Reading`, made from `state` and the connection. */
  readings: { assetId: string; connectionId: string | null; json: string; state: string };
  odometerPoints: OdometerPointRow;
  webhookEvents: { id: string; receivedAt: string };
  /** The provider's rate limit as a token bucket: the epoch milliseconds at which it is full again. One row. */
  providerRation: { id: string; fullAt: number };
}
