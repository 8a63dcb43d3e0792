import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Post } from "@domain/feed/post";
import { Scrim } from "@/components/media/Scrim";
import { Button } from "@/components/ui/Button";
import { LinkedText } from "@/components/ui/LinkedText";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/styles/metrics";
import { isStatement } from "./StoryContent";

interface StoryCaptionProps {
  story: Post;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** The start of a photo's or video's text, and the sheet that shows any story's text in full. */
export function StoryCaption({
  story: { text, mediaType },
  isOpen,
  onOpenChange,
}: StoryCaptionProps) {
  const { t } = useTranslation("stories");
  const openText = () => onOpenChange(true);
  return (
    <>
      {mediaType !== "none" && text !== "" && (
        <Scrim edge="bottom" style={styles.scrim}>
          <Touchable
            accessibilityHint={t("viewer.readAll")}
            onPress={openText}
            style={styles.caption}
          >
            <Text tone="onMedia" align="center" numberOfLines={3}>
              {text}
            </Text>
          </Touchable>
        </Scrim>
      )}
      {mediaType === "none" && !isStatement(text) && (
        <Button
          label={t("viewer.readAll")}
          variant="ink"
          size="small"
          onPress={openText}
          style={styles.readAll}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => onOpenChange(false)}>
        <LinkedText style={styles.fullText}>{text}</LinkedText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: spacing.gutter, paddingTop: 0 },
  caption: { minHeight: sizes.touchTarget, justifyContent: "center" },
  readAll: { alignSelf: "center", marginBottom: spacing.gutter },
  fullText: { padding: spacing.gutter },
});
