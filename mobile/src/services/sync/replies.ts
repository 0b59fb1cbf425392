import { HOUR_MS, problemSchema } from '@warranty-garage/domain';

import type { PostReply } from './ports';
import type { Refusal } from './records';

/** Our server said no, and sending the same again won't change that. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Whatever answered, it was neither an acknowledgement nor a refusal. */
export class TryLater extends Error {
  constructor(readonly waitMs: number) {
    super('try later');
  }
}

const LONGEST_RETRY_AFTER_MS = HOUR_MS;
/** An ended sign-in, a slow request and a busy server say nothing against the item. */
const PASSING_STATUSES = [401, 408, 425, 429];

/** The header holds seconds or a date. */
function retryAfterMs(header: string | null, now: number): number {
  const ms = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - now;
  return ms > 0 ? Math.min(ms, LONGEST_RETRY_AFTER_MS) : 0;
}

const hasText = (body: unknown, field: string) => typeof (body as Record<string, unknown> | null)?.[field] === 'string';

/**
 * Returns the record that the server acknowledged, or throws. A Wi-Fi sign-in portal can answer with any status,
 * so a success must carry the `proof` field and a refusal must be one of our server's problems.
 */
export function acknowledged<Body>({ status, body, retryAfter }: PostReply, proof: keyof Body & string, now: number) {
  if (status >= 200 && status < 300 && hasText(body, proof)) return body as Body;
  const problem = problemSchema.safeParse(body).data;
  if (problem && status >= 400 && status < 500 && !PASSING_STATUSES.includes(status)) {
    throw new Refused({ code: problem.code, detail: problem.detail, errors: problem.errors ?? [] });
  }
  // A proxy in front of the server may have a lower limit on size, and will keep to it.
  if (status === 413) throw new Refused({ code: 'too_large', detail: '', errors: [] });
  throw new TryLater(retryAfterMs(retryAfter, now));
}
