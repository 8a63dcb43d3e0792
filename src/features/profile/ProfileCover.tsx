import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { User } from "@domain/accounts/user";
import type { MediaReference } from "@domain/media/mediaReference";
import { MediaImage } from "@/components/media/MediaImage";
import { UserAvatar } from "@/components/people/UserAvatar";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Touchable } from "@/components/ui/Touchable";
import { pickAccent, type AccentName } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const HEIGHT_BELOW_STATUS_BAR = 164;
const AVATAR_OVERLAP = 52;

/** The colour of a profile with no cover. It differs from the colour of the default avatar on it. */
export function getCoverAccent(userId: string): AccentName {
  return pickAccent(userId) === "violet" ? "lime" : "violet";
}

interface ProfileCoverProps {
  user: User;
  cover: MediaReference | null;
  /** Buttons at the top right, which scroll with the cover. */
  children?: ReactNode;
}

/** The cover, from the top edge of the screen, and the avatar that overlaps it. */
export function ProfileCover({ user: { id, avatar }, cover, children }: ProfileCoverProps) {
  const { t } = useTranslation("people");
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const picture = <UserAvatar userId={id} size="huge" />;
  return (
    <View>
      <ColorBlock
        accent={getCoverAccent(id)}
        style={{ height: top + HEIGHT_BELOW_STATUS_BAR, paddingTop: top }}
      >
        {cover && <MediaImage reference={cover} style={StyleSheet.absoluteFill} />}
        <View style={styles.buttons}>{children}</View>
      </ColorBlock>
      <View style={styles.avatar}>
        {avatar ? (
          <Touchable
            aria-label={t("profile.viewAvatar")}
            onPress={() => navigation.navigate("MediaViewer", { references: [avatar] })}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  buttons: {
    flexDirection: "row",
    alignSelf: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  avatar: {
    alignSelf: "flex-start",
    marginTop: -AVATAR_OVERLAP,
    marginLeft: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
