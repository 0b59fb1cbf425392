/** What pdf.js reports for a run of text. */
export interface TextRun {
  str: string;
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
const LIST_ITEM = /^([•●■▪◆–*]|\d{1,2}[.)]\s)/;
const DOT_LEADER = /(?: ?\.){4,}/g;

function toLines(runs: TextRun[]): Line[] {
  const lines: Line[] = [];
  let open: Line | undefined;
  for (const { str, height, transform, hasEOL } of runs) {
    if (!open && str.trim()) lines.push((open = { text: '', y: transform[5] ?? 0, height }));
    if (open) Object.assign(open, { text: open.text + str, height: Math.max(open.height, height) });
    if (hasEOL) open = undefined;
  }
  return lines.map((line) => ({ ...line, text: line.text.replace(DOT_LEADER, ' …').replace(/\s+/g, ' ').trim() }));
}

function startsParagraph(above: Line, line: Line): boolean {
  const drop = above.y - line.y;
  if (Math.abs(above.height - line.height) > line.height * SIZE_CHANGE) return true;
  return drop < 0 || drop > line.height * PARAGRAPH_GAP || LIST_ITEM.test(line.text) || above.text.includes(' … ');
}

/**
 * A word split across lines keeps a soft hyphen at the split. Nothing tells "igni-tion" from "anti-lock",
 * so search reads it both ways.
 */
function append(text: string, above: Line, line: Line): string {
  if (/\p{L}[-\u00ad\u2010]$/u.test(above.text) && /^\p{L}/u.test(line.text)) {
    return `${text.slice(0, -1)}\u00ad${line.text}`;
  }
  return text + (startsParagraph(above, line) ? '\n' : ' ') + line.text;
}

/** A page as paragraphs that reflow on a phone, one to a line. */
export function pageText(runs: TextRun[]): string {
  const lines = toLines(runs);
  const text = lines.reduce((joined, line, index) => {
    const above = lines[index - 1];
    return above ? append(joined, above, line) : line.text;
  }, '');
  return text.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).replace(/[^\P{Cc}\n]/gu, '');
}
