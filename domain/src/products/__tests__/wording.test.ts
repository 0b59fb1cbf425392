import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { resolvedProduct } from '../../../test/scoring';
import { isMechanical, PARTS } from '../../parts/catalog';
import { clauseText, quotedWords } from '../clauses';
import { askProduct } from '../covered/ask';
import { lookUp } from '../covered/look-up';
import { readQuestion } from '../covered/question';
import { placementErrors } from '../resolve/placements';

const covers = (...covered: string[]) => ({ covered });
const under = (name: string, ...parts: string[]) => ({ systems: [{ name, parts }] });
const allBut = (...excluded: string[]) => ({ scope: 'all_but_excluded', excluded });
const verdictOf = (terms: object, question: string) => askProduct(resolvedProduct(terms), question).verdict;

it.each<[string, object, Record<string, string>]>([
  [
    'bare words take their heading',
    under('Gearbox', 'Oil pump, drums, bearings and mounts'),
    { covered: 'trans mount, transmission pump', not_listed: 'oil pump, brake drum, engine mount' },
  ],
  [
    'a last word is shared',
    covers('Inlet and exhaust manifolds; window, seat and mirror motors; crankshaft and main bearings'),
    { covered: 'intake manifold, seat motor, crankshaft', not_listed: 'muffler, seat upholstery, window regulator' },
  ],
  [
    'a first word is shared',
    allBut('Distributor cap and rotor; door hinges and handles'),
    { excluded: 'distributor rotor, door handle', not_excluded: 'distributor, door latch' },
  ],
  [
    'all lubricated parts are those of the system',
    under('Engine', 'All oil-lubricated parts within the block, including pistons'),
    { covered: 'cam phaser, timing chain', not_listed: 'valve body, water pump, engine block' },
  ],
  [
    'a closed list of lubricated parts adds none',
    under('Engine', 'Internally lubricated parts: pistons, oil pump'),
    { covered: 'oil pump', not_listed: 'timing chain' },
  ],
  [
    'damage from inside conditions only the housings',
    under('Engine', 'Oil pan, pistons, water pump, flywheel, and heads if damaged by an internal part, engine mounts'),
    { covered: 'piston, water pump, motor mount', depends: 'oil pan, cylinder head' },
  ],
  [
    'seals follow the covered systems',
    { ...under('Engine', 'Pistons, head gasket'), covered: ['Seals and gaskets, only as part of a covered repair'] },
    { covered: 'head gasket', depends: 'rear main seal', not_listed: 'axle seal' },
  ],
  [
    'an exception ends with its item',
    covers('Keyless entry module excluding the fob, sunroof motor, CV joints (boots not covered)'),
    { covered: 'sunroof motor, cv joint', excluded: 'key fob, cv boot' },
  ],
  [
    'an exception takes a part out of an exclusion',
    allBut('Exhaust system (other than the manifold), hoses (except steering and A/C)'),
    { excluded: 'muffler, heater hose', not_excluded: 'exhaust manifold, p/s hose, a/c hose' },
  ],
  [
    'exclusions go on after an exception',
    allBut('Glass, hoses except those shown in the schedule, bulbs, trim such as carpets, exhaust system'),
    { excluded: 'headlight bulb, carpet, muffler', not_excluded: 'alternator' },
  ],
  [
    'exclusions go on through later markers too',
    allBut('Belts except the timing belt, bulbs, wear items such as struts, lock cylinders'),
    { excluded: 'strut, ignition lock cylinder, door lock cylinder' },
  ],
  [
    'gaskets for the listed parts are those of each',
    under('Engine', 'Valve covers, intake manifold, oil pan, gaskets for the parts named'),
    { covered: 'valve cover gasket, intake manifold gasket, oil pan gasket', depends: 'head gasket' },
  ],
  [
    'a piece is not its part, but a housing with its contents is',
    covers(
      'Caliper pistons',
      'Steering gear housing and all internal parts',
      'Internal parts of the water pump housing',
    ),
    { covered: 'steering rack, water pump', depends: 'brake caliper' },
  ],
  [
    'both kinds of a part may be listed, and a failure is no kind',
    covers('Manual and power steering gear', 'Electric fuel pump'),
    { covered: 'power steering rack, fuel pump mechanical failure', depends: 'mechanical fuel pump' },
  ],
  [
    'a later sentence puts its condition on the parts that it refers to',
    {
      systems: [
        { name: 'Engine', parts: ['Timing belt, oil pump. The belt must have been changed on time.'] },
        { name: 'Boost', parts: ['Turbocharger, wastegate', 'Turbo cover stops at 90,000 miles.'] },
        { name: 'Cooling', parts: ['Water pump, radiator', 'The pump must be the original one.'] },
      ],
    },
    { covered: 'oil pump, radiator', depends: 'timing belt, turbo, wastegate, water pump' },
  ],
  [
    'the summary and claim steps add conditions, and no cover',
    {
      ...covers('Engine', 'Transmission', 'Turbo, alternator'),
      summary: 'Protects your engine for up to 5 years. The transmission is covered only if its fluid was changed.',
      claimSteps: [
        'In any case you must stop the engine at once.',
        'Turbo and radiator claims need proof of servicing.',
      ],
    },
    { covered: 'piston, engine block, alternator', depends: 'turbo, valve body', not_listed: 'radiator' },
  ],
  [
    'everyday words give a cause, a symptom or a part',
    { ...covers('Alternator, proportioning valve'), excluded: ['Flood damage', 'Lug nuts', 'Steering wheel'] },
    {
      covered: 'prop valve',
      excluded: 'water got into the alternator, lugnuts',
      depends: 'slow starting, slams into gear, loose steering wheel, rear wheel is hot',
    },
  ],
  [
    'a service that comes only with a repair is conditional',
    allBut('Wheel alignment, unless a covered repair makes it necessary', 'Tire rotation'),
    { depends: 'alignment', excluded: 'tire rotation' },
  ],
  [
    'a column’s shaft may be the intermediate one',
    under('Steering', 'Column shaft'),
    { covered: 'steering column', depends: 'intermediate steering shaft' },
  ],
  [
    'a name outranks a class',
    { covered: ['Timing belt'], excluded: ['Belts and hoses'] },
    { covered: 'cambelt', excluded: 'serp belt' },
  ],
  [
    'a cause excludes no part until it is asked about',
    allBut(
      'Loss from theft, water, fire or rust, or from failure to watch the gauges',
      'Engine or exhaust modifications',
    ),
    { not_excluded: 'water pump, fuel gauge, piston, brake line', excluded: 'rusted brake line, aftermarket turbo' },
  ],
  [
    'work to cure oil consumption excludes no broken valve',
    allBut('Work on valves or rings done to cure oil consumption'),
    { not_excluded: 'exhaust valve' },
  ],
  [
    'a circumstance excludes no whole unit',
    allBut('Repairs to the engine, gearbox or axles while the maker still warrants them'),
    { not_excluded: 'piston, valve body' },
  ],
  [
    'a breakdown is no condition, and a cap no second listing',
    { ...covers('Radiator and starter, when they fail'), benefits: [{ name: 'Starter' }, { name: 'Tire hazard' }] },
    { covered: 'radiator, starter', depends: 'new tires' },
  ],
  [
    'a label covers only the pieces that it lists',
    covers(
      'Power windows: switches; power seats: motors',
      'Sunroof (motor)',
      'Switches for the mirrors and door locks',
    ),
    {
      covered: 'window switch, seat motor, sunroof motor, door lock switch',
      not_listed: 'window motor, seat switch, door lock actuator',
      depends: 'sunroof track',
    },
  ],
  [
    'a colon narrows neither "all" nor the parts before its label',
    { ...under('Gearbox', 'All internal parts: gears, shafts'), covered: ['Alternator, power windows: switches'] },
    { covered: 'valve body, alternator' },
  ],
  [
    'one type of transmission is not another',
    { ...under('Automatic transmission', 'All internal parts'), excluded: ['CVT transmissions'] },
    { covered: 'valve body', not_listed: 'manual transmission, synchro', excluded: 'cvt' },
  ],
  [
    'an exception for a cause is on the whole list',
    covers('Toilet and holding tanks, not including damage from freezing'),
    { covered: 'holding tank', excluded: 'frozen holding tank, frozen toilet' },
  ],
  [
    'a term that is only a heading reaches the next heading',
    covers('Alternator', 'The following are not covered:', 'Turbo', 'Cooling: radiator'),
    { covered: 'alternator, radiator', excluded: 'turbo' },
  ],
  [
    'another name in brackets is no condition',
    covers('Coolant reservoir (puke tank), along with the crankshaft seals'),
    { covered: 'overflow tank, rear main seal' },
  ],
  [
    'a position limits a part',
    under('Front suspension', 'Struts, lower ball joints'),
    { covered: 'LF strut, ball joint', depends: 'strut', not_listed: 'RR strut' },
  ],
  [
    'an option is a condition',
    { ...allBut('Navigation, unless the Luxury option was bought'), covered: ['Tech package (if selected): radio'] },
    { depends: 'sat nav, radio' },
  ],
  [
    'a pasted section has headings of its own',
    covers(
      '1. STEERING - Gear box, pump and\nhoses.\nAIR CONDITIONING: Compressor, clutch.\nNot covered:\nRefrigerant',
    ),
    { covered: 'steering rack, p/s hose, a/c comp clutch', excluded: 'freon', not_listed: 'clutch disc, valve body' },
  ],
  [
    'an unplaced phrase is neither cover nor silence',
    under('Cooling', 'Thermosiphon circulation pump, Zephyr valve block, radiator'),
    { covered: 'radiator', depends: 'water pump, zephyr valve block', not_listed: 'thermostat, fuel pump' },
  ],
  [
    'only a known mechanical part is not excluded',
    allBut('Glass'),
    { not_excluded: 'alternator', depends: 'carpet, brake pads', not_listed: 'oil change', unknown: 'zeppelin' },
  ],
])('%s', (_, terms, expected) => {
  const product = resolvedProduct(terms);
  for (const [verdict, questions] of Object.entries(expected)) {
    for (const question of questions.split(', ')) {
      expect.soft(askProduct(product, question).verdict, question).toBe(verdict);
    }
  }
});

it('quotes the deciding words, their condition and the system’s limit', () => {
  const product = resolvedProduct(
    under('Engine', 'Water pump, turbocharger (factory installed only).', 'Up to $3,000 per repair'),
  );
  const quoted = (question: string) => {
    const { verdict, quote, condition } = lookUp(product, readQuestion(question));
    return [verdict, quotedWords(product, quote), quotedWords(product, condition)];
  };
  expect(quoted('turbo')).toEqual(['conditional', 'turbocharger', 'factory installed only']);
  expect(quoted('factory turbo')[0]).toBe('covered');
  expect(quoted('water pump')).toEqual(['covered', 'Water pump', 'Up to $3,000 per repair']);
});

describe('a rule', () => {
  const terms = {
    transfer: 'A private buyer can take it over, on showing the service records.',
    cancellation: 'Write to us to end it.',
    claimSteps: [
      'Drive or tow the car to any licensed garage.',
      'The garage must call for approval before it starts.',
      'You pay the cost of tear-down if the fault is not covered.',
    ],
    excluded: ['Any claim for which you can’t produce service records.'],
    benefits: [{ name: 'Substitute transportation', description: 'Up to $40 a day.' }],
  };

  it.each([
    ['I’m selling the car', 'private buyer'],
    ['can I get my money back', 'Write to us'],
    ['can I use my own mechanic', 'any licensed garage'],
    ['do I need approval before they fix the alternator', 'call for approval'],
    ['diagnosis fee', 'tear-down'],
    ['I lost my oil change receipts', 'can’t produce'],
    ['do I get a loaner', '$40 a day'],
  ])('“%s” quotes its clause', (question, words) => {
    const answer = askProduct(resolvedProduct(terms), question);
    expect(answer).toEqual({ question, verdict: 'rule', clause: expect.stringContaining(words) });
  });

  it('is unknown where the terms are silent, and is not found inside a part’s name', () => {
    expect(verdictOf(terms, 'am I covered in Canada')).toBe('unknown');
    expect(verdictOf(terms, 'transfer case')).toBe('not_listed');
  });
});

describe('a placement', () => {
  const terms = { covered: ['Thermosiphon circulation pump, radiator', 'Gold tier'] };

  it('settles a phrase, or dismisses it', () => {
    const placements = [
      { phrase: 'thermosiphon  circulation pump', parts: ['coolant pump'], verdict: 'covered' },
      { phrase: 'Gold tier' },
    ];
    expect(resolvedProduct(terms).table.unplaced).toHaveLength(2);
    expect(resolvedProduct({ ...terms, placements }).table.unplaced).toEqual([]);
    expect(verdictOf({ ...terms, placements }, 'water pump')).toBe('covered');
    expect(verdictOf({ ...terms, placements }, 'fuel pump')).toBe('not_listed');
  });

  it('names what is wrong with it', () => {
    const errors = placementErrors(
      resolvedProduct({ ...terms, placements: [{ phrase: 'Silver (', parts: ['Flux'] }] }),
    );
    expect(errors.map(({ field }) => field)).toEqual(
      ['phrase', 'verdict', 'parts.0'].map((end) => `placements.0.${end}`),
    );
  });
});

it('says nothing of a part that is newer than the table, and skips one that is newer than the app', () => {
  const product = resolvedProduct(allBut('Starter motor'));
  const { id } = PARTS.find(({ name }) => name === 'Alternator');
  const older = { ...product, table: { ...product.table, lastPartId: id - 1 } };
  expect(askProduct(older, 'alternator').verdict).toBe('unknown');
  const rulings = product.table.rulings.map((ruling) => ({ ...ruling, parts: [99_999, ...ruling.parts] }));
  const newer = { ...product, table: { ...product.table, lastPartId: 99_999, rulings } };
  expect(askProduct(newer, 'starter').verdict).toBe('excluded');
});

describe('whatever the wording', () => {
  const words =
    'water fuel pump engine mount seals all internal of and or , / only if unless ( ) . ; : except including not covered are a/c up to $5 \n'.split(
      ' ',
    );
  const text = fc
    .oneof(
      fc.array(fc.constantFrom(...words), { maxLength: 14 }).map((some) => some.join(' ')),
      fc.string({ unit: 'grapheme' }),
    )
    .map((some) => some.replaceAll('\0', '').trim() || 'constructor');
  const list = fc.array(text, { maxLength: 3 });
  const part = fc.constantFrom(
    ...PARTS.filter((one) => isMechanical(one) && !/ and /.test(one.name)).map(({ name }) => name),
  );

  it('any question gets an answer, and every quote is words of its clause', () => {
    fc.assert(
      fc.property(list, list, text, (covered, excluded, question) => {
        const product = resolvedProduct({ covered, excluded });
        askProduct(product, question);
        const quotes = product.table.rulings.flatMap(({ quote, condition }) =>
          condition ? [quote, condition] : [quote],
        );
        return quotes.every((quote) => quote[1] < quote[2] && quote[2] <= clauseText(product, quote).length);
      }),
    );
  });

  it('a part is covered by its own name, and never once it is also excluded by it', () => {
    fc.assert(
      fc.property(part, list, (name, others) => {
        expect(verdictOf(covers(name), name)).toBe('covered');
        expect(verdictOf({ covered: [name, ...others], excluded: [name] }, name)).not.toBe('covered');
      }),
    );
  });
});
