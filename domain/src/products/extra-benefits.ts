import { findMentions } from '../parts/names';
import { tokenize } from '../parts/tokens';
import type { BenefitUse } from './benefit-schemas';
import type { ProductKind } from './schemas';

/**
 * Whether a benefit is paid beside the repair, as towing is, and anything paid by the day.
 * On a roadside or key plan, roadside help is the work itself.
 */
export function isExtraBenefit({ benefit, days }: BenefitUse, kind: ProductKind | null): boolean {
  if (days > 0) return true;
  if (kind === 'roadside' || kind === 'key') return false;
  return findMentions(tokenize(benefit)).some(({ entry }) => entry.parts.every(({ system }) => system === 'roadside'));
}
