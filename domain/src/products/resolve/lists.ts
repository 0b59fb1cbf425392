import { hasClass, isMechanical } from '../../parts/catalog';
import { coreWords, familyOf, headOf } from '../../parts/names';
import { tokenize, wordsOf } from '../../parts/tokens';
import { contextOf, SMALLEST_FAMILY } from './context';
import { bearsOn, demote, type Finding, hasParts, isCauseOnly, lastItem, OPTION, partsOf } from './findings';
import type { Run } from './runs';
import type { SentenceReader } from './sentence-reader';

const LONGEST_HEADING = 4;
const LONGEST_EXCEPTION = 6;
const CLOSED_LIST = /following|listed|compris|consist|limited to/i;

function isBareNoun(text: string): boolean {
  const [noun, ...more] = coreWords(wordsOf(tokenize(text)));
  return !!noun && more.length === 0 && familyOf(noun).length >= SMALLEST_FAMILY;
}

/** What follows a heading's colon, "including" or "such as". */
export function readExamples(reader: SentenceReader, run: Run): void {
  const opensSentence =
    run.link === 'colon' && reader.findings[0] === reader.list[0] && reader.list.length <= LONGEST_HEADING;
  const heads = opensSentence ? reader.list : lastItem(reader.list);
  const span = { start: opensSentence ? reader.sentence.start : (heads[0]?.start ?? run.start), end: run.start };
  const heading = reader.words(span);
  const isExclusion = run.side === 'excluded';

  // "Front:" stands under the last heading, but "Seals and gaskets:" takes its place.
  const isNewHeading = opensSentence && coreWords(wordsOf(tokenize(heading))).length > 0;
  const named = contextOf(heading, isNewHeading ? (reader.scope.section ?? reader.context) : reader.context);
  const isProse = isExclusion && (run.link === 'including' || !opensSentence);
  reader.context = isProse ? { ...reader.context, words: heads.flatMap(({ words }) => coreWords(words)) } : named;
  if (OPTION.test(heading)) reader.opening = reader.quote(span);
  reader.opening ??= heads.find(({ conditional }) => conditional && opensSentence)?.condition;
  if (isNewHeading && reader.scope.condition?.[0] === reader.clause.path) reader.scope.condition = undefined;
  if (opensSentence)
    Object.assign(reader.scope, { context: reader.context, condition: reader.opening ?? reader.scope.condition });

  const examples = reader.phrases(run);
  if (run.link === 'colon' && !isExclusion && /\w/.test(reader.words({ start: run.textStart, end: run.end }))) {
    // "Towing: declined"
    const isRemark = examples.every((each) => each.state === 'unplaced' && each.near.length === 0);
    if (isRemark && examples.length > 0 && run.end === reader.sentence.end)
      reader.condition(heads, { ...run, start: run.textStart });
  }
  const isOpen = /\ball\b/i.test(heading) || /^(which )?incl/i.test(reader.words(run));
  const isClosed = !isOpen || (!isExclusion && CLOSED_LIST.test(reader.words({ ...span, end: run.textStart })));
  const isGroup = ({ precision }: Finding) => precision === 'system' || (precision === 'class' && !isExclusion);
  const isUnknownLabel = (head: Finding) => head.state === 'unplaced' && head.causes.length === 0;
  const isExample = /such as|example|e\.g/i.test(reader.words({ ...run, end: run.textStart }));
  // "Power windows: switches" covers no other part of the windows.
  const [first] = examples;
  const listsPieces = run.link === 'colon' && !isExclusion && !!first && isBareNoun(reader.words(first));
  const labels = listsPieces ? lastItem(heads).filter(({ precision }) => precision === 'named') : [];
  const isDropped = (head: Finding) =>
    labels.includes(head) || (isClosed && isGroup(head) && !(isExample && head.precision === 'class'));
  // "Aftermarket parts, such as radios". Wear items are excluded however they failed.
  const causes = heads
    .filter(isCauseOnly)
    .flatMap((head) => head.causes.filter((cause) => !hasClass(cause, 'arguable')));
  reader.remove(heads.filter((head) => isUnknownLabel(head) || isDropped(head)));
  if (isExclusion && causes.length > 0 && !heads.some(hasParts)) reader.narrowByCause(examples, causes, span);
  reader.add(examples, run);
  // "Parts that are damaged from within, including the block"
  const condition = isExclusion ? undefined : heads.find(({ conditional }) => conditional)?.condition;
  if (condition?.[0] !== reader.clause.path) return;
  const terms = { start: condition[1], end: condition[2] };
  reader.condition(
    examples.filter((example) => bearsOn(reader.words(terms), example)),
    terms,
  );
}

/** "Except…", "excluding…". From cover it excludes parts; from an exclusion it only takes them out. */
export function readExceptions(reader: SentenceReader, run: Run): void {
  const hosts = reader.list;
  const item = lastItem(hosts);
  const nouns = item.filter(({ precision }) => precision === 'class' && run.side === 'covered');
  const words = [...reader.context.words, ...item.flatMap((host) => coreWords(host.words))];
  const all = reader.phrases(run, { ...reader.context, words, nouns: nouns.map((host) => headOf(host.words)) });

  // In "entry module excluding remote, sunroof motor" the list goes on after the comma.
  const isOnOnePart = item.at(-1)?.precision === 'named' && !reader.followsComma(run);
  const resumed = all.find(({ joined, precision, parts }, at) => {
    const isOwnPart =
      precision === 'named' && parts.some(isMechanical) && (isOnOnePart || all.length > LONGEST_EXCEPTION);
    return at > 0 && !joined && item.some(hasParts) && (run.side === 'covered' || isOwnPart);
  });
  const found = resumed ? all.slice(0, all.indexOf(resumed)) : all;
  const own = { ...run, end: resumed?.start ?? run.end };

  if (run.side === 'covered') {
    const excepted = new Set(partsOf(found));
    for (const host of hosts) {
      if (host.parts.length > 1) host.parts = host.parts.filter((part) => !excepted.has(part));
      host.near = host.near.filter((part) => !excepted.has(part));
    }
    for (const host of item)
      Object.assign(host, {
        condition: reader.quote(own),
        yields: /listed|named|specified|covered/i.test(reader.words(own)),
      });
  } else {
    for (const finding of found.filter(isCauseOnly)) finding.parts = partsOf(item);
    const isUnknown = found.length > 0 && found.every(({ state }) => state !== 'placed') && item.some(hasParts);
    if (isUnknown && !/exclu(sion|ded)|listed|below|those|failure|damage|breakdown/i.test(reader.words(own)))
      reader.condition(item, own);
    // The card shows an exception that the table can't hold.
    if (found.some(({ state }) => state === 'unplaced')) item.forEach((host) => (host.condition ??= reader.quote(own)));
    reader.list = [];
    reader.add(isUnknown ? [] : found, own);
  }
  if (!resumed) return;
  const rest: Run = {
    ...run,
    link: 'comma',
    start: resumed.start,
    textStart: resumed.start,
    side: item[0]?.side ?? run.side,
  };
  reader.list = [];
  reader.add(reader.phrases(rest), rest);
  // A long list after ", excluding" may be on either side.
  if (run.side === 'excluded' && !isOnOnePart) reader.list.forEach((finding) => demote(finding));
}
