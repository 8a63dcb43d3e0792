import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { LinkedText } from "@/components/ui/LinkedText";
import { Text } from "@/components/ui/Text";

const MAX_HEADLINE_LENGTH = 110;
/** A text over either limit is cut, and offers "Read more". */
const EXCERPTS = {
  media: { maxLength: 110, lineCount: 3 },
  surface: { maxLength: 320, lineCount: 10 },
};

interface PostTextProps {
  text: string;
  ground: keyof typeof EXCERPTS;
  /** Shows an excerpt that opens the post. Without it, the whole text is shown. */
  onOpen?(): void;
}

export function PostText({ text, ground, onOpen }: PostTextProps) {
  const { t } = useTranslation("feed");
  if (text === "") return null;
  const { maxLength, lineCount } = EXCERPTS[ground];
  const isOnMedia = ground === "media";
  const variant = !isOnMedia && text.length <= MAX_HEADLINE_LENGTH ? "heading" : "body";
  const tone = isOnMedia ? "onMedia" : "onSurface";

  if (!onOpen) {
    return (
      <LinkedText selectable variant={variant} tone={tone}>
        {text}
      </LinkedText>
    );
  }
  const isLong = text.length > maxLength || text.split("\n").length > lineCount;
  return (
    <Pressable role="button" onPress={onOpen}>
      <LinkedText variant={variant} tone={tone} numberOfLines={isLong ? lineCount - 1 : lineCount}>
        {text}
      </LinkedText>
      {isLong && (
        <Text variant="bodyStrong" tone={isOnMedia ? "onMedia" : "link"}>
          {t("post.readMore")}
        </Text>
      )}
    </Pressable>
  );
}
