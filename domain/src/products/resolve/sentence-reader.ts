import type { Part } from '../../parts/catalog';
import type { Clause } from '../clauses';
import type { Quote } from '../table';
import type { Context } from './context';
import { attachCondition, bearsOn, type Finding, hasParts, lastItem, OPTION } from './findings';
import type { Side } from './meaning';
import { readPhrases } from './phrases';
import type { Run } from './runs';
import { type Sentence, type Span, trimmed } from './sentences';

/** What earlier headings and sentences pass on to the next. */
export interface Scope {
  side: Side;
  context: Context;
  /** The context before any heading within the clause. */
  section?: Context;
  /** A condition on everything that follows, such as "If the option was bought:". */
  condition?: Quote;
}

/** What is known so far of one sentence, as its runs are read in order. */
export class SentenceReader {
  findings: Finding[] = [];
  /** The list since the last semicolon or qualifier, which the next qualifier is about. */
  list: Finding[] = [];
  context: Context;
  /** A condition that came before any part. */
  opening?: Quote;

  constructor(
    readonly clause: Clause,
    /** The clause's text with this sentence's asides blanked out. */
    readonly text: string,
    readonly sentence: Sentence,
    readonly scope: Scope,
    private readonly onAside: (reader: SentenceReader, aside: Span) => void,
  ) {
    this.context = scope.context;
  }

  words = ({ start, end }: Span) => this.clause.text.slice(start, end);

  quote(span: Span): Quote {
    const { start, end } = trimmed(this.clause.text, span);
    return [this.clause.path, start, end];
  }

  followsComma = ({ start }: Span) => /,\s*(and|or|but)?\s*$/i.test(this.text.slice(Math.max(0, start - 12), start));

  phrases({ textStart, end, side }: Run, context = this.context): Finding[] {
    return readPhrases(this.text, { start: textStart, end }, context, side).map((phrase) => ({
      ...phrase,
      path: this.clause.path,
      side,
    }));
  }

  remove(unwanted: Finding[]): void {
    this.findings = this.findings.filter((finding) => !unwanted.includes(finding));
    this.list = this.list.filter((finding) => !unwanted.includes(finding));
  }

  condition(targets: Finding[], span: Span): void {
    const quote = this.quote(span);
    for (const target of targets) attachCondition(target, this.clause.text.slice(quote[1], quote[2]), quote);
  }

  /** Adds a run's findings, and reads the asides among them. */
  add(findings: Finding[], run: Span): void {
    const asides = this.sentence.asides.filter(({ start }) => start > run.start && start <= run.end);
    for (const finding of findings) {
      while (asides[0] && asides[0].start < finding.start) this.onAside(this, asides.shift() as Span);
      const isNote =
        finding.state === 'unplaced' && (OPTION.test(this.words(finding)) || /^\d+ /.test(this.words(finding)));
      if (isNote && finding.side === 'covered') this.condition(lastItem(this.findings), finding);
      const condition = this.opening ?? this.scope.condition;
      const conditional =
        condition?.[0] !== this.clause.path || bearsOn(this.clause.text.slice(condition[1], condition[2]), finding);
      if (condition && finding.side === 'covered') Object.assign(finding, { condition, conditional });
      if (/^[*†‡]/.test(this.text.charAt(finding.end)) && finding.side === 'covered') finding.conditional = true;
      this.findings.push(finding);
      this.list.push(finding);
    }
    asides.forEach((aside) => this.onAside(this, aside));
  }

  narrowByCause(findings: Finding[], causes: Part[], span: Span): void {
    for (const finding of findings.filter(hasParts)) finding.causes = [...finding.causes, ...causes];
    this.condition(findings.filter(hasParts), span);
  }
}
