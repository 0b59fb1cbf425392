import { readFile } from 'node:fs/promises';

import type { ManualText, PageRange, TextState } from '@warranty-garage/domain';
import { buildIndex } from '@warranty-garage/domain/manuals/search/build-index';
import { getDocumentProxy } from 'unpdf';

import { readOutline } from '../services/manuals/pdf/outline';
import {
  countScannedPages,
  damagedRanges,
  type PageContent,
  type Pdf,
  readPage,
} from '../services/manuals/pdf/page-content';
import { characterCount } from '../services/manuals/pdf/statistics';
import { readStructure } from '../services/manuals/pdf/structure';

export interface PdfToRead {
  file: string;
  /** The folder of pdf.js's character maps, without which some Chinese, Japanese and Korean text can't be read. */
  cMapUrl: string;
  limits: { pages: number; characters: number };
}

export interface PdfReading {
  state: TextState;
  pageCount: number | null;
  content: string | null;
  scannedPages?: number;
  damagedPages?: PageRange[];
}

// pdf.js fetches pages ahead, and leaves the promises of damaged ones unhandled. Each fails again when it is read.
process.on('unhandledRejection', () => {});

async function readPages(pdf: Pdf, limits: PdfToRead['limits']): Promise<PdfReading> {
  const pageCount = pdf.numPages;
  const tooLarge: PdfReading = { state: 'too_large', pageCount, content: null };
  if (pageCount > limits.pages) return tooLarge;

  const pages: PageContent[] = [];
  let characters = 0;
  for (let number = 1; number <= pageCount; number++) {
    const page = await readPage(pdf, number);
    pages.push(page);
    characters += characterCount(page.lines);
    if (characters > limits.characters) return tooLarge;
  }

  const scannedPages = countScannedPages(pages);
  const damagedPages = damagedRanges(pages);
  const counts = { pageCount, scannedPages, damagedPages };
  if (!pages.some(({ kind }) => kind === 'text'))
    return { ...counts, state: damagedPages.length > 0 && scannedPages === 0 ? 'damaged' : 'scanned', content: null };

  const structure = readStructure(
    pages.map(({ lines }) => lines),
    await readOutline(pdf).catch(() => []),
  );
  const text: ManualText = { ...structure, index: await buildIndex(structure) };
  return { ...counts, state: 'ready', content: JSON.stringify(text) };
}

export default async function readPdfText({ file, cMapUrl, limits }: PdfToRead): Promise<PdfReading> {
  const bytes = await readFile(file);
  // With this image size, no picture is decoded.
  const options = { cMapUrl, verbosity: 0, maxImageSize: 0 };
  return getDocumentProxy(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length), options).then(
    (pdf) => readPages(pdf, limits),
    ({ name }: Error) => ({
      state: name === 'PasswordException' ? 'locked' : 'damaged',
      pageCount: null,
      content: null,
    }),
  );
}
