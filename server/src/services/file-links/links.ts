import { type FileLink, type FileRef, HOUR_MS } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import type { Sweep } from '../../core/outbox';
import { Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import { accessibleFile } from './access';

const LINK_MS = 12 * HOUR_MS;

/** The token follows `#`, which browsers never send, so no proxy or server can log it. */
export async function createFileLink(
  ctx: Context,
  ownerId: string,
  sessionId: string,
  ref: FileRef,
): Promise<FileLink> {
  await accessibleFile(ctx.db, ownerId, ref);
  const token = newToken();
  const expiresAt = new Date(ctx.now().getTime() + LINK_MS).toISOString();
  await ctx.db
    .insertInto('fileLinks')
    .values({ tokenHash: hashToken(token), sessionId, kind: ref.kind, fileId: ref.id, expiresAt })
    .execute();
  return { url: `${ctx.settings.publicUrl}/reader#link=${token}`, expiresAt };
}

/** Checks the owner's right to the file again: a contract may have been released since the link was made. */
export async function linkedFile({ db, now }: Context, token: string) {
  const link = await db
    .selectFrom('fileLinks')
    .innerJoin('sessions', 'sessions.id', 'fileLinks.sessionId')
    .select(['userId', 'kind', 'fileId'])
    .where('fileLinks.tokenHash', '=', hashToken(token))
    .where('fileLinks.expiresAt', '>', now().toISOString())
    .where('sessions.expiresAt', '>', now().toISOString())
    .executeTakeFirst();
  if (!link) throw new Problem(401, 'link_ended', 'This link has ended. Open the file again from the app.');
  return accessibleFile(db, link.userId, { kind: link.kind, id: link.fileId });
}

export const sweepFileLinks: Sweep = {
  name: 'file_links',
  everyMs: HOUR_MS,
  async run({ db, now }) {
    await db.deleteFrom('fileLinks').where('expiresAt', '<=', now().toISOString()).execute();
  },
};
