/** Names for one and the same thing. Swapping one for another still gives an exact match, so none may be broader. */
export const SAME_THING: string[][] = [
  ['air conditioning', 'a/c', 'ac', 'air con', 'aircon', 'air conditioner'],
  ['abs', 'anti-lock brakes', 'antilock brakes'],
  ['air bag', 'srs'],
  ['alignment', 'wheel alignment'],
  ['backup camera', 'back-up camera', 'reversing camera', 'rear view camera', 'rearview camera'],
  ['brake booster', 'power booster', 'power brake booster', 'vacuum booster'],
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
  ['four-wheel drive', '4wd', '4x4'],
  ['freezing', 'frozen', 'froze'],
  ['fuel', 'gasoline', 'gas'],
  ['glass', 'window glass'],
  ['headlight', 'head light', 'head lamp'],
  ['heated seat', 'seat heater'],
  ['hybrid battery', 'high-voltage battery', 'traction battery', 'ev battery'],
  ['jump start', 'jumpstart', 'battery boost'],
  ['key', 'key fob', 'fob', 'keyfob'],
  ['lockout', 'lock-out', 'locked out', 'lockout service', 'lockout assistance'],
  ['lost', 'lose', 'losing', 'misplaced'],
  ['mass air flow', 'mass airflow', 'maf'],
  ['mold', 'mould'],
  ['navigation', 'navigation unit', 'gps', 'sat nav', 'satnav'],
  ['overheating', 'overheat'],
  ['oxygen sensor', 'o2 sensor', 'lambda sensor'],
  ['pothole', 'pot hole', 'pothole damage', 'hit a pothole'],
  ['propeller', 'prop'],
  ['rack and pinion', 'steering rack', 'rack & pinion'],
  ['radio', 'stereo'],
  ['refrigerant', 'freon'],
  ['refrigerator', 'fridge'],
  ['rental', 'rental car', 'hire car', 'car hire', 'rental reimbursement', 'substitute transportation'],
  ['rotor', 'brake rotor', 'brake disc'],
  ['rotation', 'rotate', 'rotating'],
  ['programming', 'program', 'reprogram'],
  ['rust', 'rusty', 'corrosion', 'corroded'],
  ['seat belt', 'safety belt'],
  ['shock absorber', 'shocks'],
  ['stabilizer bar', 'sway bar', 'anti-roll bar'],
  ['starter', 'starter motor'],
  ['steering pump', 'power steering pump'],
  ['stolen', 'theft'],
  ['stolen vehicle', 'stolen car', 'car stolen', 'car was stolen', 'car theft', 'vehicle theft'],
  ['sunroof', 'moonroof', 'sun roof'],
  ['taillight', 'tail light', 'tail lamp'],
  ['television', 'tv'],
  ['tire pressure sensor', 'tpms', 'tpms sensor'],
  ['total loss', 'totaled', 'totalled', 'written off', 'write-off'],
  ['touchscreen', 'touch screen'],
  ['towing', 'tow', 'tow truck', 'wrecker', 'emergency towing'],
  ['transmission', 'gearbox', 'gear box', 'tranny'],
  ['transmission control module', 'tcm'],
  ['turbocharger', 'turbo'],
  ['turn signal', 'blinker'],
  ['universal joint', 'u-joint'],
  ['water pump', 'coolant pump'],
  ['wheel', 'rim', 'alloy wheel'],
  ['wheel cover', 'hub cap'],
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
    ['overheating', 'running hot', 'coolant'],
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
  [['windshield', 'window'], ['glass']],
  [
    ['bumper', 'fender', 'hood', 'dent'],
    ['body panel', 'collision'],
  ],
  [
    ['mouse', 'mice', 'rat', 'squirrel', 'chewed'],
    ['rodent', 'animal'],
  ],
  [['serpentine', 'fan belt'], ['drive belt']],
  [
    ['brake pad', 'brake shoe'],
    ['friction', 'brake lining'],
  ],
  [['burning oil', 'burns oil'], ['oil consumption']],
  [['dog'], ['pet', 'animal']],
  [
    ['torn', 'ripped'],
    ['tear', 'upholstery'],
  ],
  [['aground'], ['grounding']],
  [
    ['sank', 'sunk'],
    ['submersion', 'flood'],
  ],
  [['stolen car'], ['theft']],
  [['hit'], ['collision']],
  [['charging system'], ['alternator']],
  [['missing', "can't find"], ['lost']],
  [['diagnostic', 'diagnose'], ['diagnosis']],
  [['timing', 'misfire'], ['engine']],
  [['gear', 'shifting', 'cvt', 'clutch'], ['transmission']],
  [['tune-up', 'fluid'], ['maintenance']],
];

/** They carry no meaning in a question or a term. "Not", "no" and "without" do, and stay. */
export const FILLER = `a an the my our your is are was it it's its i i'm this that of in on to for do does has have had
  got get need needs new ran covered coverage car car's vehicle vehicle's please what about all any part parts component
  components item items system systems assembly assemblies type kind`;

/** They say that a part failed, which is just what a service contract is for. */
export const FAILURE = [
  ...'broken broke break failed failure failing faulty bad dead died blown blew seized stopped quit'.split(' '),
  ...'breakdown slipping problem issue trouble'.split(' '),
  ...['not working', "won't work", "doesn't work", 'stopped working', 'went out', 'not cold', 'blowing warm'],
];

/** Signs of a failure, which some contracts exclude by name. */
export const LEAK = ['leak', 'leaking', 'leaky', 'seepage'];
export const NOISE = ['noise', 'noisy', 'grinding', 'squealing', 'squeak', 'squeaky', 'rattle', 'rattling'];

/** Done to a part from outside, so no failure of its own. */
export const DAMAGE = ['damage'];

export const REPAIR = ['repair', 'fix'];
export const REPLACE = ['replace', 'replacing', 'replacement'];
