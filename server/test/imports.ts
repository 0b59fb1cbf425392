import { publishedFields } from '../src/services/contracts/plan';
import type { Client } from './client';
import type { TestServer } from './harness';

export const HEADER =
  'contract_number,last_name,vin,product_name,status,start_date,end_date,start_odometer_mi,max_odometer_mi,deductible,currency';

export const csv = (...lines: string[]) => `${lines.join('\n')}\n`;

/** A good row under `HEADER`. */
export const contractRow = (number: string, { name = 'Ibáñez', status = 'active', end = '2030-06-21' } = {}) =>
  `${number},${name},,Powertrain Plus,${status},2025-06-21,${end},18500,75000,250.00,USD`;

export function importFile(admin: Client, kind: string, content: string | Uint8Array, options: object = {}) {
  const form = new FormData();
  form.append('file', new Blob([content as string]), 'register');
  for (const [name, value] of Object.entries(options)) form.append(name, String(value));
  return admin.post(`/admin/imports/${kind}`, form);
}

/** Every contract as staff publish it, by number. */
export async function storedContracts({ ctx }: TestServer): Promise<Record<string, any>> {
  const rows = await ctx.db.selectFrom('contracts').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.contractNumber, publishedFields(row)]));
}
