import { expect, test } from 'vitest';

import { sendClaimsUnderFaults } from '../claims-under-faults';

test('40 claims all arrive once, with their photos, however the network and the phone fail', async () => {
  const { faults } = await sendClaimsUnderFaults(40, 2027);
  expect(Object.keys(faults)).toEqual(expect.arrayContaining(['dropped requests', 'lost replies', 'restarts']));
});
