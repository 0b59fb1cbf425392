export * from './benefits';
export type * from './schemas';
export * from './traits';
