export interface AdminTables {
  adminKeys: {
    name: string;
    keyHash: string;
    createdAt: string;
    revokedAt: string | null;
    /** Set by a restore, and cleared when the operator confirms the key. */
    disabledAt: string | null;
    /** For a key that a server made for its own data folder. */
    folderId: string | null;
  };
  auditEvents: { id: string; at: string; actor: string; action: string; target: string; details: string };
}
