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

/** Makes that began as another's model or range, and that people still name either way. */
const SUB_BRANDS = [
  ['BMW', 'Mini'],
  ['Chrysler', 'Jeep'],
  ['Citroen', 'DS'],
  ['Dodge', 'Ram'],
  ['Hyundai', 'Genesis'],
  ['Seat', 'Cupra'],
  ['Toyota', 'Scion'],
  ['Volvo', 'Polestar'],
] as const;

/** The asset itself, then under each other make that names it: a Dodge "Ram 1500" is a Ram "1500". */
export function withOtherMakes<Named extends { make: string; model: string }>(asset: Named): Named[] {
  const key = makeKey(asset.make);
  const others = SUB_BRANDS.flatMap(([parent, brand]) => {
    const model = asset.model.replace(new RegExp(`^(${parent}\\W+)?${brand}(\\W+|(?=\\d))`, 'i'), '');
    const isOfBrand = key === makeKey(brand) || (key === makeKey(parent) && model !== asset.model);
    if (!isOfBrand || !model) return [];
    return [
      { ...asset, make: brand, model },
      { ...asset, make: parent, model: `${brand} ${model}` },
    ];
  });
  return [asset, ...others];
}
