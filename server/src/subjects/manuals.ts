import type { Subject } from '../core/subject';

export const manuals: Subject = {};
