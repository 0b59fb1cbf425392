import { requiredText } from '@warranty-garage/domain/schemas';
import { factoryTermsSchema } from '@warranty-garage/domain/warranty/factory-terms';
import * as z from 'zod';

import type { Router } from '../core/module';
import { replaceTerms } from '../services/warranty/operator-terms';
import { termsOfMake } from '../services/warranty/terms-table';

const shared = {
  tags: ['Factory terms'],
  params: z.object({ make: requiredText(60) }),
  response: { 200: z.object({ source: z.enum(['bundled', 'operator']), terms: factoryTermsSchema }) },
};

export const factoryTermsRoutes: Router = (api, ctx) => {
  api.get(
    '/factory-terms/:make',
    { schema: { ...shared, summary: 'Get the terms that prefill a make' } },
    ({ params }) => termsOfMake(ctx.db, params.make),
  );

  api.put(
    '/factory-terms/:make',
    { schema: { ...shared, summary: 'Replace all of a make’s terms', body: z.object({ terms: factoryTermsSchema }) } },
    ({ adminName, params, body }) => replaceTerms(ctx, adminName, params.make, body.terms),
  );

  api.delete(
    '/factory-terms/:make',
    { schema: { ...shared, summary: 'Go back to a make’s bundled terms' } },
    ({ adminName, params }) => replaceTerms(ctx, adminName, params.make, null),
  );
};
