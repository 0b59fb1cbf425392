export interface PlatformTables {
  outbox: { id: string; kind: string; payload: string; runAt: string; attempts: number };
  throttles: { keyHash: string; tries: number; resetAt: string };
  /** What the first start settles: the mode, and the signing secrets. */
  deployment: { name: string; value: string };
}
