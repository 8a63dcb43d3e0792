import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
// Paper's Babel plugin bundles every component for a name that it does not know, such as MD3DarkTheme.
import { configureFonts, DefaultTheme as basePaperTheme } from "react-native-paper";
import { accents } from "./colors";
import type { Theme } from "./theme";
import { fontFamilies } from "./typography";

export function createPaperTheme({ isDark, colors }: Theme): typeof basePaperTheme {
  return {
    ...basePaperTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...basePaperTheme.colors,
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
