import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { darkColors } from "@/styles/colors";

/** Centred over media that is downloading. */
export function MediaSpinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("loading")}
      color={darkColors.onMedia}
      style={StyleSheet.absoluteFill}
    />
  );
}
