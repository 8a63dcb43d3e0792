import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MIN_WIDTH_FOR_LABEL = 110;

/** Covers media that failed to load. */
export function ReloadTile({ onPress }: { onPress(): void }) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const [hasRoomForLabel, setHasRoomForLabel] = useState(false);
  return (
    <Touchable
      aria-label={t("tapToReload")}
      onPress={onPress}
      onLayout={(event) =>
        setHasRoomForLabel(event.nativeEvent.layout.width >= MIN_WIDTH_FOR_LABEL)
      }
      style={[StyleSheet.absoluteFill, styles.tile]}
    >
      <Icon name="retry" size={hasRoomForLabel ? "large" : "small"} tone="onMedia" />
      {hasRoomForLabel && (
        <Text variant="label" tone="onMedia" align="center">
          {t("tapToReload")}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.mediaControl,
  },
}));
