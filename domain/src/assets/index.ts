export * from './concerns';
export * from './finding';
export * from './schemas';
export * from './traits';
export * from './vin';
