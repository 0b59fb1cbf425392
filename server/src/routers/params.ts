import * as z from 'zod';

import { idSchema } from '@warranty-garage/domain/schemas';

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined() };

export const fileVersionQuery = z.object({
  version: idSchema.optional().describe('The file’s storage id. If the file has been replaced, the reply is a 409.'),
});
