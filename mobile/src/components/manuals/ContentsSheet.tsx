import type { ManualText } from '@warranty-garage/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  text: ManualText;
  onChoose: (page: number) => void;
  onClose: () => void;
}

const MAX_ROWS = 200;
const words = t.manuals.page;

/** The deepest levels are left out of contents that would be too long to scroll. */
function shortened(outline: ManualText['outline']): ManualText['outline'] {
  if (outline.length <= MAX_ROWS) return outline;
  const deepest = Math.max(...outline.map(({ depth }) => depth));
  return deepest === 0 ? outline.slice(0, MAX_ROWS) : shortened(outline.filter(({ depth }) => depth < deepest));
}

export function ContentsSheet({ text: { pages, outline }, onChoose, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);

  function go() {
    const page = Number(typed);
    if (Number.isInteger(page) && page >= 1 && page <= pages.length) onChoose(page);
    else setRefused(true);
  }

  return (
    <Sheet visible title={words.contents} onClose={onClose}>
      <Column gap="xs">
        <Text variant="label">{words.goTo}</Text>
        <Row>
          <Column grow>
            <Input
              aria-label={words.goTo}
              inputMode="numeric"
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={go}
            />
          </Column>
          <Button label={words.go} onPress={go} />
        </Row>
        {isRefused && (
          <Text role="alert" variant="label" tone="bad">
            {words.range(pages.length)}
          </Text>
        )}
      </Column>
      <Column gap="none">
        {shortened(outline).map(({ title, page, depth }, at) => (
          <Touchable key={at} onPress={() => onChoose(page)} style={[styles.entry, { paddingLeft: depth * space.md }]}>
            <Text variant={depth === 0 ? 'strong' : 'body'} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption">{page}</Text>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  title: { flex: 1 },
});
