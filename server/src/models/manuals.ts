export type ManualTables = object;
