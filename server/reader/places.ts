import type { LinkedFile, ManualPlace, OutlineEntry } from '@warranty-garage/domain';
import { isBookmarked, MAX_PLACE_CHANGES, mergePlaces, placeChange } from '@warranty-garage/domain/manuals/places';
import { sectionAt } from '@warranty-garage/domain/manuals/sections';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { Refusal, request } from './link';
import { byId } from './page';

/** Scrolling past a page doesn't send it. */
const SETTLE_MS = 1000;
const RETRY_MS = 5000;
const OVER_BOOKMARK_LIMIT = 409;

/** Keeps the position and the bookmarks with the account. Returns a function that lists the bookmarks. */
export function addPlaces(viewer: PDFViewer, manual: NonNullable<LinkedFile['manual']>, outline: OutlineEntry[]) {
  const { manualId, version } = manual;
  const button = byId('bookmark');
  let stored = manual.places;
  let unsent: ManualPlace[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const places = () => mergePlaces(stored, unsent);

  function currentPage() {
    const page = viewer.currentPageNumber;
    return { manualId, version, page, section: sectionAt({ outline }, page) };
  }

  const showBookmark = () => button.setAttribute('aria-pressed', String(isBookmarked(places(), currentPage())));

  function sendAfter(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void send(), ms);
  }

  function acknowledge(batch: ManualPlace[]) {
    unsent = unsent.filter((change) => !batch.includes(change));
    byId('bookmark-failed').hidden = true;
    showBookmark();
  }

  /** With nothing to send, it fetches what has changed in the app. */
  async function send() {
    const batch = unsent.slice(0, MAX_PLACE_CHANGES);
    try {
      const reply = await request<ManualPlace[]>('/places', {
        method: 'PATCH',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ places: batch }),
        // It outlives the page.
        keepalive: true,
      });
      stored = mergePlaces(stored, reply);
      acknowledge(batch);
    } catch (error) {
      if (error instanceof Refusal && error.status === OVER_BOOKMARK_LIMIT) {
        byId('bookmark-limit').hidden = false;
        acknowledge(batch);
        // Fetches the changes that fit.
        return sendAfter(0);
      }
      byId('bookmark-failed').hidden = unsent.every(({ state }) => state === 'position');
    }
    if (unsent.length > 0) sendAfter(RETRY_MS);
  }

  function change(state: ManualPlace['state'], delayMs: number) {
    unsent = mergePlaces(unsent, [placeChange(places(), currentPage(), state, Date.now())]);
    byId('bookmark-limit').hidden = true;
    showBookmark();
    sendAfter(delayMs);
  }

  button.hidden = false;
  button.onclick = () => change(isBookmarked(places(), currentPage()) ? 'unbookmarked' : 'bookmarked', 0);
  viewer.eventBus.on('pagesinit', showBookmark);
  viewer.eventBus.on('pagechanging', () => change('position', SETTLE_MS));
  document.addEventListener('visibilitychange', () => void send());
  addEventListener('pagehide', () => void (unsent.length > 0 && send()));

  return (): OutlineEntry[] =>
    places()
      .filter((place) => place.state === 'bookmarked' && place.version === version)
      .map(({ section, page }) => ({ title: section ?? `Page ${page}`, page, depth: 0 }))
      .sort((one, other) => one.page - other.page);
}
