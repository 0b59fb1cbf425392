export interface PlatformTables {
  outbox: { id: string; kind: string; payload: string; runAt: string; attempts: number };
}
