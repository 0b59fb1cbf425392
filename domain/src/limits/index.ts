export * from './limits';
export * from './outdated-odometer';
