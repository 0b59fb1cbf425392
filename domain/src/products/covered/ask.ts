import { clauseText, quotedBenefit } from '../clauses';
import { lookUp, type ResolvedProduct, type TermsVerdict } from './look-up';
import { readQuestion } from './question';

/** The verdicts of `admin products ask`, which scripts rely on. */
const REPORTED = {
  covered: 'covered',
  not_excluded: 'not_excluded',
  excluded: 'excluded',
  not_listed: 'not_listed',
  conditional: 'depends',
  unclear: 'depends',
  event: 'depends',
  mixed: 'depends',
  benefit: 'rule',
  rule: 'rule',
  unknown: 'unknown',
} as const satisfies Record<TermsVerdict, string>;

/** What the phone would answer for a running contract, with the whole of the deciding clause. */
export function askProduct(product: ResolvedProduct, question: string) {
  const { verdict, quote } = lookUp(product, readQuestion(question));
  const benefit = quote && quotedBenefit(product, quote);
  const clause = benefit?.description ? `${benefit.name}: ${benefit.description}` : quote && clauseText(product, quote);
  return { question, verdict: REPORTED[verdict], clause: clause ?? null };
}
