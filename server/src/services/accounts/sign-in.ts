import { HOUR_MS, MINUTE_MS } from '@warranty-garage/domain';
import { requiredText } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';
import { Problem } from '../../core/problems';
import { countAttempt, throttleMisses } from '../throttle';
import type { Authorization } from './codes';
import { emailSchema, hashPassword, newPasswordSchema, passwordMatches, passwordSchema } from './credentials';
import { accountSuspended, createUser, findByEmail } from './users';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

const newAccountSchema = z.object({
  name: requiredText(100, 'Enter your name.'),
  email: emailSchema,
  password: newPasswordSchema,
});

/** The tightest limit is on the email and IP address together, so a stranger can't lock an owner out. */
const guessLimits = (account: string, address: string) => [
  { key: `sign-in:pair:${address} ${account}`, max: 10, windowMs: 15 * MINUTE_MS },
  { key: `sign-in:address:${address}`, max: 100, windowMs: 15 * MINUTE_MS },
  { key: `sign-in:account:${account}`, max: 100, windowMs: HOUR_MS },
];

/** Returns the owner's id. */
export async function checkPassword(ctx: Context, form: unknown, address: string): Promise<string> {
  const { email, password } = signInSchema.parse(form);
  const user = await findByEmail(ctx, email);
  // Failures are counted for each password, so an owner who has reset theirs can sign in at once.
  const limits = guessLimits(`${email} ${user?.passwordHash ?? ''}`, address);
  const matches = await throttleMisses(ctx, limits, () => passwordMatches(password, user?.passwordHash));
  if (!user || !matches) throw new Problem(400, 'wrong_credentials', 'That email and password don’t match. Try again.');
  if (user.suspendedSince) throw accountSuspended(ctx);
  return user.id;
}

/** Returns the new owner's id. A repeat of the request, as from a double tap, signs in to the same account. */
export async function createAccount(
  ctx: Context,
  form: unknown,
  address: string,
  asked: Authorization,
): Promise<string> {
  const { password, ...account } = newAccountSchema.parse(form);
  await countAttempt(ctx, [{ key: `create-account:${address}`, max: 200, windowMs: HOUR_MS }]);
  const signUpChallenge = asked.code_challenge;
  try {
    return await createUser(ctx, { ...account, passwordHash: await hashPassword(password), signUpChallenge }, asked);
  } catch (error) {
    if ((await findByEmail(ctx, account.email))?.signUpChallenge !== signUpChallenge) throw error;
    return checkPassword(ctx, form, address);
  }
}
