import type { Subject } from '../core/subject';
import { removeFiles } from '../services/stored-files';

export const platform: Subject = { jobs: [removeFiles] };
