export * from './concerns';
export * from './search';
export * from './names';
export type * from './schemas';
export * from './traits';
export type * from './vin';
