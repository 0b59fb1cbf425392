@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

body {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}
header,
#toolbar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 16px;
}
header {
  min-height: 56px;
  border-bottom: 1px solid var(--hairline);
}
header :is(h1, h2) {
  flex: 1;
  overflow: hidden;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
}
main {
  position: relative;
  flex: 1;
}
.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 8px 16px;
  background: #f59e0b26;
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
.banner button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--accent-text);
  font: inherit;
}

#scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  background: var(--hairline);
  outline-offset: -2px;
}
.pdfViewer,
.pdfViewer * {
  box-sizing: content-box;
  overflow-wrap: normal;
}
.pdfViewer.removePageBorders .page {
  margin-bottom: 8px;
}
.textLayer {
  mix-blend-mode: multiply;
}
.textLayer mark {
  border-radius: 2px;
  background: #fde68a;
  box-shadow: 0 0 0 1px #fde68a;
  color: transparent;
}
#photo {
  width: 100%;
  height: 100%;
  object-fit: contain;
  display: block;
}

.state {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-columns: minmax(0, 20rem);
  place-content: safe center;
  gap: 12px;
  overflow: auto;
  padding: 24px 16px;
  background: var(--page);
  text-align: center;
}
.state form {
  text-align: start;
}
/* It needs no script, since that may be what hangs. */
#slow {
  animation: appear 0s 6s both;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}
.tile {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 72px;
  height: 72px;
  border-radius: 22px;
  background: #6366f126;
  color: var(--accent-text);
}
.tile svg {
  width: 36px;
  height: 36px;
}

#toolbar {
  border-top: 1px solid var(--hairline);
  padding-bottom: max(6px, env(safe-area-inset-bottom));
}
#go-to-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}
#page,
.icon {
  height: 44px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
}
#page {
  width: 3.75rem;
  border-color: var(--outline);
  font: inherit;
  font-size: 1rem;
  text-align: center;
}
.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  padding: 0;
}
@media (max-width: 359px) {
  #go-to-page label {
    position: absolute;
    clip-path: inset(50%);
  }
}
#bookmark[aria-pressed='true'] svg {
  color: var(--accent-text);
  fill: currentcolor;
}
#way-back {
  position: absolute;
  bottom: 12px;
  left: 50%;
  width: max-content;
  max-width: 90%;
  padding: 0 20px;
  border-radius: 99px;
  translate: -50%;
}
button {
  cursor: pointer;
}
button:active {
  opacity: 0.65;
}

.sheet {
  width: 100%;
  max-width: 40rem;
  height: 80%;
  margin: auto auto 0;
  padding: 0;
  border: 1px solid var(--hairline);
  border-radius: 24px 24px 0 0;
  background: var(--page);
  color: inherit;
}
.sheet[open] {
  display: flex;
  flex-direction: column;
}
.sheet::backdrop {
  background: #0f172a99;
}
.sheet header {
  min-height: 64px;
}
.entries {
  flex: 1;
  overflow: auto;
  padding: 0 16px 24px;
}
.entries ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.entries li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 44px;
}
#hits li {
  grid-template-columns: minmax(0, 1fr);
}
.entries > ul > li {
  border-bottom: 1px solid var(--hairline);
  font-weight: 700;
}
.entries li ul {
  grid-column: 1 / -1;
  padding-left: 16px;
  font-weight: 400;
}
.entry,
.fold {
  min-width: 44px;
  min-height: 48px;
  padding: 8px 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}
.entry {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}
.entry-title {
  flex: 1 1 7rem;
}
.entry[aria-current] {
  color: var(--accent-text);
}
.entry-page,
.snippet {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.snippet {
  flex-basis: 100%;
}
.snippet b {
  background: #f59e0b47;
  color: var(--text);
}
.chip {
  padding: 2px 10px;
  border-radius: 99px;
  background: #6366f126;
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
}
#bookmarks {
  flex: none;
  max-height: 35%;
  overflow: auto;
  background: var(--card);
}
#bookmarks h3 {
  margin: 0;
  padding: 12px 16px 0;
  color: var(--muted);
  font-size: 0.875rem;
}
#bookmark-list {
  padding-bottom: 0;
}
#search-form,
#no-contents {
  display: grid;
  gap: 8px;
  padding: 12px 16px 0;
}
#query {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
#search-status {
  font-size: 0.875rem;
}
.fold::after {
  display: block;
  width: 9px;
  height: 9px;
  margin: auto;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  content: '';
  rotate: 45deg;
}
.fold[aria-expanded='true']::after {
  rotate: 225deg;
}
