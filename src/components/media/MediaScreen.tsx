import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { darkTheme, ThemeContext } from "@/styles/theme";

/** The black ground of a full-screen viewer. Its content is dark in both themes. */
export function MediaScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.mediaBackground },
});
