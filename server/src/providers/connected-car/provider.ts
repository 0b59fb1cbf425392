import type { ConnectError } from '@warranty-garage/domain';
import type { Telemetry, Condition } from '@warranty-garage/domain/readings/link';
import type { CarReport } from '@warranty-garage/domain/readings/state';

/** The provider's own ids for one car of one of its users. */
interface CarAddress {
  providerVehicleId: string;
  providerUserId: string;
}

/** A car that an owner has let us read. */
export interface Grant extends CarAddress {
  providerConnectionId: string;
  make: string | null;
  year: number | null;
  /** What the owner declined to share, and what this kind of car doesn't have. */
  missing: CarReport['missing'];
}

export type Failure =
  | Condition
  /** The car may have been unlinked; only the list of grants can tell. */
  | 'refused'
  | 'throttled'
  | 'car_throttled'
  /** Wrong credentials, or the plan's limits: only the operator can fix it. */
  | 'operator';

export class ProviderError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export type Delivery =
  | { kind: 'challenge'; answer: object }
  | { kind: 'telemetry'; eventId: string; car: CarAddress; telemetry: Telemetry; mayBeUnlinked: boolean }
  | { kind: 'ignored' }
  | { kind: 'forged' };

export interface ConsentRequest {
  state: string;
  externalId: string;
  vin: string;
  redirectUri: string;
}

/** The OAuth callback's parameters. They are untrusted until the provider confirms them. */
export type ConsentResult = { state: string } & ({ providerUserId: string } | { error: ConnectError });

/** The calls that count against the provider's rate limit. Each throws `ProviderError`. */
export interface ProviderCalls {
  grants(filter: { providerUserId: string; externalId?: string; providerVehicleId?: string }): Promise<Grant[]>;
  read(car: CarAddress): Promise<Telemetry>;
  subscribe(car: CarAddress): Promise<void>;
  unlink(providerConnectionId: string): Promise<void>;
}

/** All that the server asks of a connected-car service. */
export interface CarProvider {
  /** For the whole application, across servers. Null for no rate limit. */
  rateLimit: { burst: number; refillMs: number } | null;
  consentUrl(request: ConsentRequest): string;
  readCallback(query: unknown): ConsentResult;
  readWebhook(rawBody: Buffer, headers: Record<string, string | string[] | undefined>): Delivery;
  /** `acquireToken` is awaited before every request, and stops it by throwing. */
  calls(acquireToken: () => Promise<void>): ProviderCalls;
}
