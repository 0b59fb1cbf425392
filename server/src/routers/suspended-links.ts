import * as z from 'zod';

import type { Router } from '../core/module';
import { listSuspendedLinks, suspendedLinkSchema } from '../services/admin/suspended-links';

export const suspendedLinkRoutes: Router = (api, ctx) => {
  api.get(
    '/suspended-links',
    {
      schema: {
        tags: ['Admin: contracts'],
        summary: 'List the first 1,000 links that wait to be confirmed or released',
        response: { 200: z.array(suspendedLinkSchema) },
      },
    },
    () => listSuspendedLinks(ctx),
  );
};
