import * as z from 'zod';

/**
 * VINs and hull numbers as stored: upper case, without spaces, dashes, the invisible marks that come with a paste,
 * or the "I" that a barcode puts before a VIN.
 */
export const normalizeIdentifier = (typed: string): string =>
  typed
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase()
    .replace(/^I(?=.{17}$)/, '');

export const vinSchema = z
  .string('Enter the VIN.')
  .overwrite(normalizeIdentifier)
  .superRefine((vin, context) => {
    const refuse = (message: string) => context.addIssue({ code: 'custom', message });
    if (/[IOQ]/.test(vin)) refuse('A VIN never has the letters I, O or Q. Check for a 1 or a 0.');
    else if (/[^A-Z0-9]/.test(vin)) refuse('A VIN has only letters and digits.');
    else if (vin.length !== 17) refuse(`A VIN has 17 characters. This has ${vin.length}.`);
  });

/** 12 characters in the US, 14 with a country prefix; older boats vary. */
export const hullNumberSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .regex(/^[A-Z0-9]{6,20}$/, 'A hull number has 6 to 20 letters and digits.');

const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's value is its place in this text, modulo 10 (49 CFR 565.15). */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

/** Only North American VINs must carry a check digit, so a mismatch warns and never blocks. */
export function hasValidCheckDigit(vin: string): boolean {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, at) => total + weight * (TRANSLITERATION.indexOf(vin.charAt(at)) % 10),
    0,
  );
  return vin.charAt(8) === '0123456789X'.charAt(sum % 11);
}
