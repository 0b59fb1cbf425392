import fc from 'fast-check';
import { expect, it } from 'vitest';

import { isBookmarked, mergePlaces, placeChange } from '../places';

const place = fc.record({
  manualId: fc.constantFrom('m1', 'm2'),
  version: fc.constantFrom('s1', 's2'),
  page: fc.integer({ min: 1, max: 3 }),
  section: fc.constantFrom(null, 'Towing'),
  state: fc.constantFrom('bookmarked', 'unbookmarked', 'position'),
  changedAt: fc.integer({ min: 0, max: 4 }).map((ms) => new Date(ms).toISOString()),
});

it('merges alike in any order, grouping and repetition', () => {
  fc.assert(
    fc.property(fc.array(place), fc.array(place), (one, other) => {
      expect(mergePlaces(mergePlaces(other.toReversed()), one, other)).toEqual(mergePlaces(one, other));
    }),
  );
});

it('lets a device whose clock is behind remove a bookmark that it has seen', () => {
  const page = { manualId: 'm1', version: 's1', page: 3, section: null };
  const known = [placeChange([], page, 'bookmarked', 5000)];
  expect(isBookmarked(known, page)).toBe(true);
  expect(isBookmarked(mergePlaces(known, [placeChange(known, page, 'unbookmarked', 10)]), page)).toBe(false);
});
