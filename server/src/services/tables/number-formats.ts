import { formatValue } from 'hucre';

import type { Cell } from './source';

/** Text of the format's own, or leading zeros. */
const SAYS_MORE = /["\\%\p{Sc}]|^00/u;
/** Shown as it stands: `"VSC"`, `\-`, or the sign in `[$€-407]`. Padding, such as `_)`, shows nothing. */
const LITERAL = /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|[_*]./g;
/** Groups or rounds the digits, unlike a pattern such as `000-0000`. */
const FOR_QUANTITIES = /#|0\.|General/i;
const DIGITS = /General|[#0][#0,.?]*(?:E\+0+)?/gi;
/** hucre takes `_`, `%` or `E1` for a format code even in quotation marks, so a private-use character stands in. */
const FIRST_PLACEHOLDER = 0xe000;

/** A number's format can be part of its meaning: 41207 shown as `VSC-0041207`, or 100 as `100 €`. It never rounds. */
export function numberAsShown(value: number, format = ''): Cell {
  // Some formats show a minus only as red ink.
  if (value < 0 || !SAYS_MORE.test(format)) return value;
  const literals: string[] = [];
  const hide = (text: string) => `"${String.fromCharCode(FIRST_PLACEHOLDER + literals.push(text) - 1)}"`;
  const spelled = format.replace(LITERAL, (_, text?: string, escaped?: string, currency?: string) =>
    hide(text ?? escaped ?? currency ?? ''),
  );
  const isPattern = Number.isInteger(value) && !FOR_QUANTITIES.test(spelled);
  const shown = formatValue(value, isPattern ? spelled : spelled.replace(DIGITS, digitsFor(value)));
  return shown.replace(/\p{Co}/gu, (placeholder) => literals[placeholder.charCodeAt(0) - FIRST_PLACEHOLDER] ?? '');
}

/** Never three decimals, which could be taken for thousands. */
const digitsFor = (value: number) => (Number.isInteger(value) ? '0' : '0.000000');
