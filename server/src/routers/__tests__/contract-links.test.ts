import { MINUTE_MS } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { linkedContract, publishContract, publishProduct } from '../../../test/contracts';
import { addAsset, CAMRY, testServer } from '../../../test/harness';

const OTHER_VIN = '1HGCM82633A004352';

async function garage() {
  const server = await testServer();
  const newcomer = async (fields = {}) => {
    const owner = await server.newOwner();
    const asset = await addAsset(owner, fields);
    const link = (contractNumber: string, lastName: string, assetId = asset.id) =>
      owner.post('/contracts/link', { assetId, contractNumber, lastName });
    return { owner, asset, link };
  };
  return { server, admin: server.admin, newcomer, ...(await newcomer()) };
}

describe('linking a contract', () => {
  it('shows it on the asset, without the purchaser’s name or VIN', async () => {
    const { admin, owner, asset, link } = await garage();
    await publishContract(admin, { contractNumber: '0041207', vin: CAMRY.vin, deductible: 99.99 });

    const { status, body } = await link('0041207', 'Muñoz');

    expect(status).toBe(201);
    expect(body).toMatchObject({ assetId: asset.id, status: 'active', deductible: 99.99, pdfUrl: null, product: null });
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Muñoz|${CAMRY.vin}`));
    expect((await owner.get(`/assets/${asset.id}/contracts`)).body).toEqual([body]);
    expect((await owner.get(`/contracts/${body.id}`)).body).toEqual(body);
    expect(await link('0041207', 'Muñoz')).toMatchObject({ status: 200, body });
  });

  it('ignores case, accents, spaces and punctuation', async () => {
    const { admin, link } = await garage();
    const names = {
      Muñoz: ' MUNOZ ',
      "O'Neil": 'o’neil',
      'van der Berg': 'Vander-berg',
      王: '王',
      Sørensen: 'Sorensen',
      Wałęsa: 'walesa',
      Strauß: 'STRAUSS',
    };
    for (const [at, [lastName, typed]] of Object.entries(names).entries()) {
      await publishContract(admin, { contractNumber: `TW-${at}`, lastName });
      expect((await link(` tw ${at}`, typed)).status, lastName).toBe(201);
    }
  });

  it('tells numbers apart that differ only in punctuation', async () => {
    const { admin, link } = await garage();
    await publishContract(admin, { contractNumber: '12-345' });
    await publishContract(admin, { contractNumber: '123-45' });
    expect((await link('12345', 'Muñoz')).status).toBe(404);
    expect((await link('123-45', 'Muñoz')).body.contractNumber).toBe('123-45');
  });

  it('gives one answer to an unknown number, a wrong name and an empty name', async () => {
    const { admin, link } = await garage();
    await publishContract(admin, { contractNumber: 'A1', vin: OTHER_VIN });
    const misses = [await link('A2', 'Muñoz'), await link('A1', 'Smith'), await link('A1', ''), await link('A1', '--')];
    for (const { status, body } of misses) {
      expect(status).toBe(404);
      expect(body).toEqual({ ...misses[0]!.body, detail: 'No matching contract', requestId: expect.any(String) });
    }
  });

  it('throttles an account’s misses, but not its matches', async () => {
    const { server, admin, link } = await garage();
    await publishContract(admin, { contractNumber: 'A1' });
    for (let at = 0; at < 12; at++) expect((await link('A1', 'Muñoz')).status).toBeLessThan(300);
    for (let at = 0; at < 10; at++) expect((await link(`B${at}`, 'Smith')).status).toBe(404);
    expect(await link('A1', 'Muñoz')).toMatchObject({ status: 429, headers: { 'retry-after': '900' } });
    server.advance(15 * MINUTE_MS);
    expect((await link('A1', 'Muñoz')).status).toBe(200);
  });

  it('throttles misses on one number across accounts', async () => {
    const { newcomer, link } = await garage();
    for (const guesser of [await newcomer(), await newcomer()]) {
      for (let at = 0; at < 10; at++) await guesser.link('A1', `Name${at}`);
    }
    expect((await link('a-1', 'Smith')).status).toBe(429);
    expect((await link('A2', 'Smith')).status).toBe(404);
  });

  it('needs the VIN or hull number that the contract names, and doesn’t reveal it', async () => {
    const { admin, owner, link } = await garage();
    await publishContract(admin, { contractNumber: 'A1', vin: 'abc-12345d404' });
    const refused = await link('A1', 'Muñoz');
    expect(refused).toMatchObject({ status: 409, body: { code: 'contract_for_other_asset' } });
    expect(JSON.stringify(refused.body)).not.toContain('12345');

    const boat = await addAsset(owner, { type: 'boat', vin: null, hullNumber: 'ABC12345D404' });
    expect((await link('A1', 'Muñoz', boat.id)).status).toBe(201);
  });

  it('lets exactly one of several accounts have it, until staff release it', async () => {
    const { admin, newcomer } = await garage();
    await publishContract(admin, { contractNumber: 'A1' });
    const rivals = [await newcomer(), await newcomer(), await newcomer()];
    const replies = await Promise.all(rivals.map(({ link }) => link('A1', 'Muñoz')));
    expect(replies.map(({ body }) => body.code ?? 'linked').sort()).toEqual([
      'contract_held',
      'contract_held',
      'linked',
    ]);

    await admin.post('/admin/contracts/A1/release');
    expect((await rivals[replies.findIndex(({ status }) => status === 409)]!.link('A1', 'Muñoz')).status).toBe(201);
  });

  it('moves to the right asset once unlinked from the wrong one', async () => {
    const { server, owner, asset, link } = await garage();
    const { id, contractNumber } = await linkedContract(server, owner, asset);
    const right = await addAsset(owner, { vin: OTHER_VIN });
    expect((await link(contractNumber, 'Muñoz', right.id)).body.code).toBe('contract_on_other_asset');

    expect((await owner.delete(`/contracts/${id}/link`)).status).toBe(204);
    expect((await link(contractNumber, 'Muñoz', right.id)).body).toMatchObject({ id, assetId: right.id });
  });

  it('is a 404 for another owner, whatever the route', async () => {
    const { server, owner, asset, newcomer } = await garage();
    const { id, contractNumber } = await linkedContract(server, owner, asset);
    const stranger = await newcomer();
    expect((await stranger.link(contractNumber, 'Muñoz', asset.id)).status).toBe(404);
    expect((await stranger.owner.get(`/contracts/${id}`)).status).toBe(404);
    expect((await stranger.owner.get(`/assets/${asset.id}/contracts`)).status).toBe(404);
    expect((await stranger.owner.delete(`/contracts/${id}/link`)).status).toBe(404);
    expect((await stranger.owner.get('/contracts')).body).toEqual([]);
    expect((await owner.get('/contracts')).body).toHaveLength(1);
  });

  it('lists shared terms once for the whole garage', async () => {
    const { server, admin, owner, asset } = await garage();
    const product = await publishProduct(admin, 'GOLD', { covered: ['Alternator'] });
    await publishProduct(admin, 'UNSOLD');
    await linkedContract(server, owner, asset, { productCode: 'GOLD' });
    await linkedContract(server, owner, asset, { productCode: 'gold' });

    const { body } = await owner.get('/contracts');
    expect(body.map(({ productId }: any) => productId)).toEqual([product.id, product.id]);
    expect(JSON.stringify(body)).not.toContain('Alternator');
    expect((await owner.get('/products')).body).toEqual([product]);
  });
});

describe('a change of holder', () => {
  it.each([{ lastName: 'Buyer' }, { vin: OTHER_VIN }])('hides the contract until staff confirm: %o', async (change) => {
    const { server, admin, owner, asset } = await garage();
    const { id, contractNumber } = await linkedContract(server, owner, asset);
    const path = `/admin/contracts/${contractNumber}`;

    expect((await admin.put(path, change)).body.link.status).toBe('suspended');
    expect((await owner.get(`/contracts/${id}`)).status).toBe(404);
    expect((await owner.get('/contracts')).body).toEqual([]);

    expect((await admin.post(`${path}/confirm`)).body.link.status).toBe('active');
    expect((await owner.get(`/contracts/${id}`)).status).toBe(200);
    expect((await admin.post(`${path}/confirm`)).body.code).toBe('not_suspended');
  });

  it('can’t be undone by linking again', async () => {
    const { server, admin, owner, asset, link } = await garage();
    const { contractNumber } = await linkedContract(server, owner, asset);
    await admin.put(`/admin/contracts/${contractNumber}`, { lastName: 'Buyer' });
    expect((await link(contractNumber, 'Buyer')).body.code).toBe('link_suspended');
  });

  it('is not a respelling of the same name', async () => {
    const { server, admin, owner, asset } = await garage();
    const { contractNumber } = await linkedContract(server, owner, asset);
    expect((await admin.put(`/admin/contracts/${contractNumber}`, { lastName: 'MUNOZ' })).body.link.status).toBe(
      'active',
    );
  });

  it('by transfer frees the contract for the buyer alone', async () => {
    const { server, admin, owner, asset, link, newcomer } = await garage();
    const { contractNumber } = await linkedContract(server, owner, asset);
    const { body } = await admin.post(`/admin/contracts/${contractNumber}/transfer`, { lastName: 'Buyer' });
    expect(body).toMatchObject({ lastName: 'Buyer', link: null });
    expect((await link(contractNumber, 'Muñoz')).status).toBe(404);
    expect((await (await newcomer()).link(contractNumber, 'buyer')).status).toBe(201);
  });
});
