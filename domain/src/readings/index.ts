export * from './connect';
export * from './gauges';
export * from './schemas';
export * from './status';
