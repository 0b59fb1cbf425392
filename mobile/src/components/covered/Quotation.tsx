import type { Product, Quote } from '@warranty-garage/domain';
import { clauseText, quotedBenefit, quotedSystem, quotedWords } from '@warranty-garage/domain/products/clauses';

import { MarkedText } from '@/components/manuals/MarkedText';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const words = t.products.ask;

/** A clause with no more than this beyond the quote, such as its full stop, has nothing to add. */
const FEW_CHARACTERS = 2;

function WholeClause({ text, quote: [, start, end] }: { text: string; quote: Quote }) {
  const pieces = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  return <MarkedText pieces={pieces.map((piece, at) => ({ text: piece, marked: at === 1 }))} />;
}

/** The deciding words and their condition, with the whole clause a tap away. */
export function Quotation({ product, quote, condition }: { product: Product; quote: Quote; condition?: Quote }) {
  const quoted = quotedBenefit(product, quote)?.description ?? quotedWords(product, quote);
  const system = quotedSystem(product, quote)?.name;
  const proviso = condition && quotedWords(product, condition);
  const clauses = [quote, ...(condition && condition[0] !== quote[0] ? [condition] : [])]
    .map((each) => ({ quote: each, text: clauseText(product, each) }))
    .filter((clause) => clause.text.length > quotedWords(product, clause.quote).length + FEW_CHARACTERS);
  return (
    <Column gap="xs">
      <Text>{words.quote(quoted, system === quoted ? undefined : system)}</Text>
      {proviso && !quoted.includes(proviso) ? <Text variant="label">{words.condition(proviso)}</Text> : null}
      {clauses.length > 0 && (
        <Disclosure key={quote.join()} title={words.wholeClause}>
          <Column>
            {clauses.map((clause) => (
              <WholeClause key={clause.quote[0]} {...clause} />
            ))}
          </Column>
        </Disclosure>
      )}
    </Column>
  );
}
