import { causesIn, findMentions } from '../../parts/names';
import { tokenize } from '../../parts/tokens';
import { type Finding, hasParts, isBoilerplate, lastItem, partsOf, reachOf } from './findings';
import type { Side } from './meaning';
import { NO_MEANING } from './phrases';
import type { SentenceReader } from './sentence-reader';
import type { Span } from './sentences';

function addCauses(reader: SentenceReader, { start, end }: Span): void {
  const mentions = findMentions(tokenize(reader.clause.text.slice(start, end), start));
  reader.list = mentions.flatMap((mention, at): Finding[] => {
    const [first, last] = [mention.tokens[0], mention.tokens.at(-1)];
    if (mention.entry.kind !== 'cause' || !first || !last) return [];
    const place = { path: reader.clause.path, start: first.start, end: last.end, joined: at > 0 };
    const meaning = { ...NO_MEANING, words: mention.words, causes: mention.entry.parts };
    return [{ ...place, ...meaning, side: 'excluded', state: 'placed' }];
  });
  reader.findings.push(...reader.list);
}

/** "If…", "caused by…", "which…". */
export function qualify(
  reader: SentenceReader,
  span: Span & { side?: Side },
  afterVerb: boolean,
  placement: 'aside' | 'bare' = 'bare',
): void {
  const words = reader.words(span);
  const causes = causesIn(findMentions(tokenize(words)));
  const { list } = reader;
  const item = lastItem(list);
  const last = list.at(-1);
  const isWhole = placement === 'bare' && (afterVerb || reader.followsComma(span));

  if (!last && span.side === 'excluded' && reader.scope.side === 'covered') {
    // "Pumps and tanks, except damage from freezing"
    const covered = partsOf(reader.findings.filter(({ side }) => side === 'covered'));
    addCauses(reader, span);
    reader.list.forEach((finding) => (finding.parts = covered));
  } else if ((last?.side ?? reader.scope.side) === 'covered') {
    if (isBoilerplate(words)) return;
    const isAboutParts = list.some((finding) => hasParts(finding) || finding.near.length > 0);
    if (!isAboutParts && !/^(that|which|is|are|will|shall|may|has|have|by|from)\b/i.test(words)) {
      reader.opening = reader.quote(span);
    }
    reader.condition(
      reachOf(words, { list, sentence: reader.findings, placement: isWhole ? 'whole' : placement }),
      span,
    );
  } else if (/^(unless|except|not)\b/i.test(words)) {
    reader.condition(placement === 'aside' ? item : list, span);
  } else if (last && hasParts(last)) {
    // "The exhaust from the manifold back" is excluded whatever the cause.
    if (causes.length > 0 || !/^from/i.test(words)) reader.condition(item, span);
    item.forEach((finding) => (finding.causes = [...finding.causes, ...causes]));
  } else {
    // "Engine damage caused by…" excludes the cause, and not whatever "engine damage" might name.
    if (causes.length > 0) reader.remove(item.filter(({ state, causes: own }) => state !== 'placed' && !own.length));
    addCauses(reader, span);
  }
}
