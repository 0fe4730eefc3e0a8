import { StyleSheet } from 'react-native';
import { usePalette } from './PaletteContext.js';
import { PALETTES } from './Palettes.js';

/**
 * Builds a style sheet once per palette and returns the hook that selects the active one.
 * @param {(palette: object) => object} buildStyles
 */
export const createStylesHook = buildStyles => {
  const lightStyles = StyleSheet.create(buildStyles(PALETTES.light));
  const darkStyles = StyleSheet.create(buildStyles(PALETTES.dark));
  const useStyles = () => (usePalette().isDark ? darkStyles : lightStyles);
  return useStyles;
};
