import type { Subject } from '../core/subject';

export const warranty: Subject = {};
