import type { Subject } from '../core/subject';

export const readings: Subject = {};
