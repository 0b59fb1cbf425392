export type WarrantyTables = object;
