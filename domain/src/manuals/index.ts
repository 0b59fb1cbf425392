export type * from './schemas';
export type * from './text';
export type * from './page-image';
export type { ManualPage, ManualPlace } from './places';
