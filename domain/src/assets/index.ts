export * from './schemas';
export * from './traits';
export * from './vin';
