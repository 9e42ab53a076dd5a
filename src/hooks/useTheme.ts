import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors } from '../utils/theme/theme';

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

/** Builds a style sheet once for each palette, and gives the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
