import * as z from 'zod';

/** Every API error: an RFC 9457 problem with a stable `code`. `detail` is written for the person who reads it. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number().int(),
  code: z.string(),
  detail: z.string(),
  requestId: z.string().optional(),
  recordId: z.string().optional().describe('With `idempotency_key_reused`: the record that the key made.'),
  /** `field` is a dotted path into the request's body or query. */
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});

export type ProblemBody = z.infer<typeof problemSchema>;
export type FieldError = NonNullable<ProblemBody['errors']>[number];
