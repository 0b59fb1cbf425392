import { columnTitles, type PlacedRow } from './column-titles';
import { areToldApart, type Excerpt, hasEveryFigure, hasEveryVariant, withoutRepeats } from './fact-checks';
import { FACT_RULES, type FactRule, isSpecialSituation } from './fact-rules';
import { CELL_BREAK } from './paragraphs';
import { headingsOn, paragraphsOf, titleOf } from './sections';
import { FACT_KINDS, type ManualText, type QuickFact } from './text';

interface Line extends PlacedRow {
  page: number;
  /** Whether the page's layout leaves it unsure which row or label it belongs to. */
  isDoubtful: boolean;
  /** The line above it on its page, headings aside. */
  previous: Line | undefined;
}

export type LayoutOf = (page: number, paragraph: number) => Pick<Line, 'cells' | 'isDoubtful'>;

interface Section {
  /** Its heading, after those that it comes under. */
  path: string[];
  /** The page of its heading. */
  page: number;
  lines: Line[];
}

interface TableExcerpt extends Excerpt {
  figures: number;
  /** Its cells may not have come out of the PDF in a way that ties each figure to its label. */
  isDoubtful: boolean;
}

const LONGEST_LABEL = 90;
const LONGEST_QUOTE = 450;
const MAX_SENTENCES = 4;
const MAX_LINES = 30;
/** Tables this close together are taken for one list of variants. */
const PAGES_BETWEEN_VARIANTS = 3;
const VARIANT = /\d|\b(?:diesel|petrol|gasoline|hybrid|models?|vehicles with\w*|type [A-Z])\b| [-–—] /i;
const SUBJECT = /specif|data|capacit|fluid|lubric|\boil|fuel|weight|\btow|t[iy]re|wheel|torque|batter|\bkey|remote/i;
const SENTENCE = /[a-z]{4}[.!]$|\b(?:if|is|are|than|when|will|must|should|may|can|until|do not)\b/i;
/** A figure that is a difference or a rate, and not the amount itself. */
const RELATIVE = /\b(?:between|difference|increased?|top(?:ping)?.up|per \d)/i;
const GLOSSARY = /\b(?:glossary|terms|terminology|definitions)\b/i;
const OPENING_CONDITION = /^(?:when|while|if|for|before|during|in|on|with)\b[^,.:·]*[,:]/i;
const FOOTNOTE_MARK = /^(?:\*+\d?|[a-e1-9]\)|\(\d\)|[A-Z]{2,4}(?= = ))/;

const cellsOf = (text: string) => text.split(CELL_BREAK);
const isRow = (text: string) => text.includes(CELL_BREAK);
const figuresIn = (row: string) =>
  cellsOf(row)
    .slice(1)
    .filter((cell) => /^(?:approx\w*\.? )?\d/i.test(cell));
const isTabular = (text: string) =>
  isRow(text) || (text.length <= LONGEST_LABEL && !SENTENCE.test(text) && !FOOTNOTE_MARK.test(text));

function toSections(text: ManualText, layoutOf: LayoutOf): Section[] {
  const sections: Section[] = [{ path: [], page: 1, lines: [] }];
  for (let page = 1; page <= text.pages.length; page++) {
    const depths = new Map(headingsOn(text, page).map(({ paragraph, depth }) => [paragraph, depth]));
    let previous: Line | undefined;
    paragraphsOf(text, page).forEach((paragraph, at) => {
      const [depth, last] = [depths.get(at), sections.at(-1)];
      if (depth === undefined) {
        previous = { text: paragraph, page, previous, ...layoutOf(page, at) };
        last?.lines.push(previous);
      } else sections.push({ path: [...(last?.path.slice(0, depth) ?? []), titleOf(paragraph)], page, lines: [] });
    });
  }
  return sections;
}

/** Those of a section's headings that name the fact, an engine or a model, or else the nearest on its subject. */
function titleFor({ path }: Section, { label }: FactRule): string | null {
  const titles = path
    .slice(-4)
    .filter((title) => VARIANT.test(title.replace(/^[\d.-]+ /, '')) || (title === path.at(-1) && label.test(title)));
  return titles.join(': ') || (path.filter((title) => SUBJECT.test(title)).at(-1) ?? null);
}

/** Where the figures that follow a label end: at another subject, or at a row without one. */
function endOfFigures(
  texts: string[],
  start: number,
  { figure, other }: FactRule,
  hasFigure: (text: string) => boolean,
): number {
  let end = start;
  for (let at = start; at - end <= 3; at++) {
    const text = texts[at];
    if (text === undefined || !isTabular(text) || other.test(cellsOf(text)[0] ?? '')) break;
    if (hasFigure(text)) end = at + 1;
    else if (isRow(text) && (end > start || (at > start && /\d/.test(text) && !figure.test(text)))) break;
  }
  return end;
}

/** What stands above a table's rows and gives them their meaning: a caption such as "Type A", and the column titles. */
function headerOf(texts: string[], start: number, width: number): string[] {
  let top = start;
  while (
    top > 0 &&
    isTabular(texts[top - 1] ?? '') &&
    (isRow(texts[top - 1] ?? '') || !VARIANT.test(texts[top - 1] ?? ''))
  )
    top--;
  const caption = texts
    .slice(Math.max(0, top - 1), top)
    .filter((text) => isTabular(text) && /^•|:$|\bengines?\b/i.test(text));
  const rows = texts.slice(top, start).filter(isRow);
  const firstFigure = rows.findIndex((row) => figuresIn(row).length > 0);
  return [...caption, ...(width > 2 ? rows.slice(0, firstFigure < 0 ? undefined : firstFigure) : [])];
}

function isAmbiguous(rows: string[], before: string, { figure, label, other }: FactRule): boolean {
  if (rows.length > MAX_LINES || rows.some((row) => RELATIVE.test(row))) return true;
  // A label that spans several rows is centered on them, so its first figures come before it.
  const [firstCell = ''] = cellsOf(before);
  const isOrphan =
    !label.test(before) &&
    !other.test(firstCell) &&
    (figure.test(firstCell) || /^(?:front|rear|with|after)/i.test(firstCell));
  return isTabular(before) && figure.test(before) && isOrphan;
}

/** A cell that spans columns or rows is read into the first of them, and leaves the others without their figure. */
function hasMergedCell(rows: string[], after: string, { figure }: FactRule): boolean {
  const last = cellsOf(rows.at(-1) ?? '');
  const unitTitles = (row: string) => cellsOf(row).filter((cell) => figure.test(cell) && !/\d/.test(cell));
  const figures = last.filter((cell, at) => (at === 0 ? figure : /\d/).test(cell)).length;
  const shapeOf = (label = '') => label.replace(/\d+\p{Lu}?/gu, '0');
  return (
    last.length > 1 && (rows.some((row) => unitTitles(row).length > figures) || shapeOf(after) === shapeOf(last[0]))
  );
}

/** A table's figures under titles found by their place, for a header that spans columns or stands far above. */
function withColumnTitles(lines: Line[]): string[] | null {
  const [first] = lines;
  const isWhole = ({ text, cells }: Line) => cells.length === first?.cells.length || /^spare[^·]*·[^·]*$/i.test(text);
  if (!first || !lines.every(isWhole)) return null;
  const above: Line[] = [];
  for (let line = first.previous; line && isTabular(line.text); line = line.previous) above.unshift(line);
  const titles = columnTitles(first, above);
  return titles ? [titles, ...lines.map(({ text }) => text)] : null;
}

/** Figures in one unit are told apart only by their columns, so without a title for each this gives null. */
function withHeader(lines: Line[], header: string[], firstFigure: number): string[] | null {
  const quoted = [...header, ...lines.map(({ text }) => text)];
  const unitsOf = (row: string) => figuresIn(row).map((cell) => cell.replace(/\P{L}/gu, ''));
  const needsTitles = (row: string) =>
    new Set(unitsOf(row)).size < unitsOf(row).length || cellsOf(row).some((cell) => /^[-–—]$/.test(cell));
  if (!lines.some(({ text }) => needsTitles(text))) return quoted;
  const [titles = '', ...body] = quoted.filter(isRow);
  const isUnderTitles = (row: string) => cellsOf(row).length === cellsOf(titles).length && figuresIn(row).length > 0;
  if (figuresIn(titles).length === 0 && body.every(isUnderTitles)) return quoted;
  const titled = withColumnTitles(lines.slice(firstFigure));
  return titled && [...quoted.filter((text) => !isRow(text)), ...titled];
}

const isQuotable = (text: string, patterns: (RegExp | undefined)[], { other }: FactRule) =>
  text.length <= LONGEST_QUOTE &&
  /^(?:• |\d+\. )?\p{Lu}/u.test(text) &&
  !isRow(text) &&
  patterns.every((pattern) => pattern?.test(text)) &&
  !other.test(text);

function tablesIn(section: Section, rule: FactRule): TableExcerpt[] {
  const { figure, label, other } = rule;
  const texts = section.lines.map(({ text }) => text);
  const [heading = '', parent = ''] = [...section.path].reverse();
  const isHeaded = label.test(heading) || (label.test(parent) && /^(?:capacit|specif|material)/i.test(heading));
  const excerpts: TableExcerpt[] = [];

  for (let start = 0; start < texts.length; start++) {
    const text = texts[start] ?? '';
    const opensTable = isHeaded && isRow(text) && !isRow(texts[start - 1] ?? '');
    if (!isTabular(text) || !(opensTable || label.test(figure.test(text) ? (cellsOf(text)[0] ?? '') : text))) continue;
    const namesUnit = [text, opensTable ? heading : ''].some((title) => figure.test(title.replace(/\d/g, '')));
    const hasFigure = (row: string) => (namesUnit ? / · \d/.test(row) : figure.test(row));
    // A row with a long cell is read as its label and then paragraphs.
    const next = texts[start + 1] ?? '';
    const leadsProse =
      !isRow(text) && VARIANT.test(text) && !other.test(text) && isQuotable(next, [figure, rule.sentence], rule);
    const end = leadsProse && !isTabular(next) ? start + 2 : endOfFigures(texts, start, rule, hasFigure);
    if (end === start) continue;

    const rows = texts.slice(start, end);
    const header = headerOf(texts, start, Math.max(...rows.map((row) => cellsOf(row).length)));
    const quoted = withHeader(section.lines.slice(start, end), header, rows.findIndex(hasFigure));
    const footnotes = texts.slice(end, end + MAX_LINES).filter((note) => {
      const mark = FOOTNOTE_MARK.exec(note)?.[0];
      return mark && quoted?.some((row) => row.includes(mark));
    });
    excerpts.push({
      page: section.lines[start]?.page ?? 1,
      section: titleFor(section, rule),
      lines: [...(quoted ?? []), ...new Set(footnotes)],
      figures: rows.filter(hasFigure).length,
      isDoubtful:
        !quoted ||
        section.lines.slice(start, end).some((line) => line.isDoubtful) ||
        hasMergedCell(rows, texts[end] ?? '', rule) ||
        isAmbiguous(rows, texts[start - 1] ?? '', rule),
    });
    start = end - 1;
  }
  return excerpts;
}

/** A manual may give a figure in several places. This takes the fullest one that was read without doubt, whole. */
function fullestTables(excerpts: TableExcerpt[]): Excerpt[] {
  const places: TableExcerpt[][] = [];
  for (const excerpt of excerpts) {
    const last = places.at(-1);
    if (last && excerpt.page - (last.at(-1)?.page ?? 0) <= PAGES_BETWEEN_VARIANTS) last.push(excerpt);
    else places.push([excerpt]);
  }
  const figures = (place: TableExcerpt[]) => place.reduce((sum, excerpt) => sum + excerpt.figures, 0);
  const fullest = places.reduce((best, place) => (figures(place) >= figures(best) ? place : best), []);
  // A shorter table elsewhere may lack some of the variants, so it doesn't stand in for a doubtful one.
  return fullest.some((excerpt) => excerpt.isDoubtful)
    ? []
    : fullest.map(({ page, section, lines }) => ({ page, section, lines }));
}

function sentencesWith(patterns: RegExp[], sections: Section[], rule: FactRule): Excerpt[] {
  return sections.flatMap((section) =>
    section.lines
      .filter(({ text }) => isQuotable(text, patterns, rule))
      .map(({ text, page }) => ({ page, section: titleFor(section, rule), lines: [text] })),
  );
}

/** Keeps the shortest of the sentences that give the same figures for the same variant. */
function distinct(sentences: Excerpt[]): Excerpt[] {
  const keyOf = ({ lines, section }: Excerpt) =>
    `${lines
      .join()
      .match(/\d{2,}(?!\. \p{Lu})/gu)
      ?.join()} ${VARIANT.test(section ?? '') ? section : ''}`;
  const longestFirst = [...sentences].sort((one, other) => other.lines.join().length - one.lines.join().length);
  const kept = new Set(new Map(longestFirst.map((sentence) => [keyOf(sentence), sentence])).values());
  return sentences.filter((sentence) => kept.has(sentence));
}

function excerptsFor(rule: FactRule, sections: Section[]): Excerpt[] {
  const tables = sections.flatMap((section) => tablesIn(section, rule));
  if (tables.length > 0) return fullestTables(tables);
  const sentences = rule.sentence ? distinct(sentencesWith([rule.figure, rule.sentence], sections, rule)) : [];
  if (sentences.length > 0) return sentences.length <= MAX_SENTENCES ? sentences : [];
  const onSubject = sections.filter(({ path }) => rule.label.test(path.at(-1) ?? ''));
  return rule.referral ? sentencesWith(rule.referral, onSubject, rule).slice(0, 1) : [];
}

/** The headings and lines of the pages that are quoted. */
function linesAround(excerpts: Excerpt[], sections: Section[]): string[] {
  const pages = new Set(excerpts.map(({ page }) => page));
  return sections
    .flatMap(({ path, page, lines }) => [{ page, text: path.at(-1) ?? '' }, ...lines])
    .filter(({ page, text }) => pages.has(page) && !RELATIVE.test(text))
    .map(({ text }) => text);
}

/** What says when a section applies: its headings, and a condition that its text opens with. */
const scopeOf = ({ path, lines }: Section) => [...path, OPENING_CONDITION.exec(lines[0]?.text ?? '')?.[0] ?? ''];

/** Quotes the manual's lines on each everyday figure. It never picks or computes a value, and in doubt gives none. */
export function findQuickFacts(text: ManualText, layoutOf: LayoutOf): QuickFact[] {
  const all = toSections(text, layoutOf).filter(({ path }) => !GLOSSARY.test(path.at(-1) ?? ''));
  return FACT_KINDS.flatMap((kind) => {
    const rule = FACT_RULES[kind];
    const isElsewhere = (title: string) => rule.other.test(title) && !/,|\band\b(?!.*\bweight)|&/i.test(title);
    const sections = all.filter(
      (section) =>
        !section.path.slice(-2).some(isElsewhere) && !scopeOf(section).some((scope) => isSpecialSituation(scope, kind)),
    );
    const excerpts = withoutRepeats(excerptsFor(rule, sections));
    const isWhole =
      areToldApart(excerpts, rule) &&
      hasEveryFigure(excerpts, linesAround(excerpts, sections), rule) &&
      hasEveryVariant(excerpts, text.pages, rule);
    return isWhole ? excerpts.map((excerpt) => ({ kind, ...excerpt })) : [];
  });
}
