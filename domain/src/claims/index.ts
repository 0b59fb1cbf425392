export * from './bill';
export * from './conversation';
export * from './filing';
export * from './limits';
export * from './progress';
export type * from './schemas';
export * from './updates';
