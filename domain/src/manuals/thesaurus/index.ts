import { BODY } from './body';
import { CABIN } from './cabin';
import { DRIVING } from './driving';
import { GENERAL } from './general';
import { MAINTENANCE } from './maintenance';
import { RECREATION } from './recreation';
import { ROADSIDE } from './roadside';

/**
 * From owners' words to makers', model-compiled. The lines are in Solr's synonym format:
 *
 * - `a, b, c` are names of one thing, and each finds the others.
 * - `a, b => c, d` lets a or b find c and d, and their other names, but not the reverse.
 *
 * Word forms, UK spellings and stop words are handled apart, and need no entry. A phrase is also recognized with a
 * one-word synonym in it, so "fuel cap" serves for "gas cap".
 */
export const THESAURUS = [GENERAL, BODY, CABIN, DRIVING, ROADSIDE, MAINTENANCE, RECREATION].join('\n');
