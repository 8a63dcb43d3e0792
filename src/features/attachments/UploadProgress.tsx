import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/styles/theme";

const DIAMETER = 46;
const STROKE_WIDTH = 3;
const RING = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring that fills as `progress` goes from 0 to 1, for a dark ground. */
export function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation("attachments");
  const { colors } = useTheme();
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
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        <Circle {...RING} stroke={colors.mediaTrack} />
        <Circle
          {...RING}
          stroke={colors.onMedia}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="micro" tone="onMedia" allowFontScaling={false}>
        {t("visual.percent", { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
