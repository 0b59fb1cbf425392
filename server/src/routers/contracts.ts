import {
  contractNoticeSchema,
  contractSchema,
  contractSummarySchema,
  linkInputSchema,
  productSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { copyFile } from '../services/contracts/copies';
import { copyText } from '../services/contracts/copy-text';
import { linkContract, unlinkContract } from '../services/contracts/linking';
import { dismissNotice, listNotices } from '../services/contracts/notices';
import { ownedContract } from '../services/contracts/records';
import { getContract, listAllContracts, listAssetContracts, listOwnedProducts } from '../services/contracts/views';
import { clientAddress } from './client-address';
import { idParams, noContent } from './params';
import { sendStoredFile } from './send-file';

const tags = ['Contracts'];

export const contractRoutes: Router = (api, ctx) => {
  api.post(
    '/contracts/link',
    {
      schema: {
        tags,
        summary: 'Link a contract to an asset, by its number and the purchaser’s last name',
        body: linkInputSchema,
        response: { 200: contractSchema, 201: contractSchema },
      },
    },
    async (request, reply) => {
      const { created, contract } = await linkContract(ctx, request.ownerId, clientAddress(request), request.body);
      return reply.status(created ? 201 : 200).send(contract);
    },
  );

  api.delete(
    '/contracts/:id/link',
    {
      schema: { tags, summary: 'Unlink a contract; the administrator keeps it', params: idParams, response: noContent },
    },
    async ({ ownerId, params }, reply) => {
      await unlinkContract(ctx, ownerId, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/contracts',
    {
      schema: {
        tags,
        summary: 'List the contracts of every asset, without their products’ terms',
        response: { 200: z.array(contractSummarySchema) },
      },
    },
    ({ ownerId }) => listAllContracts(ctx, ownerId),
  );

  api.get(
    '/contract-notices',
    {
      schema: {
        tags,
        summary: 'List the contracts that are on hold, or that staff have transferred or released',
        response: { 200: z.array(contractNoticeSchema) },
      },
    },
    ({ ownerId }) => listNotices(ctx, ownerId),
  );

  api.delete(
    '/contracts/:id/notice',
    { schema: { tags, summary: 'Dismiss the notice of a transfer or release', params: idParams, response: noContent } },
    async ({ ownerId, params }, reply) => {
      await dismissNotice(ctx, ownerId, params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/products',
    {
      schema: {
        tags,
        summary: 'List the terms that the owner’s contracts name in `productId` and `addOnEditions`',
        response: { 200: z.array(productSchema) },
      },
    },
    ({ ownerId }) => listOwnedProducts(ctx, ownerId),
  );

  api.get(
    '/assets/:id/contracts',
    {
      schema: {
        tags,
        summary: 'List an asset’s contracts',
        params: idParams,
        response: { 200: z.array(contractSchema) },
      },
    },
    ({ ownerId, params }) => listAssetContracts(ctx, ownerId, params.id),
  );

  api.get(
    '/contracts/:id',
    { schema: { tags, summary: 'Get a contract', params: idParams, response: { 200: contractSchema } } },
    ({ ownerId, params }) => getContract(ctx, ownerId, params.id),
  );

  api.get(
    '/contracts/:id/copy',
    { schema: { tags, summary: 'Download a contract’s PDF copy', params: idParams } },
    async (request, reply) => {
      const file = copyFile(await ownedContract(ctx.db, request.ownerId, request.params.id));
      return sendStoredFile(ctx, reply, file);
    },
  );

  api.get(
    '/contracts/:id/text',
    {
      schema: {
        tags,
        summary: 'Get the text of a contract’s copy',
        description: 'Replies as `/manuals/:id/text` does. The first request starts the reading, and gets a 409.',
        params: idParams,
      },
    },
    async ({ ownerId, params }, reply) => reply.type('application/json').send(await copyText(ctx, ownerId, params.id)),
  );
};
