export * from './filing';
export * from './limits';
export * from './progress';
export type * from './schemas';
