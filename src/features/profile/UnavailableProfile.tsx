import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { User } from "@domain/accounts/user";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/Screen";
import { UnblockButton } from "@/features/friends/UnblockButton";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteBlocks } from "@/services/relationships/blocks";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

/** Only the blocker is told of a block. To the blocked user it looks like a missing account. */
export function MissingProfile({ userId }: { userId: string }) {
  const { t } = useTranslation("people");
  const blocks = useRemoteValue(getRemoteBlocks(useSession())).value;
  const block = blocks?.find(({ blockedId }) => blockedId === userId);
  return (
    <ScrollScreen header={<Header />}>
      {block ? (
        <EmptyState
          icon="block"
          accent="pink"
          title={t("blocks.profile.title", { name: block.blockedName })}
          message={t("blocks.profile.message")}
        >
          <UnblockButton block={block} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="notFound"
          accent="blue"
          title={t("profile.notFound.title")}
          message={t("profile.notFound.message")}
        />
      )}
    </ScrollScreen>
  );
}

export function LockedProfileCard({ user }: { user: User }) {
  const { t } = useTranslation("people");
  const styles = useStyles();
  const visibility = user.profileVisibility === "friends" ? "friends" : "private";
  return (
    <View style={styles.card}>
      <EmptyState
        icon="locked"
        accent="yellow"
        title={t(`profile.locked.${visibility}.title`)}
        message={t(`profile.locked.${visibility}.message`, { name: user.displayName })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
  },
}));
