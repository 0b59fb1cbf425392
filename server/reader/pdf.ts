import type { LinkedFile } from '@warranty-garage/domain';
import { positionIn } from '@warranty-garage/domain/manuals/places';
// The viewer finds pdf.js in a global that this import sets.
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  PasswordResponses,
  ResponseException,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, LinkTarget, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { readOutline } from '../src/services/manuals/pdf/outline';
import { addContents } from './contents';
import { addPageControls, addZoom } from './controls';
import { addWayBack } from './cross-references';
import { highlightWords } from './highlight';
import { CONTENT_URL, hashParams, headers } from './link';
import { byId, show, showRefusal } from './page';
import { addPlaces } from './places';
import { addSearch } from './search';

/** Small, since a PDF that lists its pages flatly costs one range a page before any can be shown. */
const RANGE_BYTES = 32 * 1024;
/** Phones refuse a larger canvas. */
const MAX_CANVAS_PIXELS = 5_000_000;

const asset = (name: string) => new URL(name, import.meta.url).href;

GlobalWorkerOptions.workerSrc = asset('pdf.worker.js');

function askForPassword(submit: (password: string) => void, reason: number): void {
  byId('wrong-password').hidden = reason !== PasswordResponses.INCORRECT_PASSWORD;
  byId('unlock').onsubmit = (event) => {
    event.preventDefault();
    submit(byId<HTMLInputElement>('password').value);
  };
  show('locked');
}

function load(): Promise<PDFDocumentProxy> {
  const loading = getDocument({
    url: CONTENT_URL,
    httpHeaders: headers,
    // Fetch only the ranges that the pages in view need.
    disableStream: true,
    disableAutoFetch: true,
    rangeChunkSize: RANGE_BYTES,
    cMapUrl: asset('cmaps/'),
    standardFontDataUrl: asset('standard_fonts/'),
    wasmUrl: asset('wasm/'),
  });
  loading.onPassword = askForPassword;
  return loading.promise;
}

/** pdf.js never asks again for a range that failed, so a retry opens the file anew at the same page. */
function offerRetry(pdf: PDFDocumentProxy, viewer: PDFViewer, eventBus: EventBus): void {
  const offer = () => void (byId('page-failed').hidden = false);
  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) => void pdf.getPage(pageNumber).catch(offer));
  eventBus.on('pagerendered', ({ error }: { error: Error | null }) => error && offer());
  byId('retry-page').onclick = () => {
    hashParams.set('page', String(viewer.currentPageNumber));
    history.replaceState(null, '', `#${hashParams}`);
    location.reload();
  };
}

/** A followed link focuses its page once that is drawn, which scrolls. It is told only if the owner is still there. */
function relayDrawnPages(viewer: PDFViewer, eventBus: EventBus, linkEvents: EventBus): void {
  eventBus.on('textlayerrendered', (drawn: { pageNumber: number }) => {
    const isTyping = document.activeElement === byId('page');
    if (drawn.pageNumber === viewer.currentPageNumber && !isTyping) linkEvents.dispatch('textlayerrendered', drawn);
  });
}

function display(pdf: PDFDocumentProxy, { manual, outline, textState }: LinkedFile): void {
  const page = Number(hashParams.get('page') ?? (manual && positionIn(manual.places, manual.version)));
  const eventBus = new EventBus();
  const linkEvents = new EventBus();
  const links = new PDFLinkService({
    eventBus: linkEvents,
    externalLinkTarget: LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const viewer = new PDFViewer({
    container: byId<HTMLDivElement>('scroller'),
    eventBus,
    linkService: links,
    // A contract's filled-in fields are drawn, but can't be changed.
    annotationMode: AnnotationMode.ENABLE,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  links.setViewer(viewer);

  eventBus.on('pagesinit', () => {
    viewer.currentScaleValue = 'auto';
    if (Number.isInteger(page) && page > 1) viewer.currentPageNumber = Math.min(page, pdf.numPages);
  });
  offerRetry(pdf, viewer, eventBus);
  relayDrawnPages(viewer, eventBus, linkEvents);
  const highlight = highlightWords(eventBus, hashParams.getAll('find'));
  if (textState === 'ready') {
    addSearch((hit) => {
      highlight(hit.words);
      viewer.currentPageNumber = hit.page;
    });
  }
  const bookmarks = manual ? addPlaces(viewer, manual, outline ?? []) : undefined;
  addWayBack(viewer);
  addPageControls(viewer, eventBus, pdf.numPages);
  addZoom(viewer);
  show('open');
  byId('toolbar').hidden = false;
  viewer.setDocument(pdf);
  links.setDocument(pdf);
  // The server's outline saves fetching the parts of the file that the PDF's own points to.
  Promise.resolve(outline ?? readOutline(pdf))
    .then((entries) => addContents(viewer, entries, bookmarks))
    .catch(() => undefined);
}

export async function openPdf(file: LinkedFile): Promise<void> {
  try {
    display(await load(), file);
  } catch (error) {
    if (error instanceof ResponseException) return showRefusal((error as { status: number }).status);
    const isNetwork = /fetch|network|load failed/i.test((error as Error).message);
    show(isNetwork ? 'offline' : 'damaged');
  }
}
