import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { earliestDayAnywhere, plusDays } from '../../common';
import {
  claimErrors,
  type ClaimStatus,
  claimSteps,
  claimTiming,
  claimUpdateErrors,
  lastLossDay,
  overLimitSince,
  stepsAhead,
  stepsOfMove,
} from '..';
import { CLAIM_STATUSES, claimReportSchema } from '../schemas';

const FACTS = {
  startDate: '2026-01-01',
  endDate: '2028-01-01',
  maxOdometerKm: 100_000,
  kind: null,
  hasOdometer: true,
  today: '2027-05-01',
};
const REPORT = { lossDate: '2027-05-01', odometerKm: 100_000, facility: 'Hill Street Motors' };
const wrongFields = (report: object, facts: object = {}) =>
  claimErrors({ ...REPORT, ...report }, { ...FACTS, ...facts }).map(({ field }) => field);
const history = (...statuses: ClaimStatus[]) => statuses.map((status) => ({ status, at: '', note: '' }));

describe('a report', () => {
  test('has a loss date from the contract’s start to today, or to its end if that came first', () => {
    fc.assert(
      fc.property(fc.integer({ min: -30, max: 800 }), fc.integer({ min: 0, max: 800 }), (lossAfter, todayAfter) => {
        const [lossDate, today] = [plusDays(FACTS.startDate, lossAfter), plusDays(FACTS.startDate, todayAfter)];
        const allowed = lossAfter >= 0 && lossAfter <= Math.min(todayAfter, 730);
        expect(wrongFields({ lossDate }, { today })).toEqual(allowed ? [] : ['lossDate']);
        expect(wrongFields({ lossDate: lastLossDay(FACTS, today) }, { today })).toEqual([]);
      }),
    );
    expect(wrongFields({ lossDate: '2027-05-02' })).toEqual(['lossDate']);
  });

  test('has an odometer up to the limit, unless the asset has none', () => {
    expect(wrongFields({ odometerKm: 100_000.001 })).toEqual(['odometerKm']);
    expect(wrongFields({ odometerKm: null })).toEqual(['odometerKm']);
    expect(wrongFields({ odometerKm: null }, { hasOdometer: false })).toEqual([]);
  });

  test.each(['gap', 'theft'])('on a %s contract needs no shop or odometer', (kind) => {
    expect(wrongFields({ facility: null, odometerKm: null }, { kind })).toEqual([]);
    expect(wrongFields({ facility: null }, { kind: 'key' })).toEqual(['facility']);
  });

  test.each([
    ['x'.repeat(19), false],
    [`   ${'x'.repeat(19)}   `, false],
    ['x'.repeat(20), true],
    ['🚗'.repeat(10), false],
    ['🚗'.repeat(1000), true],
    ['x'.repeat(1001), false],
  ])('has a description of 20 to 1000 characters (%#)', (description, valid) => {
    expect(claimReportSchema.safeParse({ ...REPORT, description }).success).toBe(valid);
  });
});

describe('when a claim arrives', () => {
  test.each([
    ['active', null, '2027-01-31', 'in_time'],
    ['active', null, '2027-02-01', 'late'],
    ['expired', null, '2027-03-02', 'late'],
    ['active', null, '2027-03-03', 'too_late'],
    ['active', '2027-01-10', '2027-01-10', 'late'],
    ['active', '2027-01-10', '2027-02-10', 'too_late'],
    ['expired', null, '2027-01-20', 'not_in_force'],
    ['cancelled', null, '2027-02-01', 'not_in_force'],
    ['pending', null, '2027-02-01', 'not_in_force'],
  ] as const)('%s to January 31, over its limit since %s, on %s: %s', (status, passedLimitOn, today, timing) => {
    expect(claimTiming({ status, endDate: '2027-01-31' }, passedLimitOn, today)).toBe(timing);
  });

  test('a corrected typo doesn’t start the 30 days', () => {
    const points = [90, 900, 95, 101, 120].map((odometerKm, at) => ({ day: `2027-01-0${at + 1}`, odometerKm }));
    expect(overLimitSince(points, 100)).toBe('2027-01-04');
    expect(overLimitSince(points.slice(0, 3), 100)).toBeNull();
  });

  test('a day lasts until it has ended everywhere', () => {
    expect(earliestDayAnywhere(new Date('2027-02-01T11:59:59Z'))).toBe('2027-01-31');
    expect(earliestDayAnywhere(new Date('2027-02-01T12:00:00Z'))).toBe('2027-02-01');
  });
});

describe('moves', () => {
  test('only these are allowed', () => {
    const allowed = CLAIM_STATUSES.flatMap((from) =>
      CLAIM_STATUSES.flatMap((to) => (stepsOfMove(from, to) ? [from, ...stepsOfMove(from, to)!].join(' ') : [])),
    );
    expect(allowed).toEqual([
      'submitted in_review',
      'submitted in_review approved',
      'submitted in_review denied',
      'in_review approved',
      'in_review denied',
      'approved paid',
      'denied closed',
      'paid closed',
    ]);
  });

  test('a denied claim has no approved or paid step ahead', () => {
    expect(stepsAhead('submitted')).toEqual(['in_review', 'approved', 'paid', 'closed']);
    expect(stepsAhead('denied')).toEqual(['closed']);
  });

  test('the timeline keeps each message under the step it was sent at', () => {
    const steps = claimSteps({ status: 'denied', events: history('submitted', 'in_review', 'in_review', 'denied') });
    expect(steps.map(({ status, events }) => [status, events.map(({ position }) => position)])).toEqual([
      ['submitted', [0]],
      ['in_review', [1, 2]],
      ['denied', [3]],
      ['closed', []],
    ]);
  });

  test.each([
    [['submitted'], {}, ['status']],
    [['submitted'], { status: 'denied' }, ['note']],
    [['submitted'], { status: 'denied', note: 'Wear', approvedAmount: 0 }, []],
    [['submitted'], { approvedAmount: 5, authorizationNumber: 'A' }, ['approvedAmount', 'authorizationNumber']],
    [['submitted'], { status: 'approved', approvedAmount: 5 }, []],
    [['submitted'], { overLimit: true }, ['status']],
    [['submitted'], { waitingOn: 'owner' }, []],
    [['approved'], { approvedAmount: 0 }, ['note']],
    [['approved'], { status: 'paid', paidAmount: 100.01 }, ['paidAmount']],
    [['approved'], { status: 'paid', approvedAmount: 120, paidAmount: 120 }, []],
  ] as [ClaimStatus[], object, string[]][])('after %j, the update %j is wrong in %j', (statuses, update, fields) => {
    const claim = { events: history(...statuses), approvedAmount: 100, paidAmount: null };
    expect(claimUpdateErrors(claim, update).map(({ field }) => field)).toEqual(fields);
  });
});
