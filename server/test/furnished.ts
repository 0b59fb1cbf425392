import { randomUUID } from 'node:crypto';

import type { Context } from '../src/core/context';
import { tableNames } from '../src/core/database';
import { untyped } from '../src/models/any-table';
import { fileClaim, uploadPhoto } from './claims';
import type { Client } from './client';
import { accepted, linkedContract } from './contracts';
import { documentForm, samplePdf, uploadDocument } from './documents';
import { bookmarkIn } from './manuals';
import { addAsset } from './owners';

/** A form whose one part is a small PDF. */
export function pdfForm(fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([samplePdf()]), 'paper.pdf');
  return form;
}

/** Gives an owner a record of every kind, through the API alone. A new kind of record belongs here. */
export async function furnish(admin: Client, owner: Client) {
  const asset = await addAsset(owner, { nickname: `Car ${randomUUID()}`, inServiceDate: '2016-05-01' });
  const onAsset = `/assets/${asset.id}`;
  accepted(await owner.post(`${onAsset}/odometer`, { odometerKm: 48_210 }));
  const coverage = accepted(await owner.post(`${onAsset}/warranty`, { kind: 'other', label: 'Paint', months: 24 }));
  const document = accepted(
    await uploadDocument(owner, asset.id, { category: 'manual' }, { 'idempotency-key': 'paper' }),
  );
  accepted(
    await owner.post(`${onAsset}/documents`, documentForm({ category: 'manual', url: 'https://example.com/m' })),
  );
  accepted(await owner.post('/file-links', { kind: 'document', id: document.id }));
  accepted(await owner.patch('/manual-places', { places: [bookmarkIn(document)] }));

  const contract = await linkedContract({ admin }, owner, asset, { contractNumber: `VSC-${randomUUID().slice(0, 8)}` });
  accepted(await admin.put(`/admin/contracts/${contract.contractNumber}/copy`, pdfForm()));
  const claimPhotoId = await uploadPhoto(owner, asset.id);
  const report = { lossDate: contract.startDate, photoIds: [claimPhotoId] };
  const claim = accepted(await fileClaim(owner, contract.id, report, 'claim'));
  accepted(
    await admin.post(`/admin/claims/${claim.claimNumber}/events`, { status: 'approved', approvedAmount: 1234.56 }),
  );
  const released = await linkedContract({ admin }, owner, asset, { contractNumber: `${contract.contractNumber}-2` });
  accepted(await admin.post(`/admin/contracts/${released.contractNumber}/release`));

  return {
    asset,
    coverage,
    document,
    contract,
    released,
    claim,
    claimPhotoId,
    waitingPhotoId: await uploadPhoto(owner, asset.id),
  };
}

export type Garage = Awaited<ReturnType<typeof furnish>>;

/** Every row of every table as text, in an order that doesn't depend on the database. */
export async function everyRow({ db }: Pick<Context, 'db'>, except: string[] = []) {
  const tables: Record<string, string[]> = {};
  for (const table of (await tableNames(db)).filter((name) => !except.includes(name))) {
    const rows = await untyped(db).selectFrom(table).selectAll().execute();
    tables[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

/** All that the app would show of a garage, its files' bytes included. */
export async function ownersView(owner: Client, { asset, document, contract, claimPhotoId }: Garage) {
  const lists = ['/me', '/assets', '/contracts', '/claims', `/assets/${asset.id}/documents`];
  const files = [`/documents/${document.id}/file`, `/documents/${claimPhotoId}/file`, `/contracts/${contract.id}/copy`];
  const view: Record<string, unknown> = {};
  // Links name the server, whose port differs from one test server to the next.
  const withoutOrigin = (body: unknown) => JSON.parse(JSON.stringify(body).replaceAll(/http:\/\/localhost:\d+/g, ''));
  for (const path of lists) view[path] = withoutOrigin(accepted(await owner.get(path)));
  for (const path of files) {
    const reply = await owner.get(path);
    accepted(reply);
    view[path] = reply.bytes.toString('base64');
  }
  return view;
}
