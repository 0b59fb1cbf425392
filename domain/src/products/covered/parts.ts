import { type Concept, conceptsOf, holdsAll, thingsIn } from './concepts';

/** A vehicle's usual systems, each with the parts whose bare names can mean nothing else. */
const PARTS_BY_SYSTEM = {
  engine: `piston, piston ring, crankshaft, camshaft, cylinder head, head gasket, valve cover, lifter, rocker arm,
    flywheel, flexplate, harmonic balancer, timing chain, timing belt, oil pump, oil pan, turbocharger, supercharger,
    water pump, thermostat`,
  transmission: 'torque converter, valve body, flywheel, flexplate, shift solenoid',
  axle: 'differential, driveshaft, cv joint, universal joint, wheel bearing',
  cooling: 'radiator, thermostat, water pump, heater core',
  'air conditioning': 'compressor, condenser, evaporator, expansion valve, refrigerant, blower motor, heater core',
  electrical: 'alternator, starter, horn, speedometer, sunroof, touchscreen, navigation, radio',
  fuel: 'injector',
  steering: 'rack and pinion, tie rod, tie rod end, pitman arm, idler arm',
  suspension: 'strut, shock absorber, control arm, ball joint, stabilizer bar, coil spring, leaf spring, wheel bearing',
  brakes: 'calipers, rotor, master cylinder, wheel cylinder, brake pad',
  abs: 'wheel speed sensor',
  exhaust: 'muffler, catalytic converter, tailpipe',
  hybrid: 'inverter, on-board charger',
  roadside: 'towing, lockout, winching, jump start, fuel delivery',
};

/** In a heading, these words don't change what the names under it mean. */
const BROAD_HEADINGS =
  'engine electrical electronics group heating powertrain powerhead drive delivery mechanical internal internally lubricated';

/** Many systems have one, so alone such a word names no part. */
const UNITS = `accumulator arm bar block body booster camera canister chain charger cluster coil converter core cylinder
  disc drier drum head hub joint manifold pad plate plug pump rod shaft shoe spring tank unit`;

/** The same, and another part may have one of its own: a water pump has a gasket, but no manifold. */
const FITTINGS = `actuator battery bearing belt blade board boot bracket bulb bushing cable cap case clutch control
  cooler cover element fan filter gasket gear harness hose housing knob line link module motor mount pan pin pipe pulley
  regulator relay reservoir ring seal sensor solenoid switch tensioner tube valve`;

const PLACES = 'front rear left right upper lower inner outer driver passenger side';

/** They pick out some parts of a kind, and at the start of a list may do so for all of it. */
const LIMITS = `${PLACES} factory original oem aftermarket hybrid electric electronic hydraulic manual automatic diesel
  internal external worn`;

export const PART_NAMES = [...Object.entries(PARTS_BY_SYSTEM).flat(), UNITS, FITTINGS, LIMITS];

const among = (words: string) => {
  const concepts = new Set(words.split(/\s+/).flatMap(conceptsOf));
  return (thing: Concept | undefined): boolean => concepts.has(thing ?? '');
};

export const isFitting = among(FITTINGS);
export const isGeneric = among(`${UNITS} ${FITTINGS}`);
export const isPlace = among(PLACES);
export const isLimit = among(LIMITS);
const isBroadHeading = among(BROAD_HEADINGS);
const isRoadside = among('roadside');
const isAtEachWheel = among('axle steering suspension brakes');

const SYSTEMS = Object.keys(PARTS_BY_SYSTEM).map(conceptsOf);
const SYSTEMS_BY_PART = new Map<string, Concept[][]>();

/** The systems that a part belongs to. */
export const systemsOf = (things: Concept[]): Concept[][] => SYSTEMS_BY_PART.get(things.join(' ')) ?? [];

for (const [system, parts] of Object.entries(PARTS_BY_SYSTEM)) {
  for (const part of parts.split(',').map(conceptsOf)) {
    SYSTEMS_BY_PART.set(part.join(' '), [...systemsOf(part), conceptsOf(system)]);
  }
}

export const systemsNamedIn = (things: Concept[]): Concept[][] => SYSTEMS.filter((name) => holdsAll(things, name));

export const isSystem = (things: Concept[]): boolean =>
  SYSTEMS.some((name) => name.length === things.length && holdsAll(things, name));

export const isKnownPart = (things: Concept[]): boolean => systemsOf(things).length > 0;

export const isRoadsideHelp = (things: Concept[]): boolean => [...things, ...systemsOf(things).flat()].some(isRoadside);

export const endsInPart = (things: Concept[]): boolean =>
  isGeneric(things.at(-1)) || things.some((_, at) => isKnownPart(things.slice(at)));

/** Such a name takes its meaning from the words around it: "battery", "control module". */
export const isVague = (things: Concept[]): boolean =>
  (things.length === 1 || things.every(isGeneric)) && !isKnownPart(things) && !isSystem(things);

/** "Ball joints" means the lower ones too, whereas "Windshield" doesn't mean the rear one. */
export const comesInSets = (things: Concept[]): boolean => systemsOf(things).flat().some(isAtEachWheel);

const BOTH_KINDS = /\b(?:gas(?:oline)?|front|automatic|manual) ?(?:and|or|&|\/) ?(?:diesel|rear|manual|automatic)\b/gi;

/** What a heading is about. "Gasoline or diesel engine" is any engine. */
export const headingThings = (heading: string): Concept[] => thingsIn(conceptsOf(heading.replace(BOTH_KINDS, '')));

/** Whether a name under a heading means what it means alone. "Starter" does under "Electrical", not under "Generator". */
export function keepsItsMeaning(things: Concept[], heading: Concept[]): boolean {
  if (isVague(things)) return false;
  const narrow = heading.filter((thing) => !isBroadHeading(thing));
  if (narrow.length === 0) return true;
  if (narrow.some(isPlace)) return false;
  if (isKnownPart(things)) return systemsOf(things).some((name) => holdsAll(narrow, name));
  return !narrow.some(isLimit) && holdsAll(systemsNamedIn(narrow).flat(), narrow);
}
