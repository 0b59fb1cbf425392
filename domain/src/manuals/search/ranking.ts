import { figureTerm } from '../amounts';
import { pointerLength } from './build-index';
import { findMatches, type Match, type Matches, type OpenIndex } from './matches';
import { lowerBound } from './postings';
import type { Query } from './query';

/** What each kind of evidence adds to a passage's score. Each is measured from 0 to about 1. */
export const SIGNALS = {
  /** BM25F of the passage, with its heading and those above it. */
  text: 1,
  /** BM25 of its whole page. */
  page: 0.5,
  /** How nearly its heading is the question. */
  heading: 0.5,
  /** How much of the question its heading and those above it have between them. */
  path: 0.2,
  /** How much of the question stands within a few words. */
  proximity: 0.3,
  /** How nearly a contents or index entry for its page is the question. */
  pointer: 0.2,
  /** How much of the question stands near a figure of the kind asked for. */
  figure: 0.6,
};

export const TUNING = {
  k: 1.2,
  b: 0.5,
  heading: 3,
  ancestor: 1.2,
  window: 8,
  figureWindow: 20,
  floor: 4,
  phrase: 1.2,
  idf: 1,
  bodyOnly: 0.7,
  repeat: 0.9,
};
const STRONG_MATCH = 0.7;
/** How many of each manual's passages get the costlier signals. */
const SHORTLIST = 60;

export interface RankedPassage {
  /** Which of the indexes it is in. */
  manual: number;
  passage: number;
  page: number;
  score: number;
  /** The share of the question that it has, with its headings. */
  coverage: number;
  matches: Match[];
  signals?: Record<string, number>;
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** Each typed word's share of the question, by its emphasis and by how few passages have it in any wording. */
function shareOfEachWord({ emphasis, phrases }: Query, indexes: OpenIndex[], found: Matches[]): number[] {
  const passageCount = sum(indexes.map(({ passages }) => passages.page.length));
  const counts = emphasis.map(() => 0);
  const isInTitle = emphasis.map(() => false);
  const lastCounted: unknown[] = [];
  found.forEach(({ passages, pointers }, manual) => {
    const { start = [], headingLength = [] } = indexes[manual]?.passages ?? {};
    passages.forEach((matches, passage) => {
      const bodyStart = (start[passage] ?? 0) + (headingLength[passage] ?? 0);
      for (const { wording, weight, from } of matches) {
        if (weight < STRONG_MATCH) continue;
        for (const word of wording.covers) {
          if (from < bodyStart) isInTitle[word] = true;
          if (lastCounted[word] !== matches) counts[word] = (counts[word] ?? 0) + 1;
          lastCounted[word] = matches;
        }
      }
    });
    pointers.forEach((matches) =>
      matches.forEach(({ wording }) => wording.covers.forEach((word) => (isInTitle[word] = true))),
    );
  });

  const weights = emphasis.map((own, word) => {
    const inPhrases = phrases.filter((phrase) => phrase.includes(word)).map(({ length }) => length);
    const weight = inPhrases.length > 0 ? TUNING.phrase / Math.max(...inPhrases) ** 0.7 : own;
    const rarity = Math.log(1 + passageCount / ((counts[word] ?? 0) + TUNING.floor * indexes.length)) ** TUNING.idf;
    // A word that no heading or index entry has is unlikely to be the subject.
    return weight * rarity * (isInTitle[word] ? 1 : TUNING.bodyOnly);
  });
  return weights.map((weight) => weight / (sum(weights) || 1));
}

function createScorer(index: OpenIndex, found: Matches, shares: number[], figures: number[]) {
  const { start, headingLength, parent, page: pageOf } = index.passages;
  const startOf = (passage: number) => start[passage] ?? 0;
  const averagePassage = startOf(pageOf.length) / pageOf.length;
  const averagePage = startOf(pageOf.length) / (pageOf.at(-1) ?? 1);
  const none = shares.map(() => 0);
  const weigh = (values: number[]) => values.reduce((total, value, word) => total + value * (shares[word] ?? 0), 0);

  /** For each typed word, the weight of its best match. */
  function bestOf(matches: Match[]): number[] {
    const best = [...none];
    for (const { wording, weight } of matches)
      for (const word of wording.covers) best[word] = Math.max(best[word] ?? 0, weight);
    return best;
  }

  /** Many weak matches never add up to more than the best of them is worth. */
  function bm25(matches: Match[], relativeLength: number, titled = none, above = none): number {
    const counts = [...none];
    for (const { wording, weight } of matches)
      for (const word of wording.covers) counts[word] = (counts[word] ?? 0) + weight ** 3;
    const norm = 1 - TUNING.b + TUNING.b * relativeLength;
    return weigh(
      bestOf(matches).map((own, word) => {
        const best = Math.max(own, above[word] ?? 0);
        const count =
          (counts[word] ?? 0) / norm +
          TUNING.heading * (titled[word] ?? 0) ** 3 +
          TUNING.ancestor * (above[word] ?? 0) ** 3;
        return best === 0 ? 0 : (best * count) / (count + TUNING.k * best ** 3);
      }),
    );
  }

  /** Short titles win: "Towing" is more about towing than "Tire pressure when towing" is. */
  function titleFit(matches: Match[], length: number): number {
    const matched = new Map<number, number>();
    for (const { from, to, weight } of matches)
      for (let position = from; position <= to; position++)
        matched.set(position, Math.max(matched.get(position) ?? 0, Math.min(1, weight)));
    return matches.length === 0
      ? 0
      : weigh(bestOf(matches)) * Math.sqrt(Math.min(1, sum([...matched.values()]) / length));
  }

  const inHeading = (passage: number) =>
    (found.passages.get(passage) ?? []).filter(({ from }) => from < startOf(passage) + (headingLength[passage] ?? 0));

  const paths = new Map([[-1, none]]);
  /** For each typed word, its best match in a passage's heading or, counting less with each step, one above it. */
  function pathOf(passage: number): number[] {
    let path = paths.get(passage);
    if (!path) {
      const above = pathOf(parent[passage] ?? -1);
      path = bestOf(inHeading(passage)).map((own, word) => Math.max(own, 0.85 * (above[word] ?? 0)));
      paths.set(passage, path);
    }
    return path;
  }

  const pointerFits = new Map<number, number>();
  found.pointers.forEach((matches, pointer) => {
    const page = index.pointers.page[pointer] ?? 0;
    pointerFits.set(page, Math.max(pointerFits.get(page) ?? 0, titleFit(matches, pointerLength(index, pointer))));
  });

  function pageScore(page: number): number {
    const [first, end] = [lowerBound(pageOf, page), lowerBound(pageOf, page + 1)];
    const matches = pageOf.slice(first, end).flatMap((_, at) => found.passages.get(first + at) ?? []);
    return bm25(matches, (startOf(end) - startOf(first)) / averagePage);
  }

  const text = (passage: number, matches: Match[]) =>
    bm25(
      matches,
      (startOf(passage + 1) - startOf(passage)) / averagePassage,
      bestOf(inHeading(passage)),
      pathOf(parent[passage] ?? -1),
    );

  function rank(passage: number, matches: Match[]) {
    const page = pageOf[passage] ?? 0;
    const path = pathOf(passage);
    const withPath = (some: Match[]) => bestOf(some).map((best, word) => Math.max(best, path[word] ?? 0));
    const between = (from: number, to: number) => matches.filter((match) => match.to >= from && match.from <= to);
    const highest = (numbers: number[]) => numbers.reduce((most, number) => Math.max(most, number), 0);
    const ownFigures = figures.slice(lowerBound(figures, startOf(passage)), lowerBound(figures, startOf(passage + 1)));
    const signals: typeof SIGNALS = {
      text: text(passage, matches),
      page: pageScore(page),
      heading: titleFit(inHeading(passage), headingLength[passage] ?? 0),
      path: weigh(path),
      proximity: highest(matches.map(({ from }) => weigh(bestOf(between(from, from + TUNING.window))))),
      pointer: pointerFits.get(page) ?? 0,
      figure: highest(ownFigures.map((at) => weigh(withPath(between(at - TUNING.figureWindow, at + TUNING.window))))),
    };
    const score = sum(Object.entries(SIGNALS).map(([name, weight]) => weight * signals[name as keyof typeof SIGNALS]));
    return { passage, page, matches, score, signals, coverage: weigh(withPath(matches).map(Math.sign)) };
  }

  return { text, rank };
}

/** The best passage of each page that answers the question, best first. */
export function rankPassages(query: Query, indexes: OpenIndex[]): { ranked: RankedPassage[]; shares: number[] } {
  const found = indexes.map((index) => findMatches(index, query.wordings));
  const shares = shareOfEachWord(query, indexes, found);
  const byScore = (one: { score: number }, other: { score: number }) => other.score - one.score;

  const ranked = indexes.flatMap((index, manual) => {
    const matches = found[manual];
    if (!matches) return [];
    const scorer = createScorer(
      index,
      matches,
      shares,
      query.figure ? index.positionsOf(figureTerm(query.figure)) : [],
    );
    const passages = [...matches.passages]
      .map(([passage, own]) => ({ passage, own, score: scorer.text(passage, own) }))
      .sort((one, other) => byScore(one, other) || one.passage - other.passage)
      .slice(0, SHORTLIST)
      .map(({ passage, own }) => ({ manual, ...scorer.rank(passage, own) }))
      .sort(byScore);

    const [pages, sections] = [new Set<number>(), new Set<number>()];
    return passages.flatMap((each) => {
      if (pages.has(each.page)) return [];
      const section = index.passages.headingLength[each.passage]
        ? each.passage
        : (index.passages.parent[each.passage] ?? -1);
      const score = each.score * (section >= 0 && sections.has(section) ? TUNING.repeat : 1);
      pages.add(each.page);
      sections.add(section);
      return { ...each, score };
    });
  });
  return { ranked: ranked.sort(byScore), shares };
}
