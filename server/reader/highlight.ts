import { placedWords, plainWord } from '@warranty-garage/domain/search/words';
import type { EventBus, PDFPageView } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { create } from './page';

function markIn(node: Text, wanted: Set<string>): void {
  // Last first, so that cutting one out leaves the offsets of the others as they are.
  for (const { written, start, end } of placedWords(node.data).reverse()) {
    if (!wanted.has(plainWord(written))) continue;
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    range.surroundContents(create('mark'));
  }
}

/** Marks words as each page is drawn. The viewer's own search would first download every page before this one. */
export function highlightWords(eventBus: EventBus, words: string[]): void {
  const wanted = new Set(words.map(plainWord));
  if (wanted.size === 0) return;
  eventBus.on('textlayerrendered', ({ source }: { source: PDFPageView }) => {
    const runs = source.div.querySelectorAll('.textLayer span[role="presentation"]');
    for (const { childNodes } of runs) {
      if (childNodes.length === 1 && childNodes[0] instanceof Text) markIn(childNodes[0], wanted);
    }
  });
}
