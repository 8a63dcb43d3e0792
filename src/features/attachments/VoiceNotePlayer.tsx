import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatDuration } from "@/locales/formatTime";
import { radii, sizes, spacing } from "@/styles/metrics";
import { getSourceMedia, type AttachmentSource } from "./attachmentTypes";
import type { BubbleColors } from "./bubbleColors";
import { SeekableWaveform } from "./SeekableWaveform";
import { useVoicePlayback } from "./useVoicePlayback";

const BUTTON_ICONS = { idle: "play", paused: "play", playing: "pause", failed: "retry" } as const;

interface VoiceNotePlayerProps {
  messageId: string;
  source: AttachmentSource;
  waveform: number[];
  colors: BubbleColors;
}

export function VoiceNotePlayer({ messageId, source, waveform, colors }: VoiceNotePlayerProps) {
  const { t } = useTranslation("attachments");
  const { status, positionSec, rate, ...controls } = useVoicePlayback(messageId, source);
  const durationSec = getSourceMedia(source).durationSec ?? 0;
  const isRunning = status === "playing" || status === "loading";
  const isCurrent = isRunning || status === "paused";

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={t(isRunning ? "voice.pause" : "voice.play")}
          aria-busy={status === "loading"}
          hitSlop={spacing.xxs}
          onPress={isRunning ? controls.pause : controls.play}
          style={[styles.button, { backgroundColor: colors.button }]}
        >
          {status === "loading" ? (
            <ActivityIndicator size={18} color={colors.onButton} />
          ) : (
            <Icon name={BUTTON_ICONS[status]} color={colors.onButton} />
          )}
        </Touchable>
        <SeekableWaveform
          waveform={waveform}
          color={colors.accent}
          positionSec={positionSec}
          durationSec={durationSec}
          isDraggable={isCurrent}
          onSeek={controls.seek}
        />
        {isCurrent ? (
          <Touchable
            aria-label={t("voice.speed", { rate })}
            onPress={controls.cycleRate}
            style={styles.time}
          >
            <Text variant="caption" color={colors.caption}>
              {formatDuration(positionSec)}
            </Text>
            <View style={[styles.rate, { backgroundColor: colors.button }]}>
              <Text variant="micro" color={colors.onButton}>
                {t("voice.rate", { rate })}
              </Text>
            </View>
          </Touchable>
        ) : (
          <View style={styles.time}>
            <Text variant="caption" color={colors.caption}>
              {formatDuration(durationSec)}
            </Text>
          </View>
        )}
      </View>
      {status === "failed" && (
        <Text role="alert" variant="caption" color={colors.error}>
          {t("voice.failed")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  button: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  time: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  rate: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.full },
});
