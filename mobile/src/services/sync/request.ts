import { MINUTE_MS } from '@warranty-garage/domain';

import { isApiError } from '@/services/api/errors';
import type { QueuePorts } from './ports';
import type { Refusal } from './records';

/** Our server said no, and sending the same again won't change that. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

export interface Line {
  ports: QueuePorts;
  signal: AbortSignal;
}

export interface PostRequest {
  path: string;
  body: object;
  key: string;
  onProgress?: (fraction: number) => void;
}

/** A slow upload may take as long as it needs. Only one that has stopped moving is given up. */
const STALL_MS = MINUTE_MS;

async function postUnlessStalled({ ports, signal }: Line, { path, body, key, onProgress }: PostRequest) {
  if (signal.aborted) throw new Error('The queue is closed.');
  const request = new AbortController();
  const abort = () => request.abort();
  let stopWatching = ports.setTimer(abort, STALL_MS);
  signal.addEventListener('abort', abort);
  try {
    return await ports.post<Record<string, unknown> | null>(path, body, {
      headers: { 'Idempotency-Key': key },
      signal: request.signal,
      timeout: 0,
      onUploadProgress({ progress = 0 }) {
        stopWatching();
        stopWatching = ports.setTimer(abort, STALL_MS);
        onProgress?.(progress);
      },
    });
  } finally {
    stopWatching();
    signal.removeEventListener('abort', abort);
  }
}

/**
 * Returns the record that the server acknowledged. It throws `Refused` for a refusal, and anything else for what is
 * worth another try. A Wi-Fi sign-in portal can answer with any status, so a success must carry the `proof` field.
 */
export async function post<Body>(line: Line, proof: keyof Body & string, request: PostRequest): Promise<Body> {
  const reply = await postUnlessStalled(line, request).catch((error: unknown) => {
    // An ended sign-in says nothing against the item, nor does a reply that isn't one of our server's problems.
    if (!isApiError(error) || error.isTemporary || error.status === 401 || error.code === 'unexpected') throw error;
    throw new Refused({ code: error.code, detail: error.message, errors: error.fieldErrors, recordId: error.recordId });
  });
  if (typeof reply?.[proof] !== 'string') throw new Error('The reply is not from our server.');
  return reply as Body;
}
