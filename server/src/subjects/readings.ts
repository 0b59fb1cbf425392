import type { Subject } from '../core/subject';
import { readingRoutes } from '../routers/readings';

export const readings: Subject = { owner: [readingRoutes] };
