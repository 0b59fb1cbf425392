export * from './badge';
export type * from './decoded-vin';
export type * from './schemas';
export * from './standing';
