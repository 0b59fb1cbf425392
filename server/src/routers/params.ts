import * as z from 'zod';

import { idSchema } from '@warranty-garage/domain/schemas';

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined() };
