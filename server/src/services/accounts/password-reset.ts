import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import * as z from 'zod';

import { type Context, fromNow } from '../../core/context';
import { defer, type Job } from '../../core/outbox';
import { found, Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { sendMail } from '../../providers/mail/smtp';
import { recordAudit } from '../admin/audit';
import { countAttempt } from '../throttle';
import { emailSchema, hashPassword, newPasswordSchema, passwordMatches } from './credentials';
import { revokeCredentials } from './sessions';
import { findByEmail } from './users';

const LINK_MS = HOUR_MS;
/** How long a used link still answers a repeat of the request that used it. */
const REPEAT_MS = 2 * MINUTE_MS;

export const emailFormSchema = z.object({ email: emailSchema });

async function createLink(ctx: Context, db: Db, userId: string) {
  const token = newToken();
  const expiresAt = fromNow(ctx, LINK_MS);
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  // A browser never sends the fragment, so the token stays out of proxies' logs.
  return { url: `${ctx.settings.publicUrl}/auth/reset-password#token=${token}`, expiresAt };
}

export const mailResetLink: Job<{ email: string; giveUpAt: string }> = {
  kind: 'mail_reset_link',
  async run(ctx, { email, giveUpAt }) {
    const user = await findByEmail(ctx, email);
    if (!user || !ctx.settings.mail || ctx.now().toISOString() > giveUpAt) return;
    const { url } = await createLink(ctx, ctx.db, user.id);
    await sendMail(ctx.settings.mail, {
      to: email,
      subject: 'Reset your Warranty Garage password',
      text: `Choose a new password here:\n\n${url}\n\nThe link works once, for an hour. If you didn't ask for it, ignore this email.\n`,
    });
  },
};

/** Leaves the look-up to the job, so that neither the reply nor its timing tells which emails have accounts. */
export async function requestResetMail(ctx: Context, form: unknown, address: string): Promise<void> {
  const { email } = emailFormSchema.parse(form);
  await countAttempt(ctx, [
    { key: `reset:address:${address}`, max: 30, windowMs: HOUR_MS },
    { key: `reset:email:${email}`, max: 5, windowMs: HOUR_MS },
  ]);
  await defer(ctx.db, mailResetLink, { email, giveUpAt: fromNow(ctx, LINK_MS) }, ctx.now());
  ctx.wakeOutbox();
}

/** For staff to pass on, once they know who is asking. */
export async function issueResetLink(ctx: Context, actor: string, email: string) {
  const user = found(await findByEmail(ctx, email), 'account');
  return ctx.db.transaction().execute(async (trx) => {
    await recordAudit(trx, ctx.now(), { actor, action: 'password_reset.issued', target: user.id });
    return createLink(ctx, trx, user.id);
  });
}

const linkExpired = () =>
  new Problem(410, 'link_expired', 'This link has expired or was already used. Ask for a new one from the app.');

const findLink = ({ db, now }: Context, tokenHash: string) =>
  db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select(['userId', 'usedAt', 'passwordHash'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirstOrThrow(linkExpired);

export async function checkResetLink(ctx: Context, token: string): Promise<void> {
  if ((await findLink(ctx, hashToken(token))).usedAt) throw linkExpired();
}

/** Ends every session, and every other link. False if another request used this link first. */
function setPassword(ctx: Context, tokenHash: string, passwordHash: string): Promise<boolean> {
  return ctx.db.transaction().execute(async (trx) => {
    const unused = trx.deleteFrom('passwordResets').where('tokenHash', '=', tokenHash).where('usedAt', 'is', null);
    const link = await unused.returning(['tokenHash', 'userId']).executeTakeFirst();
    if (!link) return false;
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', link.userId).execute();
    await revokeCredentials(trx, link.userId);
    const used = { ...link, usedAt: ctx.now().toISOString(), expiresAt: fromNow(ctx, REPEAT_MS) };
    await trx.insertInto('passwordResets').values(used).execute();
    return true;
  });
}

/** A repeat with the same password, as from a double tap, succeeds and changes nothing. */
export async function resetPassword(ctx: Context, token: string, form: unknown): Promise<void> {
  const tokenHash = hashToken(token);
  const { usedAt } = await findLink(ctx, tokenHash);
  const typed = z.object({ password: newPasswordSchema }).safeParse(form);
  if (!typed.success) throw usedAt ? linkExpired() : typed.error;
  const { password } = typed.data;
  if (!usedAt && (await setPassword(ctx, tokenHash, await hashPassword(password)))) return;

  // Limited, so that a used link can't be used to guess the new password.
  await countAttempt(ctx, [{ key: `reset:repeat:${tokenHash}`, max: 5, windowMs: REPEAT_MS }]);
  if (!(await passwordMatches(password, (await findLink(ctx, tokenHash)).passwordHash))) throw linkExpired();
}
