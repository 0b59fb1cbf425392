export type DeploymentKey = 'mode' | 'databaseId' | 'fileStoreMarker';

export interface PlatformTables {
  outbox: { id: string; kind: string; payload: string; runAt: string; attempts: number; groupId: string };
  throttles: { keyHash: string; tries: number; resetAt: string };
  /** Files written lately, which a crash may have left without a row. */
  newFiles: { id: string; writtenAt: string };
  /** While a backup runs, no file is removed. */
  backupHolds: { id: string; expiresAt: string };
  /** What a server checks as it starts. */
  deployment: { name: DeploymentKey; value: string };
}
