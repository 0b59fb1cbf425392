export type * from './schemas';
export * from './standing';
export * from './status';
