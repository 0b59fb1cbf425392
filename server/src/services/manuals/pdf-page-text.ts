import { CELL_BREAK, LIST_MARKER } from '@warranty-garage/domain/manuals/paragraphs';

import { SPLIT } from './split-words';

/** What pdf.js reports for a run of text. */
export interface TextRun {
  str: string;
  width: number;
  height: number;
  /** Its last two numbers are the position, measured up from the bottom left. */
  transform: number[];
  hasEOL: boolean;
}

interface Line {
  text: string;
  y: number;
  height: number;
}

/** Lines of one paragraph are closer than this, in heights of their text. */
const PARAGRAPH_GAP = 1.6;
/** A heading differs from its text by more than this share of its height. */
const SIZE_CHANGE = 0.12;
/** A space wider than this, in heights of its text, parts a table's cells. */
const CELL_GAP = 2;
const DOT_LEADER = /(?: ?\.){4,}/g;

function toLines(runs: TextRun[]): Line[] {
  const lines: Line[] = [];
  let open: Line | undefined;
  for (const { str, width, height, transform, hasEOL } of runs) {
    if (!open && str.trim()) lines.push((open = { text: '', y: transform[5] ?? 0, height }));
    if (open) {
      open.text += str === ' ' && !hasEOL && width > open.height * CELL_GAP ? CELL_BREAK : str;
      open.height = Math.max(open.height, height);
    }
    if (hasEOL) open = undefined;
  }
  return lines.map((line) => ({ ...line, text: line.text.replace(DOT_LEADER, ' …').replace(/\s+/g, ' ').trim() }));
}

function startsParagraph(above: Line, line: Line): boolean {
  const drop = above.y - line.y;
  if (Math.abs(above.height - line.height) > line.height * SIZE_CHANGE) return true;
  return (
    drop < 0 ||
    drop > line.height * PARAGRAPH_GAP ||
    LIST_MARKER.test(line.text) ||
    line.text.includes(CELL_BREAK) ||
    above.text.includes(' … ')
  );
}

/** A line with what joins it to the next. */
function withEnding(line: Line, next: Line | undefined): string {
  if (!next) return line.text;
  const isSplit = /\p{L}[-\u00ad\u2010]$/u.test(line.text) && /^\p{L}/u.test(next.text);
  if (isSplit) return line.text.slice(0, -1) + SPLIT;
  return line.text + (startsParagraph(line, next) ? '\n' : ' ');
}

/** A page as paragraphs that reflow on a phone, one to a line. */
export const pageText = (runs: TextRun[]): string =>
  toLines(runs)
    .map((line, index, lines) => withEnding(line, lines[index + 1]))
    .join('')
    .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
    .replace(/[^\P{Cc}\n]/gu, '');
