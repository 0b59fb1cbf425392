import { fileRefSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { estimatePages, pageImage } from '../services/pages/page-images';
import { fileVersionQuery, idParams } from './params';

const tags = ['Page images'];

const pageParams = idParams.extend({ page: z.coerce.number().int().min(1) });
const pageQuery = fileVersionQuery.extend({ priority: z.enum(['view', 'prefetch']).default('view') });

export const pdfPageRoutes: Router = (api, ctx) => {
  for (const kind of fileRefSchema.shape.kind.options) {
    api.get(
      `/${kind}s/:id/pages`,
      {
        schema: {
          tags,
          summary: `Estimate the size of all of a ${kind}’s page images`,
          params: idParams,
          response: { 200: z.object({ pageCount: z.number().int(), sizeBytes: z.number().int() }) },
        },
      },
      ({ ownerId, params }) => estimatePages(ctx, ownerId, { kind, id: params.id }),
    );

    api.get(
      `/${kind}s/:id/pages/:page`,
      {
        schema: {
          tags,
          summary: `Get a page of a ${kind} as an image`,
          description:
            'Replies `{image, sizeBytes, width, height, columns: [{x, width}], words: [[text, x, y, width, height]]}`. ' +
            '`image` is WebP in Base64, and positions are in its pixels. A 409’s code says why there is no image.',
          params: pageParams,
          querystring: pageQuery,
        },
      },
      ({ ownerId, params, query }) => pageImage(ctx, ownerId, { kind, ...params, ...query }),
    );
  }
};
