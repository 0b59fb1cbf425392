import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { create } from './page';

const SAMPLE_PIXELS = 200;
const PAPER = 245;
const MARGIN_PIXELS = 8;
/** A page with a few words is not blown up to fill the screen. */
const MIN_WIDTH = 0.45;

/** Where the page has ink, in fractions of its width. */
function printedSpan({ div }: PDFPageView): { left: number; width: number } {
  const canvas = div.querySelector('canvas');
  const sample = create('canvas', { width: SAMPLE_PIXELS, height: SAMPLE_PIXELS }).getContext('2d');
  if (!sample || !canvas?.width) return { left: 0, width: 1 };
  sample.imageSmoothingQuality = 'high';
  sample.drawImage(canvas, 0, 0, SAMPLE_PIXELS, SAMPLE_PIXELS);
  let [first, last] = [SAMPLE_PIXELS, -1];
  sample.getImageData(0, 0, SAMPLE_PIXELS, SAMPLE_PIXELS).data.forEach((channel, at) => {
    const x = Math.floor(at / 4) % SAMPLE_PIXELS;
    if (channel < PAPER) [first, last] = [Math.min(first, x), Math.max(last, x)];
  });
  if (last < first) return { left: 0, width: 1 };
  return { left: first / SAMPLE_PIXELS, width: Math.max(MIN_WIDTH, (last + 1 - first) / SAMPLE_PIXELS) };
}

/** Fits the printed part of the current page. Makers' PDFs often put a small page on a large sheet. */
export function fitToWidth(viewer: PDFViewer): void {
  const { container, currentPageNumber } = viewer;
  const view = viewer.getPageView(currentPageNumber - 1) as PDFPageView;
  const { left, width } = printedSpan(view);
  viewer.currentScale *= (container.clientWidth - 2 * MARGIN_PIXELS) / (width * view.div.clientWidth);
  container.scrollLeft = view.div.offsetLeft + left * view.div.clientWidth - MARGIN_PIXELS;
}
