export * from './files';
export type * from './schemas';
