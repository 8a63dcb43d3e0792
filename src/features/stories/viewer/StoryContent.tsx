import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Post } from "@domain/feed/post";
import { MediaImage } from "@/components/media/MediaImage";
import { VideoPlayer } from "@/components/media/VideoPlayer";
import type { PlaybackProps } from "@/components/media/VideoSurface";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Text } from "@/components/ui/Text";
import { accents, pickAccent } from "@/styles/colors";
import { spacing } from "@/styles/metrics";

const MAX_STATEMENT_LENGTH = 120;
const MAX_STATEMENT_LINE_COUNT = 4;
const MAX_SHOWN_LINE_COUNT = 11;

/** Whether `text` fits in large type. Longer text is set smaller and can be opened in full. */
export function isStatement(text: string): boolean {
  return text.length <= MAX_STATEMENT_LENGTH && text.split("\n").length <= MAX_STATEMENT_LINE_COUNT;
}

interface StoryContentProps extends PlaybackProps {
  story: Post;
  /** Called when a photo is showing. */
  onLoad(): void;
}

/** A story's photo or video, whole, over its own colours; or its text on an accent. */
export function StoryContent({ story, onLoad, ...playback }: StoryContentProps) {
  const { t } = useTranslation("stories");
  const [reference] = story.media;
  if (!reference) return <TextStory story={story} />;

  const mediaProps = { reference, contentFit: "contain", style: StyleSheet.absoluteFill } as const;
  return (
    <>
      <Image
        source={reference.placeholder ? { blurhash: reference.placeholder } : null}
        style={styles.backdrop}
      />
      {reference.kind === "video" ? (
        <VideoPlayer
          {...mediaProps}
          {...playback}
          isLooping={false}
          accessibilityLabel={t("viewer.video")}
        />
      ) : (
        <MediaImage
          {...mediaProps}
          accessibilityLabel={t("viewer.photo")}
          hasSpinner
          onLoad={onLoad}
        />
      )}
    </>
  );
}

function TextStory({ story: { id, text } }: { story: Post }) {
  const accent = pickAccent(id);
  return (
    <ColorBlock accent={accent} style={styles.textStory}>
      <Text
        variant={isStatement(text) ? "statement" : "heading"}
        color={accents[accent].onFill}
        align="center"
        numberOfLines={MAX_SHOWN_LINE_COUNT}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </ColorBlock>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, opacity: 0.55 },
  textStory: { position: "absolute", inset: 0, justifyContent: "center", padding: spacing.xl },
});
