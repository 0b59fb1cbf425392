import type { OutlineEntry } from '@warranty-garage/domain';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { addSheet, byId, create, pageButton } from './page';

interface Node extends OutlineEntry {
  children: Node[];
}

/** Up to this many chapters start unfolded. */
const FEW_CHAPTERS = 3;

/** Also gives the path to the last entry that starts by `page`. */
function toTree(outline: OutlineEntry[], page: number) {
  const chapters: Node[] = [];
  let path: Node[] = [];
  let currentPath = path;
  for (const entry of outline) {
    const node = { ...entry, children: [] };
    const parents = path.filter(({ depth }) => depth < entry.depth);
    (parents.at(-1)?.children ?? chapters).push(node);
    path = [...parents, node];
    if (entry.page <= page) currentPath = path;
  }
  return { chapters, currentPath };
}

export function addContents(viewer: PDFViewer, outline: OutlineEntry[], bookmarks?: () => OutlineEntry[]): void {
  if (outline.length === 0 && !bookmarks) return;

  function listOf(nodes: Node[], currentPath: Node[], unfolded = false): HTMLElement {
    const list = create('ul');
    list.append(...nodes.map((node) => rowOf(node, currentPath, unfolded)));
    return list;
  }

  /** An entry's own entries are made when it is first unfolded. */
  function rowOf(node: Node, currentPath: Node[], unfolded: boolean): HTMLElement {
    const row = create('li');
    const button = pageButton(node.title, node.page, () => {
      sheet.close();
      viewer.currentPageNumber = node.page;
    });
    row.append(button);
    if (node === currentPath.at(-1)) {
      button.setAttribute('aria-current', 'location');
      button.lastChild?.before(create('span', { className: 'chip', textContent: 'You’re here' }));
    }
    if (node.children.length === 0) return row;

    const toggle = row.appendChild(create('button', { className: 'fold' }));
    let inner: HTMLElement | undefined;
    const unfold = (open: boolean) => {
      toggle.setAttribute('aria-expanded', String(open));
      if (open) inner ??= row.appendChild(listOf(node.children, currentPath));
      if (inner) inner.hidden = !open;
    };
    toggle.setAttribute('aria-label', `Sections of ${node.title}`);
    toggle.onclick = () => unfold(toggle.getAttribute('aria-expanded') === 'false');
    unfold(unfolded || currentPath.includes(node));
    return row;
  }

  const sheet = addSheet('contents', () => {
    const marked = toTree(bookmarks?.() ?? [], 0).chapters;
    byId('bookmarks').hidden = marked.length === 0;
    byId('bookmark-list').replaceChildren(listOf(marked, []));
    const { chapters, currentPath } = toTree(outline, viewer.currentPageNumber);
    byId('no-contents').hidden = chapters.length + marked.length > 0;
    byId('entries').replaceChildren(listOf(chapters, currentPath, chapters.length <= FEW_CHAPTERS));
    sheet.querySelector('[aria-current]')?.scrollIntoView({ block: 'center' });
  });
}
