import { hasClass, isCause, isMechanical, type Part, partsNamed } from '../../parts/catalog';
import type { CoverageKind } from '../../warranty/schemas';

interface FactoryCover {
  covers: (part: Part) => boolean;
  /** Causes that it pays for. Any other outside cause is no defect. */
  causes?: Part[];
}

const POWERTRAIN = ['engine', 'turbo', 'transmission', 'transfer case', 'differential', 'axle'];
const RUST = partsNamed('Rust');
const BATTERY = partsNamed(
  'High-voltage battery, High-voltage battery cell, Battery management module, Battery contactor, Battery capacity loss',
);

/** What each kind of factory coverage usually includes. Model-compiled: makers' own terms differ. */
const FACTORY_COVER: Record<CoverageKind, FactoryCover | null> = {
  basic: { covers: (part) => !isCause(part) && !hasClass(part, 'service', 'maintenance', 'fluid', 'wear', 'glass') },
  powertrain: {
    covers: (part) =>
      hasClass(part, 'powertrain') ||
      (POWERTRAIN.includes(part.system) &&
        isMechanical(part) &&
        (hasClass(part, 'internal') || !hasClass(part, 'electronic', 'hose', 'line', 'rubber'))),
  },
  ev_battery: { covers: (part) => BATTERY.includes(part) },
  corrosion: { covers: (part) => RUST.includes(part) || hasClass(part, 'panel'), causes: RUST },
  other: null,
};

export function factoryUsuallyCovers(kind: CoverageKind, part: Part, asked: Part[]): boolean {
  const cover = FACTORY_COVER[kind];
  const outside = asked.filter((cause) => !hasClass(cause, 'state', 'arguable'));
  const fitsCause = outside.every((cause) => cover?.causes?.includes(cause)) && (!cover?.causes || outside.length > 0);
  return !!cover?.covers(part) && fitsCause;
}
