import { looseKey } from '../common';

const OTHER_NAMES: Record<string, string[]> = {
  'Alfa Romeo': ['Alfa'],
  BMW: ['BMW Motorrad'],
  Cadillac: ['Caddy'],
  Chevrolet: ['Chevy', 'Chev'],
  'Harley-Davidson': ['Harley'],
  Indian: ['Indian Motorcycle'],
  Infiniti: ['Infinity'],
  'Land Rover': ['Range Rover'],
  Lucid: ['Lucid Motors'],
  'Mercedes-Benz': ['Mercedes', 'Benz', 'MB', 'Mercedes-AMG'],
  Mini: ['Mini Cooper'],
  Ram: ['Ram Trucks', 'Dodge Ram'],
  Tesla: ['Tesla Motors'],
  Volkswagen: ['VW', 'Volkswagon'],
};

const KEY_BY_OTHER_NAME = new Map(
  Object.entries(OTHER_NAMES).flatMap(([make, names]) => names.map((name) => [looseKey(name), looseKey(make)])),
);

/** The same for every spelling of a make: "Chevy" and "CHEVROLET" give one key. */
export function makeKey(make: string): string {
  const key = looseKey(make);
  return KEY_BY_OTHER_NAME.get(key) ?? key;
}
