import { MINUTE_MS } from '@warranty-garage/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { REPORT } from '../../../server/test/claims';
import { addAsset } from '../../../server/test/owners';
import { offline, ownerWithPhone } from '../owner-with-phone';
import { testPhone } from '../phone';

const EDITED = { ...REPORT, facility: 'Another shop' };

test('after any changes and restarts, Discard restores a claim and Submit takes the form, leaving no stray file', async () => {
  const steps = fc.array(fc.oneof(fc.constantFrom('add', 'undo', 'type', 'restart'), fc.nat(3)), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (changes, submits) => {
      const phone = testPhone(offline);
      phone.online = false;
      let app = phone.launch();
      const claim = { id: 'one', assetId: 'a', contractId: 'c' };
      const photo = (name: string) => phone.pick(Buffer.from(name), name);
      const entry = (): any => app.entries()[0];
      await app.saveDraft({ ...claim, typed: {} });
      await app.addDraftFiles('one', [photo('first'), photo('second')]);
      await app.submitClaim({ ...claim, report: REPORT });
      await app.beginEdit('one');

      let onForm = ['first', 'second'];
      let beforeRemoval = onForm;
      for (const [at, change] of changes.entries()) {
        if (change === 'restart') {
          app.kill();
          app = phone.launch();
          await phone.settle();
        } else if (change === 'type') await app.saveDraft({ ...claim, typed: EDITED });
        else if (change === 'add') {
          await app.addDraftFiles('one', [photo(`${at}`)]);
          beforeRemoval = onForm = [...onForm, `${at}`];
        } else if (change === 'undo') {
          await app.restoreDraftFile('one');
          onForm = beforeRemoval;
        } else if (change < onForm.length) {
          await app.removeDraftFile('one', entry().edit.files[change].id);
          [beforeRemoval, onForm] = [onForm, onForm.filter((_, index) => index !== change)];
        }
      }
      await (submits ? app.submitClaim({ ...claim, report: EDITED }) : app.cancelEdit('one'));

      const expected = submits ? onForm : ['first', 'second'];
      expect(entry()).toMatchObject({ state: 'queued', report: submits ? EDITED : REPORT });
      expect(entry().files.map(({ id }) => String(phone.disk.files.get(id)))).toEqual(expected);
      expect(phone.disk.files.size).toBe(expected.length);
    }),
  );
});

test.each([
  ['was lost', () => Promise.reject(new Error('Network Error'))],
  ['comes after the edit', (reply) => reply],
])('editing a claim that arrived, whose reply %s, neither doubles it nor passes for sent', async (_, answer) => {
  const { phone, app, place, http, addClaim, divertClaims, claims } = await ownerWithPhone();
  divertClaims(async (request) => {
    const reply = await http(request);
    phone.network = http;
    phone.clockErrorMs += 1000;
    await app.beginEdit('one');
    await app.submitClaim({ ...place, id: 'one', report: EDITED });
    return answer(reply);
  });
  await addClaim(app, {}, 'one');
  await phone.settle();
  await phone.advance(MINUTE_MS);
  expect(await claims()).toMatchObject([{ facility: REPORT.facility }]);
  expect(app.entries()).toMatchObject([{ report: EDITED, refusal: { code: 'idempotency_key_reused' } }]);
});

test('a half-sent claim whose contract moved to another asset arrives there with its photo', async () => {
  const { owner, contract, phone, app, http, addClaim, divertClaims, claims } = await ownerWithPhone();
  divertClaims(offline);
  const id = await addClaim(app);
  await phone.settle();
  const other = await addAsset(owner);
  await owner.delete(`/contracts/${contract.id}/link`);
  phone.network = http;
  await phone.advance(MINUTE_MS);
  expect(app.entries()).toMatchObject([{ state: 'needs_attention' }]);

  await owner.post('/contracts/link', {
    assetId: other.id,
    contractNumber: contract.contractNumber,
    lastName: 'Muñoz',
  });
  await app.moveToAsset(id, other.id);
  await phone.settle();
  expect(await claims()).toMatchObject([{ assetId: other.id, photoIds: [expect.any(String)] }]);
});
