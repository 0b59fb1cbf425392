import fc from 'fast-check';
import { expect, test } from 'vitest';

import { claimReportSchema } from '../../claims/schemas';
import { webLinkSchema } from '../fields';
import { characterCount } from '../text';

const CHARACTERS = ['a', 'é', '字', '🚗', '⚠️', '👍🏽', '🇨🇦', '👨‍👩‍👧‍👦', '🧑🏿‍🔧', '1️⃣'];

test('each emoji counts once, and a description is accepted exactly when its shown count is within the limits', () => {
  const length = fc.constantFrom(19, 20, 1000, 1001);
  const typed = length.chain((n) => fc.array(fc.constantFrom(...CHARACTERS), { minLength: n, maxLength: n }));
  fc.assert(
    fc.property(typed, (characters) => {
      const text = ` ${characters.join('')}\n`;
      expect(characterCount(text)).toBe(characters.length);
      expect(claimReportSchema.shape.description.safeParse(text).success).toBe([20, 1000].includes(characters.length));
    }),
  );
});

test.each([
  [' www.example.com ', 'https://www.example.com'],
  ['WWW.Example.co.uk/a.pdf?x=1', 'https://WWW.Example.co.uk/a.pdf?x=1'],
  ['owners.example.com/manuals', 'https://owners.example.com/manuals'],
  ['http://example.com', 'http://example.com'],
  ['manual.pdf', undefined],
  ['manuals/camry.pdf', undefined],
  ['www.', undefined],
  ['javascript:alert(1)', undefined],
])('the link %s is read as %s', (typed, link) => {
  expect(webLinkSchema.safeParse(typed).data).toBe(link);
});
