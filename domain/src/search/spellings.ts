const US_SPELLINGS: Record<string, string> = {
  aerial: 'antenna',
  aluminium: 'aluminum',
  bonnet: 'hood',
  calliper: 'caliper',
  carburettor: 'carburetor',
  centre: 'center',
  colour: 'color',
  disk: 'disc',
  gage: 'gauge',
  grey: 'gray',
  headlamp: 'headlight',
  immobiliser: 'immobilizer',
  kerb: 'curb',
  kilometre: 'kilometer',
  labour: 'labor',
  licence: 'license',
  litre: 'liter',
  metre: 'meter',
  moulding: 'molding',
  petrol: 'gasoline',
  silencer: 'muffler',
  stabiliser: 'stabilizer',
  taillamp: 'taillight',
  tyre: 'tire',
  vapour: 'vapor',
  windscreen: 'windshield',
};

const WITH_PLURALS = new Map(
  Object.entries(US_SPELLINGS).flatMap(([other, us]) => [
    [other, us],
    [`${other}s`, `${us}s`],
  ]),
);

/** One spelling for a folded word, so that "tyres" finds "tires" and the reverse. */
export const usSpelling = (word: string): string => WITH_PLURALS.get(word) ?? word;
