export * from './benefits';
export * from './schemas';
export * from './traits';
