import { groupBy } from '@warranty-garage/domain/common/group-by';

import { characterCount, dominant } from './statistics';

/** What pdf.js reports for a run of text. */
export interface TextRun {
  str: string;
  width: number;
  height: number;
  /** Its first two numbers give the direction, and its last two the position from the bottom left. */
  transform: number[];
  fontName: string;
}

interface Span {
  text: string;
  left: number;
  right: number;
  /** Grows down the page. */
  baseline: number;
  size: number;
  font: string;
}

/** One line of a paragraph or of a table's cell. */
export interface Line extends Span {
  /** Whether it is all in `font`, as a heading is. */
  isUniform: boolean;
  firstFont: string;
  /** At an angle to most of the page, as a thumb tab is. */
  isRotated: boolean;
}

// Distances are in ems: multiples of the type size.
const WORD_GAP = 0.12;
const CELL_GAP = 1.1;
const WIDEST_JUSTIFIED_GAP = 5;
const MARKER_GAP = 2.6;

const BULLET = /^[•●■▪◆►▶▷➤➢❖❚□○✓\p{Co}]\s*/u;
const LONE_MARKER = /^(?:[•–-]|\(?\d{1,2}[.)])\s*$/;
const LONE_NUMBER = /^\d{1,2}$/;
/** One letter over and over, or several that don't letter a list. */
const DINGBATS = /^(?:(\p{L})(?: \1)*|[f-z](?: [f-z])*)$/u;
const ENDS_IN_ASIDE = /^\p{Lu}[^(]{3,}\(\p{Ll}[^)]*\)?$/u;
const NOTE_MARK = /^\(?(?:[1-9]\d?|[a-e](?=\)))\)?\s*$/;

const shareBaseline = (one: Span, other: Span) =>
  Math.abs(one.baseline - other.baseline) < 0.55 * Math.max(one.size, other.size);

function toSpan({ str, width, height, transform: [a = 1, b = 0, , , x = 0, y = 0], fontName }: TextRun) {
  const angle = Math.atan2(b, a);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const left = x * cos + y * sin;
  const text = str.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).replace(/\p{Cc}/gu, '');
  const quarterTurns = (Math.round(angle / (Math.PI / 2)) + 4) % 4;
  return { text, left, right: left + width, baseline: x * sin - y * cos, size: height, font: fontName, quarterTurns };
}

/** Splits spans, in the order that they were drawn, wherever the pen leaves the baseline or goes back. */
function toRows(spans: Span[]): Span[][] {
  const rows: Span[][] = [];
  for (const span of spans) {
    const last = rows.at(-1)?.at(-1);
    const isLevel = last && shareBaseline(last, span);
    // Some PDFs make bold type by drawing it twice.
    if (isLevel && last.text === span.text && Math.abs(last.left - span.left) < WORD_GAP * span.size) continue;
    if (isLevel && span.left > last.right - span.size) rows.at(-1)?.push(span);
    else rows.push([span]);
  }
  return rows;
}

/** A dingbat font reports its arrow or square as a letter. Such a font shows only lone letters on the page. */
function withBullets(rows: Span[][]): Span[][] {
  const fonts = [...groupBy(rows.flat(), ({ font }) => font)];
  const dingbats = fonts.filter(([, spans]) => DINGBATS.test(spans.map(({ text }) => text.trim()).join(' ')));
  return rows.map((row) =>
    row.map((span, at) => {
      const next = row[1];
      if (at > 0) return span;
      const isApart = next && next.left - span.right > WORD_GAP * span.size;
      const isDingbat = isApart && dingbats.some(([font]) => font === span.font);
      return isDingbat ? { ...span, text: '• ' } : span;
    }),
  );
}

/** A wide gap parts two cells, unless it follows a list marker or only stretches a justified line. */
function toCells(row: Span[], neighbors: Span[][]): Span[][] {
  const rightEdge = row.at(-1)?.right ?? 0;
  const gaps = row.slice(1).map((span, at) => span.left - (row[at]?.right ?? 0));
  const isJustified = (before: Span, gap: number) =>
    neighbors.some((other) => {
      const end = other.at(-1);
      if (!end || Math.abs(end.baseline - before.baseline) > 1.5 * before.size) return false;
      const isEven =
        gaps.filter((each) => Math.abs(each - gap) < 0.3).length > 1 && /^\p{Ll}/u.test(other[0]?.text ?? '');
      const isSpanned = other.some(
        ({ left, right }) => left < before.right + gap / 2 && right > before.right + gap / 2,
      );
      return isEven || (isSpanned && Math.abs(end.right - rightEdge) < 1);
    });

  const cells: Span[][] = [];
  for (const span of row) {
    const cell = cells.at(-1) ?? [];
    const before = cell.at(-1);
    const gap = span.left - (before?.right ?? -Infinity);
    const ems = gap / Math.max(span.size, before?.size ?? 0);
    const followsMarker =
      cell.length === 1 && LONE_MARKER.test(before?.text.replace(BULLET, '•') ?? '') && ems < MARKER_GAP;
    if (ems < CELL_GAP || followsMarker || (before && ems < WIDEST_JUSTIFIED_GAP && isJustified(before, gap)))
      cell.push(span);
    else cells.push([span]);
  }
  return cells;
}

/** A raised footnote mark is set apart, or 1200 with note 1 would read as 12001. */
function withSpaceBefore({ text, left, size, baseline }: Span, before: Span | undefined): string {
  if (!before) return text;
  const isMark = size < 0.85 * before.size && baseline < before.baseline - 0.15 * before.size && NOTE_MARK.test(text);
  if (isMark && text.includes(')')) return ` ${text}`;
  if (isMark && /\d$/.test(before.text)) return text.replace(/\d+/, '*$&');
  return left - before.right > WORD_GAP * size ? ` ${text}` : text;
}

/** A heading may end with a remark in brackets, such as "(fig. 4)", in another font. */
function withoutAside(spans: Span[], text: string): Span[] {
  if (!ENDS_IN_ASIDE.test(text)) return spans;
  const opening = spans.findIndex((span) => span.text.includes('('));
  return spans.slice(0, /^\s*\(/.test(spans[opening]?.text ?? '') ? opening : opening + 1);
}

function toLine(spans: Span[], isRotated: boolean): Line[] {
  const text = spans
    .map((span, at) => withSpaceBefore(span, spans[at - 1]))
    .join('')
    .replace(BULLET, '• ')
    .replace(/[\s\p{Co}]+/gu, ' ')
    .trim();
  const lettered = withoutAside(spans, text).filter((span) => /\p{L}/u.test(span.text));
  const styled = lettered.length > 0 ? lettered : spans;
  const [font, size] = [dominant(styled, (span) => span.font), dominant(styled, (span) => span.size)];
  const [first, last, main] = [spans[0], spans.at(-1), styled.find((span) => span.size === size)];
  if (!text || !first || !last || !main || font === undefined) return [];
  const isUniform = characterCount(styled.filter((span) => span.font === font)) >= 0.9 * characterCount(styled);
  const firstFont = styled[0]?.font ?? font;
  const place = { left: first.left, right: last.right, baseline: main.baseline };
  return [{ text, ...place, size: Math.round(main.size * 10) / 10, font, firstFont, isUniform, isRotated }];
}

/** Step numbers and bullets may be drawn after all of the page's text. Each goes back in front of its line. */
function attachMarkers(lines: Line[]): Line[] {
  return lines.filter((marker, at) => {
    const isNumber = LONE_NUMBER.test(marker.text);
    if (!isNumber && !LONE_MARKER.test(marker.text)) return true;
    const reach = marker.right + (isNumber ? CELL_GAP : MARKER_GAP) * marker.size;
    const line = lines.find((each) => each.left > marker.right && each.left < reach && shareBaseline(each, marker));
    if (!line || line === lines[at + 1] || !/^[\p{Lu}“"]/u.test(line.text)) return true;
    line.text = `${marker.text}${isNumber ? '.' : ''} ${line.text}`;
    line.left = marker.left;
    return false;
  });
}

/** A page's lines, in the order that they were drawn. */
export function toLines(runs: TextRun[]): Line[] {
  const spans = runs
    .map((run, at) => toSpan(runs[at + 1]?.str === ' ' ? { ...run, str: `${run.str} ` } : run))
    .filter(({ text, size }) => size > 0 && text.trim());
  const upright = dominant(spans, ({ quarterTurns }) => quarterTurns);
  return [...groupBy(spans, ({ quarterTurns }) => quarterTurns)].flatMap(([quarterTurns, turned]) => {
    const rows = withBullets(toRows(turned));
    const cells = rows.flatMap((row, at) => toCells(row, [rows[at - 1] ?? [], rows[at + 1] ?? []]));
    return attachMarkers(cells.flatMap((cell) => toLine(cell, quarterTurns !== upright)));
  });
}
