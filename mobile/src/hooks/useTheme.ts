import { StyleSheet } from 'react-native';

import { type Colors, palettes } from '@/constants/theme';
import { useScheme } from '@/context/SchemeProvider';

export const useColors = (): Colors => palettes[useScheme()];

/** Makes a hook that gives a style sheet in the current theme's colors. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const sheets: { light?: Styles; dark?: Styles } = {};
  const sheetFor = (scheme: 'light' | 'dark') => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
