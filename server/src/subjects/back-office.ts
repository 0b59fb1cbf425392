import type { Subject } from '../core/subject';

export const backOffice: Subject = {};
