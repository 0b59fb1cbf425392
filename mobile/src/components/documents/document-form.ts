import { type Day, type GloveboxCategory, localDay } from '@warranty-garage/domain';
import {
  daySchema,
  documentErrors,
  documentTitleSchema,
  gloveboxCategorySchema,
  odometerKmSchema,
  serviceDateErrors,
  webLinkSchema,
} from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { PickedFile } from '@/services/device/picked-file';
import type { QueuedFile } from '@/services/sync/records';

/** `odometer` is in the owner's unit. */
export interface TypedService {
  serviceDate: Day | null;
  odometer: number | null;
}

/** The fields that adding and editing share. */
const documentDetailsSchema = z.object({
  title: documentTitleSchema,
  category: gloveboxCategorySchema,
  serviceDate: daySchema.nullable().superRefine((day, context) => {
    for (const { message } of serviceDateErrors(day, localDay(new Date()))) context.addIssue(message);
  }),
  odometer: odometerKmSchema.nullable(),
});

/** Hidden fields are neither checked nor sent. */
const withoutHiddenService = <Typed extends TypedService & { category?: string }>(typed: Typed): Typed =>
  typed.category === 'service_record' ? typed : { ...typed, serviceDate: null, odometer: null };

export interface TypedDocument extends TypedService {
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
  .transform((typed: TypedDocument): unknown =>
    withoutHiddenService(isLink(typed) ? { ...typed, file: null } : { ...typed, url: null }),
  )
  .pipe(
    documentDetailsSchema
      .extend({
        file: z.custom<TypedDocument['file']>(),
        url: webLinkSchema.nullable(),
      })
      .superRefine(
        (input, context) => {
          for (const { field, message } of documentErrors(input, input.file !== null))
            context.addIssue({ code: 'custom', path: [field], message });
        },
        { when: () => true },
      ),
  );

export const documentEditSchema = z
  .transform((typed: TypedService & { title: string; category?: GloveboxCategory }): unknown =>
    withoutHiddenService(typed),
  )
  .pipe(documentDetailsSchema);

export type CheckedDocument = z.output<typeof documentFormSchema>;
