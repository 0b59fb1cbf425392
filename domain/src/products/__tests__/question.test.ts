import { expect, it } from 'vitest';

import { readQuestion } from '../covered/question';

it.each([
  ['p/s pump', 'parts', 'Power steering pump'],
  ['ign coil #3', 'parts', 'Ignition coil'],
  ['injector cyl 4', 'parts', 'Fuel injector'],
  ['t-case', 'parts', 'Transfer case'],
  ['LF lwr ball jt', 'parts', 'Ball joint'],
  ['NSF wishbone bush', 'parts', 'Control arm bushing'],
  ['shop says I need a new alternater', 'parts', 'Alternator'],
  ['altern', 'parts', 'Alternator'],
  ['the motor for the sunroof', 'parts', 'Sunroof motor'],
  ['does it cover valves', 'parts', 'Engine valves'],
  ['coolant is leaking from the water pump', 'parts', 'Water pump'],
  ['oil pump leak', 'parts', 'Oil pump'],
  ['front pads and rotors', 'parts', 'Brake pad, Brake rotor'],
  ['need a new battery, mine is dead', 'parts', '12-volt battery'],
  ['it started leaking', 'symptom', 'Fluid leak'],
  ['battery light came on', 'symptom', 'Battery light'],
  ['no heat', 'symptom', 'No heat'],
  ['won’t go into reverse', 'symptom', 'Shifting trouble'],
  ['rear window won’t go down', 'symptom', 'Window stuck'],
  ['transmission is acting up', 'symptom', 'Transmission'],
  ['alternator bracket', 'guess', ''],
  ['pump', 'guess', ''],
  ['banana', 'unknown', ''],
  ['?!', 'unknown', ''],
])('“%s” is %s: %s', (typed, kind, name) => {
  expect(readQuestion(typed)).toMatchObject({ kind, name });
});

it('reads a name as the asset’s own part', () => {
  expect(readQuestion('chain', 'motorcycle').name).toBe('Drive chain');
  expect(readQuestion('water pump', 'boat').name).toBe('Raw water pump');
  expect(readQuestion('water pump', 'rv').name).toBe('Fresh water pump, Water pump');
});
