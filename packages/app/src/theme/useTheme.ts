import type { Theme } from './themes';

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from './themes';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one static style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = {
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
    light: StyleSheet.create(buildStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByTheme[useTheme().name];
  };
}
