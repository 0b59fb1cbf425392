import type { Module } from '../core/module';
import { documentRoutes } from '../routers/documents';
import { sweepAbandonedDocuments } from '../services/documents/sweep';

export const documents: Module = { owner: [documentRoutes], sweeps: [sweepAbandonedDocuments] };
