import { randomUUID } from 'node:crypto';

import { ASSET_TRAITS, type ConnectError, MINUTE_MS } from '@warranty-garage/domain';

import { isAppUrl } from '../../core/app-urls';
import { type Context, fromNow } from '../../core/context';
import { conflict, invalid } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { ownedAsset } from '../ownership';
import { requiredProvider } from './provider';

/** Long enough to reset a forgotten password with the car's maker. */
const ATTEMPT_MS = 30 * MINUTE_MS;

export const callbackUrl = ({ settings }: Context): string => `${settings.publicUrl}/api/connect/callback`;

export async function connectableAsset(db: Db, ownerId: string, assetId: string) {
  const asset = await ownedAsset(db, ownerId, assetId);
  const { type, vin } = asset;
  if (!ASSET_TRAITS[type].connectable || vin === null) {
    throw conflict('not_connectable', 'Only a car or truck with a VIN can be connected.');
  }
  return { ...asset, vin };
}

export async function startConnect(ctx: Context, ownerId: string, assetId: string, returnTo?: string) {
  const { vin } = await connectableAsset(ctx.db, ownerId, assetId);
  const provider = requiredProvider(ctx);
  if (returnTo !== undefined && !(isAppUrl(ctx.settings, returnTo) && URL.canParse(returnTo))) {
    throw invalid([{ field: 'returnTo', message: 'This is not one of the app’s links.' }]);
  }

  const [state, externalId] = [newToken(), randomUUID()];
  await ctx.db.transaction().execute(async (trx) => {
    await trx.deleteFrom('connectAttempts').where('assetId', '=', assetId).where('codeHash', 'is', null).execute();
    await trx
      .insertInto('connectAttempts')
      .values({
        stateHash: hashToken(state),
        assetId,
        externalId,
        returnTo: new URL(returnTo ?? `${ctx.settings.publicUrl}/asset/${assetId}/connect`).href,
        expiresAt: fromNow(ctx, ATTEMPT_MS),
      })
      .execute();
  });
  return { authorizationUrl: provider.consentUrl({ state, externalId, vin, redirectUri: callbackUrl(ctx) }) };
}

function withQuery(link: string, query: { code: string } | { error: ConnectError }): string {
  const url = new URL(link);
  url.search = new URLSearchParams(query).toString();
  return url.href;
}

/**
 * Uses up the state and gives the link back to the app, or undefined for a state that is unknown or used.
 * The car is linked only when the owner's session brings the code. Otherwise a stranger could send someone a
 * consent link, and have that person's car appear in the stranger's garage.
 */
export async function returnFromConsent(ctx: Context, query: unknown): Promise<string | undefined> {
  const result = requiredProvider(ctx).readCallback(query);
  const code = newToken();
  const attempt = await ctx.db
    .updateTable('connectAttempts')
    .set({ codeHash: hashToken(code), providerUserId: 'error' in result ? null : result.providerUserId })
    .where('stateHash', '=', hashToken(result.state))
    .where('codeHash', 'is', null)
    .returning(['returnTo', 'expiresAt'])
    .executeTakeFirst();
  if (!attempt) return undefined;
  if ('error' in result) return withQuery(attempt.returnTo, { error: result.error });
  return withQuery(attempt.returnTo, attempt.expiresAt > ctx.now().toISOString() ? { code } : { error: 'expired' });
}
