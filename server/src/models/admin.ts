export interface AdminTables {
  adminKeys: { name: string; keyHash: string; createdAt: string; revokedAt: string | null };
  auditEvents: { id: string; at: string; actor: string; action: string; target: string; details: string };
}
