import type { GloveboxCategory } from '@warranty-garage/domain';
import {
  documentErrors,
  documentTitleSchema,
  gloveboxCategorySchema,
  webLinkSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { PickedFile } from '@/services/device/picked-file';
import type { QueuedFile } from '@/services/sync/records';

export interface TypedDocument {
  /** A refused upload comes back with the file that the queue kept. */
  file: PickedFile | QueuedFile | null;
  source: 'file' | 'link';
  url: string;
  title: string;
  category: GloveboxCategory | '';
}

export const isLink = ({ category, source }: Pick<TypedDocument, 'category' | 'source'>) =>
  category === 'manual' && source === 'link';

/** Only the chosen source is checked and sent. What was typed for the other stays on the form. */
export const documentFormSchema = z
  .transform((typed: TypedDocument): unknown => (isLink(typed) ? { ...typed, file: null } : { ...typed, url: null }))
  .pipe(
    z
      .object({
        file: z.custom<TypedDocument['file']>(),
        url: webLinkSchema.nullable(),
        title: documentTitleSchema,
        category: gloveboxCategorySchema,
      })
      .superRefine(
        (input, context) => {
          for (const { field, message } of documentErrors(input, input.file !== null))
            context.addIssue({ code: 'custom', path: [field], message });
        },
        { when: () => true },
      ),
  );

export type CheckedDocument = z.output<typeof documentFormSchema>;
