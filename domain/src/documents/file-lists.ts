import * as z from 'zod';

import { manualSchema } from '../manuals/schemas';
import { documentSchema } from './schemas';

export const fileListsSchema = z.object({
  assetId: z.string(),
  version: z.string().describe('Changes whenever either list does.'),
  documents: z.array(documentSchema),
  manuals: z.array(manualSchema),
});

export type FileLists = z.infer<typeof fileListsSchema>;
