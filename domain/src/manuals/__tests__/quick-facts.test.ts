import { describe, expect, it } from 'vitest';

import { findQuickFacts } from '../quick-facts';
import { manualOf } from './fixtures';

const factsOf = (...pages) => findQuickFacts(manualOf(...pages), () => ({ cells: [], isDoubtful: false }));

describe('quick facts', () => {
  it('quote a table with every engine, and stop at the next subject', () => {
    const oil = ['Engine Oil With Filter', '3.6L Engine · 5 Quarts', '5.7L Engine · 7 Quarts'];
    const page = ['# Capacities', 'Fuel · 23 Gallons', ...oil, 'Cooling System', '3.6L Engine · 13 Quarts'].join('\n');
    expect(factsOf('Cover', page)).toEqual([{ kind: 'oil_capacity', page: 2, section: 'Capacities', lines: oil }]);
  });

  it('keep the heading that names a variant, and a figure’s footnote', () => {
    const page = (engine, weight) =>
      `# ${engine}\n## Weights\nMaximum trailer weight · ${weight} kg*1\n*1: With brakes\n*2: Unladen`;
    expect(factsOf(page('1.2 petrol', 900), page('1.6 diesel', 1200))).toMatchObject([
      { section: '1.2 petrol', lines: ['Maximum trailer weight · 900 kg*1', '*1: With brakes'] },
      { section: '1.6 diesel', page: 2 },
    ]);
  });

  it('quote a sentence once, or say where the vehicle has the figure', () => {
    const torque = 'Tighten the wheel bolts to 120 Nm.';
    const label = 'The tire pressures are listed on the driver’s door.';
    expect(factsOf(`${torque} Do it soon.`, torque, `# Tire pressure\n${label}`).map(({ lines }) => lines)).toEqual([
      [label],
      [torque],
    ]);
  });

  it.each([
    ['an example', '# Tires\nFor example, a tire pressure of 30 psi falls to 27 psi overnight.'],
    ['a repair kit’s threshold', '# Tire pressure\nIf the tire pressure is less than 1.3 bar:'],
    ['a hitch’s rating', '# Hitch type\nClass · Max. trailer weight\nIV · 12,750 lb'],
    ['a spare wheel carrier', 'Tighten the wheel nuts on the spare wheel carrier to 55 Nm.'],
    ['a glossary', '# Terms we use\nTire pressure · How hard a tire feels\nBar · About 14.5 psi'],
    ['a top-up', '# Dipstick\nEngine oil · 1 quart between the marks'],
    ['columns without their titles', '# Weights\nBraked trailer (kg) · 1200 · 1400'],
    ['an untitled column that may not tow', '# Weights\nBraked trailer (kg) · 1200 · –'],
    ['rows that lack a cell', '# Towing capacity\nEngine · GCWR · Trailer\nV6 · 6000 lb · 2000 lb\n9000 lb · 5000 lb'],
    ['a label in the middle of its rows', 'Front · 29 psi\nTire pressure\nRear · 33 psi'],
    ['a figure that spans two columns', 'Tire pressures\nSize · Front (psi) · Rear (psi)\n205/55 R16 · 33 psi'],
    ['a figure that spans two rows', 'Engine oil capacity\n2.0L Engine · 5 Quarts\n2.4L Engine'],
    ['figures that nothing tells apart', 'Wheel nut torque · 100 Nm\nRim · Steel\nWheel nut torque · 140 Nm'],
    [
      'one engine’s grade if a sentence has another’s',
      'Turbo engine oil: SAE 5W-40\nThe base model’s engine oil is SAE 0W-40.',
    ],
    ['one engine’s grade if a heading has another’s', 'Turbo engine oil: SAE 5W-40\n# Diesel engine oil 5W-30'],
  ])('leave out %s', (_, page) => {
    expect(factsOf(page)).toEqual([]);
  });

  it.each([
    '# Tire pressure with a caravan\nFront · 39 psi',
    '# Pulling a trailer\n## Getting ready\n### Tire pressure\nFront · 39 psi',
    '# Tire pressure\nBefore you cross deep sand, let some air out.\nFront · 18 psi',
    '# Cold weather\nUse SAE 0W-30 engine oil.',
    '# Track days\nTighten the wheel bolts to 160 Nm.',
    '# Off-road trips\nMaximum trailer weight · 500 kg',
  ])('leave out a section for a special situation: %j', (page) => {
    expect(factsOf(page)).toEqual([]);
  });

  it('keep the everyday figure, and the towing limit, beside a fuller table for towing', () => {
    const towing = '# Towing\nMaximum trailer weight · 900 kg\n## Tire pressure\nFront · 36 psi\nRear · 41 psi';
    expect(factsOf('# Tire pressure\nAll four · 33 psi', towing).map(({ lines }) => lines)).toEqual([
      ['All four · 33 psi'],
      ['Maximum trailer weight · 900 kg'],
    ]);
  });

  it('keep a section that is for everyday use too', () => {
    expect(factsOf('# Tire pressure, winter or summer\nAll four · 33 psi')).toHaveLength(1);
  });

  it('quote once what several columns repeat', () => {
    const column = (fuel) => `Cylinders · 4\n${fuel}\nValves · 16`;
    const [petrol, diesel] = ['Petrol, 95 RON', 'Diesel fuel, EN 590'];
    const page = [petrol, petrol, diesel, diesel].map(column).join('\n');
    expect(factsOf(page).map(({ lines }) => lines)).toEqual([[petrol], [diesel]]);
  });

  it('keep a figure that its page repeats, beside those of other parts', () => {
    const page = 'Engine oil · SAE 5W-30\nGear oil · SAE 10W-40\nThe engine oil that we fill is 5W30.';
    expect(factsOf(page).map(({ lines }) => lines)).toEqual([['Engine oil · SAE 5W-30']]);
  });

  it('leave out every variant if the layout of one is in doubt', () => {
    const text = manualOf('Steel wheel nut torque · 100 Nm', 'Alloy wheel nut torque · 140 Nm');
    expect(findQuickFacts(text, (page) => ({ cells: [], isDoubtful: page === 2 }))).toEqual([]);
  });

  it('leave out the fuel if only one kind of engine has its own', () => {
    const pages = [
      ...Array(6).fill('Petrol and diesel engines differ here.'),
      'Use diesel fuel to the EN 590 standard.',
    ];
    expect(factsOf(...pages)).toEqual([]);
    expect(factsOf(...pages, 'Use petrol to the EN 228 standard.')).toHaveLength(2);
  });
});
