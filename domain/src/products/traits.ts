import type { Product, ProductPhone } from './schemas';

interface Sold {
  product: Pick<Product, 'kind' | 'phones'> | null;
}

const PHONE_ORDER: ProductPhone['purpose'][] = ['authorization', 'claims', 'service', 'roadside'];

/** Whom to call before any work starts: the product's best line for it, else the administrator's own. */
export function authorizationPhone(
  { product }: Sold,
  administratorPhone: string | null,
  atRoadside = false,
): string | null {
  const order = atRoadside || product?.kind === 'roadside' ? ['roadside', ...PHONE_ORDER] : PHONE_ORDER;
  const phones = order.flatMap((wanted) => product?.phones.filter(({ purpose }) => purpose === wanted) ?? []);
  return phones[0]?.number ?? administratorPhone;
}
