import { createContext, useContext } from 'react';
import { palettes, type Colors } from '../utils/theme/colors';

interface Theme {
  colors: Colors;
  dark: boolean;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: { colors: palettes.light, dark: false },
  dark: { colors: palettes.dark, dark: true },
};

// A context, since on the web each `useColorScheme` subscribes anew on every render.
export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
