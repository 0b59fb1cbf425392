import type { ManualText } from '@warranty-garage/domain';
import { useState } from 'react';

import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  outline: ManualText['outline'];
  pageCount: number;
  /** The page that is open. */
  current: number;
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

function GoToPage({ pageCount, onChoose }: { pageCount: number } & Pick<Props, 'onChoose'>) {
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);

  function go() {
    const page = Number(typed);
    if (Number.isInteger(page) && page >= 1 && page <= pageCount) onChoose(page);
    else setRefused(true);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{words.goTo}</Text>
      <Row>
        <Column grow>
          <Input
            aria-label={words.goTo}
            inputMode="numeric"
            placeholder={`1–${pageCount}`}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={go}
          />
        </Column>
        <Button label={words.go} onPress={go} />
      </Row>
      {isRefused && <ErrorText>{words.range(pageCount)}</ErrorText>}
    </Column>
  );
}

export function ContentsSheet({ outline, pageCount, current, onChoose, onClose }: Props) {
  const styles = useStyles();
  const entries = shortened(outline);
  const here = entries.filter(({ page }) => page <= current).length - 1;

  return (
    <Sheet visible title={words.contents} onClose={onClose}>
      <GoToPage pageCount={pageCount} onChoose={onChoose} />
      <Column gap="none">
        {entries.map(({ title, page, depth }, at) => (
          <Touchable
            key={at}
            onPress={() => onChoose(page)}
            style={[styles.entry, depth === 0 && at > 0 && styles.chapter, { paddingLeft: depth * space.md }]}
          >
            <Text variant={depth === 0 ? 'strong' : 'body'} tone={at === here ? 'accent' : 'text'} style={styles.title}>
              {title}
            </Text>
            {at === here && <Chip label={words.here} tone="accent" />}
            <Text variant="caption">{page}</Text>
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  chapter: { borderTopWidth: 1, borderColor: hairline },
  title: { flex: 1 },
}));
