import type { ManualText } from '@warranty-garage/domain';
import type { ManualIndex, PageHit } from '@warranty-garage/domain/manuals/search/manual-index';

import { request } from './link';
import { addSheet, byId, create, pageButton } from './page';

const MAX_HITS = 20;
const TEXT_TIMEOUT_MS = 60_000;

/** The app's own search, over the text that the server read. pdf.js's would first download every page. */
async function loadIndex(): Promise<ManualIndex> {
  const [{ indexManuals }, text] = await Promise.all([
    import('@warranty-garage/domain/manuals/search/manual-index'),
    request<ManualText>('/text', {}, TEXT_TIMEOUT_MS),
  ]);
  return indexManuals(new Map([['file', text]]));
}

export function addSearch(openHit: (hit: PageHit) => void): void {
  const field = byId<HTMLInputElement>('query');
  const say = (text: string) => void (byId('search-status').textContent = text);
  let index: Promise<ManualIndex> | undefined;

  function rowOf(hit: PageHit): HTMLElement {
    const button = pageButton(hit.section ?? `Page ${hit.page}`, hit.page, () => {
      sheet.close();
      openHit(hit);
    });
    button
      .appendChild(create('span', { className: 'snippet' }))
      .append(...hit.snippet.map(({ text, marked }) => (marked ? create('b', { textContent: text }) : text)));
    const row = create('li');
    row.append(button);
    return row;
  }

  function showResults({ search }: ManualIndex) {
    const query = field.value.trim();
    const { hits, isGoodMatch } = search(query, MAX_HITS);
    byId('hits').replaceChildren(...hits.map(rowOf));
    if (hits.length === 0) say(query ? `Nothing found for “${query}”` : '');
    else say(isGoodMatch ? 'Best pages first' : 'No page has all of those words. These come closest.');
  }

  function update() {
    if (!index) say('Getting ready to search…');
    (index ??= loadIndex()).then(showResults, () => {
      index = undefined;
      say('Couldn’t load the search. Check your connection, and type to try again.');
    });
  }

  const sheet = addSheet('search', () => {
    field.focus();
    update();
  });
  field.oninput = update;
  byId('search-form').onsubmit = (event) => {
    event.preventDefault();
    field.blur();
  };
}
