import type { Subject } from '../core/subject';

export const documents: Subject = {};
