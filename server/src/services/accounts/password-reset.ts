import { HOUR_MS } from '@warranty-garage/domain';
import * as z from 'zod';

import { type Context, fromNow } from '../../core/context';
import { defer, type Job } from '../../core/outbox';
import { found, Problem } from '../../core/problems';
import { hashToken, newToken } from '../../core/tokens';
import type { Db } from '../../models/tables';
import { sendMail } from '../../providers/mail/smtp';
import { recordAudit } from '../admin/audit';
import { ownedBy } from '../ownership';
import { spendTry } from '../throttle';
import { emailSchema, hashPassword, newPasswordSchema } from './credentials';
import { CREDENTIAL_TABLES } from './sessions';
import { findByEmail } from './users';

const LINK_MS = HOUR_MS;

export const emailFormSchema = z.object({ email: emailSchema });

async function createLink(ctx: Context, db: Db, userId: string) {
  const token = newToken();
  const expiresAt = fromNow(ctx, LINK_MS);
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return { url: `${ctx.settings.publicUrl}/auth/reset-password?token=${token}`, expiresAt };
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

/** Does the same work for any email, and leaves the look-up to the job, so the reply tells nothing. */
export async function requestResetMail(ctx: Context, form: unknown, address: string): Promise<void> {
  const { email } = emailFormSchema.parse(form);
  await spendTry(ctx, [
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

const deadLink = () =>
  new Problem(410, 'link_expired', 'This link has expired or was already used. Ask for a new one from the app.');

export async function checkResetLink({ db, now }: Context, token: string): Promise<void> {
  await db
    .selectFrom('passwordResets')
    .select('userId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirstOrThrow(deadLink);
}

/** Ends every session, and every other link. */
export async function resetPassword(ctx: Context, token: string, form: unknown): Promise<void> {
  await checkResetLink(ctx, token);
  const passwordHash = await hashPassword(z.object({ password: newPasswordSchema }).parse(form).password);
  await ctx.db.transaction().execute(async (trx) => {
    const { userId } = await trx
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', hashToken(token))
      .returning('userId')
      .executeTakeFirstOrThrow(deadLink);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    for (const table of CREDENTIAL_TABLES) await trx.deleteFrom(table).where(ownedBy(table, userId)).execute();
  });
}
