export * from './connect';
export * from './schemas';
export * from './status';
