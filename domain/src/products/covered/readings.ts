import { CONDITION } from './clauses';
import { type Concept, conceptsOf, REPAIRED, REPLACED, thingsIn } from './concepts';
import { endsInPart, headingThings, isFitting, isGeneric, isLimit, isSystem, isVague } from './parts';

/** Where some words start and end in a term. */
export type Span = [start: number, end: number];

interface Item {
  concepts: Concept[];
  things: Concept[];
  span: Span;
}

/** One thing that a clause names. */
export interface Reading extends Item {
  /**
   * `named` beyond doubt; `likely`, unless it shares a word with its neighbors in a list; a `heading` over named
   * parts; or only `mentioned`.
   */
  role: 'named' | 'likely' | 'heading' | 'mentioned';
  /** What it is listed under, within the term. */
  under: Concept[];
}

interface ListItem extends Item {
  plural: boolean;
  /** It follows "and" or "or". */
  joined: boolean;
  /** It may govern the items after it, as "seals of the alternator" and "front calipers" may. */
  governs: boolean;
}

const HEADING = /:|\s[-–]\s|—/;
const EXAMPLES = /\b(?:such as|including(?:,? but not limited to)?|includes|like)\b/i;
const PLURAL = /(?<!s|\b(?:ab|ga|gp|tpm))s\W*$/i;
const SEPARATOR = /([,;]|(?:\b(?:and\/or|and|or)\b|&|\/(?=\p{L}{3}))(?!\s*(?:pinion|replace)))/iu;

function itemAt(text: string, start: number, concepts = conceptsOf(text)): Item {
  const span: Span = [
    start + text.search(/\S|$/),
    start +
      text
        .trimEnd()
        .replace(/[.,:]$/, '')
        .trimEnd().length,
  ];
  return { concepts, things: thingsIn(concepts), span };
}

function itemsOf(list: string, start: number): ListItem[] {
  const items: ListItem[] = [];
  let joined = false;
  let at = start;
  list.split(SEPARATOR).forEach((piece, index) => {
    const item = index % 2 === 0 ? itemAt(piece, at) : null;
    at += piece.length;
    if (!item) joined ||= !',;'.includes(piece);
    if (!item || item.concepts.length === 0) return;
    const opensWithLimit = items.length === 0 && item.things.length > 1 && isLimit(item.things[0]);
    items.push({ ...item, joined, plural: PLURAL.test(piece), governs: opensWithLimit || / (?:of|to) /i.test(piece) });
    joined = false;
  });
  return items;
}

/** Whether `item` may be short for itself with the last word of `lender`, as in "radiator and heater hoses". */
function mayShareEnd(item: ListItem, lender: ListItem): boolean {
  const end = lender.things.at(-1);
  if (lender.things.length < 2 || item.things.at(-1) === end || item.plural) return false;
  if (!lender.joined) return lender.plural && !endsInPart(item.things);
  if (!endsInPart(item.things) || !endsInPart(lender.things)) return true;
  return isFitting(end) && (lender.plural || item.things.length === 1);
}

/** For each item, the later one whose end it may share. Sharing runs back from an "and" until an item stands alone. */
function lendersOf(items: ListItem[]): Map<ListItem, ListItem> {
  const lenders = new Map<ListItem, ListItem>();
  let lender: ListItem | undefined;
  for (const [at, item] of [...items.entries()].reverse()) {
    const endsOwnRun = item.joined && !items[at + 1]?.joined;
    // Three things or more would share a part's name in the plural.
    const tooFar = lender && lender !== items[at + 1] && !lender.plural && endsInPart(lender.things);
    if (lender && !endsOwnRun && !(tooFar && !isSystem(item.things)) && mayShareEnd(item, lender))
      lenders.set(item, lender);
    else lender = undefined;
    if ((item.joined || at === items.length - 1) && item.things.length > 1) lender = item;
  }
  return lenders;
}

/**
 * Words in a list may be shared: "engine and transmission mounts" names no engine, and "brake lines and hoses" no
 * radiator hose. An item that could be borrowing is named beyond doubt only with the words that it would borrow.
 */
function listReadings(list: string, start: number, under: Concept[]): Reading[] {
  const items = itemsOf(list, start);
  const lenders = lendersOf(items);
  const isWork = (concept: Concept) => concept === REPAIRED || concept === REPLACED;
  const work = items.flatMap(({ concepts }) => concepts.filter(isWork));

  return items.flatMap((item, at) => {
    const reading = (role: Reading['role'], before: Concept[] = [], after: Concept[] = []): Reading => {
      const concepts = [
        ...new Set([...before, ...item.concepts, ...after, ...(item.concepts.some(isWork) ? [] : work)]),
      ];
      return { concepts, things: thingsIn(concepts), span: item.span, role, under };
    };
    const sure = items.slice(0, at).some(({ governs }) => governs) ? 'likely' : 'named';
    const lender = lenders.get(item);
    if (lender) {
      const role = lender.plural && !endsInPart(item.things) ? sure : 'likely';
      const ends = [lender.things.slice(1), lender.things.slice(-1)];
      const span: Span = [item.span[0], lender.span[1]];
      return [reading(item.things.length > 1 || !items[at + 1]?.joined ? 'likely' : 'mentioned')].concat(
        ends.map((end) => ({ ...reading(role, [], end), span })),
      );
    }
    const owner =
      isVague(item.things) &&
      items
        .slice(0, at)
        .reverse()
        .find(({ things }) => !isVague(things));
    if (!owner) return [reading(sure)];
    const alone = reading(item.joined && item.things.every(isGeneric) ? 'mentioned' : 'likely');
    const shared = owner.things.length > 1 ? owner.things.slice(0, -1) : owner.things;
    const role = item.joined && owner === items[at - 1] ? sure : 'likely';
    return [alone, { ...reading(role, shared), span: [owner.span[0], item.span[1]] }];
  });
}

/** "Engine: all parts, including pistons and rings" is a heading, a subject and its examples. */
function subjectReadings(text: string, examples: RegExpExecArray | null): Reading[] {
  const mark = HEADING.exec(text);
  const hasHeading = mark && /\w/.test(text.slice(mark.index)) && mark.index < (examples?.index ?? Infinity);
  const start = hasHeading ? mark.index + mark[0].length : 0;
  const title = text.slice(0, hasHeading ? mark.index : 0);
  const heading = { ...itemAt(title, 0), things: headingThings(title) };
  const subjects = listReadings(text.slice(start, examples?.index), start, heading.things);
  const from = examples ? examples.index + examples[0].length : text.length;
  const under = headingThings(text.slice(0, examples?.index ?? 0));
  return [{ ...heading, role: 'heading', under: [] }, ...subjects, ...listReadings(text.slice(from), from, under)];
}

/** The things that a clause names, and whether it goes on to set a condition for them. */
export function readClause(text: string, concepts: Concept[]): { readings: Reading[]; conditional: boolean } {
  const isOneName = ![HEADING, EXAMPLES, SEPARATOR, CONDITION].some((mark) => mark.test(text));
  if (isOneName) return { readings: [{ ...itemAt(text, 0, concepts), role: 'named', under: [] }], conditional: false };

  const examples = EXAMPLES.exec(text);
  const plain = text.replace(EXAMPLES, (words) => ','.padEnd(words.length));
  const condition = CONDITION.exec(plain);
  const end = condition?.index ?? text.length;
  const readings = subjectReadings(plain.slice(0, end), examples && examples.index < end ? examples : null);
  if (condition) {
    const from = end + condition[0].length;
    const circumstances = itemsOf(plain.slice(from), from);
    readings.push(...circumstances.map((item): Reading => ({ ...item, role: 'mentioned', under: [] })));
  }
  return { readings: readings.filter(({ things }) => things.length > 0), conditional: condition !== null };
}
