import { termsOf } from './terms';

/** Each names something other than either of its words: run-flat tires are no answer to "flat tire". */
const COMPOUNDS =
  `run flat, pressure monitoring, pressure warning, oil pressure, high pressure, adaptive cruise, radar cruise,
  hazard warning, parking brake, trailer brake, brake assist, seat belt, child seat, booster seat, steering wheel, wheel drive,
  air bag, air conditioning, air suspension, garage door, filler door, fuel door, jump start, remote start, hill start,
  safety chains, tire chains, shift lock, differential lock, anti lock, glove box, moon roof, exhaust gas, cross traffic,
  automatic high, traction battery, hybrid battery, fob battery, key battery, lane width, lane change, top up, back up,
  cruise control, remote control, vanity mirror, sun visor, floor jack, wheel lock, steering lock, cabin air, block heater,
  parking heater, seat heater, box light, black box`
    .split(/,\s+/)
    .map(termsOf);

/** The words that, just before or after a phrase, would make it part of a compound that was not asked for. */
export function unwantedNeighbors(terms: string[], asked: Set<string>) {
  return {
    before: COMPOUNDS.flatMap(([first = '', second]) => (second === terms[0] && !asked.has(first) ? first : [])),
    after: COMPOUNDS.flatMap(([first, second = '']) => (first === terms.at(-1) && !asked.has(second) ? second : [])),
  };
}
