import { DAY_MS, localDay } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { REPORT } from '../../../test/claims';
import { linkedContract } from '../../../test/contracts';
import { pdfForm } from '../../../test/furnished';
import { addAsset, CAMRY, testServer } from '../../../test/harness';

const PATH = '/admin/contracts/A1';

async function sold() {
  const server = await testServer();
  async function newcomer() {
    const owner = await server.newOwner();
    const asset = await addAsset(owner);
    const link = (lastName: string, assetId = asset.id) =>
      owner.post('/contracts/link', { assetId, contractNumber: 'A1', lastName });
    return { owner, asset, link, notices: async () => (await owner.get('/contract-notices')).body };
  }
  const seller = await newcomer();
  const { id } = await linkedContract(server, seller.owner, seller.asset, {
    contractNumber: 'A1',
    productName: 'Gold',
  });
  const notice = (reason: string) => {
    const at = server.ctx.now().toISOString();
    return { contractId: id, assetId: seller.asset.id, contractNumber: 'A1', productName: 'Gold', reason, at };
  };
  const heldSince = async () => (await server.admin.get(PATH)).body.heldSince;
  return { ...server, ...seller, id, newcomer, notice, heldSince };
}

describe('a hold', () => {
  it('doesn’t follow from adding the linked asset’s own VIN', async () => {
    const { admin, owner, notices } = await sold();
    expect((await admin.put(PATH, { vin: CAMRY.vin.toLowerCase() })).body.link.status).toBe('active');
    expect((await owner.get('/contracts')).body).toHaveLength(1);
    expect(await notices()).toEqual([]);
  });

  it('is a notice with none of the new holder’s data, until staff confirm the link', async () => {
    const { admin, advance, owner, notices, notice, heldSince } = await sold();
    await admin.put(PATH, { lastName: 'Buyer', vin: CAMRY.vin, productName: 'Buyer’s plan' });
    const expected = notice('on_hold');
    expect(await heldSince()).toBe(expected.at);
    advance(DAY_MS);
    await admin.put(PATH, { lastName: 'Byer' });
    expect(await notices()).toEqual([expected]);
    expect((await owner.get('/contracts')).body).toEqual([]);

    await admin.post(`${PATH}/confirm`);
    expect([await notices(), await heldSince()]).toEqual([[], null]);
  });

  it('ends in a notice if staff release the link, which linking again removes', async () => {
    const { admin, link, notices, notice } = await sold();
    await admin.put(PATH, { lastName: 'Munos' });
    await admin.post(`${PATH}/release`);
    expect(await notices()).toEqual([notice('released')]);
    expect((await link('Munos')).status).toBe(201);
    expect(await notices()).toEqual([]);
  });
});

it('a name corrected before linking hides the price, copy and phoned claims only until staff confirm it', async () => {
  const { admin, advance, owner, id, link } = await sold();
  await owner.delete(`/contracts/${id}/link`);
  await admin.put(`${PATH}/copy`, pdfForm());
  await admin.post(`${PATH}/claims`, REPORT);
  advance(DAY_MS);
  await admin.put(PATH, { lastName: 'Munos', retailPrice: 2400 });
  expect((await link('Munos')).body).toMatchObject({ copy: null, refundBasis: null });
  expect((await owner.get('/claims')).body).toEqual([]);

  expect((await admin.post(`${PATH}/confirm`)).body).toMatchObject({ heldSince: null, copyWithheld: false });
  expect((await owner.get(`/contracts/${id}`)).body.refundBasis.price).toBe(2400);
  expect((await owner.get('/claims')).body).toHaveLength(1);
});

it('confirming a buyer’s corrected name never undoes the transfer', async () => {
  const { admin, advance } = await sold();
  const { heldSince } = (await admin.post(`${PATH}/transfer`, { lastName: 'Byer' })).body;
  expect((await admin.post(`${PATH}/confirm`)).status).toBe(409);
  advance(DAY_MS);
  await admin.put(PATH, { lastName: 'Buyer' });
  expect((await admin.post(`${PATH}/confirm`)).body.heldSince).toBe(heldSince);
  expect((await admin.post(`${PATH}/confirm`)).status).toBe(409);
});

describe('a transfer', () => {
  it('leaves the seller a dated notice, which they can dismiss', async () => {
    const { admin, owner, id, notices, notice } = await sold();
    await admin.post(`${PATH}/transfer`, { lastName: 'Buyer' });
    expect(await notices()).toEqual([notice('transferred')]);
    expect((await owner.delete(`/contracts/${id}/notice`)).status).toBe(204);
    expect(await notices()).toEqual([]);
  });

  it('to the same last name keeps the copy from the buyer, and the contract from the seller', async () => {
    const { admin, owner, asset, id, link, newcomer, notice, heldSince } = await sold();
    await admin.put(`${PATH}/copy`, pdfForm());
    for (let sent = 0; sent < 2; sent++) await admin.post(`${PATH}/transfer`, { lastName: 'Muñoz' });
    expect(await heldSince()).toBe(notice('transferred').at);

    await owner.delete(`/contracts/${id}/notice`);
    await owner.delete(`/assets/${asset.id}`);
    expect((await link('Muñoz', (await addAsset(owner)).id)).body.code).toBe('no_matching_contract');

    const buyer = await newcomer();
    expect(await buyer.link('Muñoz')).toMatchObject({ status: 201, body: { copy: null, pdfUrl: null } });
    expect((await buyer.owner.get(`/contracts/${id}/copy`)).status).toBe(404);
    await admin.put(`${PATH}/copy`, pdfForm());
    expect((await buyer.owner.get(`/contracts/${id}/copy`)).status).toBe(200);
  });

  it.each(['unlinked it', 'deleted the asset', 'was released'])('keeps out a seller who %s first', async (how) => {
    const { admin, owner, asset, id, link, notices, notice } = await sold();
    const wasReleased = how === 'was released';
    if (wasReleased) await admin.post(`${PATH}/release`);
    else await owner.delete(how === 'unlinked it' ? `/contracts/${id}/link` : `/assets/${asset.id}`);
    await admin.post(`${PATH}/transfer`, { lastName: 'Muñoz' });
    expect(await notices()).toEqual(wasReleased ? [notice('transferred')] : []);
    const assetId = how === 'deleted the asset' ? (await addAsset(owner)).id : asset.id;
    expect((await link('Muñoz', assetId)).body.code).toBe('no_matching_contract');
  });

  it.each([
    ['Buyer', {}],
    ['Muñoz', { toFormerHolder: true }],
  ])('to %s can be transferred back', async (lastName, options) => {
    const { admin, link, notices } = await sold();
    await admin.post(`${PATH}/transfer`, { lastName });
    expect((await link(lastName)).status).toBe(404);
    await admin.post(`${PATH}/transfer`, { lastName: 'Muñoz', ...options });
    expect((await link('Muñoz')).status).toBe(201);
    expect(await notices()).toEqual([]);
  });
});

it('a cancellation is dated once, and a revival clears the date', async () => {
  const { admin, ctx, advance, owner, id } = await sold();
  const cancelDate = async () => (await owner.get(`/contracts/${id}`)).body.cancelDate;
  expect((await admin.put(PATH, { cancelDate: '2026-01-02' })).status).toBe(400);
  expect((await admin.put(PATH, { status: 'cancelled', cancelDate: '2199-01-02' })).status).toBe(400);

  const today = localDay(ctx.now());
  await admin.post(`${PATH}/cancel`);
  advance(2 * DAY_MS);
  await admin.put(PATH, { status: 'cancelled', deductible: 1 });
  expect(await cancelDate()).toBe(today);
  await admin.put(PATH, { cancelDate: '2026-01-02' });
  expect(await cancelDate()).toBe('2026-01-02');
  await admin.put(PATH, { status: 'active' });
  expect(await cancelDate()).toBeNull();
});

it('claims that are phoned in while the owner links the contract all reach them', async () => {
  const { admin, owner, id, link } = await sold();
  await owner.delete(`/contracts/${id}/link`);
  async function clerk() {
    for (let entered = 0; entered < 4; entered++) await admin.post(`${PATH}/claims`, REPORT);
  }
  await Promise.all([link('Muñoz'), clerk(), clerk(), clerk()]);
  expect((await owner.get('/claims')).body).toHaveLength(12);
});
