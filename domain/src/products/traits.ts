import type { Product, ProductPhone } from './schemas';

interface Sold {
  product: Pick<Product, 'kind' | 'phones'> | null;
}

const PHONE_ORDER: ProductPhone['purpose'][] = ['authorization', 'claims', 'service', 'roadside'];

/** The product's best line to call before any work starts. */
export function authorizationLine({ product }: Sold, atRoadside = false): ProductPhone | undefined {
  const order = atRoadside || product?.kind === 'roadside' ? ['roadside', ...PHONE_ORDER] : PHONE_ORDER;
  return order.flatMap((wanted) => product?.phones.filter(({ purpose }) => purpose === wanted) ?? [])[0];
}

/** That line's number, else the administrator's own. */
export const authorizationPhone = (sold: Sold, administratorPhone: string | null, atRoadside = false): string | null =>
  authorizationLine(sold, atRoadside)?.number ?? administratorPhone;
