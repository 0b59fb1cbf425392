import { clausesOf } from '../clauses';
import type { ProductInput } from '../schemas';
import type { CoverageTable, Quote } from '../table';
import { TOPIC_PATTERNS } from '../topics';
import { splitSentences, trimmed } from './sentences';

/** These speak of their own subject, so "maintenance records" there is about a transfer, not about claims. */
const SINGLE_SUBJECT = /^(transfer|cancellation|benefits)/;

/** The sentence that best answers each topic. */
export function findRules(product: ProductInput): CoverageTable['rules'] {
  const clauses = clausesOf(product);
  const rules: CoverageTable['rules'] = {};
  for (const [topic, { asked, field, worded }] of TOPIC_PATTERNS) {
    const matches = (text: string) => (worded[0]?.test(text) ? worded.filter((words) => words.test(text)).length : 0);
    const benefit = product.benefits.findIndex(
      ({ name }) => asked.test(name.toLowerCase()) && (topic === 'limit' || worded[0]?.test(name)),
    );
    const own = clauses.filter(({ path }) =>
      field ? path.startsWith(field) : path === `benefits.${benefit}.description`,
    );
    const others = clauses.filter(
      ({ path, text }) => (topic === 'missedPayment' || !SINGLE_SUBJECT.test(path)) && matches(text) > 0,
    );
    let best: { quote: Quote; score: number } | undefined;
    for (const { path, text } of own.length > 0 ? own : others) {
      const ofClause = matches(text);
      for (const sentence of splitSentences(text, { start: 0, end: text.length }).sentences) {
        const { start, end } = trimmed(text, sentence);
        const score = ofClause + matches(text.slice(start, end));
        if (!best || score > best.score) best = { quote: [path, start, end], score };
      }
    }
    if (best) rules[topic] = best.quote;
  }
  return rules;
}
