// Bookmarks and reading positions. Each is a last-writer-wins register, so changes merge alike in any order.

export interface ManualPage {
  manualId: string;
  /** The storage id of the file that the page is in. A new edition may have moved it. */
  version: string;
  page: number;
  section: string | null;
}

/** A bookmark, a removed bookmark, or the `position` at which the owner last read a manual. */
export interface ManualPlace extends ManualPage {
  state: 'bookmarked' | 'position' | 'unbookmarked';
  changedAt: string;
}

/** In one request. */
export const MAX_PLACE_CHANGES = 50;
const MAX_SECTION_CHARACTERS = 200;

/** A manual has one position, and one bookmark for each page of an edition. */
export const placeKey = ({ manualId, version, page, state }: Omit<ManualPlace, 'changedAt'>): string =>
  state === 'position' ? manualId : `${manualId}/${version}/${page}`;

/** Changes of the same instant are ordered by their content. */
const precedence = ({ changedAt, state, version, page, section, manualId }: ManualPlace) =>
  JSON.stringify([changedAt, state, version, page, section, manualId]);

export const supersedes = (change: ManualPlace, known: ManualPlace | undefined): boolean =>
  !known || precedence(change) > precedence(known);

/** The latest change of each place, newest first. */
export function mergePlaces(...lists: ManualPlace[][]): ManualPlace[] {
  const latest = new Map<string, ManualPlace>();
  for (const place of lists.flat()) {
    if (supersedes(place, latest.get(placeKey(place)))) latest.set(placeKey(place), place);
  }
  return [...latest.values()].sort((one, other) => (supersedes(one, other) ? -1 : 1));
}

/** It is dated after the change that it replaces, so a device whose clock is behind can still undo another's. */
export function placeChange(
  known: ManualPlace[],
  at: ManualPage,
  state: ManualPlace['state'],
  now: number,
): ManualPlace {
  const section = at.section && [...at.section.replaceAll('\0', '')].slice(0, MAX_SECTION_CHARACTERS).join('');
  const change = { manualId: at.manualId, version: at.version, page: at.page, section, state };
  const replaced = known.find((place) => placeKey(place) === placeKey(change));
  const changedAt = new Date(replaced ? Math.max(now, Date.parse(replaced.changedAt) + 1) : now).toISOString();
  return { ...change, changedAt };
}

export const isBookmarked = (places: ManualPlace[], at: ManualPage): boolean =>
  places.some(({ version, page, state }) => state === 'bookmarked' && version === at.version && page === at.page);

/** Where the owner left off in this edition. */
export const positionIn = (places: ManualPlace[], version: string): number | undefined =>
  places.find((place) => place.state === 'position' && place.version === version)?.page;
