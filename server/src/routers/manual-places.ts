import { manualPlaceSchema, placeChangesSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { changePlaces, listPlaces } from '../services/manuals/places';

const tags = ['Manuals'];
const response = { 200: z.array(manualPlaceSchema) };

export const manualPlaceRoutes: Router = (api, ctx) => {
  api.get(
    '/manual-places',
    { schema: { tags, summary: 'List the account’s bookmarks, and its position in each manual', response } },
    ({ ownerId }) => listPlaces(ctx.db, ownerId),
  );

  api.patch(
    '/manual-places',
    {
      schema: {
        tags,
        summary: 'Merge changes to bookmarks and positions',
        description:
          'The latest `changedAt` wins, in any order of arrival. A change to an unknown manual is dropped. ' +
          'Past the limit on bookmarks the reply is a 409, and the changes that fit are stored.',
        body: placeChangesSchema,
        response,
      },
    },
    async ({ ownerId, body }) => {
      await changePlaces(ctx.db, ownerId, body.places);
      return listPlaces(ctx.db, ownerId);
    },
  );
};
