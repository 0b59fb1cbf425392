export * from './filing';
export * from './progress';
export * from './schemas';
