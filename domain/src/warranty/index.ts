export * from './badge';
export * from './schemas';
export * from './standing';
