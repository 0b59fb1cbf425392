export * from './day';
export * from './fields';
export * from './money';
export * from './problem';
export * from './text';
export * from './typed-number';
export * from './units';
