import type { Subject } from '../core/subject';

export const contracts: Subject = {};
