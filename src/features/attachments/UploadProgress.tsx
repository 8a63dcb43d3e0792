import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

/** A bar that fills as `progress` goes from 0 to 1, for a dark ground. */
export function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation("attachments");
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("visual.uploading")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="micro" tone="onMedia" allowFontScaling={false}>
        {t("visual.percent", { percent })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { width: 36, alignItems: "center", gap: spacing.xs },
  track: {
    alignSelf: "stretch",
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.mediaTrack,
  },
  fill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.onMedia },
}));
