import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { byId } from './page';

/** After a link within the PDF is followed, a button leads back to where it was. */
export function addWayBack(viewer: PDFViewer): void {
  const { container } = viewer;
  const button = byId('way-back');
  const trail: { page: number; scale: string; top: number; left: number }[] = [];

  function showButton() {
    button.hidden = trail.length === 0;
    button.textContent = `Back to page ${trail.at(-1)?.page}`;
  }

  function remember({ target }: Event) {
    const link = (target as Element).closest('[data-internal-link]');
    const page = Number(link?.closest<HTMLElement>('.page')?.dataset.pageNumber);
    if (!page) return;
    trail.push({ page, scale: viewer.currentScaleValue, top: container.scrollTop, left: container.scrollLeft });
    showButton();
  }

  // Captured, so that it runs before pdf.js scrolls.
  container.addEventListener('click', remember, { capture: true });
  button.onclick = () => {
    const from = trail.pop();
    if (!from) return;
    viewer.currentScaleValue = from.scale;
    container.scrollTo(from.left, from.top);
    container.focus({ preventScroll: true });
    showButton();
  };
}
