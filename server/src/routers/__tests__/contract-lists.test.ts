import { MINUTE_MS } from '@warranty-garage/domain';
import { describe, expect, it } from 'vitest';

import { adminCommandFor } from '../../../test/admin-command';
import { claimant } from '../../../test/claimant';
import { fileClaim } from '../../../test/claims';
import { accepted, publishContract } from '../../../test/contracts';
import { addAsset, testServer } from '../../../test/harness';

describe('finding a caller', () => {
  it('searches by last name, the VIN or its end, or part of a number', async () => {
    const server = await testServer();
    const { admin } = server;
    await publishContract(admin, { contractNumber: 'VSC-1042', lastName: 'Muñoz', vin: '1HGCM82633A004352' });
    await publishContract(admin, { contractNumber: 'VSC-104', lastName: 'van der Berg', coBuyerLastName: 'O’Neil' });
    await publishContract(admin, { contractNumber: 'GAP-7', lastName: 'Sørensen-Muñoz', status: 'cancelled' });
    await publishContract(admin, { contractNumber: 'KEY-9', lastName: 'Young' });
    const found = async (query: string) =>
      accepted(await admin.get(`/admin/contracts?${query}`)).map(({ contractNumber }: any) => contractNumber);
    const cases = {
      MUNOZ: ['GAP-7', 'VSC-1042'],
      'munoz 4352': ['VSC-1042'],
      soren: ['GAP-7'],
      Berg: ['VSC-104'],
      vanderberg: ['VSC-104'],
      "o'neil": ['VSC-104'],
      '1hgcm82633a004352': ['VSC-1042'],
      '1042': ['VSC-1042'],
      'vsc 104': ['VSC-104', 'VSC-1042'],
      Ng: [],
      'y%g': [],
    };
    for (const [q, numbers] of Object.entries(cases)) {
      expect.soft(await found(`q=${encodeURIComponent(q)}`), q).toEqual(numbers);
    }
    expect(await found('q=munoz&status=active')).toEqual(['VSC-1042']);
    expect(await found('q=&after=gap-7&limit=2')).toEqual(['KEY-9', 'VSC-104']);
    expect((await admin.get('/admin/contracts?q=%25')).status).toBe(400);

    await admin.post('/admin/contracts/KEY-9/transfer', { lastName: 'Lindqvist' });
    const run = await adminCommandFor(server);
    expect((await run('contracts', 'search', 'young')).stdout).toBe('No contracts match.\n');
    expect((await run('contracts', 'search', 'lind', 'key')).stdout).toMatch(/^KEY-9 +Lindqvist/m);
    expect((await run('contracts', 'list', '--limit', '1')).stderr).toContain('--after "GAP-7"');
    expect((await run('contracts', 'export', '--status', 'cancelled')).stdout).toMatch(/lienholder\r\nGAP-7,.*\r\n$/);
  });
});

describe('a contract’s history', () => {
  it('has the sale, changes, links, claims, payments, transfer and cancellation, in order', async () => {
    const { server, owner, contract } = await claimant({ contractNumber: 'A1' });
    const { admin } = server;
    const buyer = await server.newOwner();
    const asset = await addAsset(buyer);
    const onClaim = (body: object) => admin.post('/admin/claims/CL-100001/events', body);
    const steps = [
      () => admin.put('/admin/contracts/a1', { deductible: 50 }),
      () => fileClaim(owner, contract.id),
      () => onClaim({ status: 'approved', approvedAmount: 450 }),
      () => admin.post('/admin/contracts/A1/transfer', { lastName: 'Lindqvist' }),
      () => onClaim({ status: 'paid', approvedAmount: 610, paidAmount: 610 }),
      () => buyer.post('/contracts/link', { assetId: asset.id, contractNumber: 'A1', lastName: 'Lindqvist' }),
      () => buyer.delete(`/assets/${asset.id}`),
      () => admin.post('/admin/contracts/A1/cancel'),
    ];
    for (const step of steps) {
      server.advance(MINUTE_MS);
      accepted(await step());
    }

    const history = accepted(await admin.get('/admin/contracts/a1/history'));
    const lines = history.map(({ event, changes }: any) =>
      [event, ...changes.map(({ field, from, to }: any) => `${field} ${from}>${to}`)].join(', '),
    );
    expect(lines).toEqual([
      expect.stringMatching(/^sold, lastName null>Muñoz, .*status null>active, .*deductible null>100/),
      'linked',
      'changed, deductible 100>50',
      'claim_submitted, lastName null>Muñoz, lossDate null>2026-01-04',
      'claim_approved, approvedAmount null>450',
      'changed, lastName Muñoz>Lindqvist',
      'transferred',
      'claim_paid, approvedAmount 450>610, paidAmount null>610',
      'linked',
      'unlinked',
      'cancelled, status active>cancelled',
    ]);
    const { stdout } = await (await adminCommandFor(server))('contracts', 'history', 'A1');
    expect(stdout).toMatch(/CL-100001 paid +approved amount: 450.00 → 610.00/);
  });

  it('keeps the seller’s name on the seller’s claim, but follows a confirmed correction', async () => {
    const { server, owner, contract } = await claimant({ contractNumber: 'A1', lastName: 'Munos' });
    const { admin } = server;
    await fileClaim(owner, contract.id);
    await admin.put('/admin/contracts/A1', { lastName: 'Muñoz' });
    await admin.post('/admin/contracts/A1/confirm');
    await admin.post('/admin/contracts/A1/transfer', { lastName: 'Lindqvist' });
    expect((await admin.get('/admin/claims')).body).toMatchObject([{ lastName: 'Muñoz' }]);
    expect((await admin.get('/admin/claims.csv')).body).not.toContain('Lindqvist');
  });
});

describe('a co-buyer', () => {
  it('links the contract, until it is transferred or renamed without them', async () => {
    const { admin, newOwner } = await testServer();
    const owner = await newOwner();
    const assetId = (await addAsset(owner)).id;
    const link = async (contractNumber: string, lastName = 'okafor') =>
      (await owner.post('/contracts/link', { assetId, contractNumber, lastName })).status;
    for (const contractNumber of ['A', 'B', 'C']) {
      await publishContract(admin, { contractNumber, coBuyerLastName: 'Okafor', lienholder: 'Elm Bank' });
    }
    const sold = await admin.post('/admin/contracts/B/transfer', { lastName: 'Muñoz' });
    expect(sold.body).toMatchObject({ coBuyerLastName: null, lienholder: null });
    await admin.put('/admin/contracts/C', { lastName: 'Lindqvist' });
    expect([await link('A'), await link('B'), await link('C'), await link('C', '')]).toEqual([201, 404, 404, 404]);
    expect((await admin.put('/admin/contracts/A', { coBuyerLastName: null })).body.link.status).toBe('suspended');
  });
});
