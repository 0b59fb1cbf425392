export type * from './schemas';
export type * from './text';
