import { createContext, type ReactNode, use } from 'react';
import { Appearance, useColorScheme } from 'react-native';

const SchemeContext = createContext(Appearance.getColorScheme());

/** One subscription to the system's color scheme, shared by every component. */
export function SchemeProvider({ children }: { children: ReactNode }) {
  return <SchemeContext value={useColorScheme()}>{children}</SchemeContext>;
}

export const useScheme = () => (use(SchemeContext) === 'dark' ? 'dark' : 'light');
