import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aContract, TODAY } from '../../../test/contracts';
import { isItCovered } from '../covered/answers';

function ask(phrase: string, terms?: object, fields = {}, odometerKm: number | null = 50_000) {
  const [answer] = isItCovered(phrase, [aContract(fields, terms)], odometerKm, TODAY);
  return { ...answer!, outcome: answer!.verdict === 'suggestion' ? answer!.doubt : answer!.verdict };
}

const ALTERNATOR = { covered: ['Alternator'] };

describe('a listed term', () => {
  it.each([
    ['Alternator', 'my alternators died', 'covered'],
    ['Air conditioning', 'A/C', 'covered'],
    ['A/C compressor', 'aircon compressor', 'covered'],
    ['Tyres', 'tire', 'covered'],
    ['Towing (up to $100)', 'tow', 'covered'],
    ['Alternator, starter motor, wiper motor', 'starter', 'covered'],
    ['Water pump and thermostat', 'thermostat', 'covered'],
    ['Engine and transmission mounts', 'motor mount', 'covered'],
    ['Engine: pistons, valves, bearings', 'piston', 'covered'],
    ['Alternator', 'Does my plan cover the alternator?', 'covered'],
    ['Valves', 'valve cover', 'not_listed'],
    ['Excludes tires and batteries', 'battery', 'excluded'],
    ['Alternator', 'altrenator', 'loose'],
    ['Alternator', 'altern', 'loose'],
    ['Alternator', 'alternator bracket', 'loose'],
    ['Alternator', 'not the alternator', 'loose'],
    ['Alternator', 'stolen alternator', 'loose'],
    ['Engine and transmission mounts', 'engine', 'loose'],
    ['Brake lines and hoses', 'hoses', 'loose'],
    ['Hybrid battery', 'battery', 'loose'],
    ['Engine', 'piston', 'loose'],
    ['Windshield repair', 'replace windshield', 'loose'],
    ['Engine parts except spark plugs', 'spark plugs', 'excluded'],
    ['Calipers and master cylinder. Brake pads are not covered', 'brake caliper', 'covered'],
    ['Calipers and master cylinder. Brake pads are not covered', 'brake pads', 'excluded'],
    ['Heater core and water pump (radiator not included)', 'radiator', 'excluded'],
    ['Condenser; refrigerant only with a covered repair', 'condenser', 'covered'],
    ['Condenser; refrigerant only with a covered repair', 'freon', 'condition'],
    ['Engine control module (ECM)', 'ECU', 'covered'],
    ['Engine: pistons, valves', 'engine', 'partly'],
    ['Ball joints', 'lower ball joint', 'covered'],
    ['Fish finders', 'fishfinder', 'covered'],
    ['Battery (hybrids only)', 'battery', 'condition'],
    ['Seals, if part of a covered repair', 'seals', 'condition'],
    ['Condenser', 'condensation', 'not_listed'],
    ['Water pump', 'fuel pump', 'not_listed'],
    ['Alternator', '?!', 'not_listed'],
  ])('“%s”, asked “%s”: %s', (term, phrase, outcome) => {
    expect(ask(phrase, { covered: [term] }).outcome).toBe(outcome);
  });

  it('under a system is found with or without the system’s name, unless it is too vague alone', () => {
    const terms = { systems: [{ name: 'Steering', parts: ['Pump', 'Tie rods'] }, { name: 'Engine' }] };
    const outcomes = ['tie rod', 'steering pump', 'pump', 'fuel pump', 'steering', 'engine'].map(
      (phrase) => ask(phrase, terms).outcome,
    );
    expect(outcomes).toEqual(['covered', 'covered', 'loose', 'not_listed', 'partly', 'covered']);
  });

  it('under a system says nothing of the same word elsewhere', () => {
    const terms = { systems: [{ name: 'Hybrid system', parts: ['Battery', 'Control module', 'Compressor'] }] };
    const outcomes = ['battery', 'control module', 'hybrid battery', 'compressor'].map(
      (phrase) => ask(phrase, terms).outcome,
    );
    expect(outcomes).toEqual(['loose', 'loose', 'covered', 'loose']);
  });

  it('covers a failure only on a service contract', () => {
    expect(ask('broken seat', { covered: ['Seats'] }).outcome).toBe('covered');
    expect(ask('broken seat', { kind: 'appearance', covered: ['Seats'] }).outcome).toBe('loose');
  });
});

describe('an exclusion', () => {
  it('outranks the same term, and a general inclusion', () => {
    expect(ask('alternator', { ...ALTERNATOR, excluded: ['Alternators'] }).outcome).toBe('excluded');
    const allBut = {
      scope: 'all_but_excluded',
      covered: ['Brakes'],
      excluded: ['Wear items such as brake pads and spark plugs'],
    };
    expect(ask('brake pad', allBut).outcome).toBe('excluded');
    expect(ask('alternator', allBut).outcome).toBe('general');
  });

  it('holds back a term that it narrows, and is shown beside it', () => {
    for (const exclusion of ['Aftermarket radios', 'Radios older than five years']) {
      const answer = ask('radio', { covered: ['Radio'], excluded: [exclusion] });
      expect(answer).toMatchObject({ outcome: 'exception', related: [{ text: exclusion }] });
    }
    expect(ask('radiator', { covered: ['Radiator'], excluded: ['Radiator hoses'] }).outcome).toBe('covered');
  });
});

describe('the contract’s state', () => {
  it.each([
    [{ status: 'pending' }, 'not_in_force'],
    [{ status: 'cancelled' }, 'not_in_force'],
    [{ endDate: '2027-01-05' }, 'not_in_force'],
    [{ maxOdometerKm: 49_999 }, 'not_in_force'],
    [{ startDate: '2027-01-07' }, 'not_in_force'],
    [{ startDate: '2026-12-20' }, 'waiting'],
  ])('%o gives %s', (fields, outcome) => {
    expect(ask('alternator', { ...ALTERNATOR, waitingPeriod: { days: 30 } }, fields).outcome).toBe(outcome);
  });

  it('holds back a benefit that is used up, and everything under a cap on the whole product', () => {
    const caps = [{ unit: 'visits', limit: 1, per: 'term' }];
    const used = { benefitTotals: [{ benefit: 'Oil change', year: 0, amount: 0, days: 0, visits: 1 }] };
    const terms = (limitsAll: boolean) => ({
      covered: ['Inspection'],
      benefits: [{ name: 'Oil change', caps, limitsAll }],
    });
    expect(ask('oil change', terms(false)).outcome).toBe('covered');
    expect(ask('oil change', terms(false), used).outcome).toBe('used_up');
    expect(ask('inspection', terms(false), used).outcome).toBe('covered');
    expect(ask('inspection', terms(true), used).outcome).toBe('used_up');
  });

  it('searches plain benefits, and says when there are no terms', () => {
    expect(ask('tow truck', undefined, { benefits: ['Towing'] }).outcome).toBe('covered');
    expect(ask('alternator', undefined, { benefits: ['Towing'] }).outcome).toBe('no_terms');
  });

  it('puts a contract that names the thing before one that only fails to exclude it', () => {
    const contracts = [aContract({}, { scope: 'all_but_excluded' }), aContract({ status: 'expired' }, ALTERNATOR)];
    expect(isItCovered('alternator', contracts, null, TODAY)).toMatchObject([
      { doubt: 'not_in_force' },
      { doubt: 'general' },
    ]);
  });

  it('puts the contract that pays first', () => {
    const contracts = [aContract({ id: 'old', status: 'expired' }, ALTERNATOR), aContract({ id: 'new' }, ALTERNATOR)];
    expect(isItCovered('alternator', contracts, null, TODAY).map(({ contract }) => contract.id)).toEqual([
      'new',
      'old',
    ]);
  });
});

describe('whatever the terms', () => {
  const words =
    'water fuel pump engine mount and or , broken repair only if ( ) . ; : except including not tyre a/c up to $5'.split(
      ' ',
    );
  const text = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 5 }).map((parts) => parts.join(' '));
  const list = fc.array(text, { maxLength: 5 });

  it('nothing is covered that is also excluded in the same words', () => {
    fc.assert(
      fc.property(
        text,
        list,
        (phrase, covered) => ask(phrase, { covered: [phrase, ...covered], excluded: [phrase] }).outcome !== 'covered',
      ),
    );
  });

  it('a word that no term has keeps a phrase from being covered', () => {
    fc.assert(
      fc.property(
        text,
        list,
        (phrase, covered) => ask(`${phrase} zeppelin`, { covered: [phrase, ...covered] }).outcome !== 'covered',
      ),
    );
  });

  it('any text gets an answer, and none is covered once the contract is cancelled', () => {
    const phrase = fc.oneof(text, fc.string({ unit: 'grapheme' }), fc.constantFrom('constructor', '__proto__'));
    fc.assert(
      fc.property(
        phrase,
        list,
        (typed, covered) => ask(typed, { covered }, { status: 'cancelled' }).outcome !== 'covered',
      ),
    );
  });
});
