import type { Product, ProductPhone } from './schemas';

interface Sold {
  product: Pick<Product, 'kind' | 'phones'> | null;
  addOns?: Pick<Product, 'phones'>[];
}

const PHONE_ORDER: ProductPhone['purpose'][] = ['authorization', 'claims', 'service', 'roadside'];

/** The product's lines, and its add-ons' for any other purpose. */
export function phoneLines({ product, addOns = [] }: Sold): ProductPhone[] {
  return addOns.reduce(
    (lines, { phones }) => [
      ...lines,
      ...phones.filter(({ purpose }) => !lines.some((line) => line.purpose === purpose)),
    ],
    product?.phones ?? [],
  );
}

/** The line for a purpose, else the next best. */
export function phoneLineFor(sold: Sold, wanted: ProductPhone['purpose']): ProductPhone | undefined {
  const lines = phoneLines(sold);
  return [wanted, ...PHONE_ORDER].flatMap((each) => lines.filter(({ purpose }) => purpose === each))[0];
}

/** The best line to call before any work starts. */
export const authorizationLine = (sold: Sold, atRoadside = false): ProductPhone | undefined =>
  phoneLineFor(sold, atRoadside || sold.product?.kind === 'roadside' ? 'roadside' : 'authorization');

/** That line's number, else the administrator's own. */
export const authorizationPhone = (sold: Sold, administratorPhone: string | null, atRoadside = false): string | null =>
  authorizationLine(sold, atRoadside)?.number ?? administratorPhone;
