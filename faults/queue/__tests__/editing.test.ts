import { MINUTE_MS } from '@warranty-garage/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fileClaim, REPORT } from '../../../server/test/claims';
import { samplePhoto } from '../../../server/test/documents';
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

test('a late edit goes as a message on the claim that arrived, with only its new photo', async () => {
  const { phone, app, place, http, addClaim, divertClaims, claims } = await ownerWithPhone();
  divertClaims((request) => http(request).then(() => offline(request)));
  await addClaim(app, {}, 'one');
  await phone.settle();
  await app.beginEdit('one');
  await app.addDraftFiles('one', [phone.pick(await samplePhoto(32, 32))]);
  phone.network = http;
  await app.submitClaim({ ...place, id: 'one', report: EDITED });
  await phone.advance(MINUTE_MS);

  const { refusal, files } = app.entries()[0]!;
  const message = { claimId: refusal!.recordId!, text: EDITED.facility, files: files.slice(1), documents: [] };
  await app.add({ ...place, kind: 'claim_message', ...message }, 'one');
  await phone.settle();
  const photoIds = files.map(({ uploadedAs }) => uploadedAs);
  expect(await claims()).toMatchObject([{ photoIds, events: [{}, { note: EDITED.facility }] }]);
});

test('a claim’s messages arrive in the order written, even if the first has to wait', async () => {
  const { owner, phone, app, place, http, claims } = await ownerWithPhone();
  const claimId = (await fileClaim(owner, place.contractId)).body.id;
  http.mockImplementationOnce(offline);
  for (const text of ['First', 'Second']) await app.submitMessage({ ...place, id: text, claimId, text, documents: [] });
  await phone.settle();
  await phone.advance(MINUTE_MS);
  expect((await claims())[0].events.map(({ note }) => note)).toEqual(['', 'First', 'Second']);
});
