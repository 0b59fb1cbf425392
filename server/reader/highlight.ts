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

function markPage(page: Element, wanted: Set<string>): void {
  const spans = [...page.querySelectorAll('.textLayer span[role="presentation"]')];
  for (const span of spans.filter((each) => each.querySelector('mark'))) span.replaceChildren(span.textContent);
  const runs = spans.flatMap(({ firstChild }) => (firstChild instanceof Text ? firstChild : []));
  if (wanted.size > 0) markIn(runs, wanted);
}

/** Marks words as each page is drawn. Returns a function that replaces them with others. */
export function highlightWords(eventBus: EventBus, words: string[]): (words: string[]) => void {
  let wanted = new Set(words.map(plainWord));
  eventBus.on('textlayerrendered', ({ source }: { source: PDFPageView }) => markPage(source.div, wanted));
  return (others) => {
    wanted = new Set(others.map(plainWord));
    for (const page of document.querySelectorAll('.page[data-loaded]')) markPage(page, wanted);
  };
}
