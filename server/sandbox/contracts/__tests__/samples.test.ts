import { contractStanding, DAY_MS } from '@warranty-garage/domain';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';

import { addAsset, TEST_START, testServer } from '../../../test/harness';
import { prepareSampleContracts, sampleContracts } from '..';
import { SAMPLE_VIN } from '../samples';

it('offers samples of at least six kinds, each with a filled-in copy marked as a sample', async () => {
  const server = await testServer({ mode: 'sandbox', extraModules: [sampleContracts] });
  expect((await prepareSampleContracts(server.ctx)).join('\n')).toMatch(new RegExp(`VSC-1001 +Rivera.*${SAMPLE_VIN}`));
  const owner = await server.newOwner();
  const { id: assetId } = await addAsset(owner, { vin: SAMPLE_VIN });

  const linked = [];
  for (const { contractNumber, lastName } of (await owner.get('/sandbox/contracts')).body) {
    const { body } = await owner.post('/contracts/link', { assetId, contractNumber, lastName });
    const { text: pages } = await extractText(new Uint8Array((await owner.get(`/contracts/${body.id}/copy`)).bytes));
    for (const page of pages) expect(page).toContain('SAMPLE');
    for (const filledIn of [contractNumber, lastName, body.endDate]) expect(pages[0]).toContain(filledIn);
    expect(body.sample).toBe(true);
    linked.push(body);
  }

  expect(new Set(linked.map(({ product }) => product.kind)).size).toBeGreaterThanOrEqual(6);
  const reasons = linked.map((contract) => contractStanding(contract, 48_210, TEST_START.slice(0, 10)).reason.kind);
  expect(new Set(reasons)).toEqual(new Set(['running', 'waiting', 'not_started', 'past_end_date']));
  const oilChanges = linked
    .flatMap(({ benefitTotals }) => benefitTotals)
    .filter(({ benefit }) => benefit === 'Oil change');
  expect(oilChanges.reduce((sum, { visits }) => sum + visits, 0)).toBe(2);
  expect((await owner.get('/sandbox/contracts')).body).toEqual([]);
});

it('leaves the samples as they are on a later start', async () => {
  const { ctx, admin, advance } = await testServer({ mode: 'sandbox' });
  await prepareSampleContracts(ctx);
  const cancelled = (await admin.post('/admin/contracts/PPM-5001/cancel')).body;
  advance(40 * DAY_MS);
  await prepareSampleContracts(ctx);
  expect((await admin.get('/admin/contracts/PPM-5001')).body).toEqual(cancelled);
});
