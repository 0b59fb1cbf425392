export type ClaimTables = object;
