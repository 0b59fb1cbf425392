import type { Subject } from '../core/subject';

export const claims: Subject = {};
