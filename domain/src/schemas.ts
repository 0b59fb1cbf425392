// Whatever needs Zod. `index.ts` exports only these files' types, which keeps Zod out of the app's launch.
export * from './accounts/schemas';
export * from './assets/schemas';
export * from './assets/vin';
export * from './claims/schemas';
export * from './common/fields';
export * from './common/problem';
export * from './contracts/schemas';
export * from './documents/schemas';
export * from './manuals/schemas';
export * from './products/benefit-schemas';
export * from './products/schemas';
export * from './readings/connect';
export * from './readings/schemas';
export * from './warranty/decoded-vin';
export * from './warranty/schemas';
