import * as z from 'zod';

/** In the data folder. The server writes it at each start, and the admin command reads it. */
export const ACCESS_FILE = 'admin.json';
/** Held by the server that keeps the access file. */
export const LOCK_FILE = 'server.lock';

const fieldsSchema = z.object({ url: z.url(), key: z.string().min(1) });

export type Access = z.infer<typeof fieldsSchema>;

/** Null if the text is damaged. */
export function parseAccess(text: string): Access | null {
  try {
    return fieldsSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
