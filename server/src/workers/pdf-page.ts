import type { PageLayout } from '@warranty-garage/domain';
import sharp from 'sharp';

import { type Box, openPdf, type PdfPage } from '../services/pages/pdfium';
import { contentBox, findColumns } from '../services/pages/trim';
import { toWords } from '../services/pages/words';

export interface PageToRender {
  file: string;
  page: number;
  /** The page's text without its running heads, which are then trimmed too. */
  bodyText: string | null;
}

export interface PageRendering {
  layout: PageLayout;
  image: Uint8Array;
}

/** The long side of the small rendering that trimming looks at. */
const PREVIEW_PIXELS = 700;
/** A column's width in pixels, which a double tap fits to the phone's. */
const COLUMN_PIXELS = 600;
const MIN_WIDTH_PIXELS = 1000;
/** 180 dpi, which keeps small print on a wide page readable. */
const MIN_SCALE = 2.5;
const MAX_SIDE_PIXELS = 2200;
const WEBP = { quality: 50, effort: 3 };

sharp.concurrency(1);
sharp.cache(false);

const scaled = <Boxed extends Box>(box: Boxed, factor: number): Boxed => ({
  ...box,
  ...{ left: box.left * factor, top: box.top * factor, right: box.right * factor, bottom: box.bottom * factor },
});

function trimAndRender(page: PdfPage, bodyText: string | null) {
  const words = toWords(page.characters());
  const previewScale = PREVIEW_PIXELS / Math.max(page.width, page.height);
  const preview = page.render({ left: 0, top: 0, right: page.width, bottom: page.height }, previewScale);
  const previewWords = words.map((word) => scaled(word, previewScale));
  const previewContent = contentBox(preview, previewWords, bodyText);
  const columns = findColumns(preview, previewContent).map((column) => scaled(column, 1 / previewScale));
  const content = scaled(previewContent, 1 / previewScale);

  const [width, height] = [content.right - content.left, content.bottom - content.top];
  const wanted = Math.max(MIN_SCALE, MIN_WIDTH_PIXELS / width, (columns.length * COLUMN_PIXELS) / width);
  const scale = Math.min(wanted, MAX_SIDE_PIXELS / Math.max(width, height));
  const bitmap = page.render(content, scale);

  const pixels = (points: number) => Math.round(points * scale);
  const isShown = ({ left, top, right, bottom }: Box) =>
    right > content.left && left < content.right && bottom > content.top && top < content.bottom;
  const layout: PageLayout = {
    width: bitmap.width,
    height: bitmap.height,
    columns: columns.map(({ left, right }) => ({ x: pixels(left - content.left), width: pixels(right - left) })),
    words: words.filter(isShown).map(({ text, left, top, right, bottom }) => {
      return [text, pixels(left - content.left), pixels(top - content.top), pixels(right - left), pixels(bottom - top)];
    }),
  };
  return { bitmap, layout };
}

/** It stays open, since the next page is most often of the same file. */
let pdf: ReturnType<typeof openPdf> = null;

/** Null if the page is damaged. */
export default async function renderPage({ file, page, bodyText }: PageToRender): Promise<PageRendering | null> {
  if (pdf?.file !== file) {
    pdf?.close();
    pdf = openPdf(file);
  }
  const rendered = pdf?.withPage(page, (opened) => trimAndRender(opened, bodyText));
  if (!rendered) return null;
  const { data, width, height } = rendered.bitmap;
  const image = await sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp(WEBP)
    .toBuffer();
  return { layout: rendered.layout, image };
}
