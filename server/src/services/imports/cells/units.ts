import type { DistanceUnit } from '@warranty-garage/domain';

import { wordsOf } from '../../tables/headings';
import { Unreadable } from './unreadable';

/** "Mileage" is no unit: offices that count in kilometers use the word too. */
const DISTANCE_WORDS: Record<DistanceUnit, RegExp> = { mi: /^(?:mi|miles?)$/, km: /^(?:kms?|kilomet(?:er|re)s?)$/ };
const CURRENCY_OF_SIGN = new Map(
  Object.entries({ '€': 'EUR', '£': 'GBP', US$: 'USD', C$: 'CAD', CA$: 'CAD', A$: 'AUD' }),
);
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const DOLLARS_AND_PESOS = /D$|^(?:MXN|ARS|CLP|COP)$/;

const distanceUnit = (word: string) =>
  (['mi', 'km'] as const).find((unit) => DISTANCE_WORDS[unit].test(word.toLowerCase()));

/** "$" stays as it is, since many currencies use it. */
function currency(word: string): string | undefined {
  const upper = word.toUpperCase();
  return upper === '$' || CURRENCIES.has(upper) ? upper : CURRENCY_OF_SIGN.get(upper);
}

export interface HeadingUnits {
  distance: DistanceUnit[];
  currency: string[];
  inCents: boolean;
  saysDate: boolean;
}

export function headingUnits(heading: string): HeadingUnits {
  const words = wordsOf(heading);
  return {
    distance: words.flatMap((word) => distanceUnit(word) ?? []),
    currency: [...words.slice(1), ...(heading.match(/\p{Sc}/gu) ?? [])].flatMap((word) => currency(word) ?? []),
    inCents: words.includes('cents'),
    saysDate: /date|dt/i.test(heading),
  };
}

function known<Unit>(written: string[], unitOf: (word: string) => Unit | undefined, what: string): Unit[] {
  return written.map((word) => {
    const unit = unitOf(word);
    if (unit === undefined) throw new Unreadable(`"${word}" is not ${what} that is known here.`);
    return unit;
  });
}

/** The unit that the heading and the cell agree on. The option applies only where neither names one. */
export function resolveDistanceUnit(heading: HeadingUnits, written: string[], given?: DistanceUnit): DistanceUnit {
  const [unit = given, other] = new Set([...heading.distance, ...known(written, distanceUnit, 'a unit of distance')]);
  if (other) throw new Unreadable('This is marked both as miles and as kilometers.');
  if (unit) return unit;
  throw new Unreadable(
    'This distance has no unit. Add _mi or _km to the heading, or give --distance-unit mi or --distance-unit km.',
    true,
  );
}

/** The currency that the heading and the cell name, if any. */
export function resolveCurrency(heading: HeadingUnits, written: string[]): string | undefined {
  const named = [...heading.currency, ...known(written, currency, 'a currency')];
  const code = named.find((each) => each !== '$') ?? named[0];
  if (code && !named.every((each) => fitsCurrency(each, code)))
    throw new Unreadable('This is marked with two currencies.');
  return code;
}

export const fitsCurrency = (mark: string, code: string): boolean =>
  mark === code || (mark === '$' && DOLLARS_AND_PESOS.test(code));
