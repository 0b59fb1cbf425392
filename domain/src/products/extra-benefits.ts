import { findMentions } from '../parts/names';
import { tokenize } from '../parts/tokens';
import type { ProductKind } from './schemas';

/** Whether a benefit is paid beside the repair, as rental and towing are. On a roadside or key plan it is the work itself. */
export function isExtraBenefit(name: string, kind: ProductKind | null): boolean {
  if (kind === 'roadside' || kind === 'key') return false;
  return findMentions(tokenize(name)).some(({ entry }) => entry.parts.every(({ system }) => system === 'roadside'));
}
