import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

/** Centred over media that is downloading. */
export function MediaSpinner() {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <ActivityIndicator aria-label={t("loading")} color={darkColors.onMedia} style={styles.disc} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  disc: { padding: spacing.md, borderRadius: radii.full, backgroundColor: darkColors.mediaControl },
});
