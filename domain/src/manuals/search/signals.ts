import { figureTerm } from '../amounts';
import { pointerLength, STEP_TERM } from './build-index';
import { type Match, type Matches, type OpenIndex, positionWithin } from './matches';
import { lowerBound } from './postings';
import type { Query } from './query';
import { SECTION_KINDS, unaskedQualifiers } from './section-kinds';

/** BM25's usual saturation, and a mild weight for length. */
const [K, B] = [1.2, 0.5];
/** How many mentions a word is worth in the passage's heading, and in one above it. */
const [HEADING_COUNT, ANCESTOR_COUNT] = [3, 1.2];
const ANCESTOR_DECAY = 0.85;
/** These saturate slowly, so that a stretch of text that keeps to the subject beats one that mentions it. */
const [TOPIC_NORM, PAGE_NORM] = [4, 3];
// In words.
const TOPIC_LENGTH = 500;
const NEAR = 8;
const NEAR_FIGURE = 20;
const MAX_WINDOWS = 200;

const cube = (number: number) => number * number * number;
const highest = (numbers: number[]) => numbers.reduce((most, number) => Math.max(most, number), 0);

/** Measures how well the passages of one manual answer a query. Each signal runs from 0 to about 1. */
export function createSignals(index: OpenIndex, found: Matches, query: Query, shares: number[]) {
  const { start, headingLength, parent, page: pageOf } = index.passages;
  const startOf = (passage: number) => start[passage] ?? 0;
  const bodyOf = (passage: number) => startOf(passage) + (headingLength[passage] ?? 0);
  const parentOf = (passage: number) => parent[passage] ?? -1;
  const matchesIn = (passage: number) => found.passages.get(passage) ?? [];
  const inHeading = (passage: number) => matchesIn(passage).filter(({ from }) => from < bodyOf(passage));
  const averagePassage = startOf(pageOf.length) / pageOf.length;
  const none = shares.map(() => 0);
  const weigh = (values: number[]) => values.reduce((total, value, word) => total + value * (shares[word] ?? 0), 0);

  /** For each typed word, the weight of its best match. */
  function bestOf(matches: Match[], floor = none): number[] {
    const best = [...floor];
    for (const { wording, weight } of matches)
      for (const word of wording.covers) best[word] = Math.max(best[word] ?? 0, weight);
    return best;
  }

  /** Weights are cubed and the result is capped, so that many weak matches never add up to one strong match. */
  function bm25(matches: Match[], norm: number, bodyStart = 0, above = none): number {
    let score = 0;
    for (let word = 0; word < shares.length; word++) {
      let best = above[word] ?? 0;
      let count = ANCESTOR_COUNT * cube(best);
      let titled = 0;
      for (let at = 0, match = matches[0]; match; match = matches[++at]) {
        if (!match.wording.covers.includes(word)) continue;
        best = Math.max(best, match.weight);
        count += cube(match.weight) / norm;
        if (match.from < bodyStart) titled = Math.max(titled, match.weight);
      }
      if (best > 0)
        score += ((shares[word] ?? 0) * best) / (1 + (K * cube(best)) / (count + HEADING_COUNT * cube(titled)));
    }
    return score;
  }
  const lengthNorm = (length: number, average: number) => 1 - B + (B * length) / average;

  /** Short titles win: "Towing" is more about towing than "Tire pressure when towing" is. */
  function titleFit(matches: Match[], length: number, above = none): number {
    if (matches.length === 0) return 0;
    const matched = new Map<number, number>();
    for (const { from, to, weight } of matches)
      for (let at = from; at <= to; at++) matched.set(at, Math.max(matched.get(at) ?? 0, weight));
    const precision = [...matched.values()].reduce((total, weight) => total + Math.min(1, weight) / length, 0);
    return weigh(bestOf(matches, above)) * Math.sqrt(Math.min(1, precision));
  }

  const paths = new Map([[-1, none]]);
  /** For each typed word, its best match in a passage's heading or, counting less with each step, one above it. */
  function pathOf(passage: number): number[] {
    const known = paths.get(passage);
    if (known) return known;
    const above = pathOf(parentOf(passage));
    const own = inHeading(passage);
    const path =
      above === none && own.length === 0
        ? none
        : bestOf(
            own,
            above.map((weight) => ANCESTOR_DECAY * weight),
          );
    paths.set(passage, path);
    return path;
  }

  const pointerFits = new Map<number, number>();
  found.pointers.forEach((matches, pointer) => {
    const page = index.pointers.page[pointer] ?? 0;
    pointerFits.set(page, Math.max(pointerFits.get(page) ?? 0, titleFit(matches, pointerLength(index, pointer))));
  });

  const figures = query.figure ? index.positionsOf(figureTerm(query.figure)) : [];
  const isAsked = (term: string) => query.wordings.some(({ terms }) => terms.includes(term));
  const wantedHeadings = query.kinds.flatMap(({ headings }) => headings);
  const unwantedHeadings = SECTION_KINDS.filter((kind) => !query.kinds.includes(kind))
    .flatMap(({ headings }) => headings)
    .filter((phrase) => !phrase.every(isAsked));
  const qualifiers = unaskedQualifiers(isAsked).map((term) => [term]);
  const headingHas = (passage: number, phrases: string[][]) =>
    phrases.some((phrase) =>
      phrase.every(
        (term) => positionWithin(index.positionsOf(term), startOf(passage), bodyOf(passage) - 1) !== undefined,
      ),
    );
  const pathHas = (passage: number, phrases: string[][]): boolean =>
    passage >= 0 && (headingHas(passage, phrases) || pathHas(parentOf(passage), phrases));
  const matchesFrom = (first: number, end: number) =>
    ([] as Match[]).concat(...pageOf.slice(first, end).map((_, at) => matchesIn(first + at)));

  /** The passage after the last that comes under this one. */
  function sectionEnd(passage: number): number {
    let end = passage + 1;
    while (parentOf(end) >= passage && startOf(end) - startOf(passage) < TOPIC_LENGTH) end++;
    return end;
  }

  const text = (passage: number) =>
    bm25(
      matchesIn(passage),
      lengthNorm(startOf(passage + 1) - startOf(passage), averagePassage),
      bodyOf(passage),
      pathOf(parentOf(passage)),
    );

  function all(passage: number) {
    const [matches, path, page] = [matchesIn(passage), pathOf(passage), pageOf[passage] ?? 0];
    const between = (from: number, to: number) => matches.filter((match) => match.to >= from && match.from <= to);
    const ownFigures = figures.slice(lowerBound(figures, startOf(passage)), lowerBound(figures, startOf(passage + 1)));
    const [pageStart, pageEnd, end] = [lowerBound(pageOf, page), lowerBound(pageOf, page + 1), sectionEnd(passage)];
    const coverage = weigh(bestOf(matches, path));
    const hasSteps = positionWithin(index.positionsOf(STEP_TERM), startOf(passage), startOf(end) - 1) !== undefined;
    const aheadEnd = lowerBound(start, startOf(passage) + TOPIC_LENGTH);
    const onPage = matchesFrom(pageStart, pageEnd);
    const wordings = [...new Set(onPage.map(({ wording }) => wording))];
    return {
      text: text(passage),
      /** The share of the question that it has, with its headings. */
      coverage,
      /** Its page, with the headings above: a chapter's later pages seldom repeat the chapter's subject. */
      page: bm25(onPage, PAGE_NORM, 0, pathOf(parentOf(passage))),
      /** How many different wordings of the question its page has. */
      variety: Math.log1p(new Set(wordings.map(({ terms }) => terms.join())).size) / 2,
      section: bm25(matchesFrom(passage, end), TOPIC_NORM),
      /** The text that follows, whatever its headings. */
      ahead: bm25(matchesFrom(passage, aheadEnd), TOPIC_NORM),
      heading: titleFit(inHeading(passage), headingLength[passage] ?? 0),
      /** The same, where the headings above may supply some of the words. */
      headingPath: titleFit(inHeading(passage), headingLength[passage] ?? 0, path),
      path: weigh(path),
      /** A section opens at its start, unless a later page of it answers better. */
      isStart: headingLength[passage] ? coverage : 0,
      proximity: highest(matches.slice(0, MAX_WINDOWS).map(({ from }) => weigh(bestOf(between(from, from + NEAR))))),
      /** The best contents or index entry that leads to its page. */
      pointer: pointerFits.get(page) ?? 0,
      /** The share of the question near a figure of the kind that it asks for. */
      figure: highest(
        ownFigures.slice(0, MAX_WINDOWS).map((at) => weigh(bestOf(between(at - NEAR_FIGURE, at + NEAR), path))),
      ),
      steps: hasSteps && !query.figure ? weigh(path) : 0,
      /** It is in a part of the manual that answers this sort of question, or another sort. */
      wantedKind: pathHas(passage, wantedHeadings) ? coverage : 0,
      unwantedKind: pathHas(passage, unwantedHeadings) ? coverage : 0,
      qualified: headingHas(passage, qualifiers) || headingHas(parentOf(passage), qualifiers) ? coverage : 0,
    };
  }

  return { text, all };
}

export type Signals = ReturnType<ReturnType<typeof createSignals>['all']>;
