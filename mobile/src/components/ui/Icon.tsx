import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Image } from 'react-native';

import { glyphs, type IconName } from '@/constants/icons';
import { useColors } from '@/hooks/useTheme';

import { type TextTone, inkColor } from './Text';

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  filled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', color, filled }: Props) {
  const colors = useColors();
  const ink = color ?? inkColor(colors, tone);
  if (name === 'motorcycle') {
    const box = { width: size, height: size };
    return <Image aria-hidden source={require('../../../assets/motorcycle.png')} tintColor={ink} style={box} />;
  }
  const glyph = filled ? glyphs[name] : (`${glyphs[name]}-outline` as const);
  return <Ionicons aria-hidden name={glyph} size={size} color={ink} />;
});
