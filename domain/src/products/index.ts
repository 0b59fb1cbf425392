export * from './benefits';
export type * from './schemas';
export type * from './table';
export * from './traits';
