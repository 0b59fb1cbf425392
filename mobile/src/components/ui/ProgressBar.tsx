import { View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What the bar measures, for screen readers. */
  label: string;
  tone?: Tone;
  /** The figures above each end. */
  start?: string;
  end?: string;
}

export function ProgressBar({ value, label, tone = 'accent', start, end }: Props) {
  const styles = useStyles();
  const backgroundColor = useColors()[tone].fill;
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <Column gap="xs">
      {start || end ? (
        <Row between wrap gap="xs">
          <Text variant="label">{start}</Text>
          <Text variant="caption">{end}</Text>
        </Row>
      ) : null}
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
}));
