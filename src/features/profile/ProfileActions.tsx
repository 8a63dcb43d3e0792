import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { User } from "@domain/accounts/user";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { FailureNotice } from "@/components/ui/Notice";
import { openDirectConversation } from "@/features/chats/conversations";
import { BlockDialog } from "@/features/friends/BlockDialog";
import { FriendButton } from "@/features/friends/FriendButton";
import { FriendRequestNotice } from "@/features/friends/FriendRequestNotice";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { spacing } from "@/styles/metrics";

/** Add friend and Message, on another user's profile. */
export function ProfileActions({ user }: { user: User }) {
  const { t } = useTranslation("people");
  const session = useSession();
  const navigation = useNavigation();
  const openChat = useAction(async () => {
    const conversationId = await openDirectConversation(session, user.id);
    navigation.navigate("Conversation", { conversationId });
  });
  return (
    <>
      <FriendRequestNotice user={user} />
      <View style={styles.buttons}>
        <FriendButton user={user} style={styles.button} />
        <Button
          label={t("profile.message")}
          icon="chats"
          variant="inverse"
          size="small"
          isLoading={openChat.isPending}
          onPress={openChat.run}
          style={styles.button}
        />
      </View>
      <FailureNotice reason={openChat.failureReason} />
    </>
  );
}

/** The button and sheet with Report and Block. */
export function ProfileMenu({ user }: { user: User }) {
  const { t } = useTranslation(["people", "common"]);
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isBlocking, setIsBlocking] = useState(false);
  return (
    <>
      <IconButton
        icon="more"
        variant="media"
        label={t("common:actions.more")}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={user.displayName}
        actions={[
          {
            label: t("common:actions.report"),
            icon: "report",
            onPress: () => navigation.navigate("Report", { targetType: "user", targetId: user.id }),
          },
          {
            label: t("blocks.block"),
            icon: "block",
            isDestructive: true,
            onPress: () => setIsBlocking(true),
          },
        ]}
      />
      <BlockDialog user={user} isOpen={isBlocking} onClose={() => setIsBlocking(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
