import { MAX_DOCUMENT_BYTES } from '@warranty-garage/domain';
import {
  adminContractSchema,
  contractInputSchema,
  contractNumberSchema,
  transferInputSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Router } from '../core/module';
import { requiredFile, withUpload } from '../core/upload';
import { cursorShape } from '../services/admin/change-feed';
import { attachCopy, copyFile } from '../services/contracts/copies';
import { cancelContract, publishContract } from '../services/contracts/desk';
import { confirmHolder, releaseLink, transferContract } from '../services/contracts/holders';
import { contractByNumber } from '../services/contracts/records';
import { getAdminContract } from '../services/contracts/views';
import { sendStoredFile } from './send-file';

const tags = ['Admin: contracts'];
const params = z.object({ number: contractNumberSchema });
const response = { 200: adminContractSchema };

const ACTIONS = [
  { name: 'cancel', run: cancelContract, summary: 'Cancel a contract' },
  { name: 'release', run: releaseLink, summary: 'Take a contract from the account that holds it' },
  { name: 'confirm', run: confirmHolder, summary: 'Confirm that a changed name or VIN is the same holder’s' },
];

export const adminContractRoutes: Router = (api, ctx) => {
  api.put(
    '/contracts/:number',
    {
      config: { resource: adminContractSchema.extend(cursorShape) },
      schema: {
        tags,
        summary: 'Publish a contract, or change one; omitted fields stay',
        params,
        body: contractInputSchema,
        response: { ...response, 201: adminContractSchema },
      },
    },
    async ({ adminName, params, body }, reply) => {
      const { created, contract } = await publishContract(ctx, adminName, params.number, body);
      return reply.status(created ? 201 : 200).send(contract);
    },
  );

  api.get(
    '/contracts/:number',
    { schema: { tags, summary: 'Get a contract and its link', params, response } },
    ({ params }) => getAdminContract(ctx, params.number),
  );

  api.put(
    '/contracts/:number/copy',
    {
      config: { form: z.object({}) },
      schema: { tags, summary: 'Attach the signed PDF, of up to 20 MB, as the part `file`', params, response },
    },
    (request) =>
      withUpload(ctx, request, MAX_DOCUMENT_BYTES, (upload) =>
        attachCopy(ctx, request.adminName, request.params.number, requiredFile(upload)),
      ),
  );

  api.get(
    '/contracts/:number/copy',
    { schema: { tags, summary: 'Download a contract’s PDF copy', params } },
    async (request, reply) => {
      const file = copyFile(await contractByNumber(ctx.db, request.params.number));
      return sendStoredFile(ctx, reply, file);
    },
  );

  for (const { name, run, summary } of ACTIONS) {
    api.post(`/contracts/:number/${name}`, { schema: { tags, summary, params, response } }, ({ adminName, params }) =>
      run(ctx, adminName, params.number),
    );
  }

  api.post(
    '/contracts/:number/transfer',
    {
      schema: {
        tags,
        summary: 'Put a contract in a buyer’s name, and take it from the seller',
        params,
        body: transferInputSchema,
        response,
      },
    },
    ({ adminName, params, body }) => transferContract(ctx, adminName, params.number, body),
  );
};
