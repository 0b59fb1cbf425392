import type { Subject } from '../core/subject';
import { documentRoutes } from '../routers/documents';
import { sweepAbandonedDocuments } from '../services/documents/sweep';

export const documents: Subject = { owner: [documentRoutes], sweeps: [sweepAbandonedDocuments] };
