import { findMentions, namedTokens } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import type { Side } from './meaning';
import type { Span } from './sentences';

const BE = String.raw`(?:is|are|will be|shall be)\s+(?:also\s+|specifically\s+|expressly\s+|only\s+)?`;
const PREPOSITION = 'with|for|on|in|as|if|when|where|after|to|by|during';

/** The words that give a sentence its structure. Where two start at one place, the first here counts. */
const MARKERS = {
  refuse: String.raw`(?:do|does|will|shall|wo)(?: not|n['’]t) (?:cover|pay(?: for)?|(?:apply|extend) to|provide (?:coverage|benefits) for)|no (?:coverage|cover|benefits?) (?:${BE})?(?:provided |given )?for|excludes|(?:exclusion|exception)s?(?=\s*:)`,
  deny: String.raw`(?:(?:is|are|will|shall)\s+)?(?:also |specifically )?(?:not|never)\s+(?:be\s+)?(?:covered|included|eligible|payable)|(?:is|are)n['’]t(?: covered| included)?|(?:is|are) not(?=\s*(?:$|[,;]))|(?:is|are) not (?:considered |deemed )?(?:to be )?(?:an? )?(?:mechanical )?(?:breakdown|failure)s?|(?:is|are|falls?) outside(?= th\w+ (?:cover|warranty|contract|plan))|(?:${BE})?excluded|${BE}(?:your|the \w+['’]s) responsibility|non-?covered(?=[\w ]{0,12}:)`,
  affirm: String.raw`(?:${BE}(?:covered|included)(?!\s+(?:elsewhere|separately|(?:by|under) (?!this|us\b)))|covered(?=\s+(?:only|if|when|are|is)\b|\s*:))(?:\s+(?:are|is)\b)?`,
  including: String.raw`(?:which )?includ(?:ing|es?)|incl\b\.?|inclusive of|such as|for example|examples? of|e\.g\b\.?|i\.e\b\.?|compris(?:ing|es)(?: of)?|consist(?:ing|s) of|(?:${BE})?limited to(?!\s+(?:[$£€\d]|one|two|a max))|covers(?=\s+(?:the|all)\b)|(?:we |will )+(?:cover|pay for)|pays for|(?:is|are)(?: as follows)?(?=\s*:)`,
  condition: String.raw`(?:but )?only (?:${PREPOSITION})|except (?:as|if|when|where|in|on|during)|if|when(?:ever)?|where|unless|provid(?:ed|ing)|[as][so] long as|subject to|in (?:conjunction|connection) with|as part of|as (?:required|needed|necessary)|(?:required|needed|necessary) (?:to|for|in|with|as)|during|while|until|after(?![ -]?market)|up to|limited to|max(?:imum)?|(?:no )?(?:larger|longer|more|less|older|greater) than|in the event|(?:on|for) (?:vehicles|cars|models)(?= (?:over|under|above|below|exceeding))|with (?:an?|the) covered|for (?:an? )?covered (?:repair|breakdown)s?|without|not (?:specifically |otherwise )?(?:listed|named|mentioned|specified)`,
  except: String.raw`except(?:ing| for)?|excluding|excl\b\.?|but (?:not|no|excluding)|other than|with the exception of|apart from|save for|not including|do(?:es)? not include|(?<=(?:^|[,;])\s*)not?(?= )`,
  cause: String.raw`caused|due to|result(?:s|ing)? (?:of|from)|as a result|arising|because of|attributable to|damaged (?:by|due|from|with|in|as|through)|failure to|from|by|against`,
  remark: String.raw`that|which|is|are|was|were|will|shall|must|may|cannot|has|have|do|does|requires?|see`,
  within: String.raw`(?:(?:contained|located|housed|included|found) )?(?:within|inside(?: of)?(?= the))|(?:contained|located|housed) in|internal to`,
  preposition: String.raw`(?<!-|along |together )(?:in|of|for|on|to|with|at|under)(?!-)`,
};

const PUNCTUATION = { semicolon: String.raw`;|\b(?:and|plus)\s*:`, colon: String.raw`:(?!\d)|\s[-–]\s|—`, comma: ',' };

export type Link = keyof typeof MARKERS | keyof typeof PUNCTUATION | 'start';

const LINKS = [...Object.keys(MARKERS), ...Object.keys(PUNCTUATION)] as Link[];
const MARKER = new RegExp(
  [
    ...Object.values(MARKERS).map((words) => String.raw`\b(${words})(?![\w'’])(?:\s*:)?`),
    ...Object.values(PUNCTUATION).map((mark) => `(${mark})`),
  ].join('|'),
  'gi',
);

/** How many characters after its marker a qualifier's "not" may stand. */
const NEGATION_REACH = 20;

/** A marker and the text up to the next one. */
export interface Run extends Span {
  link: Link;
  /** Where the marker ends. */
  textStart: number;
  side: Side;
}

/** A qualifier runs on through other markers, and the parts that it mentions are not its subject. */
export const isQualifier = ({ link }: Pick<Run, 'link'>): boolean => ['condition', 'cause', 'remark'].includes(link);

function namesIn(text: string, { start, end }: Span) {
  return findMentions(tokenize(text.slice(start, end), start)).map((mention) => {
    const tokens = namedTokens(mention);
    const isPart = mention.entry.kind !== 'cause';
    return { start: tokens[0]?.start ?? start, end: tokens.at(-1)?.end ?? end, isPart, words: mention.words };
  });
}

function splitRuns(text: string, sentence: Span, side: Side) {
  const names = namesIn(text, sentence);
  const parts = names.filter(({ isPart }) => isPart);
  const hasPartBefore = (at: number) => (parts[0]?.start ?? at) < at;
  const markers = [...text.slice(sentence.start, sentence.end).matchAll(MARKER)]
    .map((match) => {
      const start = sentence.start + match.index;
      const link = LINKS[match.slice(1).findIndex((group) => group !== undefined)] ?? 'start';
      return { link, start, textStart: start + match[0].length, end: sentence.end, side };
    })
    .filter(({ start }) => !names.some((name) => name.start <= start && start < name.end));

  /** Whether the list goes on after a comma in a qualifier: "housing if damaged by a gear failure, axle shafts". */
  function resumes(qualifier: Run, comma: Run, next = sentence.end): boolean {
    const endsAt = (at: number, { end }: Span) => end <= at && text.slice(end, at).trim() === '';
    const continuesList = parts.some((name) => endsAt(comma.start, name) && !name.words.includes('internal'));
    const item = text.slice(comma.textStart, next);
    const isName = parts.some(({ start }) => start > comma.start && start < next) && !/^\s*or\b/i.test(item);
    const words = text.slice(qualifier.start, Math.min(comma.start, qualifier.textStart + NEGATION_REACH));
    // "We are not liable for the turbo, water pump or injectors" lists no cover.
    const opensList = /^(unless|except)/i.test(words) || (side === 'covered' && !/(not|\bno|never)\b/i.test(words));
    return isName && (hasPartBefore(qualifier.start) ? !continuesList : opensList);
  }

  function endsQualifier(qualifier: Run, marker: Run, at: number): boolean {
    if (marker.link === 'comma') return resumes(qualifier, marker, markers[at + 1]?.start);
    if (marker.link === 'affirm' || marker.link === 'deny') return qualifier.link !== 'condition';
    if (marker.link === 'except') return hasPartBefore(qualifier.start);
    return ['semicolon', 'colon', 'including', 'refuse'].includes(marker.link);
  }

  let open: Run = { link: 'start', start: sentence.start, textStart: sentence.start, end: sentence.end, side };
  const runs = [open];
  /** The last run that no preposition opened. */
  let lead = open;
  // "Batteries except those listed under Hybrid, bulbs" goes on excluding after the comma.
  const endsException = () =>
    side === 'excluded' && open !== lead && lead.link === 'except' && hasPartBefore(lead.start);
  markers.forEach((marker, at) => {
    const isSwallowed = isQualifier(open) && (isQualifier(marker) || ['within', 'preposition'].includes(marker.link));
    if (isSwallowed && text.charAt(marker.textStart - 1) === ':') {
      Object.assign(marker, { link: 'colon', start: marker.textStart - 1 });
    }
    if (isQualifier(open) ? !endsQualifier(open, marker, at) : marker.link === 'comma' && !endsException()) return;
    open.end = marker.start;
    runs.push((open = marker));
    if (marker.link !== 'preposition') lead = marker;
  });
  return { runs, hasPartBefore };
}

/** Splits a sentence at its markers, and works out which side each run is on. */
export function readRuns(text: string, sentence: Span, clauseSide: Side): Run[] {
  const { runs, hasPartBefore } = splitRuns(text, sentence, clauseSide);
  const hasNegativeSubject = /^\W*(neither|none|no)\b/i.test(text.slice(sentence.start, sentence.end));
  /** The side that a semicolon returns to. */
  let base = clauseSide;
  let side = clauseSide;
  let subject: Run[] = [];
  for (const run of runs) {
    if (run.link === 'semicolon') [side, subject] = [base, []];
    if (run.link === 'refuse') side = base = 'excluded';
    if (run.link === 'except') {
      const isBareNo = /^not?$/i.test(text.slice(run.start, run.textStart));
      side = base === 'covered' || isBareNo ? 'excluded' : 'covered';
      if (!hasPartBefore(run.start) || text.charAt(run.textStart - 1) === ':') base = side;
    }
    if (run.link === 'deny' || run.link === 'affirm') {
      const said = run.link === 'deny' || hasNegativeSubject ? 'excluded' : 'covered';
      const endsInColon = text.charAt(run.textStart - 1) === ':';
      if (endsInColon || (said === 'excluded' && !hasPartBefore(run.start))) base = said;
      // "Wear is not covered" has no part before its verb, and still has a subject.
      if (!endsInColon) subject.filter(({ link }) => link !== 'except').forEach((earlier) => (earlier.side = said));
      [side, subject] = [base, []];
    }
    // A heading is not the subject of what follows it.
    if (run.link === 'colon' || run.link === 'comma') subject = [];
    if (run.link === 'comma' && base === 'excluded') side = base;
    run.side = side;
    subject.push(run);
    if (run.link === 'except' && base === 'excluded' && /,\s*\w/.test(text.slice(run.textStart, run.end))) side = base;
  }
  return runs;
}
