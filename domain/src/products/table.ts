import * as z from 'zod';

const quoteSchema = z
  .tuple([z.string(), z.int(), z.int()])
  .describe('A clause’s path in the product, such as `excluded.3`, and the start and end of some words in it.');

const rulingSchema = z.object({
  verdict: z
    .enum(['covered', 'excluded', 'conditional', 'unclear'])
    .describe('`unclear`: the quoted words may or may not name these parts.'),
  parts: z.array(z.int()).describe('Their ids in the parts catalog.'),
  quote: quoteSchema,
  condition: quoteSchema.optional(),
  causes: z.array(z.int()).optional().describe('It applies only to damage from one of these.'),
  position: z.string().optional().describe('It applies only at this position, such as `front`.'),
});

/** What a product's wording says of each part in the catalog. It is worked out when the product is published. */
export const coverageTableSchema = z.object({
  lastPartId: z.int().describe('The table says nothing of a part with a higher id, which is newer than it.'),
  rulings: z.array(rulingSchema).describe('Of those that list a part, the first that applies decides.'),
  rules: z.record(z.string(), quoteSchema).describe('The words that answer each topic, such as `transfer`.'),
  unplaced: z.array(quoteSchema).describe('Phrases that match nothing in the catalog.'),
});

export type Quote = z.infer<typeof quoteSchema>;
export type Ruling = z.infer<typeof rulingSchema>;
export type CoverageTable = z.infer<typeof coverageTableSchema>;
