import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const AT_FIRST = 10;
/** A product can list thousands of parts, and a phone draws only so many rows at once. */
const PER_TAP = 50;

export function TermList({ terms, excluded }: { terms: string[]; excluded?: boolean }) {
  const [shown, show] = useState(AT_FIRST);
  const more = Math.min(PER_TAP, terms.length - shown);
  return (
    <Column>
      {terms.slice(0, shown).map((term, at) => (
        <Row key={at} align="flex-start">
          <Icon name={excluded ? 'excluded' : 'good'} tone={excluded ? 'bad' : 'good'} />
          <Text style={styles.term}>{term}</Text>
        </Row>
      ))}
      {more > 0 && (
        <Button compact variant="plain" label={t.products.lists.more(more)} onPress={() => show(shown + more)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ term: { flex: 1 } });
