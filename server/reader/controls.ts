import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { fitToWidth } from './fit-width';
import { byId } from './page';

const ZOOM_FACTOR = 1.4;
/** During a pinch the drawn page is stretched, and redrawn this long after the last move. */
const REDRAW_DELAY_MS = 300;

export function addPageControls(viewer: PDFViewer, eventBus: EventBus, pageCount: number): void {
  const field = byId<HTMLInputElement>('page');
  const showCurrent = () => void (field.value = String(viewer.currentPageNumber));
  byId('page-count').textContent = String(pageCount);
  eventBus.on('pagechanging', () => document.activeElement === field || showCurrent());
  field.onfocus = () => field.select();
  // The iPhone's number pad has no Go key, so leaving the field goes to the page too.
  field.onchange = () => {
    const typed = Number.parseInt(field.value, 10);
    if (typed > 0) viewer.currentPageNumber = Math.min(typed, pageCount);
  };
  field.onblur = showCurrent;
  byId('go-to-page').onsubmit = (event) => {
    event.preventDefault();
    field.blur();
  };
}

export function addZoom(viewer: PDFViewer): void {
  const { container } = viewer;
  const zoom = (scaleFactor: number, origin: number[], drawingDelay?: number) =>
    viewer.updateScale({ scaleFactor, origin, drawingDelay });
  const topLeft = () => [container.offsetLeft, container.offsetTop];
  byId('zoom-in').onclick = () => zoom(ZOOM_FACTOR, topLeft());
  byId('zoom-out').onclick = () => zoom(1 / ZOOM_FACTOR, topLeft());
  byId('fit-width').onclick = () => fitToWidth(viewer);

  // The viewer rounds its scale to hundredths, so a slow pinch adds up here until it amounts to one.
  let unapplied = 1;
  const onPinching = (origin: number[], before: number, now: number) => {
    const wanted = viewer.currentScale * unapplied * (now / before);
    zoom(wanted / viewer.currentScale, origin, REDRAW_DELAY_MS);
    unapplied = Math.abs(wanted - viewer.currentScale) < 0.01 ? wanted / viewer.currentScale : 1;
  };
  // Its declared types allow only null for the callbacks.
  new TouchManager({ container, onPinching: onPinching as never, signal: new AbortController().signal });

  addEventListener('resize', () => {
    if (viewer.currentScaleValue === 'auto') viewer.currentScaleValue = 'auto';
    viewer.update();
  });
}
