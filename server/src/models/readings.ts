export type ReadingTables = object;
