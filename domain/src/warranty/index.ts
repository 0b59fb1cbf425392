export * from './badge';
export * from './decoded-vin';
export * from './schemas';
export * from './standing';
