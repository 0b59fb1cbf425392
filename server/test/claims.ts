import type { Client } from './client';
import { samplePhoto, uploadDocument } from './documents';

export const REPORT = {
  lossDate: '2026-01-04',
  odometerKm: 48_210,
  description: 'The transmission slips between second and third gear.',
  facility: 'Hill Street Motors',
};

export const fileClaim = (owner: Client, contractId: string, fields: object = {}, key?: string) =>
  owner.post(`/contracts/${contractId}/claims`, { ...REPORT, ...fields }, key ? { 'idempotency-key': key } : {});

export async function uploadPhoto(owner: Client, assetId: string, key?: string): Promise<string> {
  const parts = { title: 'Damage', category: 'claim_photo', file: await samplePhoto() };
  return (await uploadDocument(owner, assetId, parts, key ? { 'idempotency-key': key } : {})).body.id;
}
