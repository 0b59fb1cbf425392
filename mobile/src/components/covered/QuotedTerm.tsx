import type { Answer } from '@warranty-garage/domain/products/covered/answers';

import { t } from '@/i18n';

import { MarkedText } from '@/components/manuals/MarkedText';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const words = t.products.ask;

/** A longer term is a paragraph, in which an owner has to be shown the place. */
const LONGEST_HEADING = 50;

/** The administrator's own words, always in full, since a condition may come last. */
export function QuotedTerm({ answer: { term, span, benefits } }: { answer: Answer }) {
  if (!term) return null;
  const { text, system } = term;
  const [start, end] = span ?? [0, 0];
  const description = benefits.find(({ name }) => name === text)?.description;
  const [open, close] = words.quotes;
  const pieces = [open + text.slice(0, start), text.slice(start, end), text.slice(end) + close];
  return (
    <Column gap="xs">
      {text.length <= LONGEST_HEADING ? (
        <Text variant="heading">{pieces.join('')}</Text>
      ) : (
        <MarkedText pieces={pieces.map((piece, at) => ({ text: piece, marked: at === 1 }))} />
      )}
      {description ? <Text>{description}</Text> : null}
      {system ? <Text variant="caption">{words.under(system)}</Text> : null}
    </Column>
  );
}
