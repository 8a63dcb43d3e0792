import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/styles/theme";

/** A screen whose content starts at the top edge. A scrim keeps the status bar readable over it. */
export function ProfileFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.statusBarScrim, { height: top }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  statusBarScrim: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.6,
    backgroundColor: colors.background,
  },
}));
