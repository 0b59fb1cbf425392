import { randomBytes } from 'node:crypto';

const THIS_SERVER = randomBytes(6).toString('hex');
let made = 0;

const sortable = (count: number) => count.toString(36).padStart(9, '0');

/**
 * An id that sorts by time, then by order of making. Rows written in bulk then share their index's last page,
 * where random ids would each rewrite a page. It can be guessed, so it must not serve as a secret.
 */
export const orderedId = (at: Date): string => sortable(at.getTime()) + sortable(++made) + THIS_SERVER;
