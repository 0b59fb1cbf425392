export * from './benefit-renames';
export type * from './benefit-schemas';
export * from './benefits';
export * from './ledger';
export type * from './schemas';
export type * from './table';
export * from './traits';
