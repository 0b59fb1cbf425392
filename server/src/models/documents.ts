export type DocumentTables = object;
