export interface ClaimTables {
  idempotencyKeys: { userId: string; key: string; fingerprint: string; recordId: string; reply: string };
}
