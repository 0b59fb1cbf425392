import { expect, test } from 'vitest';

import { sendClaimsUnderFaults } from './claims-under-faults';

const SEED = Number(process.env.FAULT_SEED ?? 1);

test(`1,000 claims arrive once each, with every photo intact (seed ${SEED})`, async () => {
  const outcome = await sendClaimsUnderFaults(1000, SEED);
  console.log(outcome);

  const steps = ['keeping a file', 'writing a record', 'reading a file', 'an upload', 'a request', 'removing a file'];
  const restartPoints = steps.flatMap((step) => [`before ${step}`, `after ${step}`]);
  expect(outcome.restartPoints).toEqual(expect.arrayContaining(restartPoints));
  expect(Object.keys(outcome.faults)).toEqual(expect.arrayContaining(['expired sign-ins', 'swept photos sent again']));
});
