import { hasClass, isMechanical, type Part } from '../../parts/catalog';
import { addTo } from '../../parts/names';
import type { Quote, Ruling } from '../table';
import { type Finding, hasParts, quoteOf } from './findings';
import { isMajorUnit, isSpread } from './meaning';

/** What one finding says of one part. */
interface Vote {
  finding: Finding;
  verdict: Ruling['verdict'];
  rank: number;
  condition?: Quote;
}

/** The more exact wording decides, and an exclusion wins a tie. */
const RANK = { guess: 0, yielding: 1, system: 2, class: 3, mentioned: 4, named: 5 };

const isNarrowedExclusion = (finding: Finding) =>
  finding.side === 'excluded' && hasParts(finding) && finding.causes.length > 0;

function votesOf(finding: Finding): [Part[], Omit<Vote, 'finding'>][] {
  const { side, parts, causes, precision, condition, conditional, yields, state } = finding;
  if (isNarrowedExclusion(finding)) {
    // "Exhaust modifications" stands for modifications of any kind.
    if (precision === 'system') return condition ? [] : [[causes, { verdict: 'excluded', rank: RANK.system }]];
    // "Heads, if overheated" is worth knowing of any head. "Burnt valves" says nothing of a broken one.
    return condition ? [[parts, { verdict: 'conditional', rank: RANK.yielding, condition }]] : [];
  }
  if (side === 'excluded' && conditional && precision === 'system' && isMajorUnit(parts)) return [];
  const verdict = conditional || (hasParts(finding) && causes.length > 0) ? 'conditional' : side;
  const ownCauses = hasParts(finding) || (side === 'covered' && state !== 'placed') ? [] : causes;
  const isByOwnName = causes.some(({ name }) => name.toLowerCase().startsWith(finding.words[0] ?? ' '));
  const causeRank = state !== 'placed' ? RANK.system : isByOwnName ? RANK.mentioned : RANK.class;
  // "Gaskets" of no one system don't outrank an exclusion of the exhaust.
  const rank = side === 'covered' && !conditional && isSpread(finding) ? RANK.system : RANK[precision];
  return [
    [parts, { verdict, rank: yields ? RANK.yielding : rank, condition }],
    [ownCauses, { verdict: side === 'excluded' ? side : verdict, rank: causeRank, condition }],
    [finding.mentioned, { verdict: 'unclear', rank: side === 'excluded' ? RANK.named : RANK.mentioned }],
    [finding.near, { verdict: 'unclear', rank: RANK.guess }],
  ];
}

function decide(part: Part, votes: Vote[], coversTheRest: boolean): Vote | undefined {
  const weight = ({ rank, verdict }: Vote) => rank + (verdict === 'conditional' ? 0.5 : 0);
  const best = (side: Finding['side'], ...verdicts: Vote['verdict'][]) =>
    votes
      .filter((vote) => vote.finding.side === side && verdicts.includes(vote.verdict))
      .reduce<Vote | undefined>((top, vote) => (top && weight(top) >= weight(vote) ? top : vote), undefined);
  const cover = best('covered', 'covered', 'conditional');
  const possibleCover = best('covered', 'unclear');
  const exclusion = best('excluded', 'excluded');
  const possibleExclusion = best('excluded', 'conditional', 'unclear');
  const despite = (vote: Vote, { finding }: Vote): Vote => {
    const end = finding.condition?.[0] === finding.path ? Math.max(finding.end, finding.condition[2]) : finding.end;
    return { ...vote, verdict: 'conditional', condition: [finding.path, finding.start, end] };
  };

  // Exclusions mention towing and rental in passing, as uses of the vehicle or as losses.
  if (cover && part.system === 'roadside') return cover;
  if (exclusion && exclusion.rank >= Math.max(cover?.rank ?? 0, possibleCover?.rank ?? 0)) {
    const isOtherName = cover?.rank === RANK.named && String(cover.finding.words) !== String(exclusion.finding.words);
    if (!isOtherName) return exclusion;
    // "Sunroof motor" is more exact than "sunroofs", and "windshield replacement" than "windshields".
    const excess = exclusion.finding.parts.length - cover.finding.parts.length;
    if (excess === 0 || excess === 1) return despite(cover, exclusion);
    return excess > 0 ? cover : exclusion;
  }
  if (cover)
    return possibleExclusion && possibleExclusion.rank >= cover.rank ? despite(cover, possibleExclusion) : cover;
  if (!coversTheRest || exclusion) return possibleCover;
  // What isn't mechanical has no cover to fall back on, whatever the exclusion's qualifier.
  const isSettled = possibleExclusion && possibleExclusion.rank > RANK.guess && !isMechanical(part);
  return isSettled && !hasClass(part, 'fluid') ? { ...possibleExclusion, verdict: 'excluded' } : possibleExclusion;
}

/** Settles each part. Rulings for one cause come first, then those for one position, then the rest. */
export function toRulings(findings: Finding[], coversTheRest: boolean): Ruling[] {
  const votesByPart = new Map<Part, Vote[]>();
  for (const finding of findings) {
    for (const [parts, vote] of votesOf(finding)) {
      for (const part of new Set(parts)) addTo(votesByPart, part, { ...vote, finding });
    }
  }

  const rulings = new Map<string, Ruling>();
  function record(part: Part, { verdict, finding, condition }: Vote, only: Pick<Ruling, 'position' | 'causes'> = {}) {
    const fields = { verdict, quote: quoteOf(finding), ...(condition && { condition }), ...only };
    const key = JSON.stringify(fields);
    const ruling = rulings.get(key) ?? { ...fields, parts: [] };
    rulings.set(key, ruling);
    ruling.parts.push(part.id);
  }

  const narrowed = new Set<string>();
  for (const finding of findings.filter(isNarrowedExclusion)) {
    const causes = [...new Set(finding.causes.map(({ id }) => id))];
    const vote = { finding, verdict: 'excluded', rank: RANK.named, condition: finding.condition } as const;
    for (const part of finding.parts) {
      const key = `${part.id} ${causes.join()}`;
      if (!narrowed.has(key)) record(part, vote, { causes });
      narrowed.add(key);
    }
  }
  const settle = (part: Part, votes: Vote[], position?: string) => {
    const applicable = votes.filter(({ finding }) => !finding.position || finding.position === position);
    return decide(part, applicable, coversTheRest);
  };
  for (const [part, votes] of votesByPart) {
    for (const position of new Set(votes.flatMap(({ finding }) => finding.position ?? []))) {
      const vote = settle(part, votes, position);
      if (vote && vote !== settle(part, votes)) record(part, vote, { position });
    }
  }
  for (const [part, votes] of votesByPart) {
    const vote = settle(part, votes);
    if (vote) record(part, vote);
  }
  return [...rulings.values()];
}
