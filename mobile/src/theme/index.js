import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './tokens.js';

export * from './tokens.js';

export const darkTheme = { isDark: true, colors: darkColors };
export const lightTheme = { isDark: false, colors: lightColors };

/** A subtree can provide its own theme, such as one tinted by box art. */
export const ThemeContext = createContext(darkTheme);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet that `buildStyles(colors)` describes in the current theme. */
export function createThemedStyles(buildStyles) {
  const stylesByColors = new WeakMap();
  return function useStyles() {
    const { colors } = useTheme();
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return stylesByColors.get(colors);
  };
}
