import { StyleSheet } from 'react-native';
import { palettes, type Colors } from '../utils/theme/colors';
import { useTheme } from './useTheme';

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
