import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = {isDark: false, colors: lightColors};
const darkTheme: Theme = {isDark: true, colors: darkColors};

/** Follows the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a stylesheet once per theme and returns the hook that selects it. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
