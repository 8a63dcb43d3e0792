import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { SECOND_MS } from "@domain/time";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { formatDuration } from "@/locales/formatTime";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles, useTheme } from "@/styles/theme";
import { CANCEL_DISTANCE } from "./useHoldGesture";
import type { VoiceRecorderControls } from "./useVoiceRecorder";
import { MAX_RECORDING_MS } from "./voiceRecording";
import { createWaveform, listRecentLevels } from "./waveform";
import { WaveformBars } from "./WaveformBars";

interface RecordingBarProps {
  recorder: VoiceRecorderControls;
  /** Null unless a finger holds the microphone button. */
  slideDistance: SharedValue<number> | null;
}

export function RecordingBar({ recorder, slideDistance }: RecordingBarProps) {
  const { t } = useTranslation("attachments");
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, durationMs, levels } = useStore(recorder.store);
  const isRecording = status === "recording";

  return (
    <View style={styles.bar}>
      {!slideDistance && (
        <IconButton icon="delete" label={t("recorder.discard")} onPress={recorder.discard} />
      )}
      <View style={styles.pill}>
        {isRecording ? <View style={styles.dot} /> : <Icon name="stop" size="small" tone="link" />}
        <Text role="timer" variant="label" style={styles.duration}>
          {formatDuration(Math.floor(durationMs / SECOND_MS))}
        </Text>
        {slideDistance ? (
          <SlideHint slideDistance={slideDistance} />
        ) : durationMs >= MAX_RECORDING_MS ? (
          <Text aria-live="polite" variant="caption" tone="onSurfaceCaption" style={styles.note}>
            {t("recorder.limitReached")}
          </Text>
        ) : (
          <WaveformBars
            levels={isRecording ? listRecentLevels(levels) : createWaveform(levels)}
            color={colors.link}
          />
        )}
      </View>
    </View>
  );
}

function SlideHint({ slideDistance }: { slideDistance: SharedValue<number> }) {
  const { t } = useTranslation("attachments");
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - slideDistance.get() / CANCEL_DISTANCE,
    transform: [{ translateX: -slideDistance.get() / 3 }],
  }));
  return (
    <Animated.View style={[styles.hint, slideStyle]}>
      <Icon name="back" size="small" tone="onSurfaceCaption" />
      <Text
        variant="bodySmall"
        tone="onSurfaceCaption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {t("recorder.slideToCancel")}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    paddingRight: sizes.touchTarget + spacing.sm,
    backgroundColor: colors.background,
  },
  pill: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.danger },
  duration: { minWidth: 32, fontVariant: ["tabular-nums"] },
  note: { flex: 1 },
  hint: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
}));
