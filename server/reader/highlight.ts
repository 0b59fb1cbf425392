import { placedWords, plainWord } from '@warranty-garage/domain/search/words';
import type { EventBus, PDFPageView } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { create } from './page';

const LINE_END_HYPHEN = /^[-\u2010]\s*$/;

function markIn(runs: Text[], wanted: Set<string>): void {
  const words = runs.flatMap((run) => placedWords(run.data).map((word) => ({ ...word, run })));
  const found = words.flatMap((word, at) => {
    const next = words[at + 1];
    const isSplit = next && LINE_END_HYPHEN.test(word.run.data.slice(word.end));
    if (isSplit && wanted.has(plainWord(word.written + next.written))) return [word, next];
    return wanted.has(plainWord(word.written)) ? [word] : [];
  });
  // Last first, so that cutting one out leaves the offsets of the others as they are.
  for (const { run, start, end } of [...new Set(found)].reverse()) {
    const range = new Range();
    range.setStart(run, start);
    range.setEnd(run, end);
    range.surroundContents(create('mark'));
  }
}

/** Marks words as each page is drawn. The viewer's own search would first download every page before this one. */
export function highlightWords(eventBus: EventBus, words: string[]): void {
  const wanted = new Set(words.map(plainWord));
  if (wanted.size === 0) return;
  eventBus.on('textlayerrendered', ({ source }: { source: PDFPageView }) => {
    const spans = [...source.div.querySelectorAll('.textLayer span[role="presentation"]')];
    const unmarked = spans.flatMap(({ childNodes: [first, second] }) =>
      first instanceof Text && !second ? first : [],
    );
    markIn(unmarked, wanted);
  });
}
