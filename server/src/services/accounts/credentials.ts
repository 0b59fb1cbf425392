import { hash, verify } from '@node-rs/argon2';
import { requiredText } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = requiredText(254, 'Enter your email.')
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email like name@example.com.');

export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Unicode normalization, since keyboards differ in how they encode the same accented letter. */
const canonical = (password: string) => password.normalize('NFKC');

/** The library's defaults are Argon2id at OWASP's recommended cost. */
export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** Takes as long without a stored hash as with one, so timing doesn't tell which emails exist. */
export async function passwordMatches(password: string, storedHash: string | undefined): Promise<boolean> {
  if (storedHash) return verify(storedHash, canonical(password));
  await hashPassword(password);
  return false;
}
