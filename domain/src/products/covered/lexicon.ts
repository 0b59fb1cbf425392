/** Names for one and the same thing. Swapping one for another still gives an exact match, so none may be broader. */
export const SAME_THING: string[][] = [
  ['air conditioning', 'a/c', 'ac', 'air con', 'aircon', 'air conditioner'],
  ['abs', 'anti-lock brakes', 'antilock brakes'],
  ['alignment', 'wheel alignment'],

  ['backup camera', 'back-up camera', 'reversing camera', 'rear view camera', 'rearview camera'],
  ['calipers', 'brake calipers'],
  ['catalytic converter', 'cat converter'],
  ['chip', 'rock chip', 'stone chip'],
  ['collision', 'accident', 'crash', 'wreck'],
  ['cv', 'constant velocity'],
  ['dent', 'ding', 'door ding'],
  ['differential', 'diff'],
  ['driveshaft', 'drive shaft', 'prop shaft', 'propeller shaft'],
  ['engine control module', 'engine control unit', 'engine computer', 'ecu', 'ecm'],
  ['engine mount', 'motor mount'],
  ['flat tire', 'puncture', 'punctured tire'],
  ['fuel', 'gasoline', 'gas'],
  ['glass', 'window glass'],
  ['jump start', 'jumpstart', 'battery boost'],
  ['key', 'key fob', 'fob', 'keyfob'],
  ['lockout', 'lock-out', 'locked out', 'lockout service'],
  ['lost', 'lose', 'losing', 'misplaced'],
  ['navigation', 'navigation system', 'gps', 'sat nav', 'satnav'],
  ['oxygen sensor', 'o2 sensor', 'lambda sensor'],
  ['pothole', 'pot hole', 'pothole damage'],
  ['rack and pinion', 'steering rack', 'rack & pinion'],
  ['rental', 'rental car', 'hire car', 'car hire', 'rental reimbursement', 'substitute transportation'],
  ['rotor', 'brake rotor', 'brake disc'],
  ['rotation', 'rotate', 'rotating'],
  ['programming', 'program', 'reprogram'],
  ['rust', 'rusty', 'corrosion', 'corroded'],
  ['shock absorber', 'shocks'],
  ['stabilizer bar', 'sway bar', 'anti-roll bar'],
  ['starter', 'starter motor'],
  ['stolen', 'theft'],
  ['sunroof', 'moonroof', 'sun roof'],

  ['tire pressure sensor', 'tpms', 'tpms sensor'],
  ['total loss', 'totaled', 'totalled', 'written off', 'write-off'],
  ['touchscreen', 'touch screen'],
  ['towing', 'tow', 'tow truck', 'wrecker'],
  ['transmission', 'gearbox', 'gear box', 'tranny'],
  ['transmission control module', 'tcm'],
  ['turbocharger', 'turbo'],
  ['water pump', 'coolant pump'],
  ['wheel', 'rim', 'alloy wheel'],
  ['wiper', 'windshield wiper'],
  ['window motor', 'power window motor'],
  ['worn', 'bald', 'worn out', 'wear and tear'],
];

/** Where to look when nothing names the phrase: a symptom's usual causes, or the system of a part. Never exact. */
export const LEADS: [phrases: string[], lookFor: string[]][] = [
  [
    ["won't start", 'not starting', "doesn't start", "won't crank", 'no start'],
    ['starter', 'jump start', 'battery'],
  ],
  [['dead battery', 'flat battery'], ['jump start']],
  [
    ['overheating', 'overheat', 'running hot', 'coolant'],
    ['cooling', 'radiator', 'water pump'],
  ],
  [['out of fuel', 'empty tank'], ['fuel delivery']],
  [['no heat'], ['heater', 'thermostat']],
  [['hotel', 'motel', 'lodging', 'meals'], ['trip interruption']],
  [['loaner'], ['rental']],
  [
    ['stuck', 'ditch'],
    ['winching', 'towing'],
  ],
  [['locksmith', 'locked in', 'locked key'], ['lockout']],
  [
    ['blowout', 'screw', 'nail', 'flat'],
    ['flat tire', 'road hazard'],
  ],
  [['pothole'], ['road hazard']],
  [
    ['curb rash', 'scuff'],
    ['curb', 'scratch'],
  ],
  [
    ['scratch', 'stain', 'fading'],
    ['paint', 'upholstery'],
  ],
  [
    ['headlight', 'taillight', 'lamp'],
    ['bulb', 'lighting'],
  ],
  [['piston', 'crankshaft', 'camshaft', 'timing', 'cylinder head', 'head gasket', 'lifter', 'misfire'], ['engine']],
  [['torque converter', 'gear', 'shifting', 'cvt'], ['transmission']],
  [['alternator', 'starter', 'wiring'], ['electrical']],
  [['compressor', 'condenser', 'evaporator', 'freon', 'refrigerant'], ['air conditioning']],
  [['radiator', 'thermostat', 'water pump'], ['cooling']],
  [['strut', 'shocks', 'control arm', 'ball joint', 'spring'], ['suspension']],
  [['calipers', 'rotor', 'master cylinder', 'abs'], ['brakes']],
  [['tune-up', 'fluid'], ['maintenance']],
];

/** They carry no meaning in a question or a term. "Not", "no" and "without" do, and stay. */
export const FILLER = `a an the my our your is are was it it's its i i'm this that of in on to for do does has have had
  got get need needs new hit ran covered coverage car car's vehicle vehicle's please what about`;

/** They say that a part failed, which is just what a service contract is for. */
export const FAILURE = [
  ...'broken broke break failed failure failing faulty bad dead died blown blew seized stopped quit'.split(' '),
  ...'leak leaking leaky noise noisy grinding squealing slipping problem issue trouble'.split(' '),
  ...['not working', "won't work", "doesn't work", 'stopped working', 'went out', 'not cold', 'blowing warm'],
];

export const REPAIR = ['repair', 'fix'];
export const REPLACE = ['replace', 'replacing', 'replacement'];

/** Found in one system only, so the name means the same wherever a contract lists it. */
export const ONE_OF_A_KIND = [
  ...`alternator alignment calipers camshaft compressor condenser crankshaft differential driveshaft evaporator flywheel
    muffler piston radiator rotor starter strut sunroof supercharger thermostat touchscreen turbocharger`.split(/\s+/),
  ...['control arm', 'head gasket', 'valve body', 'valve cover'],
];

/** Many systems have one, so alone such a word names no part. */
export const GENERIC_PARTS = `actuator arm assembly bar bearing belt block body bracket cable case control cover fan filter
  gasket gear head hose housing joint line module motor mount pipe pump ring rod seal sensor shaft solenoid switch tank
  unit valve`;

/** A term with one of these holds only under a condition, or reaches beyond the parts that it names. */
export const CONDITION =
  /\(|\b(if|when|while|only|except\w*|exclu\w+|unless|provided|subject|limited|requires?|never|not|no|but|other than|caused|damaged?|due|after|before|from|with|without|within|under|over|above|older|less|more|that|which|for|on|in|by|used)\b/i;
