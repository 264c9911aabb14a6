import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the system theme with one subscription for the whole app. */
export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors() {
  return useContext(ColorsContext);
}
