import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { byId, create } from './page';

type Entry = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** Up to this many chapters start unfolded. */
const FEW_CHAPTERS = 3;

function listOf(entries: Entry[], goTo: (entry: Entry) => void, unfolded = false): HTMLElement {
  const list = create('ul');
  list.append(...entries.map((entry) => rowOf(entry, goTo, unfolded)));
  return list;
}

/** An entry's own entries are made when it is first unfolded. */
function rowOf(entry: Entry, goTo: (entry: Entry) => void, unfolded: boolean): HTMLElement {
  const row = create('li');
  row.append(create('button', { className: 'entry', textContent: entry.title, onclick: () => goTo(entry) }));
  if (entry.items.length === 0) return row;

  const toggle = row.appendChild(create('button', { className: 'fold' }));
  let inner: HTMLElement | undefined;
  const unfold = (open: boolean) => {
    toggle.setAttribute('aria-expanded', String(open));
    if (open) inner ??= row.appendChild(listOf(entry.items as Entry[], goTo));
    if (inner) inner.hidden = !open;
  };
  toggle.setAttribute('aria-label', `Sections of ${entry.title}`);
  toggle.onclick = () => unfold(toggle.getAttribute('aria-expanded') === 'false');
  unfold(unfolded);
  return row;
}

/** The button appears only for a PDF that has contents of its own. */
export async function addContents(pdf: PDFDocumentProxy, links: PDFLinkService): Promise<void> {
  const entries = (await pdf.getOutline()) ?? [];
  if (entries.length === 0) return;
  const sheet = byId<HTMLDialogElement>('contents');
  const goTo = ({ dest }: Entry) => {
    sheet.close();
    if (dest) void links.goToDestination(dest);
  };
  byId('entries').append(listOf(entries, goTo, entries.length <= FEW_CHAPTERS));
  sheet.onclick = ({ target }) => target === sheet && sheet.close();
  byId('close-contents').onclick = () => sheet.close();
  Object.assign(byId('open-contents'), { hidden: false, onclick: () => sheet.showModal() });
}
