import { StyleSheet, View } from "react-native";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { useUser } from "@/hooks/useUser";
import { accents, pickAccent } from "@/styles/colors";
import { radii } from "@/styles/metrics";
import { useTheme } from "@/styles/theme";
import { MediaImage } from "../media/MediaImage";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const AVATAR_SIZES = {
  tiny: { diameter: 28, initialVariant: "captionStrong" },
  small: { diameter: 40, initialVariant: "bodyStrong" },
  medium: { diameter: 52, initialVariant: "subtitle" },
  large: { diameter: 60, initialVariant: "subtitle" },
  huge: { diameter: 96, initialVariant: "wordmark" },
  hero: { diameter: 144, initialVariant: "wordmark" },
} as const;

interface UserAvatarProps {
  userId: string;
  size?: keyof typeof AVATAR_SIZES;
}

/** The user's current picture, or their initial. Decorative: the name is always beside it. */
export function UserAvatar({ userId, size = "small" }: UserAvatarProps) {
  const { colors } = useTheme();
  const user = useUser(userId);
  const { diameter, initialVariant } = AVATAR_SIZES[size];
  const accent = accents[pickAccent(userId)];
  const [initial] = splitGraphemes(user?.displayName ?? "");
  const backgroundColor = user ? accent.fill : colors.surfaceVariant;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      {user === null && <Icon name="profile" tone="onSurfaceCaption" />}
      {user?.avatar && (
        <MediaImage reference={user.avatar} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      )}
      {user?.avatar === null && (
        <Text variant={initialVariant} color={accent.onFill} allowFontScaling={false}>
          {initial?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    overflow: "hidden",
  },
});
