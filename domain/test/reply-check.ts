import type { ZodType } from 'zod';

/** The paths in `sent` that parsing dropped. */
function undeclaredKeys(sent: any, parsed: any, path = ''): string[] {
  if (typeof sent !== 'object' || sent === null || typeof parsed !== 'object' || parsed === null) return [];
  return Object.keys(sent).flatMap((key) =>
    key in parsed ? undeclaredKeys(sent[key], parsed[key], `${path}${key}.`) : [path + key],
  );
}

/** How a reply's JSON differs from its schema. A key that the schema does not declare counts. */
export function replyFaults(schema: ZodType, json: string): string[] {
  const sent = JSON.parse(json);
  const { data, error } = schema.safeParse(sent);
  if (error) return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  return undeclaredKeys(sent, data).map((key) => `${key}: not in the schema`);
}
