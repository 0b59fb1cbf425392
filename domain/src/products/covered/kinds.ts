import { hasClass, type Part, partsNamed } from '../../parts/catalog';
import type { ProductKind } from '../schemas';

export type PayingEvent = 'total_loss' | 'road_hazard' | 'theft';

interface Specialty {
  isAbout: (part: Part) => boolean;
  /** It pays only after this has happened. */
  event?: PayingEvent;
}

const about = (system: string, others = '') => {
  const parts = partsNamed(others);
  return (part: Part) => part.system === system || parts.includes(part);
};

/** What each specialized kind of product is for. A service contract is for any breakdown. */
export const SPECIALTIES: Partial<Record<ProductKind, Specialty>> = {
  gap: { isAbout: about('finance', 'Total loss, Theft'), event: 'total_loss' },
  theft: { isAbout: about('finance', 'Theft'), event: 'theft' },
  tire_and_wheel: { isAbout: about('wheel', 'Road hazard, Tire mounting, Wheel balancing'), event: 'road_hazard' },
  key: { isAbout: about('key') },
  roadside: { isAbout: about('roadside') },
  appearance: { isAbout: about('appearance', 'Paint, Seat upholstery, Carpet') },
  dent: { isAbout: about('', 'Dent repair, Hail') },
  windshield: { isAbout: about('', 'Windshield chip repair, Windshield crack repair, Windshield replacement') },
  prepaid_maintenance: { isAbout: (part) => hasClass(part, 'maintenance') && !hasClass(part, 'wear') },
};
