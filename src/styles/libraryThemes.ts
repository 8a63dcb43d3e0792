import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { accents } from "./colors";
import type { Theme } from "./theme";
import { fontFamilies } from "./typography";

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: accents.violet.fill,
      onPrimary: accents.violet.onFill,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.onSurface,
      onSurfaceVariant: colors.onSurfaceVariant,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outline,
      notification: accents.pink.fill,
    },
  };
}
