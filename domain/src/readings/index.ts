export type * from './connect';
export * from './gauges';
export type * from './schemas';
export * from './signals';
export * from './status';
