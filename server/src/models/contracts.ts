export type ContractTables = object;
