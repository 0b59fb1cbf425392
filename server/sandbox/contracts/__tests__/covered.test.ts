import { toKm } from '@warranty-garage/domain';
import { quotedWords } from '@warranty-garage/domain/products/clauses';
import { isItCovered } from '@warranty-garage/domain/products/covered/answers';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../../domain/test/contracts';
import { SAMPLE_PRODUCTS } from '../catalog';
import { datedSample, SAMPLES } from '../samples';

const plan = (code: string, fields = {}) => aContract({ id: code, ...fields }, SAMPLE_PRODUCTS[code]);

/** As the sandbox dates them: Total Care is in its waiting period, and Windshield Repair has expired. */
const ALL = SAMPLES.map((sample) => plan(sample.productCode, datedSample(sample, TODAY)));

const readAt = (miles: number, day: string) => ({
  reading: { odometerKm: toKm(miles, 'mi'), odometerSource: 'typed', recordedAt: `${day}T12:00:00.000Z`, times: {} },
});

function ask(typed: string, contracts, asset = {}) {
  const car = { type: 'vehicle', coverages: [], inServiceDate: '2025-03-01', ...readAt(30_000, TODAY), ...asset };
  const { answers, parts } = isItCovered(typed, contracts, car, TODAY);
  const [lead] = answers;
  return {
    ...lead,
    by: lead?.contract?.id ?? lead?.coverage.kind,
    words: lead?.quote && quotedWords(lead.contract.product, lead.quote),
    parts: Object.fromEntries(parts.map(({ part, answer }) => [part.name, answer?.verdict])),
  };
}

it.each([
  ['pay off my loan', 'GAP'],
  ['insurance deductible', 'GAP'],
  ['my car was totaled', 'GAP'],
  ['pothole damage to my car', 'TIRE'],
  ['I need new tires', 'TIRE'],
])('“%s” on %s is paid only after the product’s event', (typed, code) => {
  expect(ask(typed, [plan(code)]).verdict).toBe('event');
});

it('repairs a windshield’s chips and cracks, and doesn’t replace it', () => {
  expect(ask('I need a new windshield', [plan('GLASS')]).verdict).toBe('excluded');
  const repairOnly = aContract({}, { kind: 'windshield', covered: ['Windshield repair'] });
  expect(ask('I need a new windshield', [repairOnly]).verdict).toBe('not_listed');
  expect(ask('windshield', [plan('GLASS')])).toMatchObject({
    verdict: 'mixed',
    parts: {
      'Windshield chip repair': 'covered',
      'Windshield crack repair': 'conditional',
      'Windshield replacement': 'excluded',
    },
  });
});

it.each([
  ['blown tire', { by: 'TIRE', parts: { Tire: 'event', 'Flat tire change': 'covered' } }],
  ['dead battery', { by: 'ROADSIDE', parts: { 'Jump start': 'covered', '12-volt battery': 'excluded' } }],
  ['coolant leak', { by: 'POWERTRAIN', parts: { 'Water pump': 'covered', Radiator: 'covered' } }],
  ['sunroof', { by: 'TOTAL', parts: { 'Sunroof motor': 'waiting' } }],
  ['window stuck', { by: 'POWERTRAIN', parts: { 'Window motor': 'covered' } }],
  ['ran out of gas', { by: 'ROADSIDE', verdict: 'covered', words: 'Fuel delivery' }],
  ['wheel bearing', { by: 'POWERTRAIN', verdict: 'covered' }],
  ['brake pads', { by: 'POWERTRAIN', verdict: 'excluded' }],
  ['bald tires', { by: 'TIRE', verdict: 'excluded', words: 'Worn tires' }],
  ['lost my key fob', { by: 'KEY', verdict: 'covered', benefits: [{ name: 'Yearly allowance' }] }],
  ['oil change', { by: 'MAINTENANCE', verdict: 'covered', benefits: [{ name: 'Oil change' }] }],
  ['rental car', { by: 'POWERTRAIN', verdict: 'benefit' }],
])('with every sample linked, “%s” gives %j', (typed, expected) => {
  for (const contracts of [ALL, ALL.toReversed()]) expect(ask(typed, contracts)).toMatchObject(expected);
});

it('tells a wheel bearing from a wheel, and an aftermarket turbo from the factory’s', () => {
  expect(ask('wheel bearing', [plan('TOTAL')]).verdict).toBe('not_excluded');
  expect(ask('turbo', [plan('POWERTRAIN')]).verdict).toBe('covered');
  for (const contracts of [[plan('POWERTRAIN')], ALL]) {
    expect(ask('aftermarket turbo', contracts)).toMatchObject({ verdict: 'excluded', words: 'Aftermarket parts' });
  }
});

describe('the contract’s state', () => {
  it.each([
    [{ status: 'cancelled' }, 'not_in_force'],
    [{ status: 'pending' }, 'not_in_force'],
    [{ endDate: '2027-01-05' }, 'not_in_force'],
    [{ maxOdometerKm: 40_000 }, 'not_in_force'],
    [{ startDate: '2027-01-07' }, 'not_in_force'],
    [{ startDate: '2026-12-20' }, 'waiting'],
    [{}, 'not_excluded'],
  ])('%o makes an airbag on Total Care %s', (fields, verdict) => {
    expect(ask('airbag', [plan('TOTAL', fields)]).verdict).toBe(verdict);
  });

  it('never lets a plan that has ended lead', () => {
    expect(ask('airbag', [plan('TOTAL', { status: 'cancelled' }), plan('POWERTRAIN')]).by).toBe('POWERTRAIN');
  });

  it.each(['2020-01-01', null])('asks for an odometer last read near the limit (in service %s)', (inServiceDate) => {
    const asked = (day: string) => ask('alternator', [plan('POWERTRAIN')], { ...readAt(97_000, day), inServiceDate });
    expect(asked('2026-04-06').verdict).toBe('check_odometer');
    expect(asked(TODAY).verdict).toBe('covered');
  });

  it('holds back what is used up', () => {
    const benefitTotals = [{ benefit: 'Oil change', year: 0, amount: 0, days: 0, visits: 6 }];
    expect(ask('oil change', [plan('MAINTENANCE', { benefitTotals })]).verdict).toBe('used_up');
    expect(ask('rotate tires', [plan('MAINTENANCE', { benefitTotals })]).verdict).toBe('covered');
  });

  it('answers from plain benefits alone without a product, or with one that 0.1.0 cached', () => {
    const cached = plan('POWERTRAIN', { benefits: ['Towing'] });
    delete cached.product.table;
    for (const contract of [aContract({ benefits: ['Towing'] }), cached]) {
      expect(ask('tow truck', [contract]).verdict).toBe('benefit');
      expect(ask('alternator', [contract]).verdict).toBe('no_terms');
    }
  });
});

describe('factory cover', () => {
  const having = (...kinds: string[]) => ({
    coverages: kinds.map((kind) => ({
      id: kind,
      kind,
      label: null,
      months: kind === 'basic' ? 12 : 60,
      distanceKm: null,
    })),
  });
  const asset = having('basic', 'powertrain', 'ev_battery', 'corrosion');

  it.each([
    ['timing chain', 'powertrain'],
    ['hybrid battery', 'ev_battery'],
    ['rusted fender', 'corrosion'],
    ['alternator', undefined],
    ['spark plugs', undefined],
    ['aftermarket turbo', undefined],
  ])('answers “%s” with no contract linked: %s', (typed, kind) => {
    const { by, verdict } = ask(typed, [], asset);
    expect([by, verdict]).toEqual([kind, kind && 'usually_covered']);
  });

  it('leads a plan that won’t pay', () => {
    expect(ask('hybrid battery', ALL, asset).by).toBe('ev_battery');
  });
});
