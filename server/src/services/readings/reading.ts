import { emptyReading } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import { found } from '../../core/problems';

/** The `Reading` as JSON text, from our own database. */
export async function readingJson({ db }: Context, ownerId: string, assetId: string): Promise<string> {
  const row = await db
    .selectFrom('assets')
    .leftJoin('readings', 'readings.assetId', 'assets.id')
    .select('json')
    .where('assets.id', '=', assetId)
    .where('userId', '=', ownerId)
    .executeTakeFirst();
  return found(row, 'asset').json ?? JSON.stringify(emptyReading(assetId));
}
