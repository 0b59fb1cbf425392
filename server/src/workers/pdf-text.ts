import { readFile } from 'node:fs/promises';

import type { ManualText, TextState } from '@warranty-garage/domain';
import { getDocumentProxy } from 'unpdf';

import { readOutline } from '../services/manuals/pdf-outline';
import { pageText } from '../services/manuals/pdf-page-text';
import { mendSplitWords } from '../services/manuals/split-words';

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
}

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A scan may still have a page number or a stamp as text. */
const SCANNED_LETTERS_PER_PAGE = 5;

async function readPage(pdf: Pdf, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const { items } = await page.getTextContent();
  page.cleanup();
  return pageText(items.filter((item) => 'str' in item));
}

async function readPages(pdf: Pdf, limits: PdfToRead['limits']): Promise<PdfReading> {
  const pageCount = pdf.numPages;
  const unsearchable = (state: TextState) => ({ state, pageCount, content: null });
  if (pageCount > limits.pages) return unsearchable('too_large');

  const pages: string[] = [];
  let characters = 0;
  let failures = 0;
  for (let number = 1; number <= pageCount; number++) {
    // One broken page shouldn't cost the owner all the others.
    const text = await readPage(pdf, number).catch(() => void failures++);
    pages.push(text ?? '');
    characters += text?.length ?? 0;
    if (characters > limits.characters) return unsearchable('too_large');
  }

  const letters = pages.reduce((sum, text) => sum + text.replace(/\P{L}/gu, '').length, 0);
  if (letters <= pageCount * SCANNED_LETTERS_PER_PAGE) return unsearchable(failures > 0 ? 'damaged' : 'scanned');
  const text: ManualText = { pages: mendSplitWords(pages), outline: await readOutline(pdf) };
  return { state: 'ready', pageCount, content: JSON.stringify(text) };
}

export default async function readPdfText({ file, cMapUrl, limits }: PdfToRead): Promise<PdfReading> {
  const bytes = await readFile(file);
  try {
    const data = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    return await readPages(await getDocumentProxy(data, { cMapUrl, verbosity: 0 }), limits);
  } catch (error) {
    const locked = (error as Error).name === 'PasswordException';
    return { state: locked ? 'locked' : 'damaged', pageCount: null, content: null };
  }
}
