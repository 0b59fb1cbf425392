import type { Limit } from '@warranty-garage/domain';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { type LimitText, limitText } from '@/lib/limit-text';

interface Props {
  limits: Limit[];
  /** Whose limits they are, for screen readers, where a screen shows several. */
  name?: string;
  /** For every bar. Without it, a bar is in the accent until its limit is close. */
  tone?: Tone;
  /** Picks the words above the two ends of a bar. */
  captions: (text: LimitText) => [start: string, end: string];
}

/** One bar for each limit of a coverage or contract. */
export function LimitBars({ limits, name, tone, captions }: Props) {
  const format = useFormat();
  return limits.map((limit) => {
    const text = limitText(limit, format);
    if (limit.used === null) {
      return (
        <Text key={limit.kind} variant="caption">
          {text.unknown}
        </Text>
      );
    }
    const [start, end] = captions(text);
    return (
      <ProgressBar
        key={limit.kind}
        value={limit.used}
        label={name ? t.limits.usedOf(name, text.used) : text.used}
        tone={tone ?? (limit.endingSoon ? 'warning' : 'accent')}
        start={start}
        end={end}
      />
    );
  });
}
