import { en } from './en';

/** Every string that the app shows. Another language is a second table of this type. */
export const t: typeof en = en;
