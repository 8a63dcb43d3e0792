import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, Switch } from "react-native-paper";
import { MAX_PHOTO_COUNT } from "@domain/feed/post";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { PickOptions } from "@/services/media/MediaServices";
import { accents } from "@/styles/colors";
import { spacing } from "@/styles/metrics";
import { createThemedStyles, useTheme } from "@/styles/theme";
import type { Draft } from "./draft";

interface ComposerToolbarProps {
  draft: Draft;
  isPicking: boolean;
  onPick(options: PickOptions): void;
  onChangeIsStory(isStory: boolean): void;
}

export function ComposerToolbar({
  draft,
  isPicking,
  onPick,
  onChangeIsStory,
}: ComposerToolbarProps) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const { colors } = useTheme();
  const allowsVideo = draft.media.length === 0;
  const maxCount = draft.media[0]?.kind === "video" ? 0 : MAX_PHOTO_COUNT - draft.media.length;

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="photos"
        label={t("composer.library")}
        isDisabled={isPicking || maxCount === 0}
        onPress={() => onPick({ source: "library", maxCount, allowsVideo })}
      />
      <IconButton
        icon="camera"
        label={t("composer.camera")}
        isDisabled={isPicking || maxCount === 0}
        onPress={() => onPick({ source: "camera" })}
      />
      <IconButton
        icon="video"
        label={t("composer.videoCamera")}
        isDisabled={isPicking || !allowsVideo}
        onPress={() => onPick({ source: "videoCamera" })}
      />
      {isPicking && <ActivityIndicator aria-label={t("composer.preparing")} size={20} />}
      <Text aria-hidden variant="label" align="right" style={styles.storyLabel}>
        {t("composer.story")}
      </Text>
      <Switch
        aria-label={t("composer.story")}
        value={draft.isStory}
        onValueChange={onChangeIsStory}
        thumbColor={colors.white}
        trackColor={{ true: accents.violet.fill, false: colors.onSurfaceCaption }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  storyLabel: { flex: 1 },
}));
