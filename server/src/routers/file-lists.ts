import { fileListsSchema } from '@warranty-garage/domain/documents/file-lists';

import type { Router } from '../core/module';
import { listFiles } from '../services/file-lists';

export const fileListRoutes: Router = (api, ctx) => {
  api.get(
    '/file-lists',
    {
      schema: {
        tags: ['Assets'],
        summary: 'List the documents and manuals of every asset',
        response: { 200: fileListsSchema.array() },
      },
    },
    ({ ownerId }) => listFiles(ctx, ownerId),
  );
};
