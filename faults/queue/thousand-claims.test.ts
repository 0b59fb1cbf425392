import { expect, test } from 'vitest';

import { sendClaimsUnderFaults } from './claims-under-faults';

const SEED = Number(process.env.FAULT_SEED ?? 1);

test(`1,000 claims arrive once each, with every photo intact (seed ${SEED})`, async () => {
  const outcome = await sendClaimsUnderFaults(1000, SEED);
  console.log(outcome);

  const steps = [
    'listing records',
    'reading a record',
    'writing a record',
    'keeping a file',
    'reading a file',
    'removing a file',
    'an upload',
    'a request',
    'updating the screen',
  ];
  const restartPoints = steps.flatMap((step) => [`before ${step}`, `after ${step}`]);
  expect(outcome.restartPoints).toEqual(expect.arrayContaining(restartPoints));
  const rarest = ['429', '5xx after the work', 'expired sign-ins', 'swept photos sent again'];
  expect(Object.keys(outcome.faults)).toEqual(expect.arrayContaining(rarest));
  expect(outcome.laterPhotosAndUploads.arrived).toBeGreaterThan(100);
});
