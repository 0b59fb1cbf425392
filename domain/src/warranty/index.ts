export * from './badge';
export type * from './decoded-vin';
export * from './kinds';
export type * from './schemas';
export * from './standing';
