import type { IndexedPage } from './pages';
import type { Wanted } from './query';
import type { Vocabulary } from './vocabulary';

/** What one page has of the typed words. */
export interface Finding {
  page: IndexedPage;
  bm25: number;
  /** How well it answers each typed word, from 0 to 1. Fillers stay 0. */
  weights: number[];
  /** Its longest stretch of typed words in their typed order, and where in the sequence that starts. */
  runLength: number;
  runStart: number;
}

/** BM25+, with the usual saturation, weight of a page's length, and floor. */
const [K, B, DELTA] = [1.2, 0.7, 0.5];

/** Follows the typed words both ways from one of them, which stands at `position`. */
function noteRun(finding: Finding, sequence: readonly string[], position: number, wanted: Wanted[], typed: number) {
  const offset = position - typed;
  let first = typed;
  while (first > 0 && wanted[first - 1]?.stems.has(sequence[offset + first - 1] ?? '')) first--;
  let length = 0;
  for (let at = first; at < wanted.length; at++) {
    const weight = wanted[at]?.stems.get(sequence[offset + at] ?? '');
    if (!weight) break;
    length += weight;
  }
  if (length <= finding.runLength) return;
  finding.runLength = length;
  finding.runStart = offset + first;
}

/** Visits only the places where a word that matters stands, so its time doesn't grow with the rest of the text. */
export function findWords(wanted: Wanted[], { sequence, positionsOf }: Vocabulary, pages: IndexedPage[]): Finding[] {
  const findings = new Map<IndexedPage, Finding>();
  const averageLength = sequence.length / pages.length;

  function startFinding(page: IndexedPage): Finding {
    const finding = { page, bm25: 0, weights: wanted.map(() => 0), runLength: 0, runStart: page.from };
    findings.set(page, finding);
    return finding;
  }

  function findStem(stem: string, weight: number, typed: number): void {
    const positions = positionsOf(stem);
    const counts = new Map<Finding, number>();
    let next = 0;
    let position = positions[0] ?? Infinity;
    for (const page of pages) {
      if (position >= page.to) continue;
      const finding = findings.get(page) ?? startFinding(page);
      const first = next;
      for (; position < page.to; position = positions[++next] ?? Infinity) {
        if (finding.runLength < wanted.length - 1 + weight) noteRun(finding, sequence, position, wanted, typed);
      }
      counts.set(finding, next - first);
    }
    const rarity = Math.log(1 + (pages.length - counts.size + 0.5) / (counts.size + 0.5));
    counts.forEach((count, finding) => {
      const length = (finding.page.to - finding.page.from) / averageLength;
      finding.bm25 += weight * rarity * (DELTA + (count * (K + 1)) / (count + K * (1 - B + B * length)));
      finding.weights[typed] = Math.max(weight, finding.weights[typed] ?? 0);
    });
  }

  wanted.forEach(
    ({ filler, stems }, typed) => filler || stems.forEach((weight, stem) => findStem(stem, weight, typed)),
  );
  return [...findings.values()];
}
