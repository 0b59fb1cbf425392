import type { OutlineEntry } from '@warranty-garage/domain';
import type { PDFDocumentProxy } from 'pdfjs-dist';

/** The reader runs this too, on its own build of pdf.js. */
type Pdf = Pick<PDFDocumentProxy, 'getOutline' | 'getDestination' | 'getPageIndex' | 'numPages'>;
type OutlineItem = Awaited<ReturnType<Pdf['getOutline']>>[number];

const MAX_ENTRIES = 5000;
const MAX_DEPTH = 4;
const MAX_TITLE_LENGTH = 200;

async function pageOf(pdf: Pdf, { dest }: OutlineItem): Promise<number> {
  const [target] = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? [];
  return (Number.isInteger(target) ? (target as number) : await pdf.getPageIndex(target)) + 1;
}

function* flatten(items: OutlineItem[], depth: number): Generator<{ item: OutlineItem; depth: number }> {
  for (const item of items) {
    yield { item, depth };
    if (depth + 1 < MAX_DEPTH) yield* flatten(item.items as OutlineItem[], depth + 1);
  }
}

/** The PDF's own contents, less any entry that leads nowhere. */
export async function readOutline(pdf: Pdf): Promise<OutlineEntry[]> {
  const outline: OutlineEntry[] = [];
  for (const { item, depth } of flatten((await pdf.getOutline()) ?? [], 0)) {
    const page = await pageOf(pdf, item).catch(() => 0);
    const title = item.title.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH);
    if (title && page >= 1 && page <= pdf.numPages) outline.push({ title, page, depth });
    if (outline.length === MAX_ENTRIES) break;
  }
  return outline.sort((one, other) => one.page - other.page);
}
