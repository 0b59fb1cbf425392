import { DISTANCE_UNITS, MINUTE_MS, PRESSURE_UNITS, type Session, type SessionRequest } from '@warranty-garage/domain';
import * as z from 'zod';

import { signInCallbacks } from '../../core/app-urls';
import { type Context, fromNow } from '../../core/context';
import { Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import { startSession } from './sessions';
import { getUser } from './users';

const CODE_MS = 2 * MINUTE_MS;

/** What the app asks of the hosted pages: RFC 6749's authorization request, with RFC 7636's S256 challenge. */
const authorizationSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().min(1).max(500),
  distanceUnit: z.enum(DISTANCE_UNITS).optional(),
  pressureUnit: z.enum(PRESSURE_UNITS).optional(),
});

export type Authorization = z.infer<typeof authorizationSchema>;

export function readAuthorization({ settings }: Context, query: unknown): Authorization {
  const { data } = authorizationSchema.safeParse(query);
  if (data && signInCallbacks(settings).includes(data.redirect_uri)) return data;
  throw new Problem(400, 'bad_sign_in_link', 'This sign-in link isn’t valid. Go back to the app and start again.');
}

/** Returns the app's callback address, carrying a one-time code. */
export async function grantCode(ctx: Context, userId: string, authorization: Authorization): Promise<string> {
  const { redirect_uri: redirectUri, code_challenge: challenge, state } = authorization;
  const code = newToken();
  await ctx.db
    .insertInto('signInCodes')
    .values({ codeHash: hashToken(code), userId, challenge, redirectUri, expiresAt: fromNow(ctx, CODE_MS) })
    .execute();
  return `${redirectUri}?${new URLSearchParams({ code, state }).toString()}`;
}

/** Any try uses the code up, a wrong one too. */
export async function redeemCode(ctx: Context, { code, codeVerifier, redirectUri }: SessionRequest): Promise<Session> {
  const grant = await ctx.db
    .deleteFrom('signInCodes')
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', ctx.now().toISOString())
    .returningAll()
    .executeTakeFirst();
  // An S256 challenge is the verifier's SHA-256 in base64url, which is what `hashToken` gives.
  if (grant?.challenge !== hashToken(codeVerifier) || grant.redirectUri !== redirectUri) {
    throw new Problem(400, 'invalid_grant', 'That sign-in has expired. Sign in again.');
  }
  return { token: await startSession(ctx, grant.userId), user: await getUser(ctx, grant.userId) };
}
