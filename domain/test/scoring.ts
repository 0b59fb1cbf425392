import { askProduct } from '../src/products/covered/ask';
import { resolveProduct } from '../src/products/resolve/resolve-product';
import { productInputSchema } from '../src/products/schemas';

export interface LabelledQuestion {
  question: string;
  label: 'covered' | 'not_covered' | 'depends' | 'rule';
  /** A few words of the deciding clause, or null if none decides. */
  quote?: string | null;
}

const YES = ['covered', 'not_excluded'];
const NO = ['excluded', 'not_listed'];

const plain = (text: string) => text.toLowerCase().replace(/\s+/g, ' ');

export function resolvedProduct(terms: object) {
  const input = productInputSchema.parse({ name: 'Gold', kind: 'service_contract', ...terms });
  return { ...input, table: resolveProduct(input) };
}

/** Asks a product each question, and judges the answer by its label. */
export function judge(terms: object, questions: LabelledQuestion[]) {
  const product = resolvedProduct(terms);
  return questions.map(({ question, label, quote }) => {
    const { verdict, clause } = askProduct(product, question);
    const right = {
      covered: YES.includes(verdict),
      not_covered: NO.includes(verdict),
      depends: verdict === 'depends',
      rule: quote ? plain(clause ?? '').includes(plain(quote)) : verdict === 'unknown',
    }[label];
    const isYesNo = label === 'covered' || label === 'not_covered';
    const opposite = isYesNo && (label === 'covered' ? NO : YES).includes(verdict);
    const wronglyCovered = verdict === 'covered' && !right;
    return { question, label, verdict, clause, isYesNo, right, opposite, wronglyCovered };
  });
}
