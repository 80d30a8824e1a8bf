import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export { RADIUS, SHADOW, SIZE, SPACE } from './layout';

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const light = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const dark = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}
