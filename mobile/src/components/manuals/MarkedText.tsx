import type { Piece } from '@warranty-garage/domain/manuals/search/marks';
import type { ComponentProps } from 'react';
import { Text as Span } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';

import { Text } from '@/components/ui/Text';

/** Text in which the words searched for are bold on a tint. */
export function MarkedText({ pieces, ...props }: ComponentProps<typeof Text> & { pieces: Piece[] }) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {pieces.map(({ text, marked }, at) =>
        marked ? (
          <Span key={at} testID="marked" style={styles.marked}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  marked: { color: colors.text, fontWeight: '700', backgroundColor: `${colors.warning.fill}47` },
}));
