import { type Html, html } from './html';
import type { Page } from './layout';

const ICONS = {
  contents: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  close: 'm6 6 12 12M18 6 6 18',
  plus: 'M5 12h14M12 5v14',
  minus: 'M5 12h14',
  fit: 'M3 5v14M21 5v14M7 12h10M10 9l-3 3 3 3M14 9l3 3-3 3',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14M16 16l5 5',
  bookmark: 'M6 3h12v18l-6-5-6 5z',
  file: 'M14 3H6v18h12V7zM14 3v4h4M9 13h6M9 17h4',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  warning: 'M12 4 3 20h18zM12 10v4M12 17v.3',
  time: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5h4',
};

type Icon = keyof typeof ICONS;

const icon = (name: Icon) =>
  html`<svg width="22" height="22" viewBox="0 0 24 24" fill="none" stroke="currentColor" aria-hidden="true">
    <path d="${ICONS[name]}" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;

const iconButton = (id: string, name: Icon, label: string, hidden = false) =>
  html`<button id="${id}" class="icon" aria-label="${label}" ${hidden && 'hidden'}>${icon(name)}</button>`;

const state = (name: string, picture: Icon, title: string, message: string, action?: Html) =>
  html`<section class="state" data-state="${name}" role="alert" hidden>
    <span class="tile">${icon(picture)}</span>
    <h2>${title}</h2>
    <p class="muted">${message}</p>
    ${action}
  </section>`;

const sheet = (id: string, title: string, content: Html) =>
  html`<dialog id="${id}" class="sheet" aria-labelledby="${id}-title">
    <header>
      <h2 id="${id}-title">${title}</h2>
      ${iconButton(`close-${id}`, 'close', 'Close')}
    </header>
    ${content}
  </dialog>`;

const CONTENTS = html`<section id="bookmarks" aria-labelledby="bookmarks-title">
    <h3 id="bookmarks-title">Bookmarks</h3>
    <div id="bookmark-list" class="entries"></div>
  </section>
  <p id="no-contents" class="muted">This PDF has no contents. Pages that you bookmark will show here.</p>
  <nav id="entries" class="entries" aria-label="Contents"></nav>`;

const SEARCH = html`<form id="search-form" role="search">
    <input
      id="query"
      type="search"
      aria-label="Search this file"
      placeholder="Search this file"
      maxlength="200"
      autocomplete="off"
    />
    <p id="search-status" class="muted" role="status"></p>
  </form>
  <div class="entries"><ul id="hits"></ul></div>`;

const UNLOCK = html`<form id="unlock">
  <div class="field">
    <label for="password">Password</label>
    <input id="password" type="password" autocomplete="off" aria-describedby="wrong-password" required />
    <p id="wrong-password" class="error" hidden>That password didn’t open it.</p>
  </div>
  <button class="button">Open</button>
</form>`;

const RETRY = html`<button id="retry" class="button">Retry</button>`;
const SAVE_PHOTO = html`<a id="save-photo" class="button" href="#">Download the photo</a>`;

const STATES = [
  state('ended', 'time', 'This link has ended', 'Go back to the app and open the file again.'),
  state('gone', 'file', 'This file is no longer here', 'It was removed, or is no longer on your account.'),
  state('offline', 'warning', 'Couldn’t load this file', 'Check your connection and try again.', RETRY),
  state('locked', 'lock', 'This PDF is locked', 'It needs a password, which never leaves this phone.', UNLOCK),
  state('damaged', 'warning', 'This PDF is damaged', 'It may have been cut short. Get a new copy of it.'),
  state('photo-type', 'file', 'This browser can’t show the photo', 'Your photo app may be able to.', SAVE_PHOTO),
];

const BODY = html`<link rel="stylesheet" href="/reader/reader.css" />
  <header>
    <h1 id="title">Warranty Garage</h1>
    ${iconButton('open-search', 'search', 'Search', true)}
    ${iconButton('bookmark', 'bookmark', 'Bookmark this page', true)}
    ${iconButton('open-contents', 'contents', 'Contents', true)}
  </header>
  <div role="status">
    <p id="scanned" class="banner" hidden>This is a scan, so it can’t be searched.</p>
    <p id="bookmark-failed" class="banner" hidden>
      Your bookmark isn’t saved yet. Keep this page open until you have a signal.
    </p>
    <p id="bookmark-limit" class="banner" hidden>Your account can’t keep more bookmarks. Remove one first.</p>
    <p id="page-failed" class="banner" hidden>
      A page couldn’t be loaded. Check your connection. <button id="retry-page">Retry</button>
    </p>
  </div>
  <main>
    <div id="scroller" role="region" aria-label="Pages" tabindex="0" data-state="open" hidden>
      <div class="pdfViewer"></div>
      <img id="photo" alt="" hidden />
    </div>
    <button id="way-back" class="button" hidden></button>
    <section class="state" data-state="loading" role="status">
      <span class="tile">${icon('file')}</span>
      <p class="muted">Opening…</p>
      <p id="slow">The signal is weak. Close this page to read what the app has saved on your phone.</p>
    </section>
    ${STATES}
  </main>
  <footer id="toolbar" hidden>
    <form id="go-to-page">
      <label for="page">Page</label>
      <input id="page" value="1" inputmode="numeric" enterkeyhint="go" autocomplete="off" />
      <span>of <span id="page-count"></span></span>
    </form>
    ${iconButton('zoom-out', 'minus', 'Zoom out')} ${iconButton('zoom-in', 'plus', 'Zoom in')}
    ${iconButton('fit-width', 'fit', 'Fit to width')}
  </footer>
  ${sheet('contents', 'Contents', CONTENTS)} ${sheet('search', 'Search', SEARCH)}
  <script type="module" src="/reader/main.js"></script>`;

/** The same for every file: its script, in `server/reader/`, reads the link from the address. */
export const readerPage: Page = {
  title: 'Reader',
  body: BODY,
  bare: true,
  policy: {
    'script-src': "'self' 'wasm-unsafe-eval'",
    // pdf.js places each run of text with a style of its own.
    'style-src': "'self' 'unsafe-inline'",
    'img-src': "'self' blob: data:",
    'font-src': "'self' data:",
    'connect-src': "'self'",
  },
};
