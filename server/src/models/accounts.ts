import type { User } from '@warranty-garage/domain';

export interface AccountTables {
  users: User & {
    passwordHash: string;
    /** Holds the limit on assets under concurrent requests. */
    assetCount: number;
    suspendedSince: string | null;
    /** Null for the default storage quota. */
    quotaMb: number | null;
    /** The PKCE challenge of the request that created the account, by which a repeat of it is known. */
    signUpChallenge: string | null;
  };
  sessions: { id: string; tokenHash: string; userId: string; createdAt: string; expiresAt: string };
  /** The sessions of deleted accounts, so that their phones are told why they were signed out. */
  deletedAccountTokens: { tokenHash: string; expiresAt: string };
  signInCodes: { codeHash: string; userId: string; challenge: string; redirectUri: string; expiresAt: string };
  passwordResets: { tokenHash: string; userId: string; expiresAt: string; usedAt: string | null };
}
