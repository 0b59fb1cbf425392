import { hasClass, isMechanical, type Part } from '../../parts/catalog';
import { causesIn, coreWords, familyOf, findMentions, headOf } from '../../parts/names';
import { tokenize, wordsOf } from '../../parts/tokens';
import type { Clause } from '../clauses';
import type { Quote } from '../table';
import { type Context, contextOf, contextOfSystems, systemsOf } from './context';
import { attachCondition, demote, type Finding, hasParts, lastItem, OPTION, reachOf } from './findings';
import { meaningOf, type Side } from './meaning';
import { NO_MEANING, readPhrases } from './phrases';
import { isQualifier, readRuns, type Run } from './runs';
import { type Sentence, type Span, splitSentences, trimmed } from './sentences';

/** What earlier headings and sentences pass on to the next. */
export interface Scope {
  side: Side;
  context: Context;
  /** The context before any heading within the clause. */
  section?: Context;
  /** A condition on everything that follows, such as "If the option was bought:". */
  condition?: Quote;
}

const LONGEST_HEADING = 4;
const LONGEST_EXCEPTION = 6;
const ABBREVIATION = /^(?!N\/A)[A-Z\d./&-]{2,8}s?$/;
const CLOSED_LIST = /following|listed|compris|consist|limited to/i;

const partsOf = (findings: Finding[]) => findings.flatMap(({ parts }) => parts);
const isCauseOnly = (finding: Finding) => !hasParts(finding) && finding.causes.length > 0;

/** Reads one sentence, run by run, into findings. */
class Statement {
  findings: Finding[] = [];
  /** The list since the last semicolon or qualifier, which the next qualifier is about. */
  private list: Finding[];
  private context: Context;
  /** A condition that came before any part. */
  opening?: Quote;

  constructor(
    private readonly clause: Clause,
    /** The clause's text with this sentence's asides blanked out. */
    private readonly text: string,
    private readonly sentence: Sentence,
    readonly scope: Scope,
    /** For an aside, the item that it follows. */
    private readonly hosts: Finding[] = [],
  ) {
    this.list = [...hosts];
    this.context = scope.context;
    readRuns(text, sentence, scope.side).forEach((run, at, runs) => this.read(run, runs[at - 1]));
  }

  private read(run: Run, previous?: Run): void {
    if (isQualifier(run)) return this.qualify(run, run.link === 'condition' && previous?.link === 'affirm');
    switch (run.link) {
      case 'colon':
      case 'including':
        return this.readExamples(run);
      case 'except':
        return this.readExceptions(run);
      case 'within':
      case 'preposition':
        return this.readPrepositional(run);
      case 'affirm':
      case 'deny':
      case 'refuse':
        return this.readAfterVerb(run);
      default:
        if (run.link !== 'start') this.list = [];
        this.add(this.phrases(run), run);
    }
  }

  private words = ({ start, end }: Span) => this.clause.text.slice(start, end);

  private quote(span: Span): Quote {
    const { start, end } = trimmed(this.clause.text, span);
    return [this.clause.path, start, end];
  }

  private followsComma = ({ start }: Span) =>
    /,\s*(and|or|but)?\s*$/i.test(this.text.slice(Math.max(0, start - 12), start));

  private phrases({ textStart, end, side }: Run, context = this.context): Finding[] {
    return readPhrases(this.text, { start: textStart, end }, context, side).map((phrase) => ({
      ...phrase,
      path: this.clause.path,
      side,
    }));
  }

  private remove(unwanted: Finding[]): void {
    this.findings = this.findings.filter((finding) => !unwanted.includes(finding));
    this.list = this.list.filter((finding) => !unwanted.includes(finding));
  }

  private condition(targets: Finding[], span: Span): void {
    const quote = this.quote(span);
    for (const target of targets) attachCondition(target, this.clause.text.slice(quote[1], quote[2]), quote);
  }

  /** Adds a run's findings, and reads the asides among them. */
  private add(findings: Finding[], run: Span): void {
    const asides = this.sentence.asides.filter(({ start }) => start > run.start && start <= run.end);
    for (const finding of findings) {
      while (asides[0] && asides[0].start < finding.start) this.readAside(asides.shift() as Span);
      const isNote =
        finding.state === 'unplaced' && (OPTION.test(this.words(finding)) || /^\d+ /.test(this.words(finding)));
      if (isNote && finding.side === 'covered') this.condition(lastItem(this.findings), finding);
      const condition = this.opening ?? this.scope.condition;
      if (condition && finding.side === 'covered') Object.assign(finding, { condition, conditional: true });
      if (/^[*†‡]/.test(this.text.charAt(finding.end)) && finding.side === 'covered') finding.conditional = true;
      this.findings.push(finding);
      this.list.push(finding);
    }
    asides.forEach((aside) => this.readAside(aside));
  }

  private readAside(aside: Span): void {
    const words = this.words(aside).trim();
    const hosts = lastItem(this.list);
    const side = hosts[0]?.side ?? this.scope.side;
    // Brackets within brackets are not read.
    if (ABBREVIATION.test(words) || this.hosts.length > 0) return;
    const isCondition = /^(if|when|unless|provided|only)\b|\bonly\W*$|^n\/a$/i.test(words) || OPTION.test(words);
    if (isCondition) return this.qualify(aside, false, 'aside');

    const named = hosts.filter(({ precision }) => precision !== 'class');
    const systems = side === 'covered' && named.some(hasParts) ? systemsOf(partsOf(named)) : this.context.systems;
    const { nouns } = contextOf(this.words(hosts.at(-1) ?? aside));
    const context = {
      ...this.context,
      ...contextOfSystems(
        systems,
        hosts.flatMap(({ lends }) => lends),
      ),
      nouns,
    };
    const { text, sentences } = splitSentences(this.clause.text, aside);
    const found = sentences.flatMap(
      (sentence) => new Statement(this.clause, text, { ...sentence, asides: [] }, { side, context }, hosts).findings,
    );
    if (side === 'covered' && /^(not (covered|included)|excluded)$/i.test(words)) {
      hosts.forEach((host) => (host.side = 'excluded'));
    }
    for (const finding of found.filter((each) => each.side !== side && isCauseOnly(each)))
      finding.parts = partsOf(hosts);
    const isUnknown = found.some(({ state }) => state === 'unplaced') && !found.some(hasParts);
    if (isUnknown && side === 'covered' && hosts.some(hasParts)) return this.condition(hosts, aside);
    // "Manifolds (intake, exhaust)" covers no exhaust system, but "Brakes (ABS, calipers, cylinders)" covers the ABS.
    const listsSystems = found.length > 2 && hosts.some(({ precision }) => precision === 'system');
    this.findings.push(...found.filter((each) => each.precision !== 'system' || each.side !== side || listsSystems));
  }

  /** "If…", "caused by…", "which…". */
  private qualify(span: Span, afterVerb: boolean, placement: 'aside' | 'bare' = 'bare'): void {
    const words = this.words(span);
    const causes = causesIn(findMentions(tokenize(words)));
    const { list } = this;
    const item = lastItem(list);
    const last = list.at(-1);
    const isWhole = placement === 'bare' && (afterVerb || this.followsComma(span));

    if ((last?.side ?? this.scope.side) === 'covered') {
      const isAboutParts = list.some((finding) => hasParts(finding) || finding.near.length > 0);
      if (!isAboutParts && !/^(that|which|is|are|will|shall|may|has|have|by|from)\b/i.test(words)) {
        this.opening = this.quote(span);
      }
      this.condition(reachOf(words, { list, sentence: this.findings, placement: isWhole ? 'whole' : placement }), span);
    } else if (/^(unless|except|not)\b/i.test(words)) {
      this.condition(placement === 'aside' ? item : list, span);
    } else if (last && hasParts(last)) {
      this.condition(item, span);
      item.forEach((finding) => (finding.causes = [...finding.causes, ...causes]));
    } else {
      // "Engine damage caused by…" excludes the cause, and not whatever "engine damage" might name.
      if (causes.length > 0) this.remove(item.filter(({ state, causes: own }) => state !== 'placed' && !own.length));
      this.addCauses(span);
    }
  }

  private addCauses({ start, end }: Span): void {
    const mentions = findMentions(tokenize(this.clause.text.slice(start, end), start));
    this.list = mentions.flatMap((mention, at): Finding[] => {
      const [first, last] = [mention.tokens[0], mention.tokens.at(-1)];
      if (mention.entry.kind !== 'cause' || !first || !last) return [];
      const place = { path: this.clause.path, start: first.start, end: last.end, joined: at > 0 };
      const meaning = { ...NO_MEANING, words: mention.words, causes: mention.entry.parts };
      return [{ ...place, ...meaning, side: 'excluded', state: 'placed' }];
    });
    this.findings.push(...this.list);
  }

  /** What follows a heading's colon, "including" or "such as". */
  private readExamples(run: Run): void {
    const opensSentence =
      run.link === 'colon' && this.findings[0] === this.list[0] && this.list.length <= LONGEST_HEADING;
    const heads = opensSentence ? this.list : lastItem(this.list);
    const span = { start: opensSentence ? this.sentence.start : (heads[0]?.start ?? run.start), end: run.start };
    const heading = this.words(span);
    const isExclusion = run.side === 'excluded';

    // "Front:" stands under the last heading, but "Seals and gaskets:" takes its place.
    const isNewHeading = opensSentence && coreWords(wordsOf(tokenize(heading))).length > 0;
    const named = contextOf(heading, isNewHeading ? (this.scope.section ?? this.context) : this.context);
    const isProse = isExclusion && (run.link === 'including' || !opensSentence);
    this.context = isProse ? { ...this.context, words: heads.flatMap(({ words }) => coreWords(words)) } : named;
    if (OPTION.test(heading)) this.opening = this.quote(span);
    this.opening ??= heads.find(({ conditional }) => conditional && opensSentence)?.condition;
    if (isNewHeading && this.scope.condition?.[0] === this.clause.path) this.scope.condition = undefined;
    if (opensSentence)
      Object.assign(this.scope, { context: this.context, condition: this.opening ?? this.scope.condition });

    const examples = this.phrases(run);
    if (run.link === 'colon' && !isExclusion && /\w/.test(this.words({ start: run.textStart, end: run.end }))) {
      // "Towing: declined"
      const isRemark = examples.every((each) => each.state === 'unplaced' && each.near.length === 0);
      if (isRemark && examples.length > 0 && run.end === this.sentence.end)
        this.condition(heads, { ...run, start: run.textStart });
    }
    const isOpen = /\ball\b/i.test(heading) || /^(which )?incl/i.test(this.words(run));
    const isClosed = !isOpen || (!isExclusion && CLOSED_LIST.test(this.words({ ...span, end: run.textStart })));
    const isGroup = ({ precision }: Finding) => precision === 'system' || (precision === 'class' && !isExclusion);
    const isLabel = (head: Finding) => head.state === 'unplaced' && head.causes.length === 0;
    const isExample = /such as|example|e\.g/i.test(this.words({ ...run, end: run.textStart }));
    const isDropped = (head: Finding) => isClosed && isGroup(head) && !(isExample && head.precision === 'class');
    // "Aftermarket parts, such as radios". Wear items are excluded however they failed.
    const causes = heads
      .filter(isCauseOnly)
      .flatMap((head) => head.causes.filter((cause) => !hasClass(cause, 'arguable')));
    this.remove(heads.filter((head) => isLabel(head) || isDropped(head)));
    if (isExclusion && causes.length > 0) this.narrowByCause(examples, causes, span);
    this.add(examples, run);
  }

  private narrowByCause(findings: Finding[], causes: Part[], span: Span): void {
    for (const finding of findings.filter(hasParts)) finding.causes = [...finding.causes, ...causes];
    this.condition(findings.filter(hasParts), span);
  }

  /** "Except…", "excluding…". From cover it excludes parts; from an exclusion it only takes them out. */
  private readExceptions(run: Run): void {
    const hosts = this.list;
    const item = lastItem(hosts);
    const nouns = item.filter(({ precision }) => precision === 'class' && run.side === 'covered');
    const words = [...this.context.words, ...item.flatMap((host) => coreWords(host.words))];
    const all = this.phrases(run, { ...this.context, words, nouns: nouns.map((host) => headOf(host.words)) });

    // In "entry module excluding remote, sunroof motor" the list goes on after the comma.
    const isOnOnePart = item.at(-1)?.precision === 'named' && !this.followsComma(run);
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
          condition: this.quote(own),
          yields: /listed|named|specified|covered/i.test(this.words(own)),
        });
    } else {
      for (const finding of found.filter(isCauseOnly)) finding.parts = partsOf(item);
      const isUnknown = found.length > 0 && found.every(({ state }) => state !== 'placed') && item.some(hasParts);
      if (isUnknown && !/exclu(sion|ded)|listed|below|those|failure|damage|breakdown/i.test(this.words(own)))
        this.condition(item, own);
      this.list = [];
      this.add(isUnknown ? [] : found, own);
    }
    if (!resumed) return;
    const rest: Run = {
      ...run,
      link: 'comma',
      start: resumed.start,
      textStart: resumed.start,
      side: item[0]?.side ?? run.side,
    };
    this.read(rest);
    // A long list after ", excluding" may be on either side.
    if (run.side === 'excluded' && !isOnOnePart) this.list.forEach((finding) => demote(finding));
  }

  /** "Parts within the case", "seals of the engine", "repair of tires". */
  private readPrepositional(run: Run): void {
    const heads = this.followsComma(run) ? [] : lastItem(this.list);
    const head = heads.at(-1);
    const found = this.phrases(run);
    const firstOther = found.findIndex(({ joined, precision }, at) => at > 0 && !joined && precision !== 'system');
    const objects = firstOther < 0 ? found : found.slice(0, firstOther);
    const rest = found.slice(objects.length);
    const span = { start: run.start, end: objects.at(-1)?.end ?? run.end };
    const isKind = (finding: Finding) => finding.precision !== 'system' && coreWords(finding.words).length === 1;
    const nouns = heads.filter((each) => isKind(each) && each.parts.length !== 1).map(({ words }) => headOf(words));

    if (/\bonly\W*$/i.test(this.words(run))) return this.qualify(run, false);
    if (head && (head.words.includes('internal') || (run.link === 'within' && head.words.length === 0))) {
      return this.add([...this.readInternal(head, objects), ...rest], run);
    }
    if (!head || (head.words.length === 0 && head.causes.length === 0)) {
      if (head && objects.some(hasParts)) this.remove([head]);
      return this.add(found, run);
    }
    if (isCauseOnly(head)) {
      objects.forEach((object) => (object.start = head.start));
      this.narrowByCause(objects, head.causes, { start: head.start, end: span.end });
      return this.add([...objects.filter(({ state }) => state === 'placed'), ...rest], run);
    }
    if (nouns.some((noun) => familyOf(noun).length > 1) && objects.some(hasParts)) {
      this.remove(heads.filter(isKind));
      return this.add(this.phrases(run, { ...this.context, nouns }), run);
    }
    // "The pump in the transmission", "battery to starter cable"
    const [object] = objects;
    const whole =
      object && hasParts(object) && meaningOf([...object.words, ...coreWords(head.words)], this.context, run.side);
    if (whole && whole.precision === 'named')
      Object.assign(head, whole, { state: 'placed', end: span.end, mentioned: [] });
    else if (object?.precision === 'named' && hasParts(object) && /^to\b(?! the)/i.test(this.words(run))) {
      this.remove([head]);
      return this.add(found, run);
    } else if (!hasParts(head)) {
      // "Inspection of brakes" promises no brakes.
      const named = objects.filter(({ precision }) => run.side === 'covered' || precision !== 'system');
      const causes = [...head.causes, ...objects.flatMap((object) => object.causes)];
      Object.assign(head, { end: span.end, near: [...head.near, ...partsOf(named)], causes });
    } else if (objects.some((object) => isCauseOnly(object) || object.state === 'unplaced')) {
      if (!/listed|above|named/i.test(this.words(span))) this.qualify(span, false, 'aside');
    }
    this.add(rest, run);
  }

  /** "Internal parts of" a system or a housing are its lubricated parts; those of any other part are that part. */
  private readInternal(head: Finding, objects: Finding[]): Finding[] {
    const isContainer = ({ precision, parts }: Finding) =>
      precision !== 'named' || parts.every((part) => hasClass(part, 'housing'));
    const containers = objects.filter(isContainer);
    const systems = systemsOf(partsOf(containers));
    const context = systems.length > 0 ? contextOfSystems(systems) : this.context;
    if (containers.length === 0 && objects.length > 0) this.remove([head]);
    else Object.assign(head, meaningOf(['internal'], context, head.side), { state: 'placed' });
    head.end = containers.at(-1)?.end ?? head.end;
    return objects.filter((object) => !isContainer(object));
  }

  /** What follows "are covered", "not covered:" or "does not cover". */
  private readAfterVerb(run: Run): void {
    const rest = this.text.slice(run.textStart, run.end);
    const leads = run.link === 'refuse' || this.text.charAt(run.textStart - 1) === ':' || !this.list.some(hasParts);
    if (
      leads &&
      rest.trim() === '' &&
      run.end === this.sentence.end &&
      !this.list.some(({ state }) => state !== 'blank')
    ) {
      this.scope.side = run.side;
    }
    if (/\w/.test(rest) && (leads || /^\s*(,|and\b|but\b)/i.test(rest))) {
      this.list = [];
      this.add(this.phrases(run), run);
    } else if (run.link === 'affirm' && /\w/.test(rest.replace(/\b(as well|too|in full|only)\b/gi, ''))) {
      this.condition(this.list, run);
    } else this.add([], run);
  }
}

/** Reads a sentence. `scope` is updated for the next one, and `opening` is a condition that came before any part. */
export function readStatement(clause: Clause, text: string, sentence: Sentence, scope: Scope) {
  const { findings, opening } = new Statement(clause, text, sentence, scope);
  return { findings, opening };
}
