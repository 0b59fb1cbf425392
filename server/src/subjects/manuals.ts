import type { Subject } from '../core/subject';
import { extractText } from '../services/manuals/texts';

export const manuals: Subject = { jobs: [extractText] };
