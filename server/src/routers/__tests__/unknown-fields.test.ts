import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { PLAIN_CONTRACT, publishContract, publishProduct } from '../../../test/contracts';
import { pdfForm } from '../../../test/furnished';
import { testServer } from '../../../test/harness';

const fieldsOf = ({ body }: any) => body.errors?.map(({ field }: any) => field);

describe('an admin write', () => {
  it('refuses an unknown field by name on every route, in the body, the query or a form', async () => {
    const { admin, routes } = await testServer();
    const writes = routes.filter(({ audience, method }) => audience === 'admin' && !['GET', 'HEAD'].includes(method));
    expect(writes.length).toBeGreaterThan(15);
    for (const { method, url } of writes as any[]) {
      const path = url.replace('/api', '').replaceAll(/:\w+/g, 'any');
      expect.soft(fieldsOf(await admin.send(method, path, { surprise: 1 })), url).toEqual(['surprise']);
      expect.soft(fieldsOf(await admin.send(method, `${path}?surprise=1`)), url).toEqual(['surprise']);
      const form = await admin.send(method, path, pdfForm({ surprise: '1' }));
      if (form.status !== 415) expect.soft(fieldsOf(form), url).toEqual(['surprise']);
    }
  });

  it('needs nothing from a new route, however deep the field is', async () => {
    const body = z.object({
      lines: z.array(z.object({ cost: z.number() }).nullable()),
      tags: z.record(z.string(), z.int()),
    });
    const route = (api: any) => void api.post('/bills', { schema: { body } }, () => ({}));
    const { admin } = await testServer({ extraModules: [{ admin: [route] }] });
    const send = (line: object) => admin.post('/admin/bills', { lines: [null, line], tags: { any: 1 } });
    expect((await send({ cost: 1 })).status).toBe(200);
    expect(fieldsOf(await send({ cost: 1, toString: 2 }))).toEqual(['lines.1.toString']);
  });

  it('stores no contract whose limit, deductible or product is misspelled', async () => {
    const { admin } = await testServer();
    const misspelled = { maxOdometerMi: 100_000, deductable: 100, product: 'Gold' };
    const reply = await admin.put('/admin/contracts/A1', { ...PLAIN_CONTRACT, ...misspelled });
    expect([reply.status, fieldsOf(reply)]).toEqual([400, Object.keys(misspelled)]);
    expect((await admin.get('/admin/contracts/A1')).status).toBe(404);
  });

  it('takes back what a GET returned', async () => {
    const { admin } = await testServer();
    await publishProduct(admin, 'GOLD');
    await publishContract(admin, { contractNumber: 'A1', productCode: 'GOLD' });
    for (const path of ['/admin/contracts/A1', '/admin/products/GOLD']) {
      const { body } = await admin.get(path);
      expect(await admin.put(path, body)).toMatchObject({ status: 200, body });
    }
    const [changed] = (await admin.get('/admin/changes/contracts')).body;
    expect((await admin.put('/admin/contracts/A1', changed)).status).toBe(200);
    const terms = '/admin/factory-terms/Toyota';
    expect((await admin.put(terms, (await admin.get(terms)).body)).status).toBe(200);
    const [page] = (await admin.get('/admin/maker-pages')).body;
    expect((await admin.put(`/admin/maker-pages/${page.make}`, page)).status).toBe(200);

    await admin.post('/admin/manuals', { make: 'Kia', model: 'Rio', yearFrom: 2020, title: 'Guide', url: page.url });
    const [manual] = (await admin.get('/admin/manuals')).body;
    expect((await admin.post('/admin/manuals', manual)).body.outcome).toBe('unchanged');
    expect((await admin.patch(`/admin/manuals/${manual.id}`, manual)).body.outcome).toBe('unchanged');
  });
});
