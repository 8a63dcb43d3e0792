import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { useServices } from "@/hooks/contexts";
import { appearanceStore } from "./appearance";
import { createPaperTheme } from "./libraryThemes";
import { darkTheme, lightTheme, ThemeContext } from "./theme";

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { setColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const { appearance } = useStore(appearanceStore);
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "dark" ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [setColorScheme, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
