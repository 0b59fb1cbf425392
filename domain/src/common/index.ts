export * from './day';
export type * from './fields';
export * from './money';
export type * from './problem';
export * from './text';
export * from './typed-number';
export * from './units';
