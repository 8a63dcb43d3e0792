import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Wrap a screen that is always dark in `<ThemeContext value={darkTheme}>`. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Like `StyleSheet.create`, for styles that use theme colours. Returns a hook. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
