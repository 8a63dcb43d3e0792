import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import type { PlaybackPosition } from "@domain/stories/playback";
import { MINUTE_MS } from "@domain/time";
import { PauseButton, SoundButton } from "@/components/media/PlaybackButtons";
import { ProgressTrack } from "@/components/media/ProgressTrack";
import { Scrim } from "@/components/media/Scrim";
import { UserAvatar } from "@/components/people/UserAvatar";
import { BackButton } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useNow } from "@/hooks/useNow";
import { useDisplayName } from "@/hooks/useUser";
import { formatAge } from "@/locales/formatTime";
import { sizes, spacing } from "@/styles/metrics";

interface StoryHeaderProps {
  position: PlaybackPosition;
  progress: SharedValue<number>;
  isPaused: boolean;
  onPausedChange(isPaused: boolean): void;
  isMuted: boolean;
  onMutedChange(isMuted: boolean): void;
}

export function StoryHeader({ position, progress, ...controls }: StoryHeaderProps) {
  const { story, index, storyCount } = position;
  const { t } = useTranslation("stories");
  const navigation = useNavigation();
  const name = useDisplayName(story.authorId);
  const age = formatAge(story.createdAt, useNow(MINUTE_MS));
  return (
    <Scrim edge="top" style={styles.header}>
      <View
        accessible
        aria-label={t("viewer.position", { position: index + 1, total: storyCount })}
        style={styles.segments}
      >
        {Array.from({ length: storyCount }, (_, segmentIndex) => (
          <ProgressTrack
            key={segmentIndex}
            progress={segmentIndex === index ? progress : Number(segmentIndex < index)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate("UserProfile", { userId: story.authorId })}
          style={styles.author}
        >
          <UserAvatar userId={story.authorId} />
          <View style={styles.texts}>
            <Text variant="label" tone="onMedia" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" tone="onMedia" numberOfLines={1}>
              {story.audience === "friends" ? t("viewer.ageForFriends", { age }) : age}
            </Text>
          </View>
        </Touchable>
        {story.mediaType === "video" && <SoundButton {...controls} variant="plain" />}
        <PauseButton {...controls} variant="plain" />
        <BackButton icon="close" />
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.gutter },
  segments: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: { flex: 1 },
});
