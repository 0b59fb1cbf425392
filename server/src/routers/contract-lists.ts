import { contractListingSchema, contractNumberSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { cursorShape, feedQuerySchema } from '../services/admin/change-feed';
import { listSuspendedLinks, suspendedLinkSchema } from '../services/admin/suspended-links';
import { contractExportSchema, contractsAsCsv } from '../services/contracts/export';
import { contractHistory, historyEntrySchema } from '../services/contracts/history';
import { changedContracts, contractPageSchema, findContracts } from '../services/contracts/search';
import { sendCsv } from './send-file';

const tags = ['Admin: contracts'];

export const contractListRoutes: Router = (api, ctx) => {
  api.get(
    '/contracts',
    {
      schema: {
        tags,
        summary: 'List contracts, or search them by last name, VIN or number',
        querystring: contractPageSchema,
        response: { 200: z.array(contractListingSchema) },
      },
    },
    ({ query }) => findContracts(ctx, query),
  );

  api.get(
    '/contracts.csv',
    { schema: { tags, summary: 'Export contracts as CSV, which the import reads', querystring: contractExportSchema } },
    ({ query }, reply) => sendCsv(ctx, reply, 'contracts.csv', contractsAsCsv(ctx, query)),
  );

  api.get(
    '/changes/contracts',
    {
      schema: {
        tags,
        summary: 'List the contracts that changed since a cursor',
        querystring: feedQuerySchema,
        response: { 200: z.array(contractListingSchema.extend(cursorShape)) },
      },
    },
    ({ query }) => changedContracts(ctx, query),
  );

  api.get(
    '/contracts/:number/history',
    {
      schema: {
        tags,
        summary: 'List everything that happened to a contract and its claims, oldest first',
        params: z.object({ number: contractNumberSchema }),
        response: { 200: z.array(historyEntrySchema) },
      },
    },
    ({ params }) => contractHistory(ctx, params.number),
  );

  api.get(
    '/suspended-links',
    {
      schema: {
        tags,
        summary: 'List the first 1,000 links that wait to be confirmed or released',
        response: { 200: z.array(suspendedLinkSchema) },
      },
    },
    () => listSuspendedLinks(ctx),
  );
};
