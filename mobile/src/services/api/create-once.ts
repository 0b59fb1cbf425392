import { randomUUID } from 'expo-crypto';

import { api } from './client';
import { isApiError } from './errors';

/**
 * Gives one form's save, which creates one record however often it is called. If an earlier try got through and
 * its reply was lost, that record is updated with whatever the owner has changed since.
 */
export function createOnce<Input, Saved>(url: string, update: (saved: Saved, input: Input) => Promise<Saved>) {
  const headers = { 'Idempotency-Key': randomUUID() };
  const tries: Input[] = [];
  let saved: Saved | undefined;

  /** A used idempotency key replays only for the same body, so this tries the earlier bodies. */
  async function post(index: number): Promise<{ record: Saved; isOutdated: boolean }> {
    try {
      return { record: await api.post<Saved>(url, tries[index], { headers }), isOutdated: index < tries.length - 1 };
    } catch (error) {
      if (index > 0 && isApiError(error, 'idempotency_key_reused')) return post(index - 1);
      throw error;
    }
  }

  return async (input: Input): Promise<Saved> => {
    if (saved) return update(saved, input);
    tries.push(input);
    const { record, isOutdated } = await post(tries.length - 1);
    saved = record;
    return isOutdated ? update(record, input) : record;
  };
}
