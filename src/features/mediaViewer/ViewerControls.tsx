import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PauseButton, SoundButton } from "@/components/media/PlaybackButtons";
import { VideoSeekBar } from "@/components/media/VideoSeekBar";
import { BackButton } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

/** Floats Close at the top of the viewer, and `children` at the bottom. */
export function ViewerControls({ children }: { children: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
      <BackButton icon="close" variant="ink" />
      <View style={styles.bottom}>{children}</View>
    </View>
  );
}

interface PagingControlsProps {
  index: number;
  pageCount: number;
  onIndexChange(index: number): void;
}

/** The position, and buttons for those who cannot swipe. */
export function PagingControls({ index, pageCount, onIndexChange }: PagingControlsProps) {
  const { t } = useTranslation("media");
  return (
    <View style={[styles.capsule, styles.centered]}>
      <IconButton
        icon="previous"
        label={t("viewer.previous")}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text aria-live="polite" variant="label" tone="onMedia">
        {t("viewer.position", { position: index + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="forward"
        label={t("viewer.next")}
        variant="plain"
        isDisabled={index === pageCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

type VideoControlsProps = ComponentProps<typeof PauseButton> &
  ComponentProps<typeof SoundButton> &
  ComponentProps<typeof VideoSeekBar>;

export function VideoControls(props: VideoControlsProps) {
  return (
    <View style={styles.capsule}>
      <PauseButton {...props} variant="plain" />
      <VideoSeekBar {...props} />
      <SoundButton {...props} variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    pointerEvents: "box-none",
  },
  bottom: { gap: spacing.sm, pointerEvents: "box-none" },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: darkColors.capsule,
  },
  centered: { alignSelf: "center" },
});
