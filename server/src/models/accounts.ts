import type { User } from '@warranty-garage/domain';

export interface AccountTables {
  /** `assetCount` holds the limit on assets under concurrent requests. */
  users: User & { passwordHash: string; assetCount: number };
  sessions: { id: string; tokenHash: string; userId: string; createdAt: string; expiresAt: string };
  /** The sessions of deleted accounts, so that their phones are told why they were signed out. */
  deletedAccountTokens: { tokenHash: string; expiresAt: string };
  signInCodes: { codeHash: string; userId: string; challenge: string; redirectUri: string; expiresAt: string };
  passwordResets: { tokenHash: string; userId: string; expiresAt: string };
}
