import { expect, test } from 'vitest';

import { conflictingOdometer } from '../odometer-check';

const READING = { odometerKm: 80_000, day: '2026-06-01' };

test.each([
  ['a dropped digit', 8, '2026-06-01', READING, null, 'reading'],
  ['a dropped digit, for a loss months ago', 8000, '2026-02-01', READING, null, 'reading'],
  ['an extra digit', 800_000, '2026-06-10', READING, null, 'reading'],
  ['more than the car showed after the loss', 85_000, '2026-05-01', READING, null, 'reading'],
  ['less than at the contract’s start', 8, '2026-06-01', null, 30_000, 'contract_start'],
  ['a loss some weeks before the reading', 77_000, '2026-05-01', READING, 30_000, undefined],
  ['months of driving since the reading', 95_000, '2026-10-01', READING, 30_000, undefined],
  ['the reading itself, whatever the contract says', 80_000, '2026-06-01', READING, 90_000, undefined],
  ['nothing to compare with', 8, '2026-06-01', null, null, undefined],
])('%s', (_, odometerKm, lossDate, reading, contractStartKm, source) => {
  expect(conflictingOdometer({ odometerKm, lossDate }, reading, contractStartKm)?.source).toBe(source);
});
