import { type FileLink, type FileRef, HOUR_MS, type LinkedFile, type ManualPlace } from '@warranty-garage/domain';

import type { Context } from '../../core/context';
import type { Sweep } from '../../core/outbox';
import { notFound, Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import { changePlaces, listPlaces } from '../manuals/places';
import { parsedText, textStateOf } from '../manuals/texts';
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
  const ref = { kind: link.kind, id: link.fileId };
  return { ...(await accessibleFile(db, link.userId, ref)), ...ref, ownerId: link.userId };
}

export async function describeLinkedFile(ctx: Context, token: string): Promise<LinkedFile> {
  const { title, mimeType, sizeBytes, storageId, kind, id, ownerId } = await linkedFile(ctx, token);
  const textState = await textStateOf(ctx.db, storageId);
  const isManual = kind !== 'contract' && textState !== null;
  return {
    ...{ title, mimeType, sizeBytes, textState },
    outline: (await parsedText(ctx.db, storageId))?.outline ?? null,
    manual: isManual ? { manualId: id, version: storageId, places: await listPlaces(ctx.db, ownerId, id) } : null,
  };
}

/** A link reaches the places of its own manual alone. */
export async function changeLinkedPlaces(ctx: Context, token: string, changes: ManualPlace[]): Promise<ManualPlace[]> {
  const { id, ownerId } = await linkedFile(ctx, token);
  if (changes.some(({ manualId }) => manualId !== id)) throw notFound('manual');
  await changePlaces(ctx.db, ownerId, changes);
  return listPlaces(ctx.db, ownerId, id);
}

export const sweepFileLinks: Sweep = {
  name: 'file_links',
  everyMs: HOUR_MS,
  async run({ db, now }) {
    await db.deleteFrom('fileLinks').where('expiresAt', '<=', now().toISOString()).execute();
  },
};
