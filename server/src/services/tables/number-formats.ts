import { formatValue } from 'hucre';

import type { Cell } from './source';

/** Text of the format's own, or leading zeros. */
const SAYS_MORE = /["\\%\p{Sc}]|^00/u;
/** `[$€-407]` shows a euro sign. */
const CURRENCY_TAG = /\[\$([^\]-]*)[^\]]*\]/g;
/** Groups or rounds the digits, unlike a pattern such as `000-0000`. */
const FOR_QUANTITIES = /#|0\.|General/i;
const DIGITS = /General|[#0][#0,.?]*(?:E\+0+)?/gi;

/** A number's format can be part of its meaning: 41207 shown as `VSC-0041207`, or 100 as `100 €`. It never rounds. */
export function numberAsShown(value: number, format = ''): Cell {
  // Some formats show a minus only as red ink.
  if (value < 0 || !SAYS_MORE.test(format)) return value;
  const spelled = format.replace(CURRENCY_TAG, '"$1"');
  const isPattern = Number.isInteger(value) && !FOR_QUANTITIES.test(spelled);
  return formatValue(value, isPattern ? spelled : spelled.replace(DIGITS, digitsFor(value)));
}

/** Never three decimals, which could be taken for thousands. */
const digitsFor = (value: number) => (Number.isInteger(value) ? '0' : '0.000000');
