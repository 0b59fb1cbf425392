import type { Client } from './client';

/** Only the fields that every contract has. It is in force at `TEST_START`. */
export const PLAIN_CONTRACT = {
  lastName: 'Muñoz',
  productName: 'Platinum Service Contract',
  status: 'active',
  startDate: '2025-03-17',
  endDate: '2031-03-17',
  startOdometerKm: 20_000,
  maxOdometerKm: 160_934.4,
  deductible: 100,
  currency: 'USD',
  benefits: ['Rental car', 'Towing'],
};

let published = 0;

export function accepted({ status, body }: Awaited<ReturnType<Client['get']>>) {
  if (status >= 300) throw new Error(`Refused with ${status}: ${body.detail}`);
  return body;
}

export async function publishProduct(admin: Client, code: string, fields: object = {}) {
  return accepted(await admin.put(`/admin/products/${code}`, { name: code, kind: 'service_contract', ...fields }));
}

/** Returns the contract as staff see it. */
export async function publishContract(admin: Client, { contractNumber = `VSC-${++published}`, ...fields }: any = {}) {
  return accepted(await admin.put(`/admin/contracts/${contractNumber}`, { ...PLAIN_CONTRACT, ...fields }));
}

/** Publishes a contract and links it. Returns it as its owner sees it. */
export async function linkedContract({ admin }: { admin: Client }, owner: Client, asset: { id: string }, fields = {}) {
  const { contractNumber, lastName } = await publishContract(admin, fields);
  return accepted(await owner.post('/contracts/link', { assetId: asset.id, contractNumber, lastName }));
}
