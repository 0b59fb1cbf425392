import { type DistanceUnit, fromKm, parseTypedNumber, toKm } from '@warranty-garage/domain';
import { InvalidArgumentError } from 'commander';

// Parsers for the values of options, and how such values are printed.

const AMOUNT = /^\$?((?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d\d?)?)$/;

export function parseAmount(typed: string): number {
  const digits = AMOUNT.exec(typed.trim())?.[1];
  if (digits === undefined) throw new InvalidArgumentError('Write it like 1234.56.');
  return Number(digits.replaceAll(',', ''));
}

export function parseCount(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError('Write a whole number.');
  return Number(typed);
}

/** In kilometers. The unit must be typed. */
export function parseDistance(typed: string): number {
  const [, digits = '', unit] = /^(.*?)\s*(mi|km)$/.exec(typed.trim().toLowerCase()) ?? [];
  const distance = parseTypedNumber(digits);
  if (distance === null) throw new InvalidArgumentError('Write it with its unit, like 48210mi or 77586km.');
  return toKm(distance, unit as DistanceUnit);
}

/** For an option that may be given several times. */
export const each =
  <Value>(parse: (typed: string) => Value) =>
  (typed: string, earlier: Value[] = []): Value[] => [...earlier, parse(typed)];

export const count = (value: number): string => Math.round(value).toLocaleString('en-US');

export const distance = (km: number | null): string | null =>
  km === null ? null : `${count(fromKm(km, 'mi'))} mi (${count(km)} km)`;

export const money = (amount: number | null, currency: string): string | null =>
  amount === null ? null : `${amount.toLocaleString('en-US', { minimumFractionDigits: 2 })} ${currency}`;

export const moment = (instant: string): string => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

export function describeChange({ field, from, to }: { field: string; from: unknown; to: unknown }): string {
  const label = field.replace(/Km$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  function shown(value: unknown) {
    if (value === null || (Array.isArray(value) && value.length === 0)) return 'none';
    if (typeof value === 'number') return field.endsWith('Km') ? distance(value) : value.toFixed(2);
    return typeof value === 'string' ? value : JSON.stringify(value);
  }
  return `${label}: ${from === null ? '' : `${shown(from)} → `}${shown(to)}`;
}
