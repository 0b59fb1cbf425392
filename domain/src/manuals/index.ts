export type * from './schemas';
