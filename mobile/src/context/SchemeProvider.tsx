import { createContext, type ReactNode, use } from 'react';
import { Appearance, useColorScheme } from 'react-native';

const SchemeContext = createContext(Appearance.getColorScheme());

/** Follows the system's light or dark setting once, for every piece of text on the screen. */
export function SchemeProvider({ children }: { children: ReactNode }) {
  return <SchemeContext value={useColorScheme()}>{children}</SchemeContext>;
}

export const useScheme = () => (use(SchemeContext) === 'dark' ? 'dark' : 'light');
